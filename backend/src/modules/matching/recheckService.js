// Judges booked jobs and pending offers again after something that eligibility depends on has changed.
import { BOOKED_STATUSES } from '#domain/assignments/states.js';
import {
  joinObjections,
  objectionsTo,
  withoutPrivateObjections,
} from '#domain/matching/eligibility.js';
import { groupBy, indexBy, valuesOf } from '#domain/records.js';
import { whereIn } from '../../db/rows.js';
import { activeAdminIds } from '../accounts/membershipService.js';
import {
  assignmentRows,
  changeAssignment,
  findAssignment,
} from '../assignments/assignmentStore.js';
import { endingAfter } from '../assignments/jobSpans.js';
import { clearanceRows } from '../credentials/credentialStore.js';
import { notifyAboutJobs } from '../notifications/notificationService.js';
import { endOffer } from '../offers/offerStore.js';
import { providerRows } from '../providers/providerQueries.js';
import { loadNeeds } from './matchQueries.js';

const JUDGED_COLUMNS = [
  'id',
  'reference',
  'start',
  'end',
  'serviceType',
  'languages',
  'mode',
  'lat',
  'lng',
  'state',
  'clientId',
  'consumerKey',
  'requiredCredentials',
  'requiredCredentialType',
].map((name) => `assignments.${name}`);

/** Jobs that have not ended, with as much of each as `loadNeeds` reads. */
export const upcomingJobs = (ctx) =>
  assignmentRows(ctx).clearSelect().select(JUDGED_COLUMNS).$call(endingAfter(ctx.now));

export const providersAtRisk = async (ctx) =>
  valuesOf(
    await assignmentRows(ctx)
      .clearSelect()
      .select('providerId')
      .where('atRiskReason', 'is not', null)
      .execute(),
    'providerId',
  );

const inScope = (query, providerColumn, { providerIds, assignmentIds, clientId, consumerKey }) => {
  const narrowed = query
    .$if(Boolean(clientId), (rows) => rows.where('clientId', '=', clientId))
    .$if(Boolean(consumerKey), (rows) => rows.where('consumerKey', '=', consumerKey));
  if (providerIds) return whereIn(narrowed, providerColumn, providerIds);
  return assignmentIds ? whereIn(narrowed, 'assignments.id', assignmentIds) : narrowed.execute();
};

/** Providers without their bookings: overlaps are refused when they are made, so they are not judged here. */
const unbookedProviders = async (ctx, ids) => {
  const credentials = groupBy(await whereIn(clearanceRows(ctx), 'providerId', ids), 'providerId');
  const providers = await whereIn(providerRows(ctx), 'users.id', ids);
  for (const provider of providers)
    Object.assign(provider, { credentials: credentials.get(provider.id) ?? [], bookings: [] });
  return indexBy(providers, 'id');
};

/** Each row with the objections to its `candidateId`, soonest first. */
const judge = async (ctx, rows) => {
  if (!rows.length) return [];
  const providers = await unbookedProviders(ctx, valuesOf(rows, 'candidateId'));
  const needs = await loadNeeds(ctx, rows);
  return rows
    .map((row, index) => ({
      row,
      objections: objectionsTo(providers.get(row.candidateId), needs[index]),
    }))
    .sort((a, b) => (a.row.start < b.row.start ? -1 : 1));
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
  const booked = upcomingJobs(ctx)
    .select(['atRiskReason', 'providerId as candidateId'])
    .where('status', 'in', BOOKED_STATUSES);
  const changes = [];
  for (const { row, objections } of await judge(ctx, await inScope(booked, 'providerId', scope))) {
    const atRiskReason = joinObjections(objections) || null;
    if (atRiskReason === row.atRiskReason) continue;
    const before = await findAssignment(ctx, row.id);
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
  const offered = upcomingJobs(ctx)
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
