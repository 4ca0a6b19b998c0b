import {
  billableFilterSchema,
  invoiceEditSchema,
  invoiceFilterSchema,
  newInvoiceSchema,
  rejectionSchema,
  reviewSchema,
} from '#domain/billing/schemas.js';
import { countQuery, pageQuery } from '#domain/fields.js';
import { ADMINS, MEMBERS } from '../../middleware/authenticate.js';
import { NOTHING } from '../../middleware/mountRoute.js';
import { DOCUMENT_UPLOAD } from '../files/fileStore.js';
import { documentPageQuery } from '../billing/documentPageQuery.js';
import {
  copyInvoice,
  createInvoice,
  deleteInvoice,
  editInvoice,
  listBillable,
  submitInvoice,
} from './draftService.js';
import { countInvoices, listInvoices, showInvoice } from './invoiceStore.js';
import { setReceipt } from './receiptService.js';
import { reviewInvoice, reviewInvoices } from './reviewService.js';

const RECEIPT_PATH = '/invoices/:id/lines/:lineId/receipt';

/** Replies with the invoice whose id `act` returns, or else the one in the path. */
const thenShow =
  (act) =>
  async (ctx, { params, body }) =>
    showInvoice(ctx, (await act(ctx, params.id, body)) ?? params.id);

const reviewRoute = (action, summary, body = NOTHING) => ({
  method: 'post',
  path: `/invoices/:id/${action}`,
  summary,
  access: ADMINS,
  body,
  handle: thenShow((ctx, id, { reason }) => reviewInvoice(ctx, id, { action, reason })),
});

export const routes = [
  {
    method: 'get',
    path: '/invoices',
    summary: "The caller's invoices, or for an admin the agency's, newest first",
    access: MEMBERS,
    query: invoiceFilterSchema.extend(documentPageQuery.shape),
    handle: (ctx, { query }) => listInvoices(ctx, query),
  },
  {
    method: 'get',
    path: '/invoices/counts',
    summary: 'How many invoices have each status, counting no further than `atMost`',
    access: MEMBERS,
    query: countQuery,
    handle: (ctx, { query }) => countInvoices(ctx, query),
  },
  {
    method: 'get',
    path: '/invoices/billable',
    summary: "The caller's completed, uninvoiced jobs with their lines; an admin names a provider",
    access: MEMBERS,
    query: billableFilterSchema.extend(pageQuery.shape),
    handle: (ctx, { query }) => listBillable(ctx, query),
  },
  {
    method: 'post',
    path: '/invoices',
    summary: 'Create a draft. An admin may, for a deactivated provider',
    access: MEMBERS,
    status: 201,
    body: newInvoiceSchema,
    handle: thenShow((ctx, _id, body) => createInvoice(ctx, body)),
  },
  {
    method: 'post',
    path: '/invoices/review',
    summary: 'Approve, reject or mark paid several invoices; gives those done and those skipped',
    access: ADMINS,
    body: reviewSchema,
    handle: (ctx, { body }) => reviewInvoices(ctx, body),
  },
  {
    method: 'get',
    path: '/invoices/:id',
    summary: 'One invoice with its lines',
    access: MEMBERS,
    handle: (ctx, { params }) => showInvoice(ctx, params.id),
  },
  {
    method: 'patch',
    path: '/invoices/:id',
    summary: "Replace a draft's jobs, extra lines or note",
    access: MEMBERS,
    body: invoiceEditSchema,
    handle: thenShow(editInvoice),
  },
  {
    method: 'delete',
    path: '/invoices/:id',
    summary: 'Delete a draft, which frees its jobs',
    access: MEMBERS,
    handle: (ctx, { params }) => deleteInvoice(ctx, params.id),
  },
  {
    method: 'post',
    path: '/invoices/:id/submit',
    summary: 'Send a draft for review',
    access: MEMBERS,
    body: NOTHING,
    handle: thenShow(submitInvoice),
  },
  {
    method: 'post',
    path: '/invoices/:id/copy',
    summary: 'Copy a rejected invoice to a new draft',
    access: MEMBERS,
    status: 201,
    body: NOTHING,
    handle: thenShow(copyInvoice),
  },
  {
    method: 'put',
    path: RECEIPT_PATH,
    summary: "Attach a photo or PDF to a draft's mileage or expense line",
    access: MEMBERS,
    ...DOCUMENT_UPLOAD,
    handle: (ctx, { params, prepared }) => setReceipt(ctx, params, prepared),
  },
  {
    method: 'delete',
    path: RECEIPT_PATH,
    summary: "Remove a line's receipt",
    access: MEMBERS,
    handle: (ctx, { params }) => setReceipt(ctx, params, null),
  },
  reviewRoute('approve', 'Approve a submitted invoice'),
  reviewRoute('reject', 'Reject a submitted invoice, which frees its jobs', rejectionSchema),
  reviewRoute('mark-paid', 'Record that an approved invoice was paid'),
];
