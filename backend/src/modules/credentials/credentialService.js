import { nameKey } from '#domain/fields.js';
import { found } from '#domain/problems.js';
import { newId } from '../../db/rows.js';
import { providerChanged } from '../providers/roster.js';

const changed = async (ctx, credential) => {
  ctx.announce('credential', credential.id, [credential.providerId]);
  await providerChanged(ctx, [credential.providerId]);
  return credential;
};

export const addCredential = async (ctx, fields) =>
  changed(
    ctx,
    await ctx.db
      .insertInto('credentials')
      .values({
        ...fields,
        id: newId(),
        agencyId: ctx.agency.id,
        providerId: ctx.user.id,
        typeKey: nameKey(fields.type),
        status: 'pending',
        createdAt: ctx.now,
      })
      .returningAll()
      .executeTakeFirstOrThrow(),
  );

export const verifyCredential = async (ctx, id, { version }) =>
  changed(
    ctx,
    found(
      await ctx.db
        .updateTable('credentials')
        .set({ status: 'verified', verifiedAt: ctx.now, reviewedBy: ctx.user.id })
        .where('id', '=', id)
        .where('agencyId', '=', ctx.agency.id)
        .where('version', '=', version)
        .returningAll()
        .executeTakeFirst(),
    ),
  );
