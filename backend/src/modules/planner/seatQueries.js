// Loads jobs and providers as the planner takes them.
import { bookingOf, withBookings } from '#domain/planner/obstacles.js';
import { groupBy, pick } from '#domain/records.js';
import { addHours, DAY_MS, rangeOf } from '#domain/time/instants.js';
import { overlaps } from '#domain/time/ranges.js';
import { whereIn } from '../../db/rows.js';
import { inTurns } from '../../runtime/pacing.js';
import { assignmentRows } from '../assignments/assignmentStore.js';
import { earliestStart, startingWithin } from '../assignments/jobSpans.js';
import { loadContinuity, loadNeeds } from '../matching/matchQueries.js';
import { candidatesFor } from '../providers/roster.js';

// Fewer than PostgreSQL's pool has connections.
const QUERIES_AT_ONCE = 6;

/** The open jobs that start within `period` and can still be offered. */
export const openJobRows = (ctx, period) =>
  assignmentRows(ctx)
    .where('status', '=', 'open')
    .where('start', '>', ctx.now)
    .$call(startingWithin(period));

const loadRefusals = async ({ db }, ids) => {
  const whoAndWhich = ['assignmentId', 'providerId'];
  const declined = db.selectFrom('offers').select(whoAndWhich).where('status', '=', 'declined');
  const returned = db.selectFrom('returnEvents').select(whoAndWhich);
  return groupBy(
    [
      ...(await whereIn(declined, 'assignmentId', ids)),
      ...(await whereIn(returned, 'assignmentId', ids)),
    ],
    'assignmentId',
  );
};

const circleOf = ({ seriesId, consumerKey }) => `${seriesId}:${consumerKey}`;

/** Jobs of one series and consumer share an answer, so it is asked for once. */
const loadContinuities = async (ctx, jobs) => {
  const distinct = [...new Map(jobs.map((job) => [circleOf(job), job]))];
  const continuities = new Map();
  const load = async ([circle, job]) => continuities.set(circle, await loadContinuity(ctx, job));
  await inTurns(distinct, (some) => Promise.all(some.map(load)), QUERIES_AT_ONCE);
  return continuities;
};

/** Assignments as seats, in the same order, with all that can rule a provider out. */
export const loadBareSeats = (ctx, jobs) =>
  inTurns(jobs, async (chunk) => {
    const needs = await loadNeeds(ctx, chunk);
    const refusals = await loadRefusals(
      ctx,
      chunk.map(({ id }) => id),
    );
    return chunk.map((job, index) => ({
      ...pick(job, ['id', 'reference', 'teamId', 'seriesId', 'urgent']),
      needs: needs[index],
      refusedBy: new Set(refusals.get(job.id)?.map(({ providerId }) => providerId)),
    }));
  });

/** As `loadBareSeats`, with what is needed to choose between providers too. */
export const loadSeats = async (ctx, jobs) => {
  const continuities = await loadContinuities(ctx, jobs);
  return (await loadBareSeats(ctx, jobs)).map((seat, index) => ({
    ...seat,
    continuity: continuities.get(circleOf(jobs[index])),
  }));
};

/** Jobs on offer to one provider alone, as a sent plan's are, by that provider. */
const loadSoleOffers = async (ctx, span) => {
  const offered = await assignmentRows(ctx)
    .innerJoin('offers', 'offers.assignmentId', 'assignments.id')
    .select('offers.providerId as offeredTo')
    .where('assignments.status', '=', 'offered')
    .where('offers.status', '=', 'pending')
    .where('offers.expiresAt', '>', ctx.now)
    .where('start', '>', earliestStart(span.start))
    .where('start', '<', addHours(span.end, 24))
    .execute();
  const sole = [...groupBy(offered, 'id').values()].filter(({ length }) => length === 1).flat();
  const bookings = await inTurns(sole, async (chunk) =>
    (await loadNeeds(ctx, chunk)).map((needs, index) => ({
      providerId: chunk[index].offeredTo,
      ...bookingOf({ reference: chunk[index].reference, needs }),
    })),
  );
  return groupBy(bookings, 'providerId');
};

/** The active providers. An offer made to one of them alone keeps its time, as if accepted. */
export const loadProviders = async (ctx, span) => {
  const offers = await loadSoleOffers(ctx, span);
  const { start, end } = rangeOf(span);
  // The fair spread counts a job's whole week; later bookings would only be copied for nothing.
  const window = { start: start - 7 * DAY_MS, end: end + 7 * DAY_MS };
  return (await candidatesFor(ctx, span))
    .filter(({ active }) => active)
    .map((provider) =>
      withBookings(
        { ...provider, bookings: provider.bookings.filter((held) => overlaps(held, window)) },
        offers.get(provider.id),
      ),
    );
};
