import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { asStartupError, StartupError } from '../config/settings.js';
import { dataTables, migrate, migrationState } from '../db/migrations.js';
import { describeDatabase, openDatabase } from '../db/openDatabase.js';
import { APPLICATION_NAME } from '../db/postgres.js';
import { openSqlite, sqliteFile } from '../db/sqlite.js';
import { putInPlace, seal, withDraft, withSqlite } from './backupFile.js';
import { copyTables } from './copyTables.js';

const inUse = (settings) =>
  new StartupError(`A server is using ${describeDatabase(settings)}. Stop it, then restore.`);

const holdsData = (settings) =>
  new StartupError(`${describeDatabase(settings)} already holds data. Add --force to replace it.`);

/** Checks the backup, and makes `draft` a copy of it with today's schema. The backup is only read. */
const prepareCopy = async (path, draft) => {
  if (!existsSync(path)) throw new StartupError(`There is no file ${path}.`);
  let db;
  try {
    withSqlite(path, { readonly: true }, (file) => {
      if (file.pragma('integrity_check(1)', { simple: true }) !== 'ok')
        throw new Error('it is damaged');
      file.prepare('vacuum into ?').run(draft);
    });
    db = openSqlite(draft);
    if (!(await migrationState(db)).done.length) throw new Error('it has none of our tables');
    await migrate(db);
  } catch (error) {
    throw asStartupError(`${path} cannot be restored`, error);
  } finally {
    await db?.destroy();
  }
  seal(draft, 0);
};

const isEmptySqlite = (settings, path) => {
  try {
    return withSqlite(path, { timeout: 0 }, (file) => {
      // Any other connection to a database with a write-ahead log makes this fail.
      file.pragma('locking_mode = EXCLUSIVE');
      file.exec('begin exclusive; commit');
      return !file.prepare('select 1 from agencies').get();
    });
  } catch (error) {
    if (error.code === 'SQLITE_BUSY') throw inUse(settings);
    // A damaged database is the usual reason for a restore, and it may still hold something.
    return false;
  }
};

const restoreSqlite = async (settings, path, force) => {
  const live = sqliteFile(settings.dataDir);
  const mayReplace = () => {
    if (existsSync(live) && !isEmptySqlite(settings, live) && !force) throw holdsData(settings);
  };
  mayReplace();
  mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  return withDraft(live, async (draft) => {
    await prepareCopy(path, draft);
    // A large backup takes long enough to check for a server to have started.
    mayReplace();
    const stamp = new Date().toISOString().replace(/\W/g, '');
    const replaced = existsSync(live) && join(settings.dataDir, `replaced-${stamp}.sqlite`);
    for (const suffix of ['-wal', '-shm', '']) {
      if (replaced && existsSync(live + suffix)) renameSync(live + suffix, replaced + suffix);
      // A journal left from a deleted database would be played into the restored one.
      rmSync(live + suffix, { force: true });
    }
    putInPlace(draft, live);
    return { replaced };
  });
};

/** As pg_restore does: rows can then come in any order, and each key is checked once at the end. */
const withoutForeignKeys = async (db, tables, work) => {
  const { rows: keys } = await sql`select relname as table, conname as name,
      pg_get_constraintdef(pg_constraint.oid) as definition
    from pg_constraint join pg_class on pg_class.oid = conrelid
    where contype = 'f' and pg_table_is_visible(conrelid)
      and relname in (${sql.join(tables.map(({ name }) => name))})`.execute(db);
  const alter = (table, change) => sql`alter table ${sql.id(table)} ${change}`.execute(db);
  for (const { table, name } of keys) await alter(table, sql`drop constraint ${sql.id(name)}`);
  await work();
  for (const { table, name, definition } of keys)
    await alter(table, sql`add constraint ${sql.id(name)} ${sql.raw(definition)}`);
};

const checkPostgresIsFree = async (settings, db, force) => {
  // A running server keeps one connection listening for the other nodes.
  const { rows } = await sql`select 1 from pg_stat_activity
    where datname = current_database() and application_name = ${APPLICATION_NAME}
      and query ilike 'listen %'`.execute(db);
  if (rows.length) throw inUse(settings);
  if (!force && (await db.selectFrom('agencies').select('id').limit(1).executeTakeFirst()))
    throw holdsData(settings);
};

const copyIntoPostgres = async (settings, draft, force) => {
  const target = await openDatabase(settings);
  const source = openSqlite(draft);
  try {
    const tables = await dataTables(source);
    await target.transaction().execute(async (writing) => {
      await checkPostgresIsFree(settings, writing, force);
      await withoutForeignKeys(writing, tables, () => copyTables(tables, source, writing));
    });
    await sql`analyze ${sql.join(tables.map(({ name }) => sql.id(name)))}`.execute(target);
  } finally {
    await Promise.all([source.destroy(), target.destroy()]);
  }
};

const restorePostgres = async (settings, path, force) => {
  const folder = mkdtempSync(join(tmpdir(), 'scheduling-restore-'));
  try {
    await prepareCopy(path, sqliteFile(folder));
    await copyIntoPostgres(settings, sqliteFile(folder), force);
    return {};
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
};

/** All or nothing. On SQLite, `replaced` names the file that the earlier data was moved to. */
export const restoreBackup = (settings, path, { force = false } = {}) =>
  (settings.databaseUrl ? restorePostgres : restoreSqlite)(settings, path, force);
