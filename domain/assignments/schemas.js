import { z } from 'zod';
import { requirementsSchema } from '../credentials/schemas.js';
import {
  commaList,
  date,
  flag,
  instant,
  listOf,
  money,
  number,
  oneOf,
  optional,
  pageQuery,
  recordId,
  text,
  version,
  wholeNumber,
} from '../fields.js';
import { pick, unique } from '../records.js';
import { minutesBetween, wholeMinute } from '../time/instants.js';
import { reasonSchema } from './holding.js';
import { MODE_LABELS, SERVICE_TYPES } from './kinds.js';
import { MAX_PENDING_OFFERS } from './offers.js';
import { MAX_SERIES_DATES, SEAT_FIELDS } from './series.js';
import { STATUSES } from './states.js';

export const MAX_JOB_DAYS = 14;
export const MAX_TEAM_SEATS = 10;

const isLongerThanLimit = (from, to) => minutesBetween(from, to) > MAX_JOB_DAYS * 24 * 60;

/** Adds the checks on a pair of times, which run even while other fields are still wrong. */
const withSpanChecks = (schema, [from, to], order) => {
  const check = (message) => ({
    path: [to],
    message,
    when: ({ value, issues }) =>
      Boolean(value?.[from] && value[to]) &&
      !issues.some(({ path }) => [from, to].includes(path?.[0])),
  });
  return schema
    .refine((value) => value[from] < value[to], check(order))
    .refine(
      (value) => !isLongerThanLimit(value[from], value[to]),
      check(`A job can last at most ${MAX_JOB_DAYS} days`),
    );
};

export const withJobTimeChecks = (schema) =>
  withSpanChecks(schema, ['start', 'end'], 'End must be after start');

const pinFields = {
  lat: optional(number('Latitude', -90, 90)),
  lng: optional(number('Longitude', -180, 180)),
};

export const withPinCheck = (schema) =>
  schema.refine(({ lat, lng }) => (lat == null) === (lng == null), {
    path: ['lng'],
    message: 'Give both latitude and longitude, or neither',
  });

const joinLink = text('Join link', 2000).regex(
  /^(https?:\/\/\S+|\+?\d[\d\s().,#*-]{4,})$/i,
  'Enter a link that starts with https://, or a phone number',
);

export const assignmentFields = z.object({
  title: text('Title'),
  serviceType: oneOf('Service type', SERVICE_TYPES),
  languagePair: optional(text('Language pair')),
  clientName: text('Client name', 160),
  consumerName: optional(text('Consumer name', 160)),
  clientReference: optional(text("Client's reference", 80)),
  mode: oneOf('Setting', Object.keys(MODE_LABELS)).optional(),
  address: text('Address', 300),
  ...pinFields,
  arrivalNotes: optional(text('Arrival notes', 2000)),
  joinLink: optional(joinLink),
  start: instant('Start'),
  end: instant('End'),
  dueOn: optional(date('Due date')),
  urgent: flag('Urgent').optional(),
  seatLabel: optional(text('Seat', 80)),
  requiredCredentialType: optional(text('Required credential', 120)),
  requiredCredentials: requirementsSchema.optional(),
  billRate: money('Bill rate'),
  payRate: money('Pay rate'),
  notes: optional(text('Notes', 5000)),
  privateNotes: optional(text('Private notes', 5000)),
});

/** One assignment. */
export const assignmentSchema = withPinCheck(withJobTimeChecks(assignmentFields));

/** These fields of an assignment, each of which may be left out. */
export const anyOfFields = (names) => z.object(pick(assignmentFields.shape, names)).partial();

export const seatSchema = anyOfFields(SEAT_FIELDS);

const repeatSchema = z.object({
  weekdays: listOf('Days', wholeNumber('Weekday', 0, 6), { min: 1, max: 7 }),
  until: date('Last date'),
  skipDates: listOf('Skipped dates', date('Skipped date'), { max: 200 }).default([]),
});

/** A job as it is booked: one assignment, or more when it has extra seats or repeats. */
export const bookingSchema = assignmentSchema.safeExtend({
  extraSeats: listOf('Extra seats', seatSchema, { max: MAX_TEAM_SEATS - 1 }).optional(),
  repeat: optional(repeatSchema),
});

/** Whether an action is for this date alone, or for the later dates of its series too. */
export const datesSchema = z.object({ dates: oneOf('Dates', ['this', 'later']).default('this') });

export const declineSchema = reasonSchema.extend(datesSchema.shape);

const scopeFields = {
  ...datesSchema.shape,
  wholeTeam: flag('Whole team').default(false),
};

export const versionSchema = z.object({ version });

/** Names the copy of a job that someone has read. `editCount` also rises with edits that keep `version`. */
export const copySchema = versionSchema.extend({ editCount: version.optional() });

export const assignmentEditSchema = withPinCheck(
  assignmentFields.partial().extend({ ...copySchema.shape, ...scopeFields }),
);

export const offersSchema = z.object({
  providerIds: listOf('Providers', recordId('Provider'), {
    min: 1,
    max: MAX_PENDING_OFFERS,
  }).transform(unique),
});

export const reassignSchema = z.object({ providerId: recordId('Provider') });

export const cancelSchema = reasonSchema.extend({
  billable: flag('Billable').optional(),
  ...scopeFields,
});

export const checkOutSchema = z.object({ noShow: flag('No-show').default(false) });

export const workedTimesSchema = withSpanChecks(
  z.object({
    checkInAt: instant('Check-in').transform(wholeMinute),
    checkOutAt: instant('Check-out').transform(wholeMinute),
    reason: text('Reason', 1000),
  }),
  ['checkInAt', 'checkOutAt'],
  'Check-out must be after check-in',
);

export const timeCorrectionSchema = workedTimesSchema.safeExtend({
  noShow: flag('No-show').optional(),
});

export const assignmentFilterSchema = z.object({
  status: commaList(oneOf('Status', STATUSES)).optional(),
  from: date('From').optional(),
  to: date('To').optional(),
  when: oneOf('When', ['upcoming', 'past']).optional(),
  providerId: recordId('Provider').optional(),
  clientId: recordId('Client').optional(),
  seriesId: recordId('Series').optional(),
  search: optional(text('Search')),
});

export const assignmentListSchema = assignmentFilterSchema.extend(pageQuery.shape);

export const autoOfferSchema = z.object({
  atOnce: wholeNumber('Offers at once', 1, MAX_PENDING_OFFERS).default(3),
  waitMinutes: wholeNumber('Wait', 1, 24 * 60).default(30),
});

const forEachDate = (schema) =>
  z.object({
    dates: listOf('Dates', schema.extend({ id: recordId() }), { min: 1, max: MAX_SERIES_DATES }),
  });

export const seriesAcceptSchema = forEachDate(versionSchema);
export const seriesAcknowledgeSchema = forEachDate(copySchema);
