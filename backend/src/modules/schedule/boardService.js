// The schedule board. Filters run over the roster in memory; only the page's rows are read.
import { availabilityWithin } from '#domain/availability/expand.js';
import { meetsNeed, needsFor } from '#domain/credentials/clearance.js';
import { languageName, resolveLanguages } from '#domain/languages/languages.js';
import { isEligible, objectionsTo } from '#domain/matching/eligibility.js';
import { fitFor, warningsOf } from '#domain/matching/fit.js';
import { rankEligible } from '#domain/matching/ranking.js';
import { byStart, indexBy, unique } from '#domain/records.js';
import { standingDuring, thisMinute } from '#domain/schedule/standing.js';
import { instantsOf, rangeOf } from '#domain/time/instants.js';
import { sliceOf } from '../../db/rows.js';
import { findAssignment } from '../assignments/assignmentStore.js';
import { loadContinuity, loadNeeds } from '../matching/matchQueries.js';
import { filterProviders } from '../providers/providerService.js';
import { allProviders, candidatesFor } from '../providers/roster.js';
import { calendarsOf, periodOf } from './calendarService.js';
import {
  heldJobsOf,
  jobsWithIds,
  unfilledKeys,
  verifiedCredentialTypes,
} from './scheduleQueries.js';

const isOnRoster = ({ active, profileComplete }) => active && profileComplete;

// Someone who has left keeps a row for as long as a job of theirs is in view.
const withRows = async (ctx, providers, period) => {
  const others = providers.filter((provider) => !isOnRoster(provider)).map(({ id }) => id);
  const holders = indexBy(await heldJobsOf(ctx, others, period), 'providerId');
  return providers.filter((provider) => isOnRoster(provider) || holders.has(provider.id));
};

const holdsCredential = (type, agency, date) => {
  const [need] = needsFor([[type]], agency, { days: [date] });
  return ({ credentials }) => meetsNeed(credentials, need);
};

/** `providers`, in the same order, with their bookings and blocks around `span`. */
const asCandidates = async (ctx, providers, span) => {
  const candidates = await candidatesFor(ctx, span);
  // Most often the roster's own records serve as they are.
  if (candidates === (await allProviders(ctx))) return providers;
  const byId = indexBy(candidates, 'id');
  return providers.map(({ id }) => byId.get(id));
};

/** Those of `providers` who are on the roster, by their standing during `range`. */
const byStanding = async (ctx, providers, range) => {
  const expand = availabilityWithin(range, ctx.agency.timeZone);
  const groups = { working: [], free: [] };
  for (const provider of await asCandidates(ctx, providers.filter(isOnRoster), instantsOf(range)))
    groups[standingDuring(range, expand(provider.blocks), provider.bookings)]?.push(provider);
  return groups;
};

const chosenProviders = async (ctx, query, period) => {
  const { search, serviceType, language, credentialType, freeFrom, freeTo, rightNow } = query;
  let providers = await filterProviders(ctx, { search, serviceType, language });
  if (credentialType)
    providers = providers.filter(holdsCredential(credentialType, ctx.agency, period.from));
  if (freeFrom)
    providers = (await byStanding(ctx, providers, rangeOf({ start: freeFrom, end: freeTo }))).free;
  if (rightNow) providers = (await byStanding(ctx, providers, thisMinute(ctx.now)))[rightNow];
  return withRows(ctx, providers, period);
};

/** The page of `providers`, each as a candidate for the job, and their fit for it by `fitOf`. */
const judgedPage = async (ctx, providers, { assignmentId, takersFirst, ...page }) => {
  const job = await findAssignment(ctx, assignmentId);
  const [needs] = await loadNeeds(ctx, [job]);
  const continuity = await loadContinuity(ctx, job);
  const candidates = await asCandidates(ctx, providers, job);
  const takers = new Set(
    takersFirst
      ? rankEligible(candidates, needs, continuity).map(({ provider }) => provider)
      : candidates.filter((provider) => isEligible(provider, needs)),
  );
  const ordered = takersFirst
    ? [...takers, ...candidates.filter((provider) => !takers.has(provider))]
    : candidates;
  const fit = fitFor(needs, continuity);
  return {
    ...sliceOf(ordered, page),
    eligibleCount: takers.size,
    fitOf: (provider) => ({
      assignmentId,
      eligible: takers.has(provider),
      availability: fit(provider).availability,
      reasons: objectionsTo(provider, needs).map(({ text }) => text),
      warnings: warningsOf(fit(provider)),
    }),
  };
};

export const listBoardRows = async (ctx, query) => {
  const period = periodOf(ctx, query);
  const providers = await chosenProviders(ctx, query, period);
  const { items, fitOf, ...page } = query.assignmentId
    ? await judgedPage(ctx, providers, query)
    : sliceOf(providers, query);
  const rows = await calendarsOf(ctx, items, period);
  return {
    ...page,
    from: period.from,
    to: period.to,
    items: fitOf ? rows.map((row, index) => ({ ...row, fit: fitOf(items[index]) })) : rows,
  };
};

export const listUnfilled = async (ctx, { serviceType, language, ...query }) => {
  const [code] = language ? resolveLanguages([language], ctx.agency, 'language') : [];
  const keys = await unfilledKeys(ctx, periodOf(ctx, query))
    .$if(Boolean(serviceType), (rows) => rows.where('serviceType', '=', serviceType))
    .$if(Boolean(code), (rows) => rows.select('languages'))
    .execute();
  const chosen = code ? keys.filter(({ languages }) => languages.includes(code)) : keys;
  const page = sliceOf(chosen.sort(byStart), query);
  const jobs = await jobsWithIds(
    ctx,
    page.items.map(({ id }) => id),
  );
  return { ...page, items: jobs.sort(byStart) };
};

export const countStandings = async (ctx) => {
  const { working, free } = await byStanding(ctx, await allProviders(ctx), thisMinute(ctx.now));
  return { working: working.length, free: free.length };
};

/** The languages and verified credentials that someone on the roster has. */
export const listFilterChoices = async (ctx) => {
  const roster = (await allProviders(ctx)).filter(isOnRoster);
  return {
    languages: unique(roster.flatMap(({ languages }) => languages))
      .map((value) => ({ value, label: languageName(value, ctx.agency) }))
      .sort((a, b) => a.label.localeCompare(b.label, 'en')),
    credentialTypes: await verifiedCredentialTypes(ctx),
  };
};
