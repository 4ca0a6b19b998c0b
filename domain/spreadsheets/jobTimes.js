// A row's start and end, from whichever of its date, time and length columns it has.
import moment from 'moment-timezone';
import { addDays, localInstant, localTime, SKIPPED_TIME_MESSAGE } from '../time/calendar.js';
import { formatDuration } from '../time/format.js';
import { addHours, addMinutes, minutesBetween, toMs } from '../time/instants.js';
import { asClockText, DAY_MINUTES, NOON, notATime, readLength, splitRange } from './clockTimes.js';
import { notADate, settleDate } from './dates.js';
import { Unreadable } from './problems.js';

// An end further behind its start than this is more likely a slip than a night shift.
const LONGEST_NIGHT_MINUTES = 12 * 60;
const LONGEST_USUAL_MINUTES = 12 * 60;
const EARLIEST_USUAL_MINUTES = 6 * 60;

const dateIn = (cell, sheet) => {
  const split = sheet.splitDate(cell);
  if (!split) throw notADate(cell);
  return { date: settleDate(split, sheet.dateOrder), time: split.time };
};

/** One side of a job: `cell` has its time, perhaps behind a date; `dateCell` may have its date. */
const sideOf = (cell, dateCell, sheet) => {
  const beside = dateCell ? dateIn(dateCell, sheet) : {};
  // A column that is there but empty means a missing time, not the date's midnight.
  if (!cell) return { cell: dateCell, date: beside.date, time: cell ?? beside.time };
  if (!sheet.splitDate(cell)) return { cell, date: beside.date, time: cell };
  const own = dateIn(cell, sheet);
  if (beside.date && beside.date !== own.date)
    throw new Unreadable(cell, `has another date than the ${dateCell} beside it`);
  return { cell, ...own };
};

const withClock = (side, sheet) => {
  if (!side.time) throw new Unreadable(side.cell, 'has no time of day');
  const clock = sheet.splitClock(side.time);
  if (!clock) throw notATime(side.cell);
  return Object.assign(side, clock);
};

const startOf = (cells, sheet) => {
  const side = sideOf(cells.start, cells.date, sheet);
  if (!side.cell) return null;
  const hasOwnEnd = cells.end || /\dT\d/i.test(side.cell);
  const range = !hasOwnEnd && side.time && splitRange(side.time);
  const start = range ? { ...side, ...range[0], rangeEnd: range[1] } : withClock(side, sheet);
  if (!start.date) throw new Unreadable(side.cell, 'has no date beside it');
  return start;
};

const endOf = (cells, sheet, start) => {
  const side = sideOf(cells.end, cells.endDate, sheet);
  if (!cells.end && start?.rangeEnd) return { ...side, cell: start.cell, ...start.rangeEnd };
  return cells.end || side.time ? withClock(side, sheet) : null;
};

/** In "1 to 3 pm", the one "pm" is for both. */
const shareHalfOfDay = (start, end) => {
  if (end.date && end.date !== start.date) return;
  if (start.loose && end.twelveHour && start.minutes + NOON < end.minutes) start.minutes += NOON;
  const isBehind = end.minutes <= start.minutes && end.minutes + NOON > start.minutes;
  if (end.loose && start.twelveHour && isBehind) end.minutes += NOON;
};

const endDateFor = (start, end, row) => {
  if (end.minutes > start.minutes) return start.date;
  // "12 AM" is left to the rule below, being a common slip for noon.
  if (end.minutes === 0 && !end.twelveHour) return addDays(start.date, 1);
  if (end.minutes + DAY_MINUTES - start.minutes > LONGEST_NIGHT_MINUTES) return start.date;
  row.notes.push('Ends on the next day');
  return addDays(start.date, 1);
};

const abbreviationAt = (instant, timeZone) => moment.tz.zone(timeZone).abbr(toMs(instant));

/** A named zone must be the agency's. Its exact name also picks one of a time that happens twice. */
const inNamedZone = (instant, { cell, zone }, timeZone) => {
  const own = abbreviationAt(instant, timeZone);
  const family = (name) => name.replace(/[SD]T$/, 'T');
  if (family(own) !== family(zone))
    throw new Unreadable(cell, `is not in the agency's time zone, ${own}`);
  const later = addHours(instant, 1);
  const repeats = localTime(later, timeZone) === localTime(instant, timeZone);
  return repeats && abbreviationAt(later, timeZone) === zone ? later : instant;
};

const instantOf = (side, timeZone) => {
  const { date, minutes, seconds = 0, offset } = side;
  if (offset !== undefined) return addMinutes(date, minutes - offset + seconds / 60);
  const day = minutes >= DAY_MINUTES ? addDays(date, 1) : date;
  const instant = localInstant(day, asClockText(minutes % DAY_MINUTES), timeZone);
  if (!instant) throw new Unreadable(side.cell, `cannot be used. ${SKIPPED_TIME_MESSAGE}`);
  return side.zone ? inNamedZone(instant, side, timeZone) : instant;
};

/** Two columns either say the same in two units, or hold the whole hours and the minutes over. */
const lengthOf = (cells) => {
  const hours = cells.duration ? readLength(cells.duration, 'hours') : 0;
  const minutes = cells.minutes ? readLength(cells.minutes, 'minutes') : 0;
  if (!hours || !minutes || hours === minutes) return hours || minutes;
  if (hours % 60 === 0 && minutes < 60) return hours + minutes;
  throw new Unreadable(cells.duration, `does not agree with the ${minutes} minutes beside it`);
};

/** Gives `{start, end}` as instants. What cannot be read is left out, and recorded on `row`. */
export const readJobTimes = (cells, sheet, row) => {
  const { timeZone } = sheet.agency;
  const from = row.attempt('start', () => startOf(cells, sheet));
  // With no start, a time that has no date of its own says nothing.
  if (!from) return row.excuse('end');
  const to = row.attempt('end', () => endOf(cells, sheet, from));
  if (to) shareHalfOfDay(from, to);
  if (from.loose && from.minutes < EARLIEST_USUAL_MINUTES)
    row.notes.push(`Read as ${asClockText(from.minutes)} at night. Add "PM" for the afternoon`);

  const start = row.attempt('start', () => instantOf(from, timeZone));
  const end = row.attempt('end', () => {
    if (!to)
      return start && (cells.duration || cells.minutes) && addMinutes(start, lengthOf(cells));
    to.date ??= endDateFor(from, to, row);
    return instantOf(to, timeZone);
  });
  const length = start && end && minutesBetween(start, end);
  if (length > LONGEST_USUAL_MINUTES) row.notes.push(`Lasts ${formatDuration(length)}`);
  return { start, end };
};

export const readDate = (cell, sheet) => dateIn(cell, sheet).date;
