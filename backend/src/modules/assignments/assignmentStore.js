// Every read and write of an assignment's row. A write also records history and announces itself.
import { sql } from 'kysely';
import { EDITABLE_STATUSES } from '#domain/assignments/states.js';
import { searchKey } from '#domain/fields.js';
import { found } from '#domain/problems.js';
import { unique } from '#domain/records.js';
import { newId } from '../../db/rows.js';
import { markRosterStale } from '../providers/roster.js';

const BOOKING_FIELDS = ['providerId', 'status', 'start', 'end', 'mode', 'lat', 'lng'];

export const assignmentRows = ({ db, agency }) =>
  db
    .selectFrom('assignments')
    .selectAll('assignments')
    .where('assignments.agencyId', '=', agency.id);

export const findAssignment = async (ctx, id) =>
  found(await assignmentRows(ctx).where('id', '=', id).executeTakeFirst());

/** The job, then the same seat on each later date of its series. */
export const thisAndLaterDates = async (ctx, job) =>
  job.seriesId
    ? [
        job,
        ...(await assignmentRows(ctx)
          .where('seriesId', '=', job.seriesId)
          .where('seat', '=', job.seat)
          .where('start', '>=', job.start)
          .where('id', '!=', job.id)
          .orderBy('start')
          .execute()),
      ]
    : [job];

/** The other assignments that an edit or a cancellation reaches: later dates, teammates, or both. */
export const othersInScope = async (ctx, job, { dates, wholeTeam }) => {
  const others = assignmentRows(ctx).where('id', '!=', job.id).orderBy('start').orderBy('seat');
  if (dates === 'later' && job.seriesId) {
    return others
      .where('seriesId', '=', job.seriesId)
      .where((where) =>
        where.or([where('start', '>=', job.start), where('teamId', '=', job.teamId ?? '')]),
      )
      .$if(!wholeTeam, (query) => query.where('seat', '=', job.seat))
      .execute();
  }
  return wholeTeam && job.teamId ? others.where('teamId', '=', job.teamId).execute() : [];
};

export const historyRow = (ctx, job, action, details = {}, { automatic } = {}) => ({
  id: newId(),
  assignmentId: job.id,
  actorId: automatic ? null : (ctx.user?.id ?? null),
  action,
  details,
  at: ctx.now,
});

/** Tells the admins, and each provider who holds or was ever offered the job. */
const announceAssignment = async (ctx, job) => {
  const offers = await ctx.db
    .selectFrom('offers')
    .select('providerId')
    .where('assignmentId', '=', job.id)
    .execute();
  ctx.announce(
    'assignment',
    job.id,
    offers.map(({ providerId }) => providerId),
  );
};

/** A client's jobs follow its name. They are the same jobs, so their history says nothing. */
export const renameClientOnJobs = async (ctx, client, clientName) => {
  const oldLength = [...searchKey(client.name)].length;
  await ctx.db
    .updateTable('assignments')
    .set({
      clientName,
      searchText: sql`substr("searchText", 1, length("searchText") - ${oldLength}) || ${searchKey(clientName)}`,
    })
    .where('clientId', '=', client.id)
    .execute();
  const current = assignmentRows(ctx)
    .where('clientId', '=', client.id)
    .where('status', 'in', EDITABLE_STATUSES);
  for (const job of await current.execute()) await announceAssignment(ctx, job);
};

// Each seat shows who holds the others.
const announceTeam = async (ctx, job) => {
  for (const seat of await ctx.db
    .selectFrom('assignments')
    .select(['id', 'providerId'])
    .where('teamId', '=', job.teamId)
    .execute()) {
    ctx.announce('assignment', seat.id, seat.providerId ? [seat.providerId] : []);
  }
};

/**
 * Saves `changes` and returns the job as it now is. `action` and `details` go into its history;
 * `automatic` marks what the system did as a consequence. Emits `assignment.changed`.
 */
export const changeAssignment = async (ctx, before, changes, { action, details, automatic }) => {
  const after = { ...before, ...changes, revision: before.revision + 1 };
  await ctx.db
    .updateTable('assignments')
    .set({ ...changes, revision: after.revision })
    .where('id', '=', before.id)
    .execute();
  await ctx.db
    .insertInto('assignmentHistory')
    .values(historyRow(ctx, before, action, details, { automatic }))
    .execute();

  const holders = unique([before.providerId, after.providerId].filter(Boolean));
  if (holders.length && BOOKING_FIELDS.some((name) => before[name] !== after[name]))
    await markRosterStale(ctx, holders);
  await announceAssignment(ctx, after);
  if (after.teamId && (holders.length || after.status === 'cancelled'))
    await announceTeam(ctx, after);
  await ctx.emit('assignment.changed', { before, after, action });
  return after;
};
