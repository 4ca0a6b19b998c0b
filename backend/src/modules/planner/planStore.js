// An agency's one current plan.
import { plannerProblem } from '#domain/planner/problems.js';
import { planStatusAt } from '#domain/planner/states.js';

const SUMMARY = ['id', 'status', 'progress', 'request', 'outcome', 'updatedAt'];

/** The current plan or null. Its `proposal` can be large, so it is read only on request. */
export const currentPlan = async ({ db, agency, now }, { withProposal } = {}) => {
  const plan = await db
    .selectFrom('plans')
    .select(withProposal ? [...SUMMARY, 'proposal'] : SUMMARY)
    .where('agencyId', '=', agency.id)
    .executeTakeFirst();
  return plan ? { ...plan, status: planStatusAt(plan, now) } : null;
};

export const findPlan = async (ctx, id, options) => {
  const plan = await currentPlan(ctx, options);
  if (plan?.id !== id) throw plannerProblem('plan_replaced');
  return plan;
};

export const deletePlan = async (ctx, id) => {
  await ctx.db.deleteFrom('plans').where('agencyId', '=', ctx.agency.id).execute();
  ctx.announce('plan', id);
};

export const replacePlan = async (ctx, plan) => {
  await deletePlan(ctx, plan.id);
  await ctx.db
    .insertInto('plans')
    .values({ ...plan, agencyId: ctx.agency.id, updatedAt: ctx.now })
    .execute();
};

/** Returns false if the plan has been cancelled or replaced. */
export const updatePlan = async (ctx, id, changes) => {
  const { numUpdatedRows } = await ctx.db
    .updateTable('plans')
    .set({ ...changes, updatedAt: ctx.now })
    .where('agencyId', '=', ctx.agency.id)
    .where('id', '=', id)
    .executeTakeFirst();
  if (numUpdatedRows) ctx.announce('plan', id);
  return numUpdatedRows > 0;
};
