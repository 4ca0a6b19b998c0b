// Reading invoices as the caller may see them, and writing their rows.
import { INVOICE_STATUSES } from '#domain/billing/invoiceStates.js';
import { LINE_FIELDS } from '#domain/billing/lines.js';
import { withFlag } from '#domain/billing/timeFlags.js';
import { found } from '#domain/problems.js';
import { groupBy, pick } from '#domain/records.js';
import { countsBy, countsUpTo, pageOf, whereIn } from '../../db/rows.js';
import { isAdmin } from '../../middleware/authenticate.js';
import { markJobs } from '../billing/chargeableJobs.js';
import { deleteFile, describeFiles } from '../files/fileStore.js';

const visibleInvoices = (ctx) =>
  ctx.db
    .selectFrom('invoices')
    .where('invoices.agencyId', '=', ctx.agency.id)
    .$if(!isAdmin(ctx), (query) => query.where('invoices.providerId', '=', ctx.user.id));

const withProvider = (query) =>
  query
    .innerJoin('users', 'users.id', 'invoices.providerId')
    .selectAll('invoices')
    .select(['users.name as providerName', 'users.active as providerActive']);

export const filteredInvoices = (ctx, { status, providerId }) =>
  withProvider(visibleInvoices(ctx))
    .$if(Boolean(status), (query) => query.where('invoices.status', 'in', status))
    .$if(Boolean(providerId), (query) => query.where('invoices.providerId', '=', providerId));

export const countInvoices = (ctx, { atMost }) =>
  atMost
    ? countsUpTo(ctx.db, visibleInvoices(ctx), 'status', INVOICE_STATUSES, atMost)
    : countsBy(visibleInvoices(ctx), 'status');

export const findInvoice = async (ctx, id) =>
  found(await filteredInvoices(ctx, {}).where('invoices.id', '=', id).executeTakeFirst());

const lineRows = ({ db }) => db.selectFrom('invoiceLines').selectAll().orderBy('position');

export const linesOf = (ctx, invoice) =>
  lineRows(ctx).where('invoiceId', '=', invoice.id).execute();

const receiptIdsOf = (lines) => lines.map(({ receiptId }) => receiptId).filter(Boolean);

/** Deletes the receipts of `oldLines` that no line has any more. A copy shares its original's. */
export const dropUnusedReceipts = async (ctx, oldLines) => {
  const ids = receiptIdsOf(oldLines);
  const used = receiptIdsOf(
    await whereIn(ctx.db.selectFrom('invoiceLines').select('receiptId'), 'receiptId', ids),
  );
  for (const id of ids) if (!used.includes(id)) await deleteFile(ctx, id);
};

export const copyOf = ({ db }, invoice) =>
  db
    .selectFrom('invoices')
    .select(['id', 'number'])
    .where('copiedFromId', '=', invoice.id)
    .executeTakeFirst();

const presentLines = async (ctx, lines) => {
  const fileOf = await describeFiles(ctx, receiptIdsOf(lines));
  return lines.map((line) => ({
    ...withFlag(pick(line, ['id', 'invoiceId', ...LINE_FIELDS])),
    receipt: fileOf(line.receiptId),
  }));
};

export const listInvoices = async (ctx, query) => {
  const page = await pageOf(filteredInvoices(ctx, query), query, ['invoices.id'], 'desc');
  if (query.brief) return page;
  const ids = page.items.map(({ id }) => id);
  const rows = await whereIn(lineRows(ctx), 'invoiceId', ids);
  const lines = groupBy(await presentLines(ctx, rows), 'invoiceId');
  return {
    ...page,
    items: page.items.map((item) => ({ ...item, lines: lines.get(item.id) ?? [] })),
  };
};

export const showInvoice = async (ctx, id) => {
  const invoice = await findInvoice(ctx, id);
  return {
    ...invoice,
    lines: await presentLines(ctx, await linesOf(ctx, invoice)),
    copiedTo: (invoice.status === 'rejected' && (await copyOf(ctx, invoice))) || null,
  };
};

export const announceInvoice = (ctx, { id, providerId }) =>
  ctx.announce('invoice', id, [providerId]);

export const changeInvoice = async (ctx, invoice, changes) => {
  await ctx.db.updateTable('invoices').set(changes).where('id', '=', invoice.id).execute();
  announceInvoice(ctx, invoice);
};

export const heldJobIds = async ({ db }, invoice) =>
  (
    await db.selectFrom('assignments').select('id').where('invoiceId', '=', invoice.id).execute()
  ).map(({ id }) => id);

const setInvoiced = (invoiced) => async (ctx, invoice, jobIds) => {
  await markJobs(ctx, jobIds, { invoiced, invoiceId: invoiced ? invoice.id : null });
  for (const id of jobIds) ctx.announce('assignment', id, [invoice.providerId]);
};

export const holdJobs = setInvoiced(true);
export const freeJobs = setInvoiced(false);
