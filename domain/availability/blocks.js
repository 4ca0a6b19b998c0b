// Availability blocks as people read them. A block has a weekday or a date, two times and a kind.
import { addDays, localDate, localTime } from '../time/calendar.js';
import { sentenceCase } from '../words.js';

export const ALL_DAY = { startTime: '00:00', endTime: '00:00' };

export const isAllDay = ({ startTime, endTime }) => startTime === '00:00' && endTime === '00:00';
const isDayOff = (block) => Boolean(block.date) && block.kind === 'unavailable' && isAllDay(block);

/** An end at or before the start means the next day. */
const endsNextDay = ({ startTime, endTime }) => endTime <= startTime;
export const endDateOf = (block) => (endsNextDay(block) ? addDays(block.date, 1) : block.date);
export const isOvernight = (block) => endsNextDay(block) && block.endTime !== '00:00';

/** Equal for blocks that say the same. It sorts weekly blocks first, then by day and time. */
export const blockKey = ({ weekday, date, startTime, endTime, kind }) =>
  `${date ?? `0${weekday}`} ${startTime} ${endTime} ${kind}`;

export const sortBlocks = (blocks) =>
  [...blocks].sort((a, b) => (blockKey(a) < blockKey(b) ? -1 : 1));

const describeHours = (block) =>
  isAllDay(block)
    ? 'all day'
    : `${block.startTime}–${block.endTime}${isOvernight(block) ? ' next day' : ''}`;

/** "09:00–17:00", "22:00–06:00 next day" or "Off all day". */
export const describeBlock = (block) =>
  sentenceCase(`${block.kind === 'unavailable' ? 'off ' : ''}${describeHours(block)}`);

/** Exceptions that have not ended, as `{...block, lastDate, ids}`. Days off in a row are one. */
export const comingExceptions = (blocks, now, timeZone) => {
  const wallNow = localDate(now, timeZone) + localTime(now, timeZone);
  const entries = [];
  let run;
  for (const block of sortBlocks(blocks.filter(({ date }) => date))) {
    if (endDateOf(block) + block.endTime <= wallNow) continue;
    if (isDayOff(block) && run && addDays(run.lastDate, 1) === block.date) {
      run.lastDate = block.date;
      run.ids.push(block.id);
      continue;
    }
    entries.push({ ...block, lastDate: block.date, ids: [block.id] });
    if (isDayOff(block)) run = entries.at(-1);
  }
  return entries;
};
