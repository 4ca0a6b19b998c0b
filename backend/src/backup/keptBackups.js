// The backups that a server on SQLite keeps by itself, in DATA_DIR/backups.
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { addHours } from '#domain/time/instants.js';
import { sqliteFile } from '../db/sqlite.js';
import { backUpSqlite } from './backupFile.js';

const COMMAND = fileURLToPath(new URL('../../bin/interpreter-scheduling.js', import.meta.url));
const DAILY = /^daily-[\d-]+\.sqlite$/;
const UNFINISHED_DAILY = /^daily-.*\.partial/;

const folderOf = ({ dataDir }) => join(dataDir, 'backups');

// A backup that filled the disk would stop the server from saving anything.
const makeRoom = async (settings) => {
  await mkdir(folderOf(settings), { recursive: true, mode: 0o700 });
  const { bavail, bsize } = await statfs(folderOf(settings));
  if (bavail * bsize < 1.5 * (await stat(sqliteFile(settings.dataDir))).size)
    throw new Error(`${folderOf(settings)} has too little free space for a backup`);
};

export const backUpBeforeMigration = async (settings, migration) => {
  await makeRoom(settings);
  const path = join(folderOf(settings), `before-${migration}.sqlite`);
  await backUpSqlite(sqliteFile(settings.dataDir), path);
};

const removeOld = async (settings) => {
  const names = (await readdir(folderOf(settings))).sort();
  const old = names.filter((name) => DAILY.test(name)).slice(0, -settings.backupsKept);
  for (const name of [...old, ...names.filter((other) => UNFINISHED_DAILY.test(other))])
    await rm(join(folderOf(settings), name), { force: true });
};

/** One for each UTC day, made by another process so that requests never wait for it. */
export const backUpDaily = async ({ db, clock, settings, caches }, signal) => {
  if (settings.databaseUrl || !settings.backupsKept) return;
  const now = clock.now();
  const path = join(folderOf(settings), `daily-${now.slice(0, 10)}.sqlite`);
  if (existsSync(path) || now < caches.get('nextBackupTry')) return;
  if (!(await db.selectFrom('agencies').select('id').limit(1).executeTakeFirst())) return;

  caches.set('nextBackupTry', addHours(now, 1));
  await makeRoom(settings);
  const env = { ...process.env, DATA_DIR: settings.dataDir, DATABASE_URL: '' };
  await promisify(execFile)(process.execPath, [COMMAND, 'backup', path], { env, signal });
  await removeOld(settings);
};
