// Times of day and lengths of time as people write them. Both are kept in minutes.
import { Unreadable } from './problems.js';

export const DAY_MINUTES = 24 * 60;
export const NOON = 12 * 60;
const LONGEST_BARE_HOURS = 12;

const CLOCK = new RegExp(
  '^(?<hour>\\d{1,2})(?:[:.h]?(?<minute>[0-5]\\d)(?::(?<second>[0-5]\\d)(?:[.,]\\d+)?)?)?' +
    ' ?(?:(?<half>[ap])\\.?(?: ?m\\.?)?|h|hrs?|uhr)?$',
  'i',
);
// An offset follows a whole time, which tells "09:00:00-05:00" from the range "09:00-11:00".
const WITH_OFFSET = /^(?<clock>\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(?<offset>z|utc|[+-]\d\d:?\d\d)$/i;
const WITH_ZONE = /^(?<clock>.+) \(?(?<zone>[A-Z]{1,3}T)\)?$/;
// A time cell that lost its format. "0.25" is left out: it could also be 00:25.
const DAY_FRACTION = /^0[.,](\d|[6-9]\d|\d{3,})$/;
const RANGE = /^(?<from>.+?) ?(?:[-–—]|\bto\b|\buntil\b) ?(?<to>.+)$/i;
const NAMED = new Map([
  ['noon', NOON],
  ['12 noon', NOON],
  ['midday', NOON],
  ['midnight', 0],
  ['12 midnight', 0],
]);

const offsetMinutes = (offset) => {
  const [, sign, hours, minutes] = offset.match(/^([+-])(\d\d):?(\d\d)$/) ?? [0, '+', 0, 0];
  return Number(`${sign}${Number(hours) * 60 + Number(minutes)}`);
};

/** `loose` marks a time such as "2:00", which could be meant on either clock. */
const plainClock = (text) => {
  if (NAMED.has(text.toLowerCase())) return { minutes: NAMED.get(text.toLowerCase()) };
  if (DAY_FRACTION.test(text))
    return { minutes: Math.round(Number(text.replace(',', '.')) * DAY_MINUTES) };
  const { hour, minute = 0, second = 0, half } = text.match(CLOCK)?.groups ?? {};
  if (!hour || text.match(/^0[.,]/)) return null;
  const minutes = Number(hour) * 60 + Number(minute);
  if (!half) {
    const loose = hour[0] !== '0' && Number(hour) <= 12;
    return minutes <= DAY_MINUTES ? { minutes, loose, seconds: Number(second) } : null;
  }
  const afternoon = half.toLowerCase() === 'p';
  if (Number(hour) > (afternoon ? 23 : 12)) return null;
  return { minutes: (minutes % NOON) + (afternoon ? NOON : 0), twelveHour: true };
};

/** `{minutes, loose?, twelveHour?, offset?, zone?}`, or null for text that is no time. */
export const splitClock = (text) => {
  const {
    clock = text,
    offset,
    zone,
  } = (text.match(WITH_OFFSET) ?? text.match(WITH_ZONE))?.groups ?? {};
  const time = plainClock(clock);
  return time && { ...time, zone, offset: offset && offsetMinutes(offset) };
};

/** Both ends of "9:00-11:30" or "1 to 3 pm", or null. */
export const splitRange = (text) => {
  const { from, to } = text.match(RANGE)?.groups ?? {};
  const ends = from && [splitClock(from), splitClock(to)];
  return ends?.every(Boolean) ? ends : null;
};

export const notATime = (cell) => new Unreadable(cell, 'is not a time such as 14:30 or 2:30 PM');

export const asClockText = (minutes) =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');

const LENGTH =
  /^(?:(?<hours>\d{0,3}[.,]?\d{1,3}) ?(?:h|hrs?|hours?)\.?)? ?(?:(?<minutes>\d{1,5}) ?(?:m|mins?|minutes?)?\.?)?$/i;

/** The minutes in "1:30", "1.5 h" or "90 min". A bare number is in `unit`. */
export const readLength = (cell, unit) => {
  const number = (text) => Number(text?.replace(',', '.') ?? 0);
  if (/^(\d{1,5}|\d{0,5}[.,]\d+)$/.test(cell)) {
    if (unit === 'minutes') return Math.round(number(cell));
    if (number(cell) <= LONGEST_BARE_HOURS) return Math.round(number(cell) * 60);
    throw new Unreadable(cell, 'could be hours or minutes. Add "h" or "min" after it');
  }
  const { hours, minutes } =
    (cell.match(/^(?<hours>\d{1,3}):(?<minutes>[0-5]\d)(:00)?$/) ?? cell.match(LENGTH))?.groups ??
    {};
  if (!hours && !minutes) throw new Unreadable(cell, 'is not a length such as 1:30 or 90 min');
  return Math.round(number(hours) * 60 + number(minutes));
};
