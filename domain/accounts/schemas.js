import currencies from 'currency-codes';
import emailValidator from 'email-validator';
import { z } from 'zod';
import { SERVICE_TYPES } from '../assignments/kinds.js';
import { CREDENTIAL_STATUSES, requirementsSchema } from '../credentials/schemas.js';
import { flag, listOf, money, oneOf, optional, recordId, text, wholeNumber } from '../fields.js';
import { unique } from '../records.js';
import { canonicalTimeZone, isTimeZone } from '../time/calendar.js';
import { CODE_LENGTH, MAX_INVITES_AT_ONCE, ROLES } from './policy.js';

export const email = text('E-mail address', 254)
  .toLowerCase()
  .refine(emailValidator.validate, 'Enter an e-mail address such as name@example.org');

const phone = text('Phone', 40).regex(
  /^\+?[\d\s().\-/]{5,}((x|ext\.?)\s*\d+)?$/i,
  'Enter a phone number such as +1 410 555 0100',
);

export const codeRequestSchema = z.object({ email });

export const codeCheckSchema = z.object({
  email,
  code: text('Code').regex(
    new RegExp(`^\\d{${CODE_LENGTH}}$`),
    `The code has ${CODE_LENGTH} digits`,
  ),
});

export const agencySchema = z.object({
  name: text('Agency name', 120),
  timeZone: text('Time zone')
    .refine(isTimeZone, 'Choose a time zone such as America/New_York')
    .transform(canonicalTimeZone),
  currency: text('Currency')
    .toUpperCase()
    .refine((code) => currencies.code(code) != null, 'Enter an ISO currency code such as USD'),
  adminName: text('Your name', 120).optional(),
});

export const agencySettingsSchema = agencySchema.omit({ adminName: true }).extend({
  workingLanguage: text('Working language', 60),
  customLanguages: listOf('Extra languages', text('Language', 60), { max: 100 }),
  requiredCredentials: requirementsSchema,
  preferStaff: flag('Staff first'),
  teamAfterMinutes: optional(wholeNumber('Team length', 15, 24 * 60)),
});

export const switchSchema = z.object({ agencyId: recordId('Agency') });

export const inviteSchema = z.object({ role: oneOf('Role', ROLES).default('provider') });

export const inviteBatchSchema = inviteSchema.extend({
  count: wholeNumber('Number of invites', 1, MAX_INVITES_AT_ONCE),
});

export const redeemSchema = z.object({ code: z.string('Invite not valid') });

export const adminProfileSchema = z.object({ name: text('Name', 120), phone: optional(phone) });

export const providerProfileSchema = adminProfileSchema.extend({
  serviceTypes: listOf('Service types', oneOf('Service type', SERVICE_TYPES), {
    min: 1,
    max: 10,
  }).transform(unique),
  languages: listOf('Languages', text('Language', 60), { max: 30 }),
  payRate: money('Hourly rate'),
  homeAddress: optional(text('Home base', 300)),
  travelRadiusKm: optional(wholeNumber('Travel radius', 1, 2000)),
  sharesBusyTimes: flag('Sharing busy times').optional(),
});

/** What an admin may change about a provider. */
export const providerEditSchema = providerProfileSchema
  .omit({ sharesBusyTimes: true })
  .extend({ isStaff: flag('Staff'), rating: optional(wholeNumber('Rating', 1, 5)) })
  .partial();

export const providerFilterSchema = z.object({
  search: optional(text('Search')),
  serviceType: optional(oneOf('Service type', SERVICE_TYPES)),
  language: optional(text('Language', 60)),
  credentialStatus: optional(oneOf('Credential status', CREDENTIAL_STATUSES)),
  active: z.stringbool().optional(),
});
