import { indexBy, unique } from '#domain/records.js';
import { whereIn } from '../../db/rows.js';

/** Returns a function from each of `ids` to that user's name, and from null to null. */
export const userNames = async ({ db }, ids) => {
  const users = db.selectFrom('users').select(['id', 'name']);
  const byId = indexBy(await whereIn(users, 'id', unique(ids.filter(Boolean))), 'id');
  return (id) => byId.get(id)?.name ?? null;
};
