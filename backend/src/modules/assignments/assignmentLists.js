import { concernsAbout, STARTING_SOON_HOURS } from '#domain/assignments/attention.js';
import { BOOKED_STATUSES, STATUSES, UNFILLED_STATUSES } from '#domain/assignments/states.js';
import { searchKey } from '#domain/fields.js';
import { byStart, indexBy } from '#domain/records.js';
import { addDays, startOfDay } from '#domain/time/calendar.js';
import { addHours } from '#domain/time/instants.js';
import { contains, countsBy, countsUpTo, pageOf, sliceOf } from '../../db/rows.js';
import { jobsWithRareWords } from '../../db/searchIndex.js';
import { isAdmin } from '../../middleware/authenticate.js';
import { assignmentRows, findAssignment } from './assignmentStore.js';
import { presentAssignments } from './assignmentViews.js';
import { endingAfter, inPartsEndingAfter } from './jobSpans.js';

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

const visibleRows = (ctx, { when, providerId, clientId, seriesId, search, hits }) => {
  const rows = assignmentRows(ctx);
  // A provider cannot filter on what a stub hides.
  if (!isAdmin(ctx))
    return when ? ownSchedule(ctx, rows, when) : rows.where('id', 'in', offeredTo(ctx));
  return rows
    .$if(when === 'past', (query) => query.where('start', '<', ctx.now).where('end', '<=', ctx.now))
    .$if(Boolean(providerId), (query) => query.where('providerId', '=', providerId))
    .$if(Boolean(clientId), (query) => query.where('clientId', '=', clientId))
    .$if(Boolean(seriesId), (query) => query.where('seriesId', '=', seriesId))
    .$if(Boolean(hits), (query) => query.where('id', 'in', hits))
    .$if(Boolean(search), (query) => query.where(contains('searchText', searchKey(search))));
};

/** The instant that these filters need a job to end after, if any. */
const sinceOf = (ctx, { when, from }) =>
  [isAdmin(ctx) && when === 'upcoming' && ctx.now, from && startOfDay(from, ctx.agency.timeZone)]
    .filter(Boolean)
    .sort()
    .at(-1);

const rowsSinceEver = (ctx, { status, to, ...filters }) =>
  visibleRows(ctx, filters)
    .$if(Boolean(status?.length), (query) => query.where('status', 'in', status))
    .$if(Boolean(to), (query) =>
      query.where('start', '<', startOfDay(addDays(to, 1), ctx.agency.timeZone)),
    );

/** The rows that the caller may see under these filters. `from` and `to` take in every job that touches those local days. */
export const filteredAssignments = (ctx, filters) => {
  const since = sinceOf(ctx, filters);
  return rowsSinceEver(ctx, filters).$if(Boolean(since), endingAfter(since));
};

const withHits = async (ctx, filters) =>
  filters.search && isAdmin(ctx)
    ? { ...filters, hits: await jobsWithRareWords(ctx.db, searchKey(filters.search)) }
    : filters;

export const listAssignments = async (ctx, query) => {
  const since = sinceOf(ctx, query);
  const rows = rowsSinceEver(ctx, await withHits(ctx, query));
  const parts = since ? rows.$call(inPartsEndingAfter(since)) : [rows];
  const page = await (query.when === 'past'
    ? pageOf(parts.reverse(), query, ['start', 'id'], 'desc')
    : pageOf(parts, query, ['start', 'id']));
  return { ...page, items: await presentAssignments(ctx, page.items) };
};

const countByStatus = (ctx, { atMost, ...filters }) => {
  // Naming the statuses gives each its own range of an index.
  const status = filters.status?.length ? filters.status : STATUSES;
  // These have indexes of their own, which would be walked once for each status.
  const inOnePass = !atMost || filters.clientId || filters.seriesId || filters.hits;
  return inOnePass
    ? countsBy(filteredAssignments(ctx, { ...filters, status }), 'status')
    : countsUpTo(
        ctx.db,
        filteredAssignments(ctx, { ...filters, status: [] }),
        'status',
        status,
        atMost,
      );
};

export const countAssignments = async (ctx, filters) => {
  const counts = await countByStatus(ctx, await withHits(ctx, filters));
  const countOf = (status) => Math.min(counts[status] ?? 0, filters.atMost ?? Infinity);
  const any = await assignmentRows(ctx).clearSelect().select('id').limit(1).executeTakeFirst();
  return {
    byStatus: Object.fromEntries(STATUSES.map((status) => [status, countOf(status)])),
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
