// Issuing, reading and voiding client bills.
import { billLines, changesBill, LINE_FIELDS } from '#domain/billing/lines.js';
import { billingProblem } from '#domain/billing/problems.js';
import { withFlag } from '#domain/billing/timeFlags.js';
import { totalOf } from '#domain/money/amounts.js';
import { found } from '#domain/problems.js';
import { groupBy, pick, valuesOf } from '#domain/records.js';
import { bulkInsert } from '../../db/bulkInsert.js';
import { newId, pageOf, whereIn } from '../../db/rows.js';
import { markJobs } from '../billing/chargeableJobs.js';
import { nextNumber } from '../billing/documentNumbers.js';
import { agencyParty, termsOf } from '../billing/termsService.js';
import { jobsInPeriod } from './unbilledService.js';

/** For admins only. */
export const filteredBills = ({ db, agency }, { status, clientId }) =>
  db
    .selectFrom('clientBills')
    .selectAll('clientBills')
    .where('clientBills.agencyId', '=', agency.id)
    .$if(Boolean(status), (query) => query.where('clientBills.status', '=', status))
    .$if(Boolean(clientId), (query) => query.where('clientBills.clientId', '=', clientId));

const jobIdsOf = (lines = []) => valuesOf(lines, 'assignmentId');

export const listBills = async (ctx, query) => {
  const page = await pageOf(filteredBills(ctx, query), query, ['id'], 'desc');
  if (query.brief) return page;
  const rows = await whereIn(
    ctx.db
      .selectFrom('clientBillLines')
      .select(['clientBillId', 'assignmentId'])
      .orderBy('position'),
    'clientBillId',
    page.items.map(({ id }) => id),
  );
  const lines = groupBy(rows, 'clientBillId');
  const items = page.items.map((bill) => ({
    ...bill,
    assignmentIds: jobIdsOf(lines.get(bill.id)),
  }));
  return { ...page, items };
};

const findBill = async (ctx, id) =>
  found(await filteredBills(ctx, {}).where('id', '=', id).executeTakeFirst());

const presentBill = (bill, lines) => ({
  ...bill,
  assignmentIds: jobIdsOf(lines),
  lines: lines.map(withFlag),
});

export const showBill = async (ctx, id) =>
  presentBill(
    await findBill(ctx, id),
    await ctx.db
      .selectFrom('clientBillLines')
      .select(LINE_FIELDS)
      .where('clientBillId', '=', id)
      .orderBy('position')
      .execute(),
  );

export const createBill = async (ctx, { leaveOutIds, expectedTotal, reference, ...period }) => {
  const { client, jobs: unbilled } = await jobsInPeriod(ctx, period);
  const leftOut = new Set(leaveOutIds);
  const jobs = unbilled.filter(({ id }) => !leftOut.has(id));
  if (!jobs.length) throw billingProblem('nothing_to_bill');
  const lines = jobs.flatMap(billLines);
  const total = totalOf(lines);
  if (expectedTotal && expectedTotal !== total) throw billingProblem('bill_changed');

  const bill = await ctx.db
    .insertInto('clientBills')
    .values({
      id: newId(),
      agencyId: ctx.agency.id,
      number: await nextNumber(ctx, 'BILL', ctx.agency.id),
      status: 'issued',
      ...period,
      clientId: client.id,
      clientName: client.name,
      reference,
      total,
      jobCount: jobs.length,
      ...pick(ctx.agency, ['currency', 'timeZone']),
      issuer: await agencyParty(ctx),
      recipient: { name: client.name, address: (await termsOf(ctx, client.id)).address },
      note: (await termsOf(ctx, ctx.agency.id)).paymentNote,
      createdBy: ctx.user.id,
      createdAt: ctx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  // In this order the lines' foreign keys find their jobs already locked.
  await markJobs(
    ctx,
    jobs.map(({ id }) => id),
    { clientBillId: bill.id },
  );
  await bulkInsert(
    ctx.db,
    'clientBillLines',
    lines.map((line, position) => ({ ...line, clientBillId: bill.id, position })),
  );
  ctx.announce('clientBill', bill.id);
  return presentBill(bill, lines);
};

export const voidBill = async (ctx, id, { reason = null }) => {
  if ((await findBill(ctx, id)).status === 'void') throw billingProblem('already_void');
  await ctx.db
    .updateTable('clientBills')
    .set({ status: 'void', voidedAt: ctx.now, voidReason: reason })
    .where('id', '=', id)
    .execute();
  await ctx.db
    .updateTable('assignments')
    .set({ clientBillId: null })
    .where('clientBillId', '=', id)
    .execute();
  ctx.announce('clientBill', id);
  return showBill(ctx, id);
};

export const protectBilledJob = async (ctx, { before, after }) => {
  if (!after.clientBillId || !changesBill(before, after)) return;
  const { number } = await findBill(ctx, after.clientBillId);
  throw billingProblem('job_on_bill', {
    message: `This job is on ${number}. Void that bill first.`,
  });
};
