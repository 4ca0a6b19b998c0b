import { blockKey, sortBlocks } from '#domain/availability/blocks.js';
import { availabilityProblem } from '#domain/availability/problems.js';
import { checkTimesExist, MAX_BLOCKS } from '#domain/availability/schemas.js';
import { found } from '#domain/problems.js';
import { addDays, agencyToday } from '#domain/time/calendar.js';
import { inChunks, insertAll, newId, sliceOf } from '../../db/rows.js';
import { markRosterStale } from '../providers/roster.js';
import { blocksFrom } from './availabilityQueries.js';
import { flagJobsInTimeOff, jobsInTimeOff } from './timeOffService.js';

export const listBlocks = async (ctx, providerId, { current, ...page }) => ({
  ...sliceOf(sortBlocks(await blocksFrom(ctx, providerId, current && agencyToday(ctx))), page),
  clashes: await jobsInTimeOff(ctx, providerId),
});

const byKey = (blocks) => new Map(blocks.map((block) => [blockKey(block), block]));

/**
 * Applies `edit`, a function from the provider's blocks to `{add, remove}`. A block that is already
 * there is not added twice. Returns the blocks asked for, and the booked jobs that now fall in time off.
 */
export const editBlocks = async (ctx, providerId, edit) => {
  const before = await blocksFrom(ctx, providerId);
  const { add = [], remove = [] } = edit(before);
  const kept = before.filter((block) => !remove.includes(block));
  const known = byKey(kept);
  const fresh = [...byKey(add)]
    .filter(([key]) => !known.has(key))
    .map(([, block]) => ({ id: newId(), providerId, weekday: null, date: null, ...block }));
  const after = [...kept, ...fresh];

  const yesterday = addDays(agencyToday(ctx), -1);
  if (fresh.length && after.filter(({ date }) => !date || date >= yesterday).length > MAX_BLOCKS)
    throw availabilityProblem('too_many_blocks');

  await inChunks(
    remove.map(({ id }) => id),
    (ids) => ctx.db.deleteFrom('availabilityBlocks').where('id', 'in', ids).execute(),
  );
  await insertAll(ctx.db, 'availabilityBlocks', fresh);
  await markRosterStale(ctx, [providerId]);
  ctx.announce('availability', providerId, [providerId]);

  const saved = byKey(after);
  return {
    items: [...byKey(add).keys()].map((key) => saved.get(key)),
    removed: remove,
    clashes: await flagJobsInTimeOff(ctx, providerId, before, after),
  };
};

const blockWithId = (blocks, id) => found(blocks.find((block) => block.id === id));

/** Adds a block, or with `id` replaces one. */
export const saveBlock = async (ctx, providerId, fields, id) => {
  checkTimesExist(fields, ctx.agency.timeZone);
  const { items, clashes } = await editBlocks(ctx, providerId, (blocks) =>
    id ? { add: [{ ...fields, id }], remove: [blockWithId(blocks, id)] } : { add: [fields] },
  );
  return { ...items[0], clashes };
};

export const removeBlock = async (ctx, providerId, id) => {
  const { removed, clashes } = await editBlocks(ctx, providerId, (blocks) => ({
    remove: [blockWithId(blocks, id)],
  }));
  return { ...removed[0], clashes };
};
