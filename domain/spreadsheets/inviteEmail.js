import { formatInstant } from '../time/format.js';

/** `appAddress` is null where the server has not been told its public address. */
export const inviteEmail = ({ code, email, expiresAt }, { name, timeZone }, appAddress) => ({
  subject: `Join ${name}`,
  text: [
    `${name} invites you to receive its assignments in Interpreter Scheduling.`,
    '',
    `1. Open ${appAddress ?? "the agency's app"} and sign in as ${email}`,
    `2. Choose "Join agency" and enter this code: ${code}`,
    '3. Check the profile that the agency has filled in for you.',
    '',
    `The code works once, for this e-mail address, until ${formatInstant(expiresAt, timeZone)}.`,
  ].join('\n'),
});
