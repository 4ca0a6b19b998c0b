import { isFinal } from '#domain/billing/invoiceStates.js';
import { changesPay, isChargeable } from '#domain/billing/lines.js';
import { billingProblem } from '#domain/billing/problems.js';
import { fillDraft } from './draftLines.js';
import { findInvoice, heldJobIds } from './invoiceStore.js';

export { routes } from './invoiceRoutes.js';

const SETTLE_LATER =
  'Its times and pay can no longer change. Settle any difference on a later invoice.';

/** A draft follows its jobs. Once it is submitted, what they are worth cannot change. */
const followJob = async (ctx, { before, after, action }) => {
  if (!after.invoiceId) return;
  const invoice = await findInvoice(ctx, after.invoiceId);
  if (invoice.status === 'draft') {
    const held = await heldJobIds(ctx, invoice);
    const assignmentIds = held.filter((id) => id !== after.id || isChargeable(after));
    await fillDraft(ctx, invoice, { assignmentIds });
  } else if (changesPay(before, after) || (action === 'correction-requested' && isFinal(invoice))) {
    const remedy = isFinal(invoice) ? SETTLE_LATER : 'Reject the invoice first.';
    throw billingProblem('job_on_invoice', {
      message: `This job is on ${invoice.number}, which is ${invoice.status}. ${remedy}`,
    });
  }
};

export const listeners = { 'assignment.changed': followJob };
