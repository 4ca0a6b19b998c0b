import { z } from 'zod';
import { anyOfFields } from '../assignments/schemas.js';
import {
  commaList,
  decimal,
  flag,
  listOf,
  money,
  oneOf,
  optional,
  periodSchema,
  recordId,
  text,
  wholeNumber,
} from '../fields.js';
import { INVOICE_STATUSES, REVIEW_ACTIONS } from './invoiceStates.js';
import { EXTRA_KINDS } from './lines.js';

export const MAX_INVOICE_JOBS = 1000;
export const MAX_EXTRA_LINES = 200;
export const MAX_BILL_JOBS = 10_000;
export const MAX_REVIEWED_AT_ONCE = 200;

export const extraLineSchema = z.object({
  // Names a saved line, which then keeps its receipt.
  id: optional(recordId('Line')),
  kind: oneOf('Kind', EXTRA_KINDS),
  description: text('Description', 300),
  quantity: decimal('Quantity').refine((value) => value !== '0', 'Quantity must be more than 0'),
  unitPrice: money('Unit price'),
  assignmentId: optional(recordId('Job')),
});

export const invoiceEditSchema = z.object({
  assignmentIds: listOf('Jobs', recordId('Job'), { max: MAX_INVOICE_JOBS }).optional(),
  lines: listOf('Lines', extraLineSchema, { max: MAX_EXTRA_LINES }).optional(),
  note: optional(text('Note', 1000)),
});

const onBehalf = { providerId: recordId('Provider').optional() };

export const newInvoiceSchema = invoiceEditSchema.extend(onBehalf);
export const billableFilterSchema = z.object(onBehalf);

export const EMPTY_INVOICE_MESSAGE = 'Choose at least one job, or add a line';

export const invoiceFilterSchema = z.object({
  status: commaList(oneOf('Status', INVOICE_STATUSES)).optional(),
  ...onBehalf,
});

export const rejectionSchema = z.object({ reason: text('Reason', 1000) });

export const reviewSchema = z
  .object({
    ids: listOf('Invoices', recordId('Invoice'), { min: 1, max: MAX_REVIEWED_AT_ONCE }),
    action: oneOf('Action', REVIEW_ACTIONS),
    reason: optional(rejectionSchema.shape.reason),
  })
  .refine(({ action, reason }) => action !== 'reject' || reason, {
    path: ['reason'],
    message: 'Reason is required',
  });

export const billPeriodSchema = periodSchema({ clientName: text('Client') });

export const newBillSchema = billPeriodSchema.safeExtend({
  reference: optional(text('Purchase order or reference', 100)),
  leaveOutIds: listOf('Jobs left out', recordId('Job'), { max: MAX_INVOICE_JOBS }).optional(),
  // The total that the dispatcher saw, so that nothing unseen is billed.
  expectedTotal: text('Expected total', 30).optional(),
});

export const billFilterSchema = z.object({
  status: oneOf('Status', ['issued', 'void']).optional(),
  clientId: recordId('Client').optional(),
});

export const clientTermsSchema = z.object({
  minimumMinutes: optional(
    wholeNumber('Minimum duration', 0, 24 * 60).refine(
      (minutes) => minutes % 15 === 0,
      'Minimum duration must be in steps of 15 minutes',
    ),
  ),
  cancellationHours: optional(wholeNumber('Cancellation window', 0, 30 * 24)),
  address: optional(text('Billing address', 300)),
});

export const agencyTermsSchema = clientTermsSchema.extend({
  paymentNote: optional(text('How to pay', 1000)),
});

export const cancellationChargeSchema = z.object({ billable: flag('Billable') });

export const CORRECTABLE_CHARGES = ['clientName', 'clientReference', 'billRate', 'payRate'];

export const chargeCorrectionSchema = anyOfFields(CORRECTABLE_CHARGES).extend(
  rejectionSchema.shape,
);
