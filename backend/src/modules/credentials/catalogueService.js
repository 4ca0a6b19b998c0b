// The agency's credential types.
import { catalogueOf, editedType, keysOf } from '#domain/credentials/catalogue.js';
import { credentialProblem } from '#domain/credentials/problems.js';
import { MAX_CREDENTIAL_TYPES } from '#domain/credentials/schemas.js';
import { STARTING_TYPES } from '#domain/credentials/startingTypes.js';
import { found } from '#domain/problems.js';
import { unique, valuesOf } from '#domain/records.js';
import { newId } from '../../db/rows.js';
import { providersAtRisk, recheckJobs } from '../matching/recheckService.js';
import { allProviders } from '../providers/roster.js';
import { credentialRows } from './credentialStore.js';

const BLANK_TYPE = { aliases: [], perLanguage: false, perState: false, countsAs: [] };

/** The keys of the credentials that count as the type with this id. */
const keysCountingAs = (agency, id) => {
  const { types, accepting } = catalogueOf(agency);
  const type = types.find((each) => each.id === id);
  return type ? accepting(type.name).map(([key]) => key) : [];
};

/** An edit can change whether a type's holders are cleared, and the words of any standing flag. */
const saveEdit = async (ctx, id, edit) => {
  const before = ctx.agency;
  const others = before.credentialTypeEdits.filter((other) => other.id !== id);
  const changes = { credentialTypeEdits: edit ? [...others, edit] : others };
  await ctx.db.updateTable('agencies').set(changes).where('id', '=', before.id).execute();
  ctx.agency = { ...before, ...changes };
  const everyone = await allProviders(ctx);
  ctx.announce('credential-type', id, valuesOf(everyone, 'id'));

  const keys = new Set([before, ctx.agency].flatMap((agency) => keysCountingAs(agency, id)));
  const holders = everyone.filter(({ credentials }) =>
    credentials.some(({ typeKey }) => keys.has(typeKey)),
  );
  const providerIds = unique([...valuesOf(holders, 'id'), ...(await providersAtRisk(ctx))]);
  await recheckJobs(ctx, { providerIds });
};

const findType = ({ agency }, id) =>
  found(catalogueOf(agency).types.find((type) => type.id === id));

export const listTypes = ({ agency }) => {
  const { types } = catalogueOf(agency);
  const exists = (id) => types.some((type) => type.id === id);
  const items = types
    .map((type) => ({ ...type, countsAs: type.countsAs.filter(exists) }))
    .sort((a, b) => a.name.localeCompare(b.name, 'en'));
  return { items, nextCursor: null };
};

const saveType = async (ctx, before, fields) => {
  const type = editedType(catalogueOf(ctx.agency), before, fields);
  await saveEdit(ctx, type.id, type);
  return type;
};

export const addType = (ctx, fields) => {
  if (catalogueOf(ctx.agency).types.length >= MAX_CREDENTIAL_TYPES)
    throw credentialProblem('too_many_credential_types');
  return saveType(ctx, { id: newId(), ...BLANK_TYPE }, fields);
};

export const editType = (ctx, id, fields) => saveType(ctx, findType(ctx, id), fields);

export const removeType = async (ctx, id) => {
  const type = findType(ctx, id);
  if (await credentialRows(ctx).where('typeKey', 'in', keysOf(type)).limit(1).executeTakeFirst())
    throw credentialProblem('credential_type_in_use');
  const isStarting = STARTING_TYPES.some((starting) => starting.id === id);
  await saveEdit(ctx, id, isStarting ? { id, removed: true } : null);
  return type;
};
