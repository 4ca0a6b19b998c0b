// What differs between the two databases.
import { PostgresAdapter, sql } from 'kysely';

const DEADLOCK = '40P01';

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** Holds the selected rows until the transaction ends. SQLite's one writer already holds them all. */
export const locked = (db, query) => (isPostgres(db) ? query.forNoKeyUpdate() : query);

/** For SQL that skips the query builder. Positions start at 1. */
export const placeholder = (db, position) => (isPostgres(db) ? `$${position}` : '?');

export const isDeadlock = (error) => error.code === DEADLOCK;

export const isFull = ({ code }) => ['SQLITE_FULL', '53100'].includes(code);

// PostgreSQL's classes 08 and 57P are a lost connection and a shutdown; 53300 is no connection free.
const UNAVAILABLE_CODES =
  /^(SQLITE_BUSY|08|57P|53300|ECONN|ENOTFOUND|EAI_|EHOST|ENET|EPIPE|ETIMEDOUT)/;
// pg gives its own connection errors no code.
const UNAVAILABLE_MESSAGES =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying)/;

/** Whether the database could not be reached, so that the same request may work later. */
export const isUnavailable = ({ code, message }) =>
  UNAVAILABLE_CODES.test(code) || UNAVAILABLE_MESSAGES.test(message);

export const bytesType = (db) => (isPostgres(db) ? 'bytea' : 'blob');

/** Text that sorts byte by byte, as instants and ids must. */
export const keyType = (db) => (isPostgres(db) ? sql`text collate "C"` : 'text');
