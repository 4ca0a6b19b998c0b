import { z } from 'zod';
import { assignmentFields, withPinCheck } from '../assignments/schemas.js';
import { money, oneOf, optional, pageQuery, recordId, text } from '../fields.js';

export const MAX_SITES = 100;

export const LIST_LABELS = { preferred: 'Preferred', 'do-not-send': 'Do not send' };

const { address, lat, lng, arrivalNotes, consumerName, requiredCredentials } =
  assignmentFields.shape;

export const clientSchema = z.object({
  name: assignmentFields.shape.clientName,
  billRate: optional(money('Bill rate')),
  payRate: optional(money('Pay rate')),
  requiredCredentials,
});

export const clientEditSchema = clientSchema.partial();

export const siteSchema = withPinCheck(
  z.object({ name: text('Site name', 120), address, lat, lng, arrivalNotes }),
);

export const nameSearchSchema = pageQuery.extend({ search: optional(text('Search')) });

export const listEntrySchema = z
  .object({
    list: oneOf('List', Object.keys(LIST_LABELS)),
    providerId: recordId('Provider'),
    clientId: recordId('Client').optional(),
    consumerName,
    note: optional(text('Note', 500)),
  })
  .refine((entry) => Boolean(entry.clientId) !== Boolean(entry.consumerName), {
    path: ['consumerName'],
    message: 'Name the consumer or the client whose list this is',
  });

export const listEntryFilterSchema = nameSearchSchema.extend({
  owner: oneOf('Owner', ['client', 'consumer']).optional(),
  clientId: recordId('Client').optional(),
  providerId: recordId('Provider').optional(),
  consumerName,
});
