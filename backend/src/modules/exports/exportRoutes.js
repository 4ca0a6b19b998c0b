import { providerFilterSchema } from '#domain/accounts/schemas.js';
import { assignmentFilterSchema } from '#domain/assignments/schemas.js';
import { billFilterSchema, invoiceFilterSchema } from '#domain/billing/schemas.js';
import { credentialFilters } from '#domain/credentials/schemas.js';
import { ADMINS, MEMBERS } from '../../middleware/authenticate.js';
import { exportAssignments } from './assignmentExport.js';
import { exportClientBillLines, exportClientBills, exportInvoiceLines } from './billingExports.js';
import { exportCredentials, exportInvites, exportProviders } from './peopleExports.js';

const exportOf = (name, access, query, write) => ({
  method: 'get',
  path: `/exports/${name}`,
  summary: `The ${name.replaceAll('-', ' ')} as CSV${query ? ", under their list's filters" : ''}`,
  access,
  query,
  handle: (ctx, input) => write(ctx, input.query),
});

export const routes = [
  exportOf('assignments', ADMINS, assignmentFilterSchema, exportAssignments),
  exportOf('providers', ADMINS, providerFilterSchema, exportProviders),
  exportOf('invites', ADMINS, undefined, exportInvites),
  exportOf('credentials', MEMBERS, credentialFilters, exportCredentials),
  exportOf('invoice-lines', MEMBERS, invoiceFilterSchema, exportInvoiceLines),
  exportOf('client-bills', ADMINS, billFilterSchema, exportClientBills),
  exportOf('client-bill-lines', ADMINS, billFilterSchema, exportClientBillLines),
];
