import { reasonSchema } from '#domain/assignments/holding.js';
import { billFilterSchema, billPeriodSchema, newBillSchema } from '#domain/billing/schemas.js';
import { pageQuery } from '#domain/fields.js';
import { sliceOf } from '../../db/rows.js';
import { ADMINS } from '../../middleware/authenticate.js';
import { documentPageQuery } from '../billing/documentPageQuery.js';
import { createBill, listBills, protectBilledJob, showBill, voidBill } from './billService.js';
import { listUnbilled, previewBill } from './unbilledService.js';

export const routes = [
  {
    method: 'get',
    path: '/client-bills',
    summary: "The agency's bills, newest first",
    access: ADMINS,
    query: billFilterSchema.extend(documentPageQuery.shape),
    handle: (ctx, { query }) => listBills(ctx, query),
  },
  {
    method: 'get',
    path: '/client-bills/unbilled',
    summary: 'What is unbilled for each client',
    access: ADMINS,
    query: pageQuery,
    handle: async (ctx, { query }) => sliceOf(await listUnbilled(ctx), query),
  },
  {
    method: 'get',
    path: '/client-bills/preview',
    summary: 'The lines that a bill would have, with doubtful times flagged',
    access: ADMINS,
    query: billPeriodSchema,
    handle: (ctx, { query }) => previewBill(ctx, query),
  },
  {
    method: 'post',
    path: '/client-bills',
    summary: "Bill a client's unbilled jobs that start within a period",
    access: ADMINS,
    status: 201,
    body: newBillSchema,
    handle: (ctx, { body }) => createBill(ctx, body),
  },
  {
    method: 'get',
    path: '/client-bills/:id',
    summary: 'One bill with its lines',
    access: ADMINS,
    handle: (ctx, { params }) => showBill(ctx, params.id),
  },
  {
    method: 'post',
    path: '/client-bills/:id/void',
    summary: 'Void a bill, which frees its jobs',
    access: ADMINS,
    body: reasonSchema,
    handle: (ctx, { params, body }) => voidBill(ctx, params.id, body),
  },
];

export const listeners = { 'assignment.changed': protectBilledJob };
