import { readdir } from 'node:fs/promises';
import { Kysely, Migrator } from 'kysely';
import { StartupError } from '../config/settings.js';
import { isPostgres } from './dialect.js';
import { postgresDialect, postgresPool } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

const MIGRATIONS = new URL('../../migrations/', import.meta.url);

const getMigrations = async () => {
  const migrations = {};
  for (const file of await readdir(MIGRATIONS)) {
    const { up } = await import(new URL(file, MIGRATIONS).href);
    // Kysely wraps migrations in a transaction on PostgreSQL alone.
    migrations[file.replace('.js', '')] = {
      up: (db) => (isPostgres(db) ? up(db) : db.transaction().execute(up)),
    };
  }
  return migrations;
};

/** Opens the database that the settings name, and brings its schema up to date. */
export const openDatabase = async ({ databaseUrl, dataDir }, logger) => {
  const db = new Kysely({
    dialect: databaseUrl
      ? postgresDialect(postgresPool(databaseUrl, logger))
      : sqliteDialect(dataDir),
  });
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw new StartupError(`The database could not be opened: ${error.message || error.code}`);
  }
  return db;
};
