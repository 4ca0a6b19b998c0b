import { z } from 'zod';
import {
  date,
  flag,
  listOf,
  oneOf,
  optional,
  periodSchema,
  recordId,
  text,
  version,
} from '../fields.js';
import { findState } from './states.js';

export const CREDENTIAL_STATUSES = ['pending', 'verified', 'rejected', 'expired'];
export const MAX_CREDENTIALS_EACH = 200;
export const MAX_CREDENTIAL_TYPES = 200;
export const MAX_REQUIREMENTS = 20;
export const MAX_ALTERNATIVES = 10;

export const REVIEW_METHODS = {
  document: 'Read the document',
  registry: "Checked the issuer's registry",
  issuer: 'Asked the issuer',
  original: 'Saw the original',
};

/** All of a list, where each item is met by any one of its types. */
export const requirementsSchema = listOf(
  'Requirements',
  listOf('Credential types', text('Credential type', 120), { min: 1, max: MAX_ALTERNATIVES }),
  { max: MAX_REQUIREMENTS },
);

const state = text('State', 60)
  .refine(findState, 'State must be a US state or territory, such as Maryland or MD')
  .transform(findState);

export const credentialSchema = z.object({
  type: text('Type', 120),
  number: text('Number', 120),
  issuer: text('Issuer', 160),
  issuedOn: optional(date('Issue date')),
  expiresOn: optional(date('Expiry date')),
  language: optional(text('Language', 80)),
  state: optional(state),
});

export const CREDENTIAL_FIELDS = Object.keys(credentialSchema.shape);

/** A whole credential, with the checks that join its fields and depend on its type. */
export const credentialSchemaFor = (catalogue) =>
  credentialSchema.superRefine((credential, check) => {
    const refuse = (field, message) => check.addIssue({ code: 'custom', path: [field], message });
    const type = catalogue.find(credential.type);
    if (type?.perLanguage && !credential.language)
      refuse('language', `${type.name} is issued per language. Say which`);
    if (type?.perState && !credential.state)
      refuse('state', `${type.name} is issued per state. Say which`);
    if (credential.issuedOn && credential.expiresOn && credential.expiresOn < credential.issuedOn)
      refuse('expiresOn', 'Expiry date cannot be before the issue date');
  });

const method = oneOf('How it was checked', Object.keys(REVIEW_METHODS));

export const renewalSchema = credentialSchema.partial();
export const credentialEditSchema = renewalSchema.extend({ version: version.optional() });
export const verifySchema = z.object({
  version,
  method: method.optional(),
  note: optional(text('Note', 1000)),
});
export const rejectSchema = z.object({
  reason: text('Reason', 1000),
  version: version.optional(),
  method: method.optional(),
});

export const credentialFilters = z.object({
  providerId: recordId('Provider').optional(),
  status: oneOf('Status', CREDENTIAL_STATUSES).optional(),
  expiring: z.stringbool('Expiring must be true or false').optional(),
});

export const credentialTypeSchema = z.object({
  name: text('Name', 120),
  aliases: listOf('Other names', text('Other name', 120), { max: 20 }).optional(),
  perLanguage: flag('Issued per language').optional(),
  perState: flag('Issued per state').optional(),
  countsAs: listOf('Also counts as', recordId('Type'), { max: 10 }).optional(),
});

export const complianceFilters = z.object({
  date: optional(date('Date')),
  clientId: optional(recordId('Client')),
  type: optional(text('Type', 120)),
  language: optional(text('Language', 80)),
  state: optional(state),
  search: optional(text('Search')),
  show: oneOf('Show', ['all', 'gaps', 'cleared']).default('all'),
});

export const reportSchema = periodSchema({ clientId: recordId('Client') });
