// Trigram indexes, so that a search for a rare word does not read every job.
import { sql } from 'kysely';
import { isPostgres } from '../src/db/dialect.js';

const NEW_WORDS = `insert into search_words (rowid, words)
  select key, new."searchText" from search_keys where id = new.id;`;
const OLD_WORDS = `insert into search_words (search_words, rowid, words)
  select 'delete', key, old."searchText" from search_keys where id = old.id;`;

// A job's own rowid cannot be the key, since VACUUM may renumber it.
const SQLITE = [
  `create table search_keys (key integer primary key, id text not null unique)`,
  `create virtual table search_words using fts5
    (words, content = '', columnsize = 0, tokenize = 'trigram case_sensitive 1')`,
  `insert into search_keys (id) select id from assignments`,
  `insert into search_words (rowid, words)
    select key, "searchText" from search_keys join assignments using (id) order by key`,
  `create trigger search_insert after insert on assignments
    begin insert into search_keys (id) values (new.id); ${NEW_WORDS} end`,
  `create trigger search_update after update of "searchText" on assignments
    begin ${OLD_WORDS} ${NEW_WORDS} end`,
  `create trigger search_delete after delete on assignments
    begin ${OLD_WORDS} delete from search_keys where id = old.id; end`,
];

const CAN_HAVE_TRIGRAMS = sql`select 1 from pg_available_extensions where name = 'pg_trgm'
  and (installed_version is not null or has_database_privilege(current_database(), 'create'))`;

// Where the extension cannot be had, a search gives the same jobs, more slowly.
const indexOnPostgres = async (db) => {
  if (!(await CAN_HAVE_TRIGRAMS.execute(db)).rows.length) return;
  await sql`create extension if not exists pg_trgm`.execute(db);
  const { rows } = await sql`select nspname from pg_extension
    join pg_namespace on pg_namespace.oid = extnamespace where extname = 'pg_trgm'`.execute(db);
  await sql`create index assignments_search on assignments
    using gin ("searchText" ${sql.id(rows[0].nspname, 'gin_trgm_ops')})`.execute(db);
};

export const up = async (db) => {
  if (isPostgres(db)) await indexOnPostgres(db);
  else for (const statement of SQLITE) await sql.raw(statement).execute(db);
};
