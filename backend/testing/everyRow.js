// All that a database holds, in a form that compares equal across SQLite and PostgreSQL.
import { createHash } from 'node:crypto';
import { dataTables } from '../src/db/migrations.js';

const canonical = (_name, value) => {
  if (value?.type === 'Buffer')
    return createHash('sha256').update(Buffer.from(value.data)).digest('hex');
  const isRecord = value && typeof value === 'object' && !Array.isArray(value);
  return isRecord
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;
};

export const everyRow = async (db) => {
  const tables = {};
  for (const { name } of await dataTables(db)) {
    const rows = await db.selectFrom(name).selectAll().execute();
    tables[name] = rows.map((row) => JSON.stringify(row, canonical)).sort();
  }
  return tables;
};
