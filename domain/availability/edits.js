// What each way of editing availability does to a provider's blocks, as `{add, remove}`.
import { datesBetween, localDate, localMs, localTime } from '../time/calendar.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant, toMs, wholeMinute } from '../time/instants.js';
import { overlaps, subtractRanges } from '../time/ranges.js';
import { ALL_DAY, endDateOf } from './blocks.js';

// Dated blocks are cut on the wall clock, where every day has 24 hours.
const wallMs = (date, time) => toMs(`${date}T${time}:00Z`);
const wallAt = (instant, timeZone) =>
  wallMs(localDate(instant, timeZone), localTime(instant, timeZone));
const wallRange = (block) => ({
  start: wallMs(block.date, block.startTime),
  end: wallMs(endDateOf(block), block.endTime),
});
const datedBlock = ({ start, end }, kind) => ({
  date: toInstant(start).slice(0, 10),
  startTime: toInstant(start).slice(11, 16),
  endTime: toInstant(end).slice(11, 16),
  kind,
});

/** Time off wins over free time, so the rest of today is cut out of the other exceptions. */
export const freeToday = (blocks, now, timeZone) => {
  const midnight = wallMs(localDate(now, timeZone), '00:00') + DAY_MS;
  const range = { start: wallAt(now, timeZone), end: midnight };
  const remove = blocks.filter((block) => block.date && overlaps(wallRange(block), range));
  const remains = remove.flatMap((block) =>
    subtractRanges([wallRange(block)], [range]).map((rest) => datedBlock(rest, block.kind)),
  );
  return { add: [datedBlock(range, 'available'), ...remains], remove };
};

const isRepeatedTime = (ms, timeZone) =>
  localMs(localDate(ms, timeZone), localTime(ms, timeZone), timeZone) < ms;

export const busyFor = (hours, now, timeZone) => {
  // A block cannot name the second pass of a repeated hour, so it runs on to that hour's end.
  let end = toMs(wholeMinute(now)) + hours * HOUR_MS;
  while (isRepeatedTime(end, timeZone)) end += MINUTE_MS;
  const range = { start: wallAt(now, timeZone), end: wallAt(end, timeZone) };
  return { add: [datedBlock(range, 'unavailable')] };
};

export const weeklyHours = ({ weekdays, ...hours }) => ({
  add: weekdays.map((weekday) => ({ weekday, ...hours })),
});

/** Makes other weekdays the same as `from`. */
export const copyDay = (blocks, { from, weekdays }) => {
  const targets = weekdays.filter((weekday) => weekday !== from);
  return {
    remove: blocks.filter(({ weekday }) => targets.includes(weekday)),
    add: blocks
      .filter(({ weekday }) => weekday === from)
      .flatMap(({ startTime, endTime, kind }) =>
        targets.map((weekday) => ({ weekday, startTime, endTime, kind })),
      ),
  };
};

export const daysOff = ({ firstDate, lastDate }) => ({
  add: datesBetween(firstDate, lastDate).map((date) => ({ date, ...ALL_DAY, kind: 'unavailable' })),
});
