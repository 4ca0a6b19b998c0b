import { z } from 'zod';
import { SERVICE_TYPES } from '../assignments/kinds.js';
import { endDateOf } from '../availability/blocks.js';
import { checkTimesExist, datedBlockSchema } from '../availability/schemas.js';
import {
  date,
  instant,
  oneOf,
  optional,
  pageQuery,
  recordId,
  text,
  wholeNumber,
} from '../fields.js';
import { boundaryMs } from '../time/calendar.js';
import { addHours, toInstant } from '../time/instants.js';

const MAX_BOARD_DAYS = 7;
const MAX_CALENDAR_DAYS = 42;

const daysQuery = (max) => ({
  from: date('From').optional(),
  days: wholeNumber('Days', 1, max).default(7),
});

const workFilters = {
  serviceType: optional(oneOf('Service', SERVICE_TYPES)),
  language: optional(text('Language')),
};

export const calendarQuery = z.object(daysQuery(MAX_CALENDAR_DAYS));

export const unfilledQuery = pageQuery.extend({ ...daysQuery(MAX_BOARD_DAYS), ...workFilters });

export const boardQuery = unfilledQuery
  .extend({
    search: optional(text('Search')),
    credentialType: optional(text('Credential')),
    freeFrom: optional(instant('Free from')),
    freeTo: optional(instant('Free to')),
    rightNow: optional(oneOf('Right now', ['working', 'free'])),
    assignmentId: optional(recordId('Assignment')),
    takersFirst: z.stringbool().optional(),
  })
  .refine(({ freeFrom, freeTo }) => !freeFrom === !freeTo, {
    path: ['freeTo'],
    message: 'Give both ends of the free time',
  })
  .refine(
    ({ freeFrom, freeTo }) =>
      !freeFrom ||
      !freeTo ||
      (freeFrom < freeTo && freeTo <= addHours(freeFrom, 24 * MAX_BOARD_DAYS)),
    {
      path: ['freeTo'],
      message: `The free time must end after it starts, and within ${MAX_BOARD_DAYS} days`,
      when: ({ issues }) => !issues.length,
    },
  );

export const freeBetweenSchema = datedBlockSchema.omit({ kind: true });

/** A date and two times as the board's filter. */
export const freeTimeOf = (hours, timeZone) => {
  checkTimesExist(hours, timeZone);
  return {
    freeFrom: toInstant(boundaryMs(hours.date, hours.startTime, timeZone)),
    freeTo: toInstant(boundaryMs(endDateOf(hours), hours.endTime, timeZone)),
  };
};
