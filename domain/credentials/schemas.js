import { z } from 'zod';
import { date, listOf, optional, text, wholeNumber } from '../fields.js';

export const CREDENTIAL_STATUSES = ['pending', 'verified', 'rejected', 'expired'];

/** All of a list, where each item is met by any one of its types. */
export const requirementsSchema = listOf(
  'Requirements',
  listOf('Credential types', text('Credential type', 120), { min: 1, max: 10 }),
  { max: 20 },
);

export const credentialSchema = z.object({
  type: text('Type', 120),
  number: text('Number', 120),
  issuer: text('Issuer', 160),
  issuedOn: optional(date('Issue date')),
  expiresOn: optional(date('Expiry date')),
});

export const verifySchema = z.object({ version: wholeNumber('Version', 0, 2 ** 31 - 1) });
export const rejectSchema = z.object({ reason: text('Reason', 1000) });
