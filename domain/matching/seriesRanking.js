// Ranking for a whole series: whoever can take the most dates comes first.
import { availabilityFor, availabilityWithin } from '../availability/expand.js';
import { toInstant } from '../time/instants.js';
import { isEligible, joinObjections, objectionsTo } from './eligibility.js';
import { fitFor } from './fit.js';
import { compareFits } from './ranking.js';

const isOff = ({ kind }) => kind === 'unavailable';

/** Returns a function that lists the dates a provider is eligible for and not marked unavailable on. */
export const takeableDates = (dates) => {
  const expanders = [];
  const isUnavailable = (blocks, index) => {
    expanders[index] ??= availabilityWithin(dates[index], dates[index].agency.timeZone);
    return availabilityFor(expanders[index](blocks), dates[index]) === 'unavailable';
  };
  return (provider) => {
    const hasTimeOff = provider.blocks.some(isOff);
    return dates.filter(
      (needs, index) =>
        isEligible(provider, needs) && !(hasTimeOff && isUnavailable(provider.blocks, index)),
    );
  };
};

/** Fits for the first date, each with `datesFree`, of those who can take at least one date. */
export const rankForSeries = (providers, dates, continuity) => {
  const takeable = takeableDates(dates);
  const fit = fitFor(dates[0], continuity);
  const compare = compareFits(dates[0].agency);
  return providers
    .map((provider) => ({ provider, datesFree: takeable(provider).length }))
    .filter(({ datesFree }) => datesFree > 0)
    .map(({ provider, datesFree }) => Object.assign(fit(provider), { datesFree }))
    .sort((a, b) => b.datesFree - a.datesFree || compare(a, b));
};

const MISSED_DATES_SHOWN = 3;

/** Returns a function that says why a provider cannot take the first few dates that they miss. */
export const missedDatesOf = (dates) => {
  const takeable = takeableDates(dates);
  return (provider) => {
    const free = new Set(takeable(provider));
    return dates
      .filter((needs) => !free.has(needs))
      .slice(0, MISSED_DATES_SHOWN)
      .map((needs) => ({
        assignmentId: needs.id,
        start: toInstant(needs.start),
        reason: joinObjections(objectionsTo(provider, needs)) || 'Marked unavailable',
      }));
  };
};
