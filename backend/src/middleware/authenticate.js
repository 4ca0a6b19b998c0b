// Turns a token into the caller, for requests and sockets alike.
import { createHash } from 'node:crypto';
import { accountProblem } from '#domain/accounts/problems.js';
import { problem } from '#domain/problems.js';

export const PUBLIC = 'public';
/** Anyone signed in, with or without an agency. */
export const SIGNED_IN = 'signed-in';
export const ADMINS = ['admin'];
export const PROVIDERS = ['provider'];
export const MEMBERS = ['admin', 'provider'];

export const digest = (secret) => createHash('sha256').update(secret).digest('base64url');

const rowById = (db, table, id) =>
  db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();

export const identify = async ({ db, clock }, token) => {
  const session =
    typeof token === 'string' &&
    (await db
      .selectFrom('sessions')
      .selectAll()
      .where('tokenHash', '=', digest(token))
      .where('expiresAt', '>', clock.now())
      .executeTakeFirst());
  if (!session) throw problem('unauthenticated');
  if (!session.userId) return { session };

  const user = await rowById(db, 'users', session.userId);
  if (!user.active) throw accountProblem('account_deactivated');
  return { session, user, agency: await rowById(db, 'agencies', user.agencyId) };
};

export const authorise = async (runtime, access, token) => {
  if (access === PUBLIC) return {};
  const caller = await identify(runtime, token);
  if (access === SIGNED_IN) return caller;
  if (!caller.user) throw accountProblem('no_agency');
  if (!access.includes(caller.user.role)) throw problem('wrong_role');
  return caller;
};

export const isAdmin = ({ user }) => user.role === 'admin';
