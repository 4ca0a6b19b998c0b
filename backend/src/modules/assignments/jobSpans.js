// Narrows a query of assignments by time. Each is given to the query's `$call`.
import { MAX_JOB_DAYS } from '#domain/assignments/schemas.js';
import { addHours } from '#domain/time/instants.js';

/** No job that is still on at `instant` began as early as this. */
export const earliestStart = (instant) => addHours(instant, -24 * MAX_JOB_DAYS);

// The bound on `start` lets an index serve a question about `end`.
export const endingAfter = (instant) => (query) =>
  query.where('start', '>', earliestStart(instant)).where('end', '>', instant);

export const startingWithin =
  ({ start, end }) =>
  (query) =>
    query.where('start', '>=', start).where('start', '<', end);
