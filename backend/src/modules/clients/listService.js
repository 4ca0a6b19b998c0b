// The preferred and do-not-send lists of clients and consumers. No provider ever hears of them.
import { searchKey } from '#domain/fields.js';
import { found } from '#domain/problems.js';
import { contains, newId, pageOf } from '../../db/rows.js';
import { forgetUnusedConsumer, rememberConsumers } from './clientQueries.js';
import { recheckJobs } from '../matching/recheckService.js';
import { findProvider } from '../providers/providerService.js';
import { findClient } from './clientService.js';

const entryRows = ({ db, agency }) =>
  db
    .selectFrom('listEntries')
    .innerJoin('users', 'users.id', 'providerId')
    .leftJoin('clients', 'clients.id', 'clientId')
    .select(['listEntries.id', 'list', 'providerId', 'clientId', 'consumerName', 'note'])
    .select(['users.name as providerName', 'clients.name as clientName'])
    .where('listEntries.agencyId', '=', agency.id);

const findEntry = async (ctx, id) =>
  found(await entryRows(ctx).where('listEntries.id', '=', id).executeTakeFirst());

// A consumer is one person however the accents of their name were typed.
const ownerOf = ({ clientId, consumerName }) =>
  clientId ? { clientId } : { consumerKey: searchKey(consumerName) };

const listChanged = async (ctx, entry) => {
  ctx.announce('list-entry', entry.id);
  await recheckJobs(ctx, { ...ownerOf(entry), providerIds: [entry.providerId] });
  return entry;
};

export const listEntries = (ctx, { owner, providerId, search, ...query }) =>
  pageOf(
    entryRows(ctx)
      .$if(Boolean(owner), (rows) =>
        rows.where('clientId', owner === 'client' ? 'is not' : 'is', null),
      )
      .$if(Boolean(query.clientId || query.consumerName), (rows) =>
        rows.where(({ and }) => and(ownerOf(query))),
      )
      .$if(Boolean(providerId), (rows) => rows.where('providerId', '=', providerId))
      .$if(Boolean(search), (rows) => rows.where(contains('consumerKey', searchKey(search)))),
    query,
    ['listEntries.id'],
    'desc',
  );

export const putOnList = async (ctx, entry) => {
  const { providerId, clientId } = entry;
  await findProvider(ctx, providerId);
  if (clientId) await findClient(ctx, clientId);
  const key = { ...ownerOf(entry), providerId, agencyId: ctx.agency.id };
  await ctx.db
    .deleteFrom('listEntries')
    .where(({ and }) => and(key))
    .execute();
  const id = newId();
  await ctx.db
    .insertInto('listEntries')
    .values({ ...entry, ...key, id })
    .execute();
  await rememberConsumers(ctx, [entry]);
  return listChanged(ctx, await findEntry(ctx, id));
};

export const takeOffList = async (ctx, id) => {
  const entry = await findEntry(ctx, id);
  await ctx.db.deleteFrom('listEntries').where('id', '=', id).execute();
  if (entry.consumerName) await forgetUnusedConsumer(ctx, searchKey(entry.consumerName));
  return listChanged(ctx, entry);
};

/** Names to pick from, so that a consumer's lists follow them from job to job. */
export const listConsumers = async ({ db, agency }, { search, ...page }) => {
  const { items, nextCursor } = await pageOf(
    db
      .selectFrom('consumers')
      .selectAll()
      .where('agencyId', '=', agency.id)
      .where(contains('key', searchKey(search ?? ''))),
    page,
    ['key'],
  );
  return { items: items.map(({ name }) => ({ name })), nextCursor };
};
