import nodemailer from 'nodemailer';

const TIMEOUT_MS = 10_000;

/** Null when no mail server is set. */
export const createMail = ({ smtpUrl, mailFrom }) => {
  if (!smtpUrl) return null;
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  // An address object is never split at commas, as text would be.
  return {
    send: ({ to, subject, text }) =>
      transport.sendMail({ from: mailFrom, to: { address: to }, subject, text }),
  };
};
