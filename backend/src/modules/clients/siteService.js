// A client's saved places. A job copies its site, so changing one moves no booked job.
import { clientProblem } from '#domain/clients/problems.js';
import { MAX_SITES } from '#domain/clients/schemas.js';
import { found } from '#domain/problems.js';
import { newId } from '../../db/rows.js';
import { showClient } from './clientService.js';

const sitesToChange = async (ctx, clientId) => {
  const { sites } = await showClient(ctx, clientId);
  ctx.announce('client', clientId);
  return sites;
};

const findSiteToChange = async (ctx, { id, siteId }) =>
  found((await sitesToChange(ctx, id)).find((site) => site.id === siteId));

export const addSite = async (ctx, { id: clientId }, site) => {
  if ((await sitesToChange(ctx, clientId)).length >= MAX_SITES)
    throw clientProblem('too_many_sites');
  await ctx.db
    .insertInto('clientSites')
    .values({ ...site, id: newId(), clientId })
    .execute();
};

export const replaceSite = async (ctx, ids, site) => {
  const { id } = await findSiteToChange(ctx, ids);
  await ctx.db
    .updateTable('clientSites')
    .set({ arrivalNotes: null, ...site })
    .where('id', '=', id)
    .execute();
};

export const removeSite = async (ctx, ids) => {
  const { id } = await findSiteToChange(ctx, ids);
  await ctx.db.deleteFrom('clientSites').where('id', '=', id).execute();
};
