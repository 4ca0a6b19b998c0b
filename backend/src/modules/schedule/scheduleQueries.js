// What the board and the calendar show of jobs. Each column is one that an offer may show too.
import { HELD_STATUSES, UNFILLED_STATUSES } from '#domain/assignments/states.js';
import { whereIn } from '../../db/rows.js';
import { isAdmin } from '../../middleware/authenticate.js';
import { endingAfter } from '../assignments/jobSpans.js';

const JOB_COLUMNS = [
  'assignments.id',
  'reference',
  'title',
  'clientName',
  'serviceType',
  'languagePair',
  'languages',
  'start',
  'end',
  'urgent',
  'assignments.status',
];

const jobsWithin = ({ db }, { start, end }) =>
  db
    .selectFrom('assignments')
    .select(JOB_COLUMNS)
    .$call(endingAfter(start))
    .where('start', '<', end);

export const heldJobsOf = (ctx, providerIds, span) =>
  whereIn(
    jobsWithin(ctx, span)
      .select(['providerId', 'duringTimeOff'])
      .select(isAdmin(ctx) ? 'atRiskReason' : 'atRiskProviderReason as atRiskReason')
      .where('status', 'in', HELD_STATUSES),
    'providerId',
    providerIds,
  );

export const offeredJobsOf = (ctx, providerIds, span) =>
  whereIn(
    jobsWithin(ctx, span)
      .innerJoin('offers', 'offers.assignmentId', 'assignments.id')
      .select('offers.providerId')
      .where('offers.status', '=', 'pending')
      .where('offers.expiresAt', '>', ctx.now),
    'offers.providerId',
    providerIds,
  );

// Unordered, or SQLite would walk every job of those weeks by date instead of these by status.
export const unfilledKeys = (ctx, span) =>
  jobsWithin(ctx, span)
    .clearSelect()
    .select(['id', 'start'])
    .where('agencyId', '=', ctx.agency.id)
    .where('status', 'in', UNFILLED_STATUSES);

export const jobsWithIds = ({ db }, ids) =>
  whereIn(db.selectFrom('assignments').select(JOB_COLUMNS), 'id', ids);

export const verifiedCredentialTypes = ({ db, agency }) =>
  db
    .selectFrom('credentials')
    .select(({ fn }) => ['typeKey as value', fn.min('type').as('label')])
    .where('agencyId', '=', agency.id)
    .where('status', '=', 'verified')
    .where('deletedAt', 'is', null)
    .groupBy('typeKey')
    .orderBy('typeKey')
    .execute();
