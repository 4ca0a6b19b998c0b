// A backup is one SQLite file, whichever database it came from.
import {
  closeSync,
  existsSync,
  fsyncSync,
  openSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';

// SQLite's header has a field for this. It tells a backup from a live database, which has 0.
export const BACKUP_MARK = 0x49534231;

export const withSqlite = (path, options, work) => {
  const file = new Database(path, { fileMustExist: true, ...options });
  try {
    return work(file);
  } finally {
    file.close();
  }
};

export const isBackupOrNothing = (path) => {
  if (!existsSync(path) || statSync(path).size === 0) return true;
  try {
    const read = (file) => file.pragma('application_id', { simple: true });
    return withSqlite(path, { readonly: true }, read) === BACKUP_MARK;
  } catch {
    return false;
  }
};

/** Copies a SQLite database as it stands at one moment, while others go on writing to it. */
export const snapshot = (source, target) =>
  withSqlite(source, {}, (file) => file.prepare('vacuum into ?').run(target));

/** Folds the journal in, so that the one file holds everything. */
export const seal = (path, mark) =>
  withSqlite(path, {}, (file) => {
    file.pragma('journal_mode = DELETE');
    file.pragma(`application_id = ${mark}`);
  });

/** Runs `work` on an empty, private file beside `path`, and clears up whatever is left of it. */
export const withDraft = async (path, work) => {
  const draft = `${path}.${process.pid}.partial`;
  try {
    writeFileSync(draft, '', { mode: 0o600 });
    return await work(draft);
  } finally {
    for (const suffix of ['', '-wal', '-shm', '-journal']) rmSync(draft + suffix, { force: true });
  }
};

/** After a power cut `path` is the old file or the new one, whole. */
export const putInPlace = (draft, path) => {
  renameSync(draft, path);
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  const folder = openSync(dirname(path), 'r');
  fsyncSync(folder);
  closeSync(folder);
};

export const backUpSqlite = (source, path) =>
  withDraft(path, (draft) => {
    snapshot(source, draft);
    seal(draft, BACKUP_MARK);
    putInPlace(draft, path);
  });
