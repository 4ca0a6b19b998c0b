import { Problem, problem } from '#domain/problems.js';

/** What a caller is told of any error. Only the log learns more. */
export const asProblem = (error, logger) => {
  if (error instanceof Problem) return error;
  // Express marks a path or a range that it cannot decode.
  if (error.status >= 400 && error.status < 500)
    return problem(error.status === 404 ? 'not_found' : 'unreadable_request');
  logger.error({ err: error }, 'request failed');
  return problem('internal_error');
};

export const replyWithProblem = (logger) => (error, _request, response, _next) => {
  const refusal = asProblem(error, logger);
  if (response.headersSent) response.destroy();
  else response.status(refusal.status).json(refusal);
};
