// What differs between the two databases.
import { PostgresAdapter, sql } from 'kysely';

const DEADLOCK = '40P01';

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** Holds the selected rows until the transaction ends. SQLite's one writer already holds them all. */
export const locked = (db, query) => (isPostgres(db) ? query.forNoKeyUpdate() : query);

export const isDeadlock = (error) => error.code === DEADLOCK;

export const bytesType = (db) => (isPostgres(db) ? 'bytea' : 'blob');

/** Text that sorts byte by byte, as instants and ids must. */
export const keyType = (db) => (isPostgres(db) ? sql`text collate "C"` : 'text');
