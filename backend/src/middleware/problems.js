import { Problem, problem } from '#domain/problems.js';
import { isFull, isUnavailable } from '../db/dialect.js';

/** What a caller is told of any error. Only the log learns more. */
export const asProblem = (error, logger) => {
  if (error instanceof Problem) return error;
  // Express marks a path or a range that it cannot decode.
  if (error.status >= 400 && error.status < 500)
    return problem(error.status === 404 ? 'not_found' : 'unreadable_request');
  logger.error({ err: error }, 'request failed');
  if (isFull(error)) return problem('storage_full');
  return problem(isUnavailable(error) ? 'database_unavailable' : 'internal_error');
};

export const replyWithProblem = (logger) => (error, _request, response, _next) => {
  const refusal = asProblem(error, logger);
  if (response.headersSent) return response.destroy();
  // A download that failed before its first byte has already named itself.
  response.removeHeader('Content-Disposition');
  if (error.retryAfterSeconds) response.set('Retry-After', String(error.retryAfterSeconds));
  response.status(refusal.status).type('json').set('Cache-Control', 'no-store').json(refusal);
};
