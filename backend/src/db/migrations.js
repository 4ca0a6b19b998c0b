import { readdir } from 'node:fs/promises';
import { Migrator } from 'kysely';
import { StartupError } from '../config/settings.js';

const MIGRATIONS = new URL('../../migrations/', import.meta.url);

export const MIGRATIONS_TABLE = 'kysely_migration';

/** The tables that hold the agencies' data, and that both databases have. */
export const dataTables = async (db) =>
  (await db.introspection.getTables()).filter(({ name }) => !/^(search|socket_io)_/.test(name));

const knownMigrations = async () =>
  (await readdir(MIGRATIONS)).map((file) => file.replace('.js', '')).sort();

/** The migrations that a database has had, and those it lacks. Only reads, and refuses a newer one. */
export const migrationState = async (db) => {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  const rows = tables.some(({ name }) => name === MIGRATIONS_TABLE)
    ? await db.selectFrom(MIGRATIONS_TABLE).select('name').execute()
    : [];
  const done = rows.map(({ name }) => name).sort();
  const known = await knownMigrations();
  const unknown = done.find((name) => !known.includes(name));
  if (unknown) {
    throw new StartupError(
      `This data was written by a newer version (migration ${unknown}), and was left untouched. Upgrade the server first.`,
    );
  }
  return { done, pending: known.filter((name) => !done.includes(name)) };
};

/** Brings the schema up to the last of `names`, or to the newest, in one transaction. */
export const migrate = async (db, names) => {
  const getMigrations = async () => {
    const migrations = {};
    for (const name of names ?? (await knownMigrations()))
      migrations[name] = await import(new URL(`${name}.js`, MIGRATIONS).href);
    return migrations;
  };
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
};
