// SQLite, made to take and return booleans and JSON as PostgreSQL does.
import { join } from 'node:path';
import Database from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
  ValueNode,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { encodeJson } from './parameters.js';

const KEPT_JOURNAL_BYTES = 64 * 2 ** 20;
const CACHED_SQL_CHARACTERS = 500_000;
const DECODERS = { boolean: 'Boolean', jsonb: 'JSON.parse' };

const encode = (value) => (typeof value === 'boolean' ? Number(value) : encodeJson(value));

// One object literal makes a wide row nearly three times as fast as the driver does. The code is
// made from our own column names alone, never from data.
const rowMaker = (columns) => {
  const fields = columns.map(({ name, type }, index) => {
    const value = `values[${index}]`;
    const decoded = DECODERS[type]
      ? `${value} === null ? null : ${DECODERS[type]}(${value})`
      : value;
    return `${JSON.stringify(name)}: ${decoded}`;
  });
  return new Function('values', `return { ${fields} };`);
};

const prepareTyped = (database, sql) => {
  const statement = database.prepare(sql);
  const toRow = statement.reader && rowMaker(statement.raw().columns());
  return {
    reader: statement.reader,
    all: (parameters) => statement.all(parameters.map(encode)).map(toRow),
    run: (parameters) => statement.run(parameters.map(encode)),
  };
};

const isStatusTest = ({ leftOperand, operator, rightOperand }) =>
  leftOperand.column?.column?.name === 'status' &&
  operator.operator === '=' &&
  ValueNode.is(rightOperand) &&
  /^[a-z_]+$/.test(rightOperand.value);

// SQLite plans a statement again each time that its limit is bound, or a value that decides whether
// a partial index serves it, as a status does. So these are written into the statement.
class PlanOnceCompiler extends SqliteQueryCompiler {
  visitBinaryOperation(node) {
    super.visitBinaryOperation(
      isStatusTest(node)
        ? { ...node, rightOperand: ValueNode.createImmediate(node.rightOperand.value) }
        : node,
    );
  }

  visitLimit(node) {
    if (Number.isInteger(node.limit.value)) this.append(`limit ${node.limit.value}`);
    else super.visitLimit(node);
  }
}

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
    maxSize: CACHED_SQL_CHARACTERS,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod: (sql) => prepareTyped(file, sql),
  });
  const config = {
    database: { prepare: (sql) => statements.memo(sql), close: () => file.close() },
  };
  const dialect = Object.assign(new SqliteDialect(config), {
    createDriver: () => new LockingDriver(config, file),
    createQueryCompiler: () => new PlanOnceCompiler(),
    createAdapter: () => new TransactionalAdapter(),
  });
  return new Kysely({ dialect });
};
