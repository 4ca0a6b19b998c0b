// What is still to be billed.
import { billLines } from '#domain/billing/lines.js';
import { billingProblem } from '#domain/billing/problems.js';
import { MAX_BILL_JOBS } from '#domain/billing/schemas.js';
import { withFlag } from '#domain/billing/timeFlags.js';
import { summariseUnbilled, UNBILLED_COLUMNS } from '#domain/billing/unbilled.js';
import { totalOf } from '#domain/money/amounts.js';
import { groupBy } from '#domain/records.js';
import { spanOfDays } from '#domain/time/calendar.js';
import { whereIn } from '../../db/rows.js';
import { clientNamed } from '../clients/clientQueries.js';
import { startingWithin } from '../assignments/jobSpans.js';
import { PRICED_COLUMNS, unbilledJobs } from '../billing/chargeableJobs.js';

const byName = new Intl.Collator('en').compare;

export const listUnbilled = async (ctx) => {
  const jobs = groupBy(await unbilledJobs(ctx).select(UNBILLED_COLUMNS).execute(), 'clientId');
  const clients = await whereIn(ctx.db.selectFrom('clients').select(['id', 'name']), 'id', [
    ...jobs.keys(),
  ]);
  return clients
    .sort((a, b) => byName(a.name, b.name))
    .map(({ id, name }) => ({
      clientId: id,
      clientName: name,
      ...summariseUnbilled(jobs.get(id), ctx.agency.timeZone),
    }));
};

/** The client, if there is one of that name, and its unbilled jobs that start within the period. */
export const jobsInPeriod = async (ctx, { clientName, periodStart, periodEnd }) => {
  const client = await clientNamed(ctx, clientName);
  if (!client) return { jobs: [] };

  const period = spanOfDays(periodStart, periodEnd, ctx.agency.timeZone);
  const jobs = await unbilledJobs(ctx)
    .select(PRICED_COLUMNS)
    .where('clientId', '=', client.id)
    .$call(startingWithin(period))
    .orderBy('start')
    .orderBy('id')
    .limit(MAX_BILL_JOBS + 1)
    .execute();
  if (jobs.length > MAX_BILL_JOBS) throw billingProblem('too_many_to_bill');
  return { client, jobs };
};

export const previewBill = async (ctx, period) => {
  const lines = (await jobsInPeriod(ctx, period)).jobs.flatMap(billLines).map(withFlag);
  return { ...period, lines, total: totalOf(lines) };
};
