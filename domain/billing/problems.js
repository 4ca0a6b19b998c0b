import { defineProblems } from '../problems.js';

export const billingProblem = defineProblems({
  job_not_billable: [409, 'Only completed jobs and billable cancellations can be invoiced.'],
  already_invoiced: [409, 'That job is already on an invoice.'],
  wrong_invoice_status: [409, 'That cannot be done to this invoice now.'],
  already_copied: [409, 'This invoice was already copied to a new one.'],
  nothing_to_copy: [409, 'Every job on this invoice is now on another invoice.'],
  receipt_needs_extra_line: [409, 'Only a mileage or expense line takes a receipt.'],
  provider_still_active: [403, 'An active provider writes their own invoices.'],
  job_on_invoice: [409, 'This job is on an invoice that has been submitted.'],
  job_on_bill: [409, 'This job is on a client bill.'],
  nothing_to_bill: [409, 'This client has no unbilled jobs in that period.'],
  too_many_to_bill: [409, 'That is too many jobs for one bill. Choose a shorter period.'],
  bill_changed: [409, 'The jobs changed while you were looking. Check the new total.'],
  already_void: [409, 'This bill is already void.'],
});
