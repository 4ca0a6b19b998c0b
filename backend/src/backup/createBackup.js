import { existsSync } from 'node:fs';
import { sql } from 'kysely';
import { StartupError } from '../config/settings.js';
import { dataTables, migrate, migrationState } from '../db/migrations.js';
import { connect, describeDatabase } from '../db/openDatabase.js';
import { openSqlite, sqliteFile } from '../db/sqlite.js';
import {
  BACKUP_MARK,
  backUpSqlite,
  isBackupOrNothing,
  putInPlace,
  seal,
  withDraft,
} from './backupFile.js';
import { copyTables } from './copyTables.js';

const nothingThere = (settings) =>
  new StartupError(
    `There is no data in ${describeDatabase(settings)}. Check DATA_DIR and DATABASE_URL.`,
  );

const copyFromPostgres = async (settings, draft) => {
  const [source, target] = [connect(settings), openSqlite(draft)];
  try {
    const oneMoment = source.transaction().setIsolationLevel('repeatable read');
    await oneMoment.execute(async (reading) => {
      // The backup takes the database's own schema, so that one made before an upgrade works too.
      const { done } = await migrationState(reading);
      if (!done.length) throw nothingThere(settings);
      await migrate(target, done);
      await sql`pragma foreign_keys = off`.execute(target);
      await sql`pragma journal_mode = delete`.execute(target);
      const tables = await dataTables(target);
      await target.transaction().execute((writing) => copyTables(tables, reading, writing));
    });
  } finally {
    await Promise.all([source.destroy(), target.destroy()]);
  }
};

/** Writes everything to `path`, changing nothing in the database. It replaces only an earlier backup. */
export const createBackup = async (settings, path) => {
  if (!isBackupOrNothing(path))
    throw new StartupError(`${path} exists and is not a backup. Choose another name.`);
  if (settings.databaseUrl) {
    return withDraft(path, async (draft) => {
      await copyFromPostgres(settings, draft);
      seal(draft, BACKUP_MARK);
      putInPlace(draft, path);
    });
  }
  if (!existsSync(sqliteFile(settings.dataDir))) throw nothingThere(settings);
  return backUpSqlite(sqliteFile(settings.dataDir), path);
};
