import { concernsAbout, STARTING_SOON_HOURS } from '#domain/assignments/attention.js';
import { BOOKED_STATUSES, STATUSES, UNFILLED_STATUSES } from '#domain/assignments/states.js';
import { searchKey } from '#domain/fields.js';
import { byStart, indexBy } from '#domain/records.js';
import { addDays, startOfDay } from '#domain/time/calendar.js';
import { addHours } from '#domain/time/instants.js';
import { contains, countsBy, pageOf, sliceOf } from '../../db/rows.js';
import { isAdmin } from '../../middleware/authenticate.js';
import { assignmentRows, findAssignment } from './assignmentStore.js';
import { presentAssignments } from './assignmentViews.js';
import { endingAfter } from './jobSpans.js';

const offeredTo = ({ db, user }) =>
  db.selectFrom('offers').select('assignmentId').where('providerId', '=', user.id);

// A provider's schedule: a job stays upcoming until it is checked out of, or has ended without them.
const ownSchedule = (ctx, query, when) => {
  const isUpcoming = (where) =>
    where.or([
      where('status', '=', 'in_progress'),
      where.and([where('status', '=', 'accepted'), where('end', '>', ctx.now)]),
    ]);
  const own = query
    .where('providerId', '=', ctx.user.id)
    .$if(when === 'upcoming', (rows) => rows.where('status', 'in', BOOKED_STATUSES));
  return own.where((where) =>
    when === 'upcoming' ? isUpcoming(where) : where.not(isUpcoming(where)),
  );
};

const visibleRows = (ctx, { when, providerId, clientId, seriesId, search }) => {
  const rows = assignmentRows(ctx);
  // A provider cannot filter on what a stub hides.
  if (!isAdmin(ctx))
    return when ? ownSchedule(ctx, rows, when) : rows.where('id', 'in', offeredTo(ctx));
  return rows
    .$if(when === 'upcoming', endingAfter(ctx.now))
    .$if(when === 'past', (query) => query.where('start', '<', ctx.now).where('end', '<=', ctx.now))
    .$if(Boolean(providerId), (query) => query.where('providerId', '=', providerId))
    .$if(Boolean(clientId), (query) => query.where('clientId', '=', clientId))
    .$if(Boolean(seriesId), (query) => query.where('seriesId', '=', seriesId))
    .$if(Boolean(search), (query) => query.where(contains('searchText', searchKey(search))));
};

/** The rows that the caller may see under these filters. `from` and `to` take in every job that touches those local days. */
export const filteredAssignments = (ctx, { status, from, to, ...filters }) =>
  visibleRows(ctx, filters)
    .$if(Boolean(status?.length), (query) => query.where('status', 'in', status))
    .$if(Boolean(from), (query) => query.$call(endingAfter(startOfDay(from, ctx.agency.timeZone))))
    .$if(Boolean(to), (query) =>
      query.where('start', '<', startOfDay(addDays(to, 1), ctx.agency.timeZone)),
    );

export const listAssignments = async (ctx, query) => {
  const page = await pageOf(
    filteredAssignments(ctx, query),
    query,
    ['start', 'id'],
    query.when === 'past' ? 'desc' : 'asc',
  );
  return { ...page, items: await presentAssignments(ctx, page.items) };
};

export const countAssignments = async (ctx, filters) => {
  // Naming the statuses gives each its own range of an index.
  const status = filters.status?.length ? filters.status : STATUSES;
  const counts = await countsBy(filteredAssignments(ctx, { ...filters, status }), 'status');
  const any = await assignmentRows(ctx).clearSelect().select('id').limit(1).executeTakeFirst();
  return {
    byStatus: Object.fromEntries(STATUSES.map((status) => [status, counts[status] ?? 0])),
    agencyHasAssignments: Boolean(any),
  };
};

export const listAttention = async (ctx, page) => {
  const rows = assignmentRows(ctx);
  const unfilled = await rows
    .where('status', 'in', UNFILLED_STATUSES)
    .$call(endingAfter(ctx.now))
    .where((where) =>
      where.or([
        where('start', '<=', addHours(ctx.now, STARTING_SOON_HOURS)),
        where('unfilledReason', 'is not', null),
      ]),
    )
    .execute();
  const booked = await rows
    .where('status', 'in', BOOKED_STATUSES)
    .where((where) =>
      where.or([
        where('start', '<=', ctx.now),
        where('atRiskReason', 'is not', null),
        where('duringTimeOff', '=', true),
        where('awaitingAcknowledgement', '=', true),
      ]),
    )
    .execute();
  const corrections = await rows.where('correctionRequest', 'is not', null).execute();
  const jobs = [...indexBy([...unfilled, ...booked, ...corrections], 'id').values()].sort(byStart);

  const concerns = sliceOf(concernsAbout(jobs, ctx.now), page);
  const views = await presentAssignments(
    ctx,
    concerns.items.map(({ job }) => job),
  );
  return {
    ...concerns,
    items: concerns.items.map(({ job, kind, message }, index) => ({
      kind,
      assignmentId: job.id,
      message,
      assignment: views[index],
    })),
  };
};

export const listHistory = async (ctx, id, page) => {
  await findAssignment(ctx, id);
  const entries = ctx.db
    .selectFrom('assignmentHistory')
    .leftJoin('users', 'users.id', 'actorId')
    .select([
      'assignmentHistory.id',
      'action',
      'details',
      'at',
      'actorId',
      'users.name as actorName',
    ])
    .where('assignmentId', '=', id);
  return pageOf(entries, page, ['at', 'assignmentHistory.id'], 'desc');
};
