// Days and clock times in an agency's zone. Dates are YYYY-MM-DD, and weekday 0 is Sunday.
import moment from 'moment-timezone';
import { DAY_MS, MINUTE_MS, rangeOf, toInstant, toMs } from './instants.js';

export const isTimeZone = (name) => moment.tz.zone(name) != null;
export const canonicalTimeZone = (name) => moment.tz.zone(name).name;

export const addDays = (date, days) => toInstant(toMs(date) + days * DAY_MS).slice(0, 10);
export const daysBetween = (from, to) => (toMs(to) - toMs(from)) / DAY_MS;
export const weekdayOf = (date) => new Date(date).getUTCDay();
export const startOfWeek = (date) => addDays(date, -weekdayOf(date));

/** Every date from the first to the last, both included. */
export const datesBetween = (first, last) =>
  Array.from({ length: daysBetween(first, last) + 1 }, (_, offset) => addDays(first, offset));

const wallClock = (instant, timeZone) => {
  const ms = toMs(instant);
  return toInstant(ms - moment.tz.zone(timeZone).utcOffset(ms) * MINUTE_MS);
};

export const localDate = (instant, timeZone) => wallClock(instant, timeZone).slice(0, 10);
export const localTime = (instant, timeZone) => wallClock(instant, timeZone).slice(11, 16);

export const agencyToday = ({ now, agency }) => localDate(now, agency.timeZone);

/** In milliseconds. A time that happens twice means the first; a skipped one moves forward. */
export const localMs = (date, time, timeZone) => {
  const wall = toMs(`${date}T${time}:00Z`);
  return wall + moment.tz.zone(timeZone).parse(wall) * MINUTE_MS;
};

/** The instant of a local date and time, or null when the clocks skip that time. */
export const localInstant = (date, time, timeZone) => {
  const ms = localMs(date, time, timeZone);
  return localTime(ms, timeZone) === time ? toInstant(ms) : null;
};

/**
 * When the clocks first reach a local time, in milliseconds. Every skipped time is reached at the
 * jump, so a later time never comes sooner, as the edges of ranges require.
 */
export const boundaryMs = (date, time, timeZone) => {
  const ms = localMs(date, time, timeZone);
  if (localTime(ms, timeZone) === time) return ms;
  return moment.tz.zone(timeZone).untils.findLast((change) => change <= ms);
};

export const SKIPPED_TIME_MESSAGE =
  'That time does not exist on this date, because the clocks go forward';

export const startOfDay = (date, timeZone) => toInstant(boundaryMs(date, '00:00', timeZone));

/** The instants that bound a run of local days, both dates included. */
export const spanOfDays = (first, last, timeZone) => ({
  start: startOfDay(first, timeZone),
  end: startOfDay(addDays(last, 1), timeZone),
});

/** `count` local days from `first`, each as `{date, start, end}` in milliseconds. */
export const localDays = (first, count, timeZone) =>
  datesBetween(first, addDays(first, count - 1)).map((date) => ({
    date,
    ...rangeOf(spanOfDays(date, date, timeZone)),
  }));

export const weekAround = (instant, timeZone) => {
  const sunday = startOfWeek(localDate(instant, timeZone));
  return spanOfDays(sunday, addDays(sunday, 6), timeZone);
};

/** Something that ends at midnight ends on the earlier day. */
export const lastLocalDay = ({ end }, timeZone) => localDate(toMs(end) - 1, timeZone);
