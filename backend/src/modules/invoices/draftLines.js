// Filling a draft: its jobs are priced here, never taken from the request.
import { extraLine, isChargeable, isExtra, payLines } from '#domain/billing/lines.js';
import { billingProblem } from '#domain/billing/problems.js';
import { withFlag } from '#domain/billing/timeFlags.js';
import { totalOf } from '#domain/money/amounts.js';
import { fieldProblem, problem } from '#domain/problems.js';
import { byStart, indexBy, valuesOf } from '#domain/records.js';
import { insertAll, newId, whereIn } from '../../db/rows.js';
import { PRICED_COLUMNS } from '../billing/chargeableJobs.js';
import {
  changeInvoice,
  dropUnusedReceipts,
  freeJobs,
  heldJobIds,
  holdJobs,
  linesOf,
} from './invoiceStore.js';

const jobsToInvoice = async (ctx, invoice, ids) => {
  const jobs = await whereIn(
    ctx.db
      .selectFrom('assignments')
      .select([...PRICED_COLUMNS, 'cancellationBillable', 'invoiced', 'invoiceId', 'providerId']),
    'id',
    ids,
  );
  if (jobs.length < ids.length || jobs.some((job) => job.providerId !== invoice.providerId))
    throw problem('not_found');
  for (const job of jobs) {
    if (!isChargeable(job)) throw billingProblem('job_not_billable', { detail: job.reference });
    if (job.invoiced && job.invoiceId !== invoice.id)
      throw billingProblem('already_invoiced', {
        message: `${job.reference} is already on an invoice.`,
      });
  }
  return jobs.sort(byStart);
};

/** A line may name any job of the provider's: parking can be claimed after the job was invoiced. */
const checkJobsNamed = async ({ db }, { providerId }, lines) => {
  const known = indexBy(
    await whereIn(
      db.selectFrom('assignments').select('id').where('providerId', '=', providerId),
      'id',
      valuesOf(lines, 'assignmentId'),
    ),
    'id',
  );
  const stray = lines.findIndex(({ assignmentId }) => assignmentId && !known.has(assignmentId));
  if (stray >= 0) throw fieldProblem({ [`lines.${stray}.assignmentId`]: 'Job was not found' });
};

/** Sets a draft's jobs and extra lines. Whichever is left out stays, and every job is priced afresh. */
export const fillDraft = async (ctx, invoice, { assignmentIds, lines }) => {
  const [held, saved] = [await heldJobIds(ctx, invoice), await linesOf(ctx, invoice)];
  const wanted = new Set(assignmentIds ?? held);
  const jobs = await jobsToInvoice(ctx, invoice, [...wanted]);
  if (lines) await checkJobsNamed(ctx, invoice, lines);

  const unclaimed = indexBy(saved.filter(isExtra), 'id');
  const extras = (lines ?? [...unclaimed.values()]).map((line) => {
    const { id, receiptId } = unclaimed.get(line.id) ?? { receiptId: line.receiptId };
    unclaimed.delete(id);
    return { ...extraLine(line), id, receiptId };
  });
  const rows = [...jobs.flatMap(payLines), ...extras].map((line, position) => ({
    ...line,
    id: line.id ?? newId(),
    receiptId: line.receiptId ?? null,
    invoiceId: invoice.id,
    position,
  }));

  await ctx.db.deleteFrom('invoiceLines').where('invoiceId', '=', invoice.id).execute();
  await insertAll(ctx.db, 'invoiceLines', rows);
  await dropUnusedReceipts(ctx, saved);
  await freeJobs(
    ctx,
    invoice,
    held.filter((id) => !wanted.has(id)),
  );
  await holdJobs(
    ctx,
    invoice,
    jobs.filter((job) => !job.invoiced).map(({ id }) => id),
  );
  await changeInvoice(ctx, invoice, {
    total: totalOf(rows),
    jobCount: jobs.length,
    flaggedCount: rows.filter((line) => withFlag(line).flag).length,
  });
  return rows;
};
