import { CompiledQuery } from 'kysely';
import { placeholder } from './dialect.js';
import { encodeJson } from './parameters.js';
import { inChunks } from './rows.js';

const MAX_PARAMETERS = 10_000;

const quoted = (name) => `"${name.replaceAll('"', '""')}"`;

/** As `insertAll`, for very many rows that all have the first one's columns. It skips the query builder. */
export const bulkInsert = async (db, table, rows) => {
  if (!rows.length) return;
  const columns = Object.keys(rows[0]);
  const tuple = (_row, index) =>
    `(${columns.map((_name, offset) => placeholder(db, index * columns.length + offset + 1))})`;
  const insert = (chunk) => {
    const parameters = [];
    for (const row of chunk) for (const name of columns) parameters.push(encodeJson(row[name]));
    const text = `insert into ${quoted(table)} (${columns.map(quoted)}) values ${chunk.map(tuple)}`;
    return db.executeQuery(CompiledQuery.raw(text, parameters));
  };
  await inChunks(rows, insert, Math.floor(MAX_PARAMETERS / columns.length));
};
