// What a bookkeeper asks for. A document's dates are in the zone that it was made in.
import { groupBy } from '#domain/records.js';
import { whereIn } from '../../db/rows.js';
import { filteredBills } from '../clientBills/billService.js';
import { filteredInvoices } from '../invoices/invoiceStore.js';
import { csvReply, localCell, pagesOf } from './csvReply.js';

/** The lines of each page of documents, each as `{document, isFirst, ...line}`. */
async function* linePages({ db }, documents, table, parent) {
  const query = db.selectFrom(table).selectAll().orderBy(parent).orderBy('position');
  for await (const page of documents) {
    const ids = page.map(({ id }) => id);
    const lines = groupBy(await whereIn(query, parent, ids), parent);
    yield page.flatMap((document) =>
      (lines.get(document.id) ?? []).map((line, index) => ({ document, isFirst: !index, ...line })),
    );
  }
}

const ofDocument = (field) => (line) => line.document[field];
const documentTime = (field) => (line) => localCell(line.document[field], line.document);
const jobTime = (field) => (line) => localCell(line.job?.[field], line.document);

const LINE_COLUMNS = {
  'Job number': ({ job }) => job?.reference,
  Start: jobTime('start'),
  'Checked in': jobTime('checkInAt'),
  'Checked out': jobTime('checkOutAt'),
  Kind: 'kind',
  Description: 'description',
  Quantity: 'quantity',
  'Unit price': 'unitPrice',
  Amount: 'amount',
  Currency: ofDocument('currency'),
};

// On the first line alone, so that the column adds up to what is owed.
const totalOnce = (line) => (line.isFirst ? line.document.total : null);

export const exportInvoiceLines = (ctx, filters) => {
  const invoices = pagesOf(filteredInvoices(ctx, filters), ['invoices.id'], 'desc');
  return csvReply(
    'invoice-lines',
    {
      Invoice: ofDocument('number'),
      Provider: ofDocument('providerName'),
      Status: ofDocument('status'),
      Submitted: documentTime('submittedAt'),
      Paid: documentTime('paidAt'),
      Client: ({ job }) => job?.clientName,
      ...LINE_COLUMNS,
      'Invoice total': totalOnce,
    },
    linePages(ctx, invoices, 'invoiceLines', 'invoiceId'),
  );
};

const billPages = (ctx, filters) => pagesOf(filteredBills(ctx, filters), ['id'], 'desc');

export const exportClientBills = (ctx, filters) =>
  csvReply(
    'client-bills',
    {
      Bill: 'number',
      Client: 'clientName',
      Status: 'status',
      Issued: (bill) => localCell(bill.createdAt, bill),
      From: 'periodStart',
      To: 'periodEnd',
      Reference: 'reference',
      Jobs: 'jobCount',
      Total: 'total',
      Currency: 'currency',
      'Reason for voiding': 'voidReason',
    },
    billPages(ctx, filters),
  );

export const exportClientBillLines = (ctx, filters) =>
  csvReply(
    'client-bill-lines',
    {
      Bill: ofDocument('number'),
      Client: ofDocument('clientName'),
      Status: ofDocument('status'),
      Issued: documentTime('createdAt'),
      "Client's reference": ({ job }) => job?.clientReference,
      ...LINE_COLUMNS,
      'Bill total': totalOnce,
    },
    linePages(ctx, billPages(ctx, filters), 'clientBillLines', 'clientBillId'),
  );
