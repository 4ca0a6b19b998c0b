// Records hold instants as UTC ISO text, which sorts and compares as time does.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const toMs = (instant) => (typeof instant === 'number' ? instant : Date.parse(instant));
export const toInstant = (ms) => new Date(ms).toISOString();

export const addMinutes = (instant, minutes) => toInstant(toMs(instant) + minutes * MINUTE_MS);
export const addHours = (instant, hours) => addMinutes(instant, hours * 60);
export const minutesBetween = (from, to) => (toMs(to) - toMs(from)) / MINUTE_MS;
export const wholeMinute = (instant) =>
  toInstant(Math.floor(toMs(instant) / MINUTE_MS) * MINUTE_MS);

/** A record's start and end as a range in milliseconds. */
export const rangeOf = ({ start, end }) => ({ start: toMs(start), end: toMs(end) });
export const instantsOf = ({ start, end }) => ({ start: toInstant(start), end: toInstant(end) });
