// An agency's credential types: the starting ones, under its own edits.
import { nameKey } from '../fields.js';
import { fieldProblem } from '../problems.js';
import { indexBy, unique } from '../records.js';
import { joinWords } from '../words.js';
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
  const find = (name) => byKey.get(nameKey(name));
  const nameOf = (name) => find(name)?.name ?? name;

  /** `[key, type]` for each spelling of each type that meets a requirement for `name`. */
  const accepting = (name) => {
    const type = find(name);
    if (!type) return [[nameKey(name), {}]];
    return withHigherLevels(type, types).flatMap((level) =>
      keysOf(level).map((key) => [key, level]),
    );
  };

  // The agency's and a client's requirements are the same lists for thousands of jobs.
  const resolved = new WeakMap();
  /** A requirement's words and the types that it accepts. Those with the same `key` ask the same. */
  const resolve = (requirement) => {
    if (!resolved.has(requirement)) {
      const names = unique(requirement.map(nameOf));
      const accepted = new Map(names.flatMap(accepting));
      const key = [...accepted.keys()].sort().join('\n');
      resolved.set(requirement, { key, label: joinWords(names, 'or'), types: names, accepted });
    }
    return resolved.get(requirement);
  };

  /** Equal for two keys that name the same type. */
  const identityOf = (key) => byKey.get(key) ?? key;

  return { types, find, nameOf, accepting, resolve, identityOf };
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
