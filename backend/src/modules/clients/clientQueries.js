import { nameKey, searchKey } from '#domain/fields.js';
import { indexBy, unique, valuesOf } from '#domain/records.js';
import { inChunks, insertAll, newId, whereIn } from '../../db/rows.js';

export const clientRows = ({ db, agency }) =>
  db.selectFrom('clients').selectAll().where('agencyId', '=', agency.id);

export const clientNamed = (ctx, name) =>
  clientRows(ctx).where('nameKey', '=', nameKey(name)).executeTakeFirst();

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

/** Keeps the consumers that `records` name, so that they can be picked next time. */
export const rememberConsumers = ({ db, agency }, records) =>
  inChunks(valuesOf(records, 'consumerName'), (names) =>
    db
      .insertInto('consumers')
      .values(names.map((name) => ({ agencyId: agency.id, key: searchKey(name), name })))
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );

/** Drops a name that no job or list has any more, such as a misspelling that was corrected. */
export const forgetUnusedConsumer = ({ db, agency }, key) => {
  const isUnusedIn =
    (table) =>
    ({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom(table)
            .select('id')
            .where('agencyId', '=', agency.id)
            .where('consumerKey', '=', key),
        ),
      );
  return db
    .deleteFrom('consumers')
    .where('agencyId', '=', agency.id)
    .where('key', '=', key)
    .where(isUnusedIn('assignments'))
    .where(isUnusedIn('listEntries'))
    .execute();
};
