// What the author of an invoice does: its provider, or an admin once that provider is deactivated.
import { checkInvoiceAllows, invoiceAfter } from '#domain/billing/invoiceStates.js';
import { isExtra, payLines } from '#domain/billing/lines.js';
import { billingProblem } from '#domain/billing/problems.js';
import { EMPTY_INVOICE_MESSAGE } from '#domain/billing/schemas.js';
import { withFlag } from '#domain/billing/timeFlags.js';
import { fieldProblem, found, problem } from '#domain/problems.js';
import { pick, unique } from '#domain/records.js';
import { newId, pageOf, whereIn } from '../../db/rows.js';
import { isAdmin } from '../../middleware/authenticate.js';
import { activeAdminIds } from '../accounts/membershipService.js';
import { presentAssignments } from '../assignments/assignmentViews.js';
import { uninvoicedJobs } from '../billing/chargeableJobs.js';
import { nextNumber } from '../billing/documentNumbers.js';
import { agencyParty } from '../billing/termsService.js';
import { findProvider } from '../providers/providerService.js';
import { fillDraft } from './draftLines.js';
import { notifyAboutInvoice } from './invoiceNotices.js';
import { announceInvoice, changeInvoice, copyOf, findInvoice, linesOf } from './invoiceStore.js';

const findProviderUser = async (ctx, providerId) => {
  if (!isAdmin(ctx)) return found((providerId ?? ctx.user.id) === ctx.user.id && ctx.user);
  if (!providerId) throw problem('wrong_role');
  return findProvider(ctx, providerId);
};

const providerWrittenFor = async (ctx, providerId) => {
  const provider = await findProviderUser(ctx, providerId);
  if (isAdmin(ctx) && provider.active) throw billingProblem('provider_still_active');
  return provider;
};

/** The invoice, if the caller is its author and its status allows `action`. */
export const findAuthored = async (ctx, id, action) => {
  const invoice = await findInvoice(ctx, id);
  const provider = await providerWrittenFor(ctx, invoice.providerId);
  checkInvoiceAllows(invoice, action);
  return { invoice, provider };
};

const letterhead = async (ctx, provider) => ({
  ...pick(ctx.agency, ['currency', 'timeZone']),
  issuer: pick(provider, ['name', 'email', 'phone']),
  recipient: await agencyParty(ctx),
});

const refuseEmpty = (lines) => {
  if (!lines.length) throw fieldProblem({ assignmentIds: EMPTY_INVOICE_MESSAGE });
};

export const listBillable = async (ctx, query) => {
  const { id } = await findProviderUser(ctx, query.providerId);
  const page = await pageOf(uninvoicedJobs(ctx, id).selectAll(), query, ['start', 'id']);
  const views = await presentAssignments(ctx, page.items);
  return {
    ...page,
    items: page.items.map((job, index) => ({
      ...views[index],
      lines: payLines(job).map(withFlag),
    })),
  };
};

const newDraft = async (ctx, provider, { note, copiedFromId, ...contents }) => {
  const invoice = {
    id: newId(),
    agencyId: ctx.agency.id,
    providerId: provider.id,
    number: await nextNumber(ctx, 'INV', provider.id),
    status: 'draft',
    total: '0.00',
    jobCount: 0,
    flaggedCount: 0,
    ...(await letterhead(ctx, provider)),
    note,
    copiedFromId,
    createdBy: ctx.user.id,
    createdAt: ctx.now,
  };
  await ctx.db.insertInto('invoices').values(invoice).execute();
  refuseEmpty(await fillDraft(ctx, invoice, contents));
  return invoice.id;
};

export const createInvoice = async (ctx, { providerId, ...fields }) =>
  newDraft(ctx, await providerWrittenFor(ctx, providerId), fields);

export const editInvoice = async (ctx, id, { note, ...contents }) => {
  const { invoice } = await findAuthored(ctx, id, 'edit');
  refuseEmpty(await fillDraft(ctx, invoice, contents));
  if (note !== undefined) await changeInvoice(ctx, invoice, { note });
};

export const deleteInvoice = async (ctx, id) => {
  const { invoice } = await findAuthored(ctx, id, 'delete');
  await fillDraft(ctx, invoice, { assignmentIds: [], lines: [] });
  await ctx.db.deleteFrom('invoices').where('id', '=', id).execute();
  if (invoice.copiedFromId) announceInvoice(ctx, { ...invoice, id: invoice.copiedFromId });
  return invoice;
};

export const submitInvoice = async (ctx, id) => {
  const { invoice, provider } = await findAuthored(ctx, id, 'submit');
  refuseEmpty(await linesOf(ctx, invoice));
  await changeInvoice(ctx, invoice, {
    ...invoiceAfter(invoice, 'submit', ctx.now),
    ...(await letterhead(ctx, provider)),
  });
  await notifyAboutInvoice(ctx, await activeAdminIds(ctx), invoice, 'submit');
};

/** A new draft with a rejected invoice's extra lines, and those of its jobs that are still free. */
export const copyInvoice = async (ctx, id) => {
  const { invoice, provider } = await findAuthored(ctx, id, 'copy');
  const copy = await copyOf(ctx, invoice);
  if (copy)
    throw billingProblem('already_copied', {
      message: `${invoice.number} was already copied to ${copy.number}.`,
    });
  const lines = await linesOf(ctx, invoice);
  const extras = lines.filter(isExtra);
  const free = await whereIn(
    uninvoicedJobs(ctx, provider.id).select('id'),
    'id',
    unique(lines.filter((line) => !isExtra(line)).map(({ assignmentId }) => assignmentId)),
  );
  if (!free.length && !extras.length) throw billingProblem('nothing_to_copy');
  announceInvoice(ctx, invoice);
  return newDraft(ctx, provider, {
    note: invoice.note,
    copiedFromId: id,
    assignmentIds: free.map((job) => job.id),
    lines: extras,
  });
};
