// Tells SQLite's planner what a grown agency looks like. With no statistics it takes "agencyId" to pick
// out ten rows, and walks the agency's whole history. ANALYZE would hold up writes for seconds, and
// give a small database other plans than a large one. These fixed figures give every size the same.
import { sql } from 'kysely';

const TABLE_ROWS = 1_000_000;
const PARTIAL_INDEX_ROWS = 100_000;

// How many different values a column has. An unlisted one, such as an id or an instant, has very many.
const DISTINCT_VALUES = {
  agencyId: 1,
  role: 2,
  kind: 5,
  // Most rows are finished work, which is seldom what a query asks for by status.
  status: 100,
  clientId: 200,
  providerId: 1000,
  userId: 1000,
  threadId: 1000,
};
const VERY_MANY = 200_000;

const INDEXES = `select tables.name as tbl, indexes.name as idx, indexes.partial, indexes."unique",
    (select json_group_array(name) from pragma_index_info(indexes.name)) as columns
  from sqlite_schema tables, pragma_index_list(tables.name) indexes
  where tables.type = 'table' order by idx`;

/** A row of sqlite_stat1: the rows in an index, then those that share each longer run of its columns. */
const statisticOf = ({ tbl, idx, partial, unique, columns }) => {
  const counts = [partial ? PARTIAL_INDEX_ROWS : TABLE_ROWS];
  for (const name of JSON.parse(columns))
    counts.push(Math.ceil(counts.at(-1) / (DISTINCT_VALUES[name] ?? VERY_MANY)));
  if (unique) counts[counts.length - 1] = 1;
  return { tbl, idx, stat: counts.join(' ') };
};

/** Writes only when the indexes have changed. */
export const setStatistics = async (db) => {
  const run = async (text) => (await sql.raw(text).execute(db)).rows;
  const wanted = (await run(INDEXES)).map(statisticOf);
  const hasTable = (await run(`select 1 from sqlite_schema where name = 'sqlite_stat1'`)).length;
  const stored = hasTable ? await run('select tbl, idx, stat from sqlite_stat1 order by idx') : [];
  if (JSON.stringify(stored) === JSON.stringify(wanted)) return;

  // Analysing this one table makes sqlite_stat1 if it is missing, and loads what it holds.
  await run('analyze sqlite_schema');
  await db.transaction().execute(async (trx) => {
    await trx.deleteFrom('sqlite_stat1').execute();
    await trx.insertInto('sqlite_stat1').values(wanted).execute();
  });
  await run('analyze sqlite_schema');
};
