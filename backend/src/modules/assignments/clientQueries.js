import { nameKey, searchKey } from '#domain/fields.js';
import { indexBy, unique } from '#domain/records.js';
import { insertAll, newId, whereIn } from '../../db/rows.js';

export const clientRows = ({ db, agency }) =>
  db.selectFrom('clients').selectAll().where('agencyId', '=', agency.id);

export const nameColumns = (name) => ({
  name,
  nameKey: nameKey(name),
  searchText: searchKey(name),
});

/** Returns a function from each of `names` to its client, creating those that are new. */
export const clientsNamed = async (ctx, names) => {
  const { db, agency } = ctx;
  const clients = indexBy(
    await whereIn(clientRows(ctx), 'nameKey', unique(names.map(nameKey))),
    'nameKey',
  );
  const created = [];
  for (const name of names) {
    if (clients.has(nameKey(name))) continue;
    const client = { id: newId(), agencyId: agency.id, ...nameColumns(name) };
    clients.set(client.nameKey, client);
    created.push(client);
    ctx.announce('client', client.id);
  }
  await insertAll(db, 'clients', created);
  return (name) => clients.get(nameKey(name));
};
