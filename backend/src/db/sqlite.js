// SQLite, made to take and return booleans and JSON as PostgreSQL does.
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';
import { encodeJson } from './parameters.js';

const KEPT_JOURNAL_BYTES = 64 * 2 ** 20;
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

class LockingDriver extends SqliteDriver {
  constructor(config, file) {
    super(config);
    this.file = file;
  }

  // A deferred transaction cannot wait for another process, such as `nightly`, once it has read.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  // SQLite rolls back by itself when it runs out of room. A second try would hide that error.
  async rollbackTransaction(connection) {
    if (this.file.inTransaction) await super.rollbackTransaction(connection);
  }
}

// Kysely would otherwise commit a migration apart from the record that it ran.
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export const sqliteFile = (dataDir) => join(dataDir, 'scheduling.sqlite');

export const openSqlite = (path) => {
  const file = new Database(path);
  try {
    file.pragma('journal_mode = WAL');
  } catch (error) {
    file.close();
    throw error;
  }
  file.pragma(`journal_size_limit = ${KEPT_JOURNAL_BYTES}`);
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
  const dialect = Object.assign(new SqliteDialect(config), {
    createDriver: () => new LockingDriver(config, file),
    createAdapter: () => new TransactionalAdapter(),
  });
  return new Kysely({ dialect });
};
