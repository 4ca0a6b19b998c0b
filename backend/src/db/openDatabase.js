import { mkdirSync } from 'node:fs';
import { Kysely } from 'kysely';
import { backUpBeforeMigration } from '../backup/keptBackups.js';
import { asStartupError } from '../config/settings.js';
import { migrate, migrationState } from './migrations.js';
import { postgresDialect, postgresPool } from './postgres.js';
import { openSqlite, sqliteFile } from './sqlite.js';
import { setStatistics } from './sqliteStatistics.js';

/** Names the database for an operator, without its password. */
export const describeDatabase = ({ databaseUrl, dataDir }) => {
  if (!databaseUrl) return sqliteFile(dataDir);
  const { host, pathname } = new URL(databaseUrl);
  return `PostgreSQL at ${host}${pathname}`;
};

/** Opens the database that the settings name, as it is. */
export const connect = ({ databaseUrl, dataDir }, logger) => {
  if (databaseUrl)
    return new Kysely({ dialect: postgresDialect(postgresPool(databaseUrl, logger)) });
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(sqliteFile(dataDir));
};

/** Opens the database that the settings name, and brings its schema up to date. */
export const openDatabase = async (settings, logger) => {
  let db;
  try {
    db = connect(settings, logger);
    const { done, pending } = await migrationState(db);
    if (pending.length) {
      if (done.length && !settings.databaseUrl) await backUpBeforeMigration(settings, pending[0]);
      await migrate(db);
    }
    if (!settings.databaseUrl) await setStatistics(db);
    return db;
  } catch (error) {
    await db?.destroy();
    throw asStartupError(`Cannot open ${describeDatabase(settings)}`, error);
  }
};
