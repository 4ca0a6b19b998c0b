// Copies every table between two databases of the same schema, of either kind, in flat memory.
import { sql } from 'kysely';
import { bulkInsert } from '../db/bulkInsert.js';
import { isPostgres } from '../db/dialect.js';

const ROWS_AT_ONCE = 2000;
const DOCUMENTS_AT_ONCE = 4;

// JSON travels as its text, so nothing is parsed or reinterpreted on the way.
const selection = (columns) =>
  sql.join(
    columns.map(({ name, dataType }) =>
      dataType === 'jsonb' ? sql`cast(${sql.id(name)} as text) as ${sql.id(name)}` : sql.id(name),
    ),
  );

async function* postgresPages(db, { name, columns }, size) {
  await sql`declare copied no scroll cursor for select ${selection(columns)} from ${sql.id(name)}`.execute(
    db,
  );
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(size)} from copied`.execute(db);
    if (!rows.length) break;
    yield rows;
  }
  await sql`close copied`.execute(db);
}

async function* sqlitePages(db, { name, columns }, size) {
  for (let after = -Infinity; ;) {
    const { rows } =
      await sql`select rowid as "rowPosition", ${selection(columns)} from ${sql.id(name)}
      where rowid > ${after} order by rowid limit ${size}`.execute(db);
    if (!rows.length) break;
    after = rows.at(-1).rowPosition;
    yield rows.map(({ rowPosition: _position, ...row }) => row);
  }
}

/** `tables` are described as SQLite does. Foreign keys must be off in `target`, which is emptied first. */
export const copyTables = async (tables, source, target) => {
  const pagesOf = isPostgres(source) ? postgresPages : sqlitePages;
  for (const table of tables) {
    const holdsDocuments = table.columns.some(({ dataType }) => /^blob$/i.test(dataType));
    const size = holdsDocuments ? DOCUMENTS_AT_ONCE : ROWS_AT_ONCE;
    const empty = isPostgres(target) ? sql`truncate` : sql`delete from`;
    await sql`${empty} ${sql.id(table.name)}`.execute(target);
    for await (const rows of pagesOf(source, table, size))
      await bulkInsert(target, table.name, rows);
  }
};
