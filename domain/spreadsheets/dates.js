// Dates as people write them, alone or in front of a time.
import { addDays, weekdayOf } from '../time/calendar.js';
import { Unreadable } from './problems.js';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');
const EXCEL_DAY_ZERO = '1899-12-30';

const WEEKDAY = /^(sun|mon|tue|wed|thu|fri|sat)[a-z]*\.?,?\s*/i;
const YEAR = "'?(?<year>\\d{4}|\\d\\d)";
const DAY = '(?<day>\\d{1,2})(?:st|nd|rd|th)?';
const NAME = '(?<name>[a-z]{3,9})\\.?';
const GAP = '[\\s,./-]+';
const MARK = '\\s?[-/.]\\s?';
const THEN_TIME = '\\.?(?:(?:t|[\\s,]+(?:at |@ ?|- )?)(?<time>.+))?$';
const FORMS = [
  `(?<year>\\d{4})${MARK}(?<month>\\d{1,2})${MARK}(?<day>\\d{1,2})`,
  '(?<year>20\\d\\d)(?<month>\\d\\d)(?<day>\\d\\d)',
  `(?<first>\\d{1,2})${MARK}(?<second>\\d{1,2})${MARK}${YEAR}`,
  `${DAY}(?: of)?(?:${GAP})?${NAME}(?:${GAP})?${YEAR}`,
  `${NAME}${GAP}${DAY}${GAP}${YEAR}`,
  `(?<year>\\d{4})${GAP}${NAME}${GAP}${DAY}`,
].map((form) => new RegExp(`^${form}${THEN_TIME}`, 'i'));
// A date cell that lost its format: days since Excel's day zero, from 2009 to 2091.
const SERIAL = /^(?<days>[4-6]\d{4})(?:[.,](?<fraction>\d+))?$/;

const twoDigits = (value) => String(value).padStart(2, '0');

const dateOf = (year, month, day) => {
  const date = `${year.padStart(4, '20')}-${twoDigits(month)}-${twoDigits(day)}`;
  const exists = !Number.isNaN(Date.parse(date)) && addDays(date, 0) === date;
  return exists ? date : null;
};

const monthNamed = (name) => MONTHS.findIndex((month) => month.startsWith(name.toLowerCase())) + 1;

const readingsOf = ({ year, month, day, name, first, second }) => {
  if (first)
    return { 'day-first': dateOf(year, second, first), 'month-first': dateOf(year, first, second) };
  const date = dateOf(year, name ? monthNamed(name) : month, day);
  return { 'day-first': date, 'month-first': date };
};

/** A cell's date under each order, its weekday, and the text after it. Null when it has no date. */
export const splitDate = (cell) => {
  const serial = cell.match(SERIAL)?.groups;
  if (serial) {
    const date = addDays(EXCEL_DAY_ZERO, Number(serial.days));
    const time = Number(serial.fraction) ? `0.${serial.fraction.padEnd(3, '0')}` : undefined;
    return { cell, readings: { 'day-first': date, 'month-first': date }, time };
  }
  const weekday = cell.match(WEEKDAY)?.[1].toLowerCase();
  const rest = cell.replace(WEEKDAY, '');
  for (const form of FORMS) {
    const parts = rest.match(form)?.groups;
    if (parts) return { cell, readings: readingsOf(parts), weekday, time: parts.time };
  }
  return null;
};

const isAmbiguous = ({ readings }) =>
  readings['day-first'] &&
  readings['month-first'] &&
  readings['day-first'] !== readings['month-first'];

/** The order that a date such as 25/01/2027 proves. */
const provenOrder = ({ readings }) => {
  const possible = Object.keys(readings).filter((order) => readings[order]);
  return possible.length === 1 ? possible[0] : null;
};

/**
 * The order of day and month in a file's dates, each given as `{line, date}`. When they prove
 * neither order, or both, and one of them could be read both ways, `question` holds that one.
 */
export const dateOrderOf = (dated) => {
  const proven = new Set(dated.map(({ date }) => provenOrder(date)).filter(Boolean));
  const doubtful = dated.find(({ date }) => isAmbiguous(date));
  return {
    order: proven.size === 1 ? [...proven][0] : null,
    question:
      proven.size !== 1 && doubtful
        ? { line: doubtful.line, value: doubtful.date.cell, readings: doubtful.date.readings }
        : null,
  };
};

/**
 * Whether a spreadsheet set to the other order may have been at work: it turns 03/02/2027 into a
 * date cell with the two swapped, and leaves 25/02/2027 as text.
 */
export const looksHalfConverted = (dated) => {
  const converted = dated.filter(({ date }) => /^\d{4}-/.test(date.cell));
  const typed = dated.filter(({ date }) => provenOrder(date) || isAmbiguous(date));
  return (
    converted.length > 0 &&
    converted.every(({ date }) => Number(date.cell.slice(8, 10)) <= 12) &&
    typed.length > 0 &&
    typed.every(({ date }) => provenOrder(date))
  );
};

export const inWords = (date) => {
  const month = MONTHS[Number(date.slice(5, 7)) - 1];
  return `${Number(date.slice(8))} ${month[0].toUpperCase()}${month.slice(1)} ${date.slice(0, 4)}`;
};

export const notADate = (cell) =>
  new Unreadable(cell, 'is not a date with a day, a month and a year, such as 2027-01-31');

/** The YYYY-MM-DD of what `splitDate` gave. */
export const settleDate = (split, order) => {
  const { cell, readings, weekday } = split;
  if (!order && isAmbiguous(split)) {
    const [one, other] = Object.values(readings).map(inWords);
    throw new Unreadable(
      cell,
      `could be ${one} or ${other}. Say whether the day or the month comes first`,
    );
  }
  const proven = provenOrder(split);
  const date = readings[order ?? proven ?? 'day-first'];
  if (!date) {
    const reason = proven ? `is not a date with the ${order.replace('-', ' ')}` : 'does not exist';
    throw new Unreadable(cell, reason);
  }
  if (weekday && !WEEKDAYS[weekdayOf(date)].startsWith(weekday))
    throw new Unreadable(cell, `names a weekday that ${inWords(date)} is not`);
  return date;
};
