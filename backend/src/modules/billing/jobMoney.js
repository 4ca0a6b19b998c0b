// One job's place in billing: its terms, what it is worth, and the documents that it is on.
import { dispatchProblem } from '#domain/assignments/problems.js';
import { billLines, isChargeable, payLines } from '#domain/billing/lines.js';
import { withFlag } from '#domain/billing/timeFlags.js';
import { problem } from '#domain/problems.js';
import { isAdmin } from '../../middleware/authenticate.js';
import { changeAssignment, findAssignment } from '../assignments/assignmentStore.js';

const summaryOf = async ({ db }, table, id) =>
  id &&
  db.selectFrom(table).select(['id', 'number', 'status']).where('id', '=', id).executeTakeFirst();

export const describeJobMoney = async (ctx, id) => {
  const job = await findAssignment(ctx, id);
  if (!isAdmin(ctx) && job.providerId !== ctx.user.id) throw problem('not_found');
  const priced = (linesOf) => (isChargeable(job) ? linesOf(job).map(withFlag) : []);
  return {
    terms: job.billingTerms,
    payLines: job.providerId ? priced(payLines) : [],
    invoice: await summaryOf(ctx, 'invoices', job.invoiceId),
    ...(isAdmin(ctx) && {
      billLines: priced(billLines),
      clientBill: await summaryOf(ctx, 'clientBills', job.clientBillId),
    }),
  };
};

export const setCancellationBillable = async (ctx, id, { billable }) => {
  const job = await findAssignment(ctx, id);
  if (job.status !== 'cancelled')
    throw dispatchProblem('wrong_assignment_status', { message: 'This job is not cancelled.' });
  if (job.cancellationBillable === billable) return;
  await changeAssignment(
    ctx,
    job,
    { cancellationBillable: billable },
    { action: billable ? 'cancellation-charged' : 'cancellation-waived' },
  );
};
