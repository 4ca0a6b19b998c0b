// What an admin does with a submitted invoice.
import { invoiceAfter } from '#domain/billing/invoiceStates.js';
import { Problem } from '#domain/problems.js';
import { unique } from '#domain/records.js';
import { notifyAboutInvoice } from './invoiceNotices.js';
import { changeInvoice, findInvoice, freeJobs, heldJobIds } from './invoiceStore.js';

/** Makes every check before its first write, so a refusal leaves the transaction untouched. */
export const reviewInvoice = async (ctx, id, { action, reason }) => {
  const invoice = await findInvoice(ctx, id);
  await changeInvoice(ctx, invoice, {
    ...invoiceAfter(invoice, action, ctx.now),
    ...(action !== 'mark-paid' && { reviewedBy: ctx.user.id }),
    ...(action === 'reject' && { rejectReason: reason }),
  });
  if (action === 'reject') await freeJobs(ctx, invoice, await heldJobIds(ctx, invoice));
  if (invoice.providerActive) await notifyAboutInvoice(ctx, [invoice.providerId], invoice, action);
};

/** Reviews each that allows it, and says why not for the rest. */
export const reviewInvoices = async (ctx, { ids, ...decision }) => {
  const outcome = { done: [], skipped: [] };
  for (const id of unique(ids)) {
    try {
      await reviewInvoice(ctx, id, decision);
      outcome.done.push(id);
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      outcome.skipped.push({ id, ...error.toJSON() });
    }
  }
  return outcome;
};
