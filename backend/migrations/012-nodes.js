import { sql } from 'kysely';
import { isPostgres } from '../src/db/dialect.js';

// Socket.IO's adapter passes events too large for NOTIFY through this table, and clears it itself.
export const up = async (db) => {
  if (!isPostgres(db)) return;
  await sql`create unlogged table socket_io_attachments (
    id bigserial primary key,
    created_at timestamptz default now(),
    payload bytea
  )`.execute(db);
};
