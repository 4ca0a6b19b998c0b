// Judges booked jobs and pending offers again after something that eligibility depends on has changed.
import { BOOKED_STATUSES } from '#domain/assignments/states.js';
import {
  isOverlap,
  joinObjections,
  objectionsTo,
  withoutPrivateObjections,
} from '#domain/matching/eligibility.js';
import { groupBy, indexBy, unique } from '#domain/records.js';
import { whereIn } from '../../db/rows.js';
import { activeAdminIds } from '../accounts/membershipService.js';
import {
  assignmentRows,
  changeAssignment,
  findAssignment,
} from '../assignments/assignmentStore.js';
import { notifyAboutJobs } from '../notifications/notificationService.js';
import { endOffer } from '../offers/offerStore.js';
import { candidatesById, spanOf } from '../providers/roster.js';
import { loadNeeds } from './matchQueries.js';

const inScope = (query, providerColumn, { providerIds, assignmentIds, clientId, consumerKey }) => {
  const narrowed = query
    .$if(Boolean(clientId), (rows) => rows.where('clientId', '=', clientId))
    .$if(Boolean(consumerKey), (rows) => rows.where('consumerKey', '=', consumerKey))
    .orderBy('start');
  if (providerIds) return whereIn(narrowed, providerColumn, providerIds);
  return assignmentIds ? whereIn(narrowed, 'assignments.id', assignmentIds) : narrowed.execute();
};

/** Each row with the objections to its `candidateId`. Overlaps are refused when they are made, so they are left out. */
const judge = async (ctx, rows) => {
  if (!rows.length) return [];
  const providers = indexBy(
    await candidatesById(ctx, unique(rows.map(({ candidateId }) => candidateId)), spanOf(rows)),
    'id',
  );
  const needs = await loadNeeds(ctx, rows);
  return rows.map((row, index) => ({
    row,
    objections: objectionsTo(providers.get(row.candidateId), needs[index]).filter(
      (line) => !isOverlap(line),
    ),
  }));
};

const tellOfFlips = async (ctx, changes, field, audienceOf) => {
  for (const [kind, flagged] of [
    ['at-risk', true],
    ['risk-cleared', false],
  ]) {
    const flipped = changes.filter(
      ({ before, after }) =>
        Boolean(before[field]) !== flagged && Boolean(after[field]) === flagged,
    );
    for (const [providerId, jobs] of groupBy(
      flipped.map(({ after }) => after),
      'providerId',
    ))
      await notifyAboutJobs(ctx, await audienceOf(providerId), kind, jobs);
  }
};

const flagBookedJobs = async (ctx, scope) => {
  const booked = assignmentRows(ctx)
    .select('providerId as candidateId')
    .where('status', 'in', BOOKED_STATUSES)
    .where('end', '>', ctx.now);
  const changes = [];
  for (const { row: before, objections } of await judge(
    ctx,
    await inScope(booked, 'providerId', scope),
  )) {
    const atRiskReason = joinObjections(objections) || null;
    if (atRiskReason === before.atRiskReason) continue;
    const flags = {
      atRiskReason,
      atRiskProviderReason: joinObjections(withoutPrivateObjections(objections)) || null,
    };
    const entry = {
      action: atRiskReason ? 'at-risk' : 'risk-cleared',
      details: { reason: atRiskReason },
      automatic: true,
    };
    changes.push({ before, after: await changeAssignment(ctx, before, flags, entry) });
  }
  await tellOfFlips(ctx, changes, 'atRiskReason', () => activeAdminIds(ctx));
  await tellOfFlips(ctx, changes, 'atRiskProviderReason', (providerId) => [providerId]);
};

const withdrawIneligibleOffers = async (ctx, scope) => {
  const offered = assignmentRows(ctx)
    .innerJoin('offers', 'offers.assignmentId', 'assignments.id')
    .select(['offers.id as offerId', 'offers.providerId as candidateId'])
    .where('offers.status', '=', 'pending');
  const withdrawn = (await judge(ctx, await inScope(offered, 'offers.providerId', scope))).filter(
    ({ objections }) => objections.length,
  );
  for (const { row, objections } of withdrawn) {
    const reason = withoutPrivateObjections(objections).length ? 'ineligible' : 'withdrawn';
    await endOffer(
      ctx,
      await findAssignment(ctx, row.id),
      { id: row.offerId, providerId: row.candidateId },
      { status: 'withdrawn', withdrawnReason: reason },
      { automatic: true, reason: joinObjections(objections) },
    );
  }
  for (const [providerId, jobs] of groupBy(
    withdrawn.map(({ row }) => row),
    'candidateId',
  ))
    await notifyAboutJobs(
      ctx,
      [providerId, ...(await activeAdminIds(ctx))],
      'offer-withdrawn',
      jobs,
    );
};

/**
 * Flags booked jobs whose holder is no longer eligible, clears flags that no longer hold, and withdraws
 * offers from the ineligible. `scope` is `{providerIds | assignmentIds | clientId | consumerKey}`, or `{}` for all.
 */
export const recheckJobs = async (ctx, scope) => {
  await flagBookedJobs(ctx, scope);
  await withdrawIneligibleOffers(ctx, scope);
};
