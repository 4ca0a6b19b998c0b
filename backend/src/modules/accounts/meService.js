// The signed-in person's own account.
import { providerProfileSchema } from '#domain/accounts/schemas.js';
import { parseFields } from '#domain/fields.js';
import { isAdmin } from '../../middleware/authenticate.js';
import { ownProfile, saveProvider } from '../providers/providerService.js';
import { presentAgency, presentUser } from './membershipService.js';

export const describeMe = async (ctx) => {
  if (!ctx.user) return { user: null, agency: null, profile: null };
  return {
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
