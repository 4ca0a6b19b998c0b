// An instant as a form holds it: a date and a time in the agency's zone.
import { fieldProblem } from '#domain/problems.js';
import { localDate, localInstant, localTime, SKIPPED_TIME_MESSAGE } from '#domain/time/calendar.js';

export const whenOf = (instant, timeZone) => ({
  date: localDate(instant, timeZone),
  time: localTime(instant, timeZone),
});

/** Empty until both parts are given. Blames `field` for a time that the clocks skip. */
export const instantOf = ({ date, time }, timeZone, field) => {
  if (!date || !time) return '';
  const instant = localInstant(date, time, timeZone);
  if (!instant) throw fieldProblem({ [field]: SKIPPED_TIME_MESSAGE });
  return instant;
};
