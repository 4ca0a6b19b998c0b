// An agency's credential types: the starting ones, under its own edits.
import { nameKey } from '../fields.js';
import { fieldProblem } from '../problems.js';
import { indexBy } from '../records.js';
import { STARTING_TYPES } from './startingTypes.js';

export const keysOf = ({ name, aliases }) => [name, ...aliases].map(nameKey);

/** `type` and every type that counts as it, however many levels above. */
const withHigherLevels = (type, types) => {
  const reached = new Set([type]);
  for (const { id } of reached)
    for (const other of types) if (other.countsAs.includes(id)) reached.add(other);
  return [...reached];
};

/** Look-ups over a list of types. A name that is not among them stands for itself. */
export const catalogueOver = (types) => {
  const byKey = new Map(types.flatMap((type) => keysOf(type).map((key) => [key, type])));
  const accepted = new Map();
  const find = (name) => byKey.get(nameKey(name));
  return {
    types,
    find,
    nameOf: (name) => find(name)?.name ?? name,
    /** Equal for two keys that name the same type. */
    identityOf: (key) => byKey.get(key) ?? key,
    /** `[key, type]` for each spelling of each type that meets a requirement for `name`. */
    accepting: (name) => {
      const type = find(name);
      if (!type) return [[nameKey(name), {}]];
      if (!accepted.has(type)) {
        const levels = withHigherLevels(type, types);
        accepted.set(
          type,
          levels.flatMap((level) => keysOf(level).map((key) => [key, level])),
        );
      }
      return accepted.get(type);
    },
  };
};

const STARTING_CATALOGUE = catalogueOver(STARTING_TYPES);
const editedCatalogues = new WeakMap();

/** An edit is a whole type, which replaces the starting type of its id, or `{id, removed}`. */
export const catalogueOf = ({ credentialTypeEdits: edits }) => {
  if (!edits?.length) return STARTING_CATALOGUE;
  if (!editedCatalogues.has(edits)) {
    const types = [...indexBy([...STARTING_TYPES, ...edits], 'id').values()];
    editedCatalogues.set(edits, catalogueOver(types.filter(({ removed }) => !removed)));
  }
  return editedCatalogues.get(edits);
};

/** `before` under `changes`. A former name becomes an alias, so that records which use it still match. */
export const editedType = (catalogue, before, changes) => {
  const type = { ...before, ...changes };
  const spellings = [...type.aliases, ...(before.name ? [before.name] : [])];
  const aliases = [...new Map(spellings.map((alias) => [nameKey(alias), alias]))]
    .filter(([key]) => key !== nameKey(type.name))
    .map(([, alias]) => alias);

  for (const name of [type.name, ...aliases]) {
    const owner = catalogue.find(name);
    if (owner && owner.id !== type.id)
      throw fieldProblem({
        [name === type.name ? 'name' : 'aliases']: `"${name}" already stands for ${owner.name}`,
      });
  }
  const others = catalogue.types.filter(({ id }) => id !== type.id);
  if (changes.countsAs?.some((id) => !others.some((other) => other.id === id)))
    throw fieldProblem({ countsAs: 'Choose among the other types of the catalogue' });
  return { ...type, aliases };
};
