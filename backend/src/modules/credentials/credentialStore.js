// Reads and writes of a credential's row.
import { CLEARANCE_FIELDS } from '#domain/credentials/clearance.js';
import { credentialProblem } from '#domain/credentials/problems.js';
import { found } from '#domain/problems.js';
import { isAdmin } from '../../middleware/authenticate.js';
import { providerChanged } from '../providers/roster.js';

/** Undeleted credentials, with no scope: narrow it by ids that are known to be the agency's. */
export const keptCredentials = ({ db }) =>
  db.selectFrom('credentials').selectAll('credentials').where('deletedAt', 'is', null);

export const clearanceRows = (ctx) =>
  keptCredentials(ctx)
    .clearSelect()
    .select(CLEARANCE_FIELDS.map((name) => `credentials.${name}`));

/** The credentials that the caller may see. */
export const credentialRows = (ctx) =>
  isAdmin(ctx)
    ? keptCredentials(ctx).where('credentials.agencyId', '=', ctx.agency.id)
    : keptCredentials(ctx).where('providerId', '=', ctx.user.id);

/** With a `version`, refuses a credential that has changed since that one. */
export const findCredential = async (ctx, id, version) => {
  const credential = found(await credentialRows(ctx).where('id', '=', id).executeTakeFirst());
  if (version !== undefined && version !== credential.version)
    throw credentialProblem('stale_credential');
  return credential;
};

/** Tells both sides, and checks the holder's jobs and offers again. */
export const credentialChanged = async (ctx, credential) => {
  ctx.announce('credential', credential.id, [credential.providerId]);
  await providerChanged(ctx, [credential.providerId]);
  return credential;
};

export const changeCredential = async (ctx, before, changes) => {
  await ctx.db.updateTable('credentials').set(changes).where('id', '=', before.id).execute();
  return credentialChanged(ctx, { ...before, ...changes });
};
