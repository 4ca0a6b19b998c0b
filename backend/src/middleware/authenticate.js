// Turns a token into the caller, for requests and sockets alike.
import { createHash } from 'node:crypto';
import { CompiledQuery } from 'kysely';
import { accountProblem } from '#domain/accounts/problems.js';
import { problem } from '#domain/problems.js';
import { placeholder } from '../db/dialect.js';

export const PUBLIC = 'public';
/** Anyone signed in, with or without an agency. */
export const SIGNED_IN = 'signed-in';
export const ADMINS = ['admin'];
export const PROVIDERS = ['provider'];
export const MEMBERS = ['admin', 'provider'];

export const digest = (secret) => createHash('sha256').update(secret).digest('base64url');

// Every request makes these three reads, so they skip the query builder.
const rowBy = async (db, table, column, value) => {
  const text = `select * from "${table}" where "${column}" = ${placeholder(db, 1)}`;
  return (await db.executeQuery(CompiledQuery.raw(text, [value]))).rows[0];
};

const identify = async ({ db, clock }, token) => {
  const session =
    typeof token === 'string' && (await rowBy(db, 'sessions', 'tokenHash', digest(token)));
  if (!session || session.expiresAt <= clock.now()) throw problem('unauthenticated');
  if (!session.userId) return { session };

  const user = await rowBy(db, 'users', 'id', session.userId);
  if (!user.active) throw accountProblem('account_deactivated');
  return { session, user, agency: await rowBy(db, 'agencies', 'id', user.agencyId) };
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
