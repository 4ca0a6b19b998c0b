import { found } from '#domain/problems.js';
import { newId } from '../../db/rows.js';
import { markRosterStale } from '../providers/roster.js';

const blocksChanged = async (ctx, providerId) => {
  await markRosterStale(ctx, [providerId]);
  ctx.announce('availability', providerId, [providerId]);
};

export const listBlocks = ({ db }, providerId) =>
  db
    .selectFrom('availabilityBlocks')
    .selectAll()
    .where('providerId', '=', providerId)
    .orderBy('id')
    .execute();

export const addBlock = async (ctx, providerId, fields) => {
  await blocksChanged(ctx, providerId);
  return ctx.db
    .insertInto('availabilityBlocks')
    .values({ id: newId(), providerId, ...fields })
    .returningAll()
    .executeTakeFirstOrThrow();
};

export const removeBlock = async (ctx, providerId, id) => {
  await blocksChanged(ctx, providerId);
  return found(
    await ctx.db
      .deleteFrom('availabilityBlocks')
      .where('id', '=', id)
      .where('providerId', '=', providerId)
      .returningAll()
      .executeTakeFirst(),
  );
};
