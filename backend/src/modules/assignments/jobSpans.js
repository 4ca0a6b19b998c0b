// Narrows a query of assignments by time. Each is given to the query's `$call`.
import { sql } from 'kysely';
import { MAX_JOB_DAYS } from '#domain/assignments/schemas.js';
import { addHours } from '#domain/time/instants.js';

/** No job that is still on at `instant` began as early as this. */
export const earliestStart = (instant) => addHours(instant, -24 * MAX_JOB_DAYS);

// The bound on `start` lets an index serve a question about `end`.
export const endingAfter = (instant) => (query) =>
  query.where('start', '>', earliestStart(instant)).where('end', '>', instant);

// Worded as the condition of the index "overnight", which holds only these jobs.
const PASSES_UTC_MIDNIGHT = sql`substr("end", 1, 10) > substr("start", 1, 10)`;

/**
 * The jobs of `endingAfter` as two queries: those that began before the instant's UTC day, then the
 * rest. A page of them is found without walking through the finished jobs of two weeks.
 */
export const inPartsEndingAfter = (instant) => (query) => {
  const midnight = instant.slice(0, 10);
  return [
    query.$call(endingAfter(instant)).where('start', '<', midnight).where(PASSES_UTC_MIDNIGHT),
    query.where('start', '>=', midnight).where('end', '>', instant),
  ];
};

export const startingWithin =
  ({ start, end }) =>
  (query) =>
    query.where('start', '>=', start).where('start', '<', end);
