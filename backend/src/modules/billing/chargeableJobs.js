// The jobs that money is owed for. Billing's own columns on a job are written here, without history.
import { sql } from 'kysely';
import { UNBILLED_COLUMNS } from '#domain/billing/unbilled.js';
import { inChunks } from '../../db/rows.js';

// Spelled as in the partial indexes, or neither database would use them.
const CHARGEABLE = sql`(status = 'completed' or "cancellationBillable")`;

/** What pricing and flagging a job reads. */
export const PRICED_COLUMNS = [
  ...UNBILLED_COLUMNS,
  'id',
  'reference',
  'title',
  'clientName',
  'clientReference',
  'cancelledAt',
  'payRate',
];

const chargeable = ({ db, agency }) =>
  db.selectFrom('assignments').where('agencyId', '=', agency.id).where(CHARGEABLE);

export const uninvoicedJobs = (ctx, providerId) =>
  chargeable(ctx)
    .where('providerId', '=', providerId)
    .where(sql`not invoiced`);

export const unbilledJobs = (ctx) => chargeable(ctx).where('clientBillId', 'is', null);

export const markJobs = ({ db }, ids, columns) =>
  inChunks(ids, (chunk) =>
    db.updateTable('assignments').set(columns).where('id', 'in', chunk).execute(),
  );
