// Turns weekly blocks and dated exceptions into real time ranges.
import {
  addDays,
  boundaryMs,
  datesBetween,
  localDate,
  localDays,
  weekdayOf,
} from '../time/calendar.js';
import { covers, mergeRanges, overlaps, subtractRanges } from '../time/ranges.js';

const A_SUNDAY = '2023-01-01';

const dayOf = (date, timeZone) => {
  const known = new Map();
  const at = (time) =>
    known.get(time) ?? known.set(time, boundaryMs(date, time, timeZone)).get(time);
  return { date, weekday: weekdayOf(date), at };
};

/**
 * Returns a function from a provider's blocks to `{available, unavailable}` ranges around `span`,
 * in milliseconds and exact only within it. It is built once per span because zone look-ups are
 * the costly part.
 */
export const availabilityWithin = (span, timeZone) => {
  // An overnight block from the day before can reach into the span.
  const first = addDays(localDate(span.start, timeZone), -1);
  const days = datesBetween(first, addDays(localDate(span.end, timeZone), 1)).map((date) =>
    dayOf(date, timeZone),
  );

  return (blocks) => {
    const weekly = { available: [], unavailable: [] };
    const dated = { available: [], unavailable: [] };
    for (let index = 0; index < days.length - 1; index += 1) {
      const day = days[index];
      for (const { date, weekday, startTime, endTime, kind } of blocks) {
        if (date ? date !== day.date : weekday !== day.weekday) continue;
        const lastDay = endTime <= startTime ? days[index + 1] : day;
        const range = { start: day.at(startTime), end: lastDay.at(endTime) };
        // A block that the clocks skip altogether has no length.
        if (range.start < range.end && overlaps(range, span))
          (date ? dated : weekly)[kind].push(range);
      }
    }
    const usual = subtractRanges(weekly.available, weekly.unavailable);
    return {
      available: subtractRanges(mergeRanges([...usual, ...dated.available]), dated.unavailable),
      unavailable: mergeRanges([
        ...subtractRanges(weekly.unavailable, dated.available),
        ...dated.unavailable,
      ]),
    };
  };
};

export const AVAILABILITY_ORDER = ['covered', 'unstated', 'unavailable'];

export const availabilityFor = ({ available, unavailable }, range) => {
  if (unavailable.some((off) => overlaps(off, range))) return 'unavailable';
  return covers(available, range) ? 'covered' : 'unstated';
};

/** The weekly blocks alone, laid out on a week with no clock change: `{days, available, unavailable}`. */
export const usualWeek = (blocks) => {
  const days = localDays(A_SUNDAY, 7, 'UTC');
  const week = { start: days[0].start, end: days[6].end };
  return { days, ...availabilityWithin(week, 'UTC')(blocks.filter(({ date }) => !date)) };
};
