// A session with its user and agency. Every request reads them, so this skips the query builder.
import { CompiledQuery } from 'kysely';
import { isPostgres } from './dialect.js';

const IN_ONE_TRIP = `select row_to_json(sessions) as session, row_to_json(users) as user,
    row_to_json(agencies) as agency
  from sessions left join users on users.id = sessions."userId"
    left join agencies on agencies.id = users."agencyId"
  where "tokenHash" = $1`;

const firstRow = async (db, text, value) =>
  value && (await db.executeQuery(CompiledQuery.raw(text, [value]))).rows[0];

export const sessionRows = async (db, tokenHash) => {
  if (isPostgres(db)) return (await firstRow(db, IN_ONE_TRIP, tokenHash)) ?? {};
  const session = await firstRow(db, 'select * from sessions where "tokenHash" = ?', tokenHash);
  const user = await firstRow(db, 'select * from users where id = ?', session?.userId);
  const agency = await firstRow(db, 'select * from agencies where id = ?', user?.agencyId);
  return { session, user, agency };
};
