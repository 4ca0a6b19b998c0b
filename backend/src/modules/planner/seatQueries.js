// Loads jobs and providers as the planner takes them.
import { MAX_JOB_DAYS } from '#domain/assignments/schemas.js';
import { bookingOf, withBookings } from '#domain/planner/obstacles.js';
import { groupBy } from '#domain/records.js';
import { addHours, DAY_MS, rangeOf } from '#domain/time/instants.js';
import { overlaps } from '#domain/time/ranges.js';
import { inChunks, whereIn } from '../../db/rows.js';
import { assignmentRows } from '../assignments/assignmentStore.js';
import { loadContinuity, loadNeeds } from '../matching/matchQueries.js';
import { candidatesFor } from '../providers/roster.js';

/** SQLite answers at once, so a long run of queries would otherwise hold up every request. */
export const letOthersIn = () => new Promise(setImmediate);

/** The open jobs that start within `period` and can still be offered. */
export const openJobRows = (ctx, period) =>
  assignmentRows(ctx)
    .where('status', '=', 'open')
    .where('start', '>', ctx.now)
    .where('start', '>=', period.start)
    .where('start', '<', period.end);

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

/** Assignments as the planner's seats, in the same order. */
export const loadSeats = (ctx, jobs) => {
  const continuities = new Map();
  const continuityOf = async (job) => {
    const key = `${job.seriesId}:${job.consumerKey}`;
    if (!continuities.has(key)) {
      continuities.set(key, await loadContinuity(ctx, job));
      await letOthersIn();
    }
    return continuities.get(key);
  };
  return inChunks(jobs, async (chunk) => {
    await letOthersIn();
    const needs = await loadNeeds(ctx, chunk);
    const refusals = await loadRefusals(
      ctx,
      chunk.map(({ id }) => id),
    );
    const seats = [];
    for (const [index, job] of chunk.entries()) {
      const { id, reference, teamId, seriesId, urgent } = job;
      const refusedBy = new Set(refusals.get(id)?.map(({ providerId }) => providerId));
      const continuity = await continuityOf(job);
      seats.push({
        id,
        reference,
        teamId,
        seriesId,
        urgent,
        needs: needs[index],
        continuity,
        refusedBy,
      });
    }
    return seats;
  });
};

/** Jobs on offer to one provider alone, as a sent plan's are, by that provider. */
const loadSoleOffers = async (ctx, span) => {
  const offered = await assignmentRows(ctx)
    .innerJoin('offers', 'offers.assignmentId', 'assignments.id')
    .select('offers.providerId as offeredTo')
    .where('assignments.status', '=', 'offered')
    .where('offers.status', '=', 'pending')
    .where('offers.expiresAt', '>', ctx.now)
    .where('start', '>', addHours(span.start, -24 * MAX_JOB_DAYS))
    .where('start', '<', addHours(span.end, 24))
    .execute();
  const sole = [...groupBy(offered, 'id').values()].filter(({ length }) => length === 1).flat();
  const bookings = await inChunks(sole, async (chunk) => {
    await letOthersIn();
    return (await loadNeeds(ctx, chunk)).map((needs, index) => ({
      providerId: chunk[index].offeredTo,
      ...bookingOf({ reference: chunk[index].reference, needs }),
    }));
  });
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
