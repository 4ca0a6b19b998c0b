// Ranking for a whole series: whoever can take the most dates comes first.
import { availabilityFor, availabilityWithin } from '../availability/expand.js';
import { addDays, datesBetween, localDate, weekdayOf } from '../time/calendar.js';
import { toInstant } from '../time/instants.js';
import { doesWorkOfAny, isEligible, joinObjections, objectionsTo } from './eligibility.js';
import { fitFor } from './fit.js';
import { compareFits } from './ranking.js';
import { shortlist } from './shortlist.js';

const MISSED_DATES_SHOWN = 3;

const isOff = ({ kind }) => kind === 'unavailable';

// Expanding blocks is the costly part, so it waits until some time off falls on the job's days.
const timeOffCheck = (needs) => {
  const { timeZone } = needs.agency;
  const eve = addDays(localDate(needs.start, timeZone), -1);
  const days = datesBetween(eve, localDate(needs.end, timeZone));
  const weekdays = days.map(weekdayOf);
  const isNear = ({ date, weekday }) => (date ? days.includes(date) : weekdays.includes(weekday));
  let expand;
  return (blocks) => {
    if (!blocks.some((block) => isOff(block) && isNear(block))) return false;
    expand ??= availabilityWithin(needs, timeZone);
    // Weekly hours never undo time off.
    const relevant = blocks.filter((block) => (block.date || isOff(block)) && isNear(block));
    return availabilityFor(expand(relevant), needs) === 'unavailable';
  };
};

/** For each date, a function that says whether a provider is eligible and not marked unavailable. */
export const takeableChecks = (dates) =>
  dates.map((needs) => {
    const hasTimeOff = timeOffCheck(needs);
    return (provider) => isEligible(provider, needs) && !hasTimeOff(provider.blocks);
  });

/** As `rankForJob`, for those who can take at least one date. A fit is the first date's, with the dates `missed`. */
export const rankForSeries = (providers, dates, continuity, count) => {
  const checks = takeableChecks(dates);
  const fitOf = fitFor(dates[0], continuity);
  const byFit = compareFits(dates[0].agency);
  const best = shortlist(count, (a, b) => a.missed.length - b.missed.length || byFit(a, b));
  const eligible = providers
    .filter(doesWorkOfAny(dates))
    .filter((provider) => checks.some((canTake) => canTake(provider)));

  for (const provider of eligible) {
    const fit = Object.assign(fitOf(provider), { missed: [] });
    // Each miss makes them worse, so the count stops once they are out of the running.
    for (let index = 0; index < dates.length && best.wouldKeep(fit); index += 1)
      if (!checks[index](provider)) fit.missed.push(dates[index]);
    best.add(fit);
  }
  return { eligible, fits: best.items };
};

/** Why a provider cannot take the first few of the dates that they miss. */
export const describeMissedDates = ({ provider, missed = [] }) =>
  missed.slice(0, MISSED_DATES_SHOWN).map((needs) => ({
    assignmentId: needs.id,
    start: toInstant(needs.start),
    reason: joinObjections(objectionsTo(provider, needs)) || 'Marked unavailable',
  }));
