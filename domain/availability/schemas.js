import { z } from 'zod';
import { date, listOf, oneOf, optional, recordId, timeOfDay, wholeNumber } from '../fields.js';
import { fieldProblem } from '../problems.js';
import { daysBetween, localInstant, SKIPPED_TIME_MESSAGE } from '../time/calendar.js';
import { endDateOf } from './blocks.js';

/** Weekly blocks and coming exceptions, for one provider. */
export const MAX_BLOCKS = 1000;
const MAX_DAYS_OFF = 366;
const MAX_BUSY_HOURS = 12;

const weekday = wholeNumber('Weekday', 0, 6);
const weekdays = listOf('Days', weekday, { min: 1, max: 7 });
const hours = {
  startTime: timeOfDay('Start time'),
  endTime: timeOfDay('End time'),
  kind: oneOf('Kind', ['available', 'unavailable']),
};

export const availabilityBlockSchema = z
  .object({ weekday: optional(weekday), date: optional(date('Date')), ...hours })
  .refine((block) => (block.weekday == null) !== (block.date == null), {
    path: ['date'],
    message: 'Give either a weekday or a date',
  });

export const datedBlockSchema = z.object({ date: date('Date'), ...hours });

/** Refuses a time of a dated block that the clocks skip. Midnight always bounds a day. */
export const checkTimesExist = (block, timeZone) => {
  if (!block.date) return;
  const skipped = Object.entries({ startTime: block.date, endTime: endDateOf(block) })
    .filter(
      ([field, day]) => block[field] !== '00:00' && !localInstant(day, block[field], timeZone),
    )
    .map(([field]) => [field, SKIPPED_TIME_MESSAGE]);
  if (skipped.length) throw fieldProblem(Object.fromEntries(skipped));
};

export const weeklyHoursSchema = z.object({ weekdays, ...hours });

export const copyDaySchema = z.object({ from: weekday, weekdays });

export const daysOffSchema = z
  .object({ firstDate: date('First day'), lastDate: date('Last day') })
  .refine(({ firstDate, lastDate }) => firstDate <= lastDate, {
    path: ['lastDate'],
    message: 'The last day cannot be before the first',
  })
  .refine(({ firstDate, lastDate }) => !(daysBetween(firstDate, lastDate) >= MAX_DAYS_OFF), {
    path: ['lastDate'],
    message: `Take at most ${MAX_DAYS_OFF} days off at once`,
  });

export const busySchema = z.object({ hours: wholeNumber('Hours', 1, MAX_BUSY_HOURS) });

export const removeBlocksSchema = z.object({
  ids: listOf('Blocks', recordId('Block'), { min: 1, max: MAX_BLOCKS }),
});
