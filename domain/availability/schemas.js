import { z } from 'zod';
import { date, oneOf, optional, timeOfDay, wholeNumber } from '../fields.js';

export const availabilityBlockSchema = z
  .object({
    weekday: optional(wholeNumber('Weekday', 0, 6)),
    date: optional(date('Date')),
    startTime: timeOfDay('Start time'),
    endTime: timeOfDay('End time'),
    kind: oneOf('Kind', ['available', 'unavailable']),
  })
  .refine((block) => (block.weekday == null) !== (block.date == null), {
    path: ['date'],
    message: 'Give either a weekday or a date',
  });
