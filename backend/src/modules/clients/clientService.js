// The parties that are billed. They have no accounts.
import { clientProblem } from '#domain/clients/problems.js';
import { searchKey } from '#domain/fields.js';
import { found } from '#domain/problems.js';
import { differences, groupBy, pick } from '#domain/records.js';
import { contains, pageOf, whereIn } from '../../db/rows.js';
import { renameClientOnJobs } from '../assignments/assignmentStore.js';
import { clientNamed, clientRows, clientsNamed, nameColumns } from './clientQueries.js';
import { recheckJobs } from '../matching/recheckService.js';

const CLIENT_FIELDS = ['id', 'name', 'billRate', 'payRate', 'requiredCredentials'];

export const findClient = async (ctx, id) =>
  found(await clientRows(ctx).where('id', '=', id).executeTakeFirst());

const presentClients = async ({ db }, clients) => {
  const sites = groupBy(
    await whereIn(
      db.selectFrom('clientSites').selectAll().orderBy('id'),
      'clientId',
      clients.map(({ id }) => id),
    ),
    'clientId',
  );
  return clients.map((client) => ({
    ...pick(client, CLIENT_FIELDS),
    sites: sites.get(client.id) ?? [],
  }));
};

export const showClient = async (ctx, id) =>
  (await presentClients(ctx, [await findClient(ctx, id)]))[0];

export const listClients = async (ctx, { search, ...page }) => {
  const { items, nextCursor } = await pageOf(
    clientRows(ctx).$if(Boolean(search), (rows) =>
      rows.where(contains('searchText', searchKey(search))),
    ),
    page,
    ['nameKey'],
  );
  return { items: await presentClients(ctx, items), nextCursor };
};

const refuseTakenName = async (ctx, name, ownId) => {
  const namesake = await clientNamed(ctx, name);
  if (namesake && namesake.id !== ownId)
    throw clientProblem('client_name_taken', {
      fields: { name: `"${namesake.name}" is already a client` },
    });
};

export const editClient = async (ctx, id, fields) => {
  const client = await findClient(ctx, id);
  const changes = differences(client, fields);
  if (changes.name) {
    await refuseTakenName(ctx, changes.name, id);
    Object.assign(changes, nameColumns(changes.name));
    await renameClientOnJobs(ctx, client, changes.name);
  }
  if (Object.keys(changes).length)
    await ctx.db.updateTable('clients').set(changes).where('id', '=', id).execute();
  if (changes.requiredCredentials) await recheckJobs(ctx, { clientId: id });
  ctx.announce('client', id);
  return showClient(ctx, id);
};

export const createClient = async (ctx, fields) => {
  await refuseTakenName(ctx, fields.name);
  const clientFor = await clientsNamed(ctx, [fields.name]);
  return editClient(ctx, clientFor(fields.name).id, fields);
};
