// An agency's and its clients' terms and billing addresses.
import { termsFor } from '#domain/billing/terms.js';
import { differences } from '#domain/records.js';
import { whereIn } from '../../db/rows.js';
import { markJobs } from './chargeableJobs.js';

const UNSET = { minimumMinutes: null, cancellationHours: null, address: null, paymentNote: null };

/** `ownerId` is the agency's or a client's. */
export const termsOf = async ({ db }, ownerId) =>
  (await db
    .selectFrom('billingTerms')
    .select(Object.keys(UNSET))
    .where('ownerId', '=', ownerId)
    .executeTakeFirst()) ?? UNSET;

export const saveTerms = async (ctx, ownerId, fields) => {
  const terms = { ...UNSET, ...fields };
  await ctx.db
    .insertInto('billingTerms')
    .values({ ownerId, agencyId: ctx.agency.id, ...terms })
    .onConflict((conflict) => conflict.column('ownerId').doUpdateSet(terms))
    .execute();
  ctx.announce('billingTerms', ownerId);
  return terms;
};

export const currentTerms = async (ctx, clientId) => {
  const ownerIds = [ctx.agency.id, clientId];
  const rows = await whereIn(ctx.db.selectFrom('billingTerms').selectAll(), 'ownerId', ownerIds);
  return termsFor(...ownerIds.map((id) => rows.find(({ ownerId }) => ownerId === id)));
};

/** A job takes the terms of the moment when it gets its holder, or moves to another client. */
export const fixTerms = async (ctx, { before, after }) => {
  if (before.providerId === after.providerId && before.clientId === after.clientId) return;
  const billingTerms = after.providerId ? await currentTerms(ctx, after.clientId) : null;
  if ('billingTerms' in differences(after, { billingTerms }))
    await markJobs(ctx, [after.id], { billingTerms });
};

export const agencyParty = async (ctx) => ({
  name: ctx.agency.name,
  address: (await termsOf(ctx, ctx.agency.id)).address,
});
