import { isExtra } from '#domain/billing/lines.js';
import { billingProblem } from '#domain/billing/problems.js';
import { found } from '#domain/problems.js';
import { storeFile } from '../files/fileStore.js';
import { findAuthored } from './draftService.js';
import { announceInvoice, dropUnusedReceipts, linesOf, showInvoice } from './invoiceStore.js';

/** A null `document` removes the receipt. The file is the provider's, even if an admin attached it. */
export const setReceipt = async (ctx, { id, lineId }, document) => {
  const { invoice, provider } = await findAuthored(ctx, id, 'edit');
  const line = found((await linesOf(ctx, invoice)).find((each) => each.id === lineId));
  if (!isExtra(line)) throw billingProblem('receipt_needs_extra_line');
  const receiptId = document && (await storeFile({ ...ctx, user: provider }, document));
  await ctx.db.updateTable('invoiceLines').set({ receiptId }).where('id', '=', lineId).execute();
  await dropUnusedReceipts(ctx, [line]);
  announceInvoice(ctx, invoice);
  return showInvoice(ctx, id);
};
