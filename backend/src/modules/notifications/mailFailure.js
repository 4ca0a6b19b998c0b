/** Logs an e-mail that will be tried again. True if only its address is at fault, not the mail server. */
export const noteMailFailure = (logger, { code, responseCode }, message) => {
  // The error's own text can quote the address.
  logger.warn({ code, responseCode }, message);
  return code === 'EENVELOPE';
};
