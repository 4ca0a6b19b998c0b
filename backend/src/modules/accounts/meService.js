// The signed-in person's own account.
import { providerProfileSchema } from '#domain/accounts/schemas.js';
import { parseFields } from '#domain/fields.js';
import { found } from '#domain/problems.js';
import { isAdmin } from '../../middleware/authenticate.js';
import { actAs } from '../auth/authService.js';
import { ownProfile, saveProvider } from '../providers/providerService.js';
import { presentAgency, presentUser } from './membershipService.js';

export const describeMe = async (ctx) => {
  if (!ctx.user) return { user: null, agency: null, profile: null, now: ctx.now };
  return {
    now: ctx.now,
    user: presentUser(ctx.user),
    agency: presentAgency(ctx.agency),
    profile: isAdmin(ctx) ? null : await ownProfile(ctx),
  };
};

export const saveOwnProfile = async (ctx, fields, home) => {
  const contact = { name: fields.name, phone: fields.phone ?? null, profileComplete: true };
  const user = await ctx.db
    .updateTable('users')
    .set(contact)
    .where('id', '=', ctx.user.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  ctx.announce('user', user.id, [user.id]);
  if (isAdmin(ctx)) return presentUser(user);
  await saveProvider(ctx, user.id, parseFields(providerProfileSchema, fields), home);
  return { ...presentUser(user), ...(await ownProfile(ctx)) };
};

const ownMemberships = ({ db, session }) =>
  db.selectFrom('users').where('authId', '=', session.authId).where('active', '=', true);

export const listOwnAgencies = async (ctx) => {
  const memberships = await ownMemberships(ctx)
    .innerJoin('agencies', 'agencies.id', 'users.agencyId')
    .select(['agencies.id', 'agencies.name', 'role'])
    .select(({ selectFrom, fn }) =>
      selectFrom('offers')
        .select(fn.countAll().as('count'))
        .whereRef('providerId', '=', 'users.id')
        .where('status', '=', 'pending')
        .where('expiresAt', '>', ctx.now)
        .as('pendingOffers'),
    )
    .orderBy('users.id')
    .execute();
  return {
    items: memberships.map((agency) => ({ ...agency, current: agency.id === ctx.agency?.id })),
    nextCursor: null,
  };
};

export const switchAgency = async (ctx, { agencyId }) => {
  const user = found(
    await ownMemberships(ctx).selectAll().where('agencyId', '=', agencyId).executeTakeFirst(),
  );
  const agency = await ctx.db
    .selectFrom('agencies')
    .selectAll()
    .where('id', '=', agencyId)
    .executeTakeFirstOrThrow();
  await actAs(ctx, user);
  return describeMe({ ...ctx, user, agency });
};
