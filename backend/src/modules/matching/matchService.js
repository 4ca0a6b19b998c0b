// The Match sheet, for one job or for the unfilled dates of a series.
import { canBeOffered, mayAskAgain } from '#domain/assignments/offers.js';
import { searchKey } from '#domain/fields.js';
import { fitFor } from '#domain/matching/fit.js';
import { describeMatch } from '#domain/matching/matchSheet.js';
import { byNearestMiss, isSafeToSuggest, rankForJob } from '#domain/matching/ranking.js';
import { describeMissedDates, rankForSeries } from '#domain/matching/seriesRanking.js';
import { indexBy } from '#domain/records.js';
import { sliceOf } from '../../db/rows.js';
import { findAssignment, thisAndLaterDates } from '../assignments/assignmentStore.js';
import { presentOffer } from '../assignments/assignmentViews.js';
import { offersOf } from '../offers/offerStore.js';
import { candidatesFor, spanOf } from '../providers/roster.js';
import { loadContinuity, loadNeeds } from './matchQueries.js';

export const offerableDates = async (ctx, job) =>
  (await thisAndLaterDates(ctx, job)).filter((date) => canBeOffered(date, ctx.now));

/** Ranks the providers that `considers` lets in, as far as the first `count`. */
const rank = async (ctx, jobs, count, considers) => {
  const dates = await loadNeeds(ctx, jobs);
  const providers = (await candidatesFor(ctx, spanOf(jobs))).filter(considers);
  const continuity = await loadContinuity(ctx, jobs[0]);
  const ranking =
    dates.length > 1
      ? rankForSeries(providers, dates, continuity, count)
      : rankForJob(providers, dates[0], continuity, count);
  return { ...ranking, providers, needs: dates[0], continuity };
};

/** The best providers who are not marked unavailable, and have not been asked about this job already. */
export const suggestProviders = async (ctx, jobs, count) => {
  const latest = indexBy(await offersOf(ctx, jobs[0]), 'providerId');
  const isNew = ({ id }) => mayAskAgain(latest.get(id));
  const { fits } = await rank(ctx, jobs, count, isNew);
  return fits.filter((fit) => jobs.length > 1 || isSafeToSuggest(fit)).map((fit) => fit.provider);
};

export const listMatches = async (ctx, id, { search, dates, ...page }) => {
  const job = await findAssignment(ctx, id);
  const later = dates === 'later' ? await offerableDates(ctx, job) : [];
  const jobs = later.length ? later : [job];
  const words = searchKey(search ?? '');
  const reach = (Math.abs(parseInt(page.cursor)) || 0) + page.limit;
  const { providers, eligible, fits, needs, continuity } = await rank(
    ctx,
    jobs,
    reach,
    ({ searchText }) => !words || searchText.includes(words),
  );

  // The ineligible are put in order only when this page reaches them.
  const ranked = indexBy(fits, 'provider');
  const others = providers.filter((provider) => !ranked.has(provider));
  const rest = reach > eligible.length ? byNearestMiss(others, needs) : others;
  const listed = sliceOf([...ranked.keys()].concat(rest), page);

  const offers = indexBy(await offersOf(ctx, jobs[0]), 'providerId');
  const fitOf = fitFor(needs, continuity);
  const describe = (provider) => {
    const fit = ranked.get(provider) ?? fitOf(provider);
    return {
      ...describeMatch(fit, needs),
      offer: offers.has(provider.id) ? presentOffer(offers.get(provider.id), ctx.now) : null,
      ...(jobs.length > 1 && {
        eligible: ranked.has(provider),
        datesFree: fit.missed ? jobs.length - fit.missed.length : 0,
        missedDates: describeMissedDates(fit),
      }),
    };
  };
  return {
    ...listed,
    items: listed.items.map(describe),
    eligibleCount: eligible.length,
    dateCount: jobs.length,
  };
};
