// The schedule board. Filters run over the roster in memory; only the page's rows are read.
import { availabilityWithin } from '#domain/availability/expand.js';
import { meetsNeed, needsFor } from '#domain/credentials/clearance.js';
import { languageName, resolveLanguages } from '#domain/languages/languages.js';
import { isEligible, objectionsTo } from '#domain/matching/eligibility.js';
import { fitFor, warningsOf } from '#domain/matching/fit.js';
import { indexBy, unique } from '#domain/records.js';
import { standingDuring, thisMinute } from '#domain/schedule/standing.js';
import { instantsOf, rangeOf } from '#domain/time/instants.js';
import { sliceOf } from '../../db/rows.js';
import { findAssignment } from '../assignments/assignmentStore.js';
import { loadNeeds } from '../matching/matchQueries.js';
import { filterProviders } from '../providers/providerService.js';
import { allProviders, candidatesFor } from '../providers/roster.js';
import { calendarsOf, periodOf } from './calendarService.js';
import { heldJobsOf, unfilledJobs, verifiedCredentialTypes } from './scheduleQueries.js';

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

/** The ids of the roster's providers, by their standing during `range`. */
const standingsDuring = async (ctx, range) => {
  const expand = availabilityWithin(range, ctx.agency.timeZone);
  const ids = { working: new Set(), free: new Set() };
  for (const provider of await candidatesFor(ctx, instantsOf(range))) {
    if (isOnRoster(provider))
      ids[standingDuring(range, expand(provider.blocks), provider.bookings)]?.add(provider.id);
  }
  return ids;
};

const judgeFor = async (ctx, assignmentId) => {
  const job = await findAssignment(ctx, assignmentId);
  const [needs] = await loadNeeds(ctx, [job]);
  const candidates = indexBy(await candidatesFor(ctx, job), 'id');
  const fitOf = fitFor(needs);
  return {
    canTake: ({ id }) => isEligible(candidates.get(id), needs),
    describe: ({ id }) => {
      const fit = fitOf(candidates.get(id));
      const reasons = objectionsTo(fit.provider, needs).map(({ text }) => text);
      return {
        assignmentId,
        eligible: !reasons.length,
        availability: fit.availability,
        reasons,
        warnings: warningsOf(fit),
      };
    },
  };
};

const chosenProviders = async (ctx, query, period) => {
  const { search, serviceType, language, credentialType, freeFrom, freeTo, rightNow } = query;
  const among = (ids) => (provider) => ids.has(provider.id);
  const filters = [
    credentialType && holdsCredential(credentialType, ctx.agency, period.from),
    freeFrom && among((await standingsDuring(ctx, rangeOf({ start: freeFrom, end: freeTo }))).free),
    rightNow && among((await standingsDuring(ctx, thisMinute(ctx.now)))[rightNow]),
  ].filter(Boolean);
  const providers = await filterProviders(ctx, { search, serviceType, language });
  return withRows(
    ctx,
    providers.filter((provider) => filters.every((keeps) => keeps(provider))),
    period,
  );
};

export const listBoardRows = async (ctx, query) => {
  const period = periodOf(ctx, query);
  const providers = await chosenProviders(ctx, query, period);
  const judge = query.assignmentId && (await judgeFor(ctx, query.assignmentId));
  const takers = judge && providers.filter(judge.canTake);
  const page = sliceOf(takers && query.eligibleOnly ? takers : providers, query);
  const rows = await calendarsOf(ctx, page.items, period);
  return {
    ...page,
    from: period.from,
    to: period.to,
    items: judge ? rows.map((row) => ({ ...row, fit: judge.describe(row) })) : rows,
    ...(judge && { eligibleCount: takers.length }),
  };
};

export const listUnfilled = async (ctx, { serviceType, language, ...query }) => {
  const [code] = language ? resolveLanguages([language], ctx.agency, 'language') : [];
  const jobs = await unfilledJobs(ctx, periodOf(ctx, query))
    .$if(Boolean(serviceType), (rows) => rows.where('serviceType', '=', serviceType))
    .execute();
  return sliceOf(code ? jobs.filter(({ languages }) => languages.includes(code)) : jobs, query);
};

export const countStandings = async (ctx) => {
  const { working, free } = await standingsDuring(ctx, thisMinute(ctx.now));
  return { working: working.size, free: free.size };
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
