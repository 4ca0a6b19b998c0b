// Reading and writing many rows at once.
import { sql } from 'kysely';
import { isStorable } from '#domain/fields.js';
import { fieldProblem } from '#domain/problems.js';

export { v7 as newId } from 'uuid';

// Keeps a statement under both databases' limits on parameters.
const CHUNK_SIZE = 400;

export const inChunks = async (items, run, size = CHUNK_SIZE) => {
  const results = [];
  for (let from = 0; from < items.length; from += size) {
    results.push(await run(items.slice(from, from + size), from));
  }
  return results.flat();
};

export const insertAll = (db, table, rows) =>
  inChunks(rows, (chunk) => db.insertInto(table).values(chunk).execute());

/** The rows of `query` whose `column` is among `values`, however many or few those are. */
export const whereIn = (query, column, values) =>
  inChunks(values, (chunk) => query.where(column, 'in', chunk).execute());

const badCursor = () => fieldProblem({ cursor: 'Cursor is not valid' });

const readCursor = (cursor, length) => {
  const values = Buffer.from(cursor, 'base64url').toString().split('\n');
  if (values.length !== length || !values.every(isStorable)) throw badCursor();
  return values;
};

/**
 * One page of a query, ordered by text `columns` that are selected and together unique. It may be a
 * list of queries, where all the rows of each come before those of the next.
 */
export const pageOf = async (query, { limit, cursor }, columns, direction = 'asc') => {
  const rows = [];
  for (const part of [query].flat()) {
    let ordered = columns.reduce((partial, column) => partial.orderBy(column, direction), part);
    if (cursor) {
      const keys = sql`(${sql.join(columns.map((column) => sql.ref(column)))})`;
      ordered = ordered.where(
        keys,
        direction === 'asc' ? '>' : '<',
        sql`(${sql.join(readCursor(cursor, columns.length))})`,
      );
    }
    rows.push(...(await ordered.limit(limit + 1).execute()));
    if (rows.length > limit) break;
  }
  const items = rows.slice(0, limit);
  const last =
    rows.length > limit && columns.map((column) => items.at(-1)[column.split('.').at(-1)]);
  return { items, nextCursor: last ? Buffer.from(last.join('\n')).toString('base64url') : null };
};

/** One page of a list that is already in memory. */
export const sliceOf = (list, { limit, cursor = '0' }) => {
  if (!/^\d{1,9}$/.test(cursor)) throw badCursor();
  const end = Number(cursor) + limit;
  return {
    items: list.slice(Number(cursor), end),
    nextCursor: end < list.length ? String(end) : null,
    total: list.length,
  };
};

/** A case-blind "contains" on a column that holds `searchKey` text. */
export const contains = (column, words) =>
  sql`${sql.ref(column)} like ${`%${words.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

const counted = (query) => query.clearSelect().select(({ fn }) => fn.countAll().as('count'));

export const countRows = async (query) => (await counted(query).executeTakeFirstOrThrow()).count;

/** How many rows have each value of `column`, as an object. A value that none has is left out. */
export const countsBy = async (query, column) => {
  const rows = await counted(query).select(column).groupBy(column).execute();
  return Object.fromEntries(rows.map((row) => [row[column], row.count]));
};

/** As `countsBy`, for these `values`. Each count stops at `atMost`, so a long history costs no more. */
export const countsUpTo = async (db, query, column, values, atMost) => {
  const counts = {};
  for (const value of values) {
    const some = query.where(column, '=', value).clearSelect().select(column).limit(atMost);
    const count = await countRows(db.selectFrom(some.as('first')));
    if (count) counts[value] = count;
  }
  return counts;
};
