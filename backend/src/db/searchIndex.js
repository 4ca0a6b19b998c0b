// SQLite's index of the words of jobs, which triggers keep. PostgreSQL uses its own unasked.
import { sql } from 'kysely';
import { isPostgres } from './dialect.js';

const SHORTEST_INDEXED = 3;
const MOST_HITS = 400;

/**
 * The ids of every agency's jobs whose `searchText` contains `words`. Null where the index is no help:
 * a common word fills its page sooner from the list's own order.
 */
export const jobsWithRareWords = async (db, words) => {
  if (isPostgres(db) || [...words].length < SHORTEST_INDEXED) return null;
  const phrase = `"${words.replaceAll('"', '""')}"`;
  const { rows } = await sql`select id from search_keys where key in
    (select rowid from search_words(${phrase}) limit ${sql.lit(MOST_HITS + 1)})`.execute(db);
  return rows.length > MOST_HITS ? null : rows.map(({ id }) => id);
};
