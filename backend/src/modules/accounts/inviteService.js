import { randomInt } from 'node:crypto';
import {
  INVITE_ALPHABET,
  INVITE_DAYS,
  INVITE_LENGTH,
  isInviteUsable,
  normaliseInviteCode,
} from '#domain/accounts/policy.js';
import { accountProblem } from '#domain/accounts/problems.js';
import { found } from '#domain/problems.js';
import { addHours } from '#domain/time/instants.js';
import { locked } from '../../db/dialect.js';
import { pageOf } from '../../db/rows.js';
import { refundAttempt } from '../auth/attemptCounts.js';
import { addMember, presentUser } from './membershipService.js';

const CODE_SHAPE = new RegExp(`^[A-Z0-9]{${INVITE_LENGTH}}$`);

const newCode = () =>
  Array.from(
    { length: INVITE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join('');

export const createInvite = async (ctx, fields) => {
  const { db, agency, user, now } = ctx;
  const invite = await db
    .insertInto('invites')
    .values({
      ...fields,
      code: newCode(),
      agencyId: agency.id,
      createdBy: user.id,
      createdAt: now,
      expiresAt: addHours(now, INVITE_DAYS * 24),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!invite) return createInvite(ctx, fields);
  ctx.announce('invite', invite.code);
  return invite;
};

export const createInvites = async (ctx, { count, ...fields }) => {
  const items = [];
  while (items.length < count) items.push(await createInvite(ctx, fields));
  return { items, nextCursor: null };
};

export const revokeAdminInvites = async (ctx) => {
  const revoked = await ctx.db
    .updateTable('invites')
    .set({ revokedAt: ctx.now })
    .where('agencyId', '=', ctx.agency.id)
    .where('role', '=', 'admin')
    .where('usedBy', 'is', null)
    .where('revokedAt', 'is', null)
    .returning('code')
    .execute();
  for (const { code } of revoked) ctx.announce('invite', code);
};

export const openInvites = ({ db, agency, now }) =>
  db
    .selectFrom('invites')
    .where('agencyId', '=', agency.id)
    .where('expiresAt', '>', now)
    .where('usedBy', 'is', null)
    .where('revokedAt', 'is', null);

export const listOpenInvites = (ctx, page) =>
  pageOf(openInvites(ctx).selectAll(), page, ['expiresAt', 'code'], 'desc');

export const revokeInvite = async (ctx, code) => {
  const invite = await ctx.db
    .updateTable('invites')
    .set({ revokedAt: ctx.now })
    .where('agencyId', '=', ctx.agency.id)
    .where('code', '=', code)
    .returningAll()
    .executeTakeFirst();
  ctx.announce('invite', code);
  return found(invite);
};

export const redeemInvite = async (ctx, typedCode) => {
  const { db, session, now } = ctx;
  const code = normaliseInviteCode(typedCode);
  const findInvite = () =>
    db.selectFrom('invites').selectAll().where('code', '=', code).executeTakeFirst();
  const seen = CODE_SHAPE.test(code) && (await findInvite());
  if (!seen) throw accountProblem('invite_not_valid');

  // Read again once the agency is held, in case someone used the code meanwhile.
  const agency = await locked(
    db,
    db.selectFrom('agencies').selectAll().where('id', '=', seen.agencyId),
  ).executeTakeFirstOrThrow();
  const invite = await findInvite();
  const alreadyMember = await db
    .selectFrom('users')
    .select('id')
    .where('authId', '=', session.authId)
    .where('agencyId', '=', agency.id)
    .executeTakeFirst();
  if (alreadyMember || !isInviteUsable(invite, now)) throw accountProblem('invite_not_valid');

  const user = await addMember(ctx, agency, { role: invite.role });
  await db.updateTable('invites').set({ usedBy: user.id }).where('code', '=', code).execute();
  await refundAttempt(ctx, 'inviteFailuresPerPerson', session.authId);
  await ctx.emit('invite.redeemed', { invite, user });
  ctx.announce('invite', code);
  return presentUser(user);
};
