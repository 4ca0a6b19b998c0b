import { complianceFilters, reportSchema } from '#domain/credentials/schemas.js';
import { pageQuery } from '#domain/fields.js';
import { ADMINS, PROVIDERS } from '../../middleware/authenticate.js';
import { complianceOn, outstandingNeeds } from './complianceService.js';
import { summariseCredentials } from './credentialViews.js';
import { coverOf } from './proofService.js';
import { credentialReport, credentialReportCsv } from './reportService.js';
import { reviewQueue } from './reviewQueue.js';

export const complianceRoutes = [
  {
    method: 'get',
    path: '/compliance',
    summary: 'Providers by required credential, as valid on a date',
    access: ADMINS,
    query: pageQuery.extend(complianceFilters.shape),
    handle: (ctx, { query }) => complianceOn(ctx, query),
  },
  {
    method: 'get',
    path: '/compliance/summary',
    summary: 'How many credentials await review or expire within 30 days',
    access: ADMINS,
    handle: summariseCredentials,
  },
  {
    method: 'get',
    path: '/compliance/queue',
    summary: 'Pending credentials, those that unblock upcoming jobs first',
    access: ADMINS,
    query: pageQuery,
    handle: (ctx, { query }) => reviewQueue(ctx, query),
  },
  {
    method: 'get',
    path: '/compliance/needed',
    summary: 'The credentials that the agency still needs from the caller',
    access: PROVIDERS,
    handle: outstandingNeeds,
  },
  {
    method: 'get',
    path: '/compliance/report',
    summary: "The credentials that covered a client's completed jobs in a period",
    access: ADMINS,
    query: reportSchema,
    handle: (ctx, { query }) => credentialReport(ctx, query),
  },
  {
    method: 'get',
    path: '/compliance/report.csv',
    summary: 'The same report as CSV, with a row for each requirement of each job',
    access: ADMINS,
    query: reportSchema,
    handle: (ctx, { query }) => credentialReportCsv(ctx, query),
  },
  {
    method: 'get',
    path: '/assignments/:id/credentials',
    summary: 'The credentials that cover a booked job, or the kept proof of a completed one',
    access: ADMINS,
    handle: (ctx, { params }) => coverOf(ctx, params.id),
  },
];
