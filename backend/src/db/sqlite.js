// SQLite, made to take and return booleans and JSON as PostgreSQL does.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';
import { encodeJson } from './parameters.js';

const DECODERS = { boolean: Boolean, jsonb: JSON.parse };

const encode = (value) => (typeof value === 'boolean' ? Number(value) : encodeJson(value));

const prepareTyped = (database, sql) => {
  const statement = database.prepare(sql);
  const decoded = (statement.reader ? statement.columns() : []).filter(
    ({ type }) => DECODERS[type],
  );
  const decode = (row) => {
    for (const { name, type } of decoded)
      if (row[name] !== null) row[name] = DECODERS[type](row[name]);
    return row;
  };
  return {
    reader: statement.reader,
    all: (parameters) => statement.all(parameters.map(encode)).map(decode),
    run: (parameters) => statement.run(parameters.map(encode)),
  };
};

// A deferred transaction cannot wait for another process, such as `nightly`, once it has read.
class ImmediateSqlite extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

export const sqliteFile = (dataDir) => join(dataDir, 'scheduling.sqlite');

export const sqliteDialect = (dataDir) => {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = new Database(sqliteFile(dataDir));
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');

  const statements = new LRUCache({
    maxSize: 2_000_000,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod: (sql) => prepareTyped(file, sql),
  });
  const config = {
    database: { prepare: (sql) => statements.memo(sql), close: () => file.close() },
  };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateSqlite(config),
  });
};
