// The Match sheet, for one job or for the unfilled dates of a series.
import { canBeOffered } from '#domain/assignments/offers.js';
import { searchKey } from '#domain/fields.js';
import { fitFor } from '#domain/matching/fit.js';
import { describeMatch } from '#domain/matching/matchSheet.js';
import { byNearestMiss, isSafeToSuggest, rankEligible } from '#domain/matching/ranking.js';
import { missedDatesOf, rankForSeries } from '#domain/matching/seriesRanking.js';
import { indexBy } from '#domain/records.js';
import { sliceOf } from '../../db/rows.js';
import { findAssignment, thisAndLaterDates } from '../assignments/assignmentStore.js';
import { presentOffer } from '../assignments/assignmentViews.js';
import { offersOf } from '../offers/offerStore.js';
import { candidatesFor, spanOf } from '../providers/roster.js';
import { loadContinuity, loadNeeds } from './matchQueries.js';

export const offerableDates = async (ctx, job) =>
  (await thisAndLaterDates(ctx, job)).filter((date) => canBeOffered(date, ctx.now));

const rank = async (ctx, jobs, search) => {
  const dates = await loadNeeds(ctx, jobs);
  const everyone = await candidatesFor(ctx, spanOf(jobs));
  const words = search && searchKey(search);
  const providers = words
    ? everyone.filter(({ searchText }) => searchText.includes(words))
    : everyone;
  const continuity = await loadContinuity(ctx, jobs[0]);
  const fits =
    dates.length > 1
      ? rankForSeries(providers, dates, continuity)
      : rankEligible(providers, dates[0], continuity);
  return { providers, needs: dates[0], missedDates: missedDatesOf(dates), continuity, fits };
};

/** The best providers who are not marked unavailable, and have not been asked about this job already. */
export const suggestProviders = async (ctx, jobs, count) => {
  // An offer that closed because the job changed, or went to someone else, was no refusal.
  const askable = ['changed', 'taken', 'ineligible'];
  const latest = indexBy(await offersOf(ctx, jobs[0]), 'providerId');
  const isNew = ({ id }) => !latest.has(id) || askable.includes(latest.get(id).withdrawnReason);
  const { fits } = await rank(ctx, jobs);
  return fits
    .filter((fit) => (fit.datesFree || isSafeToSuggest(fit)) && isNew(fit.provider))
    .slice(0, count)
    .map(({ provider }) => provider);
};

export const listMatches = async (ctx, id, { search, dates, ...page }) => {
  const job = await findAssignment(ctx, id);
  const later = dates === 'later' ? await offerableDates(ctx, job) : [];
  const jobs = later.length ? later : [job];
  const { providers, needs, missedDates, continuity, fits } = await rank(ctx, jobs, search);

  const ranked = new Map(fits.map((fit) => [fit.provider, fit]));
  const others = providers.filter((provider) => !ranked.has(provider));
  // Ordering the ineligible is the costly part of a large roster, so it waits until a page shows them.
  const showsOthers = Number(page.cursor ?? 0) + page.limit > fits.length;
  const listed = sliceOf(
    [...ranked.keys(), ...(showsOthers ? byNearestMiss(others, needs) : others)],
    page,
  );

  const offers = indexBy(await offersOf(ctx, jobs[0]), 'providerId');
  const fit = fitFor(needs, continuity);
  const describe = (provider) => ({
    ...describeMatch(ranked.get(provider) ?? fit(provider), needs),
    offer: offers.has(provider.id) ? presentOffer(offers.get(provider.id), ctx.now) : null,
    ...(jobs.length > 1 && {
      eligible: ranked.has(provider),
      datesFree: ranked.get(provider)?.datesFree ?? 0,
      missedDates: ranked.has(provider) ? missedDates(provider) : [],
    }),
  });
  return {
    ...listed,
    items: listed.items.map(describe),
    eligibleCount: fits.length,
    dateCount: jobs.length,
  };
};
