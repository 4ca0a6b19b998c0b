// Turns a token into the caller, for requests and sockets alike.
import { createHash } from 'node:crypto';
import { accountProblem } from '#domain/accounts/problems.js';
import { problem } from '#domain/problems.js';
import { sessionRows } from '../db/sessionRows.js';

export const PUBLIC = 'public';
/** Anyone signed in, with or without an agency. */
export const SIGNED_IN = 'signed-in';
export const ADMINS = ['admin'];
export const PROVIDERS = ['provider'];
export const MEMBERS = ['admin', 'provider'];

export const digest = (secret) => createHash('sha256').update(secret).digest('base64url');

const identify = async ({ db, clock }, token) => {
  const { session, user, agency } =
    typeof token === 'string' ? await sessionRows(db, digest(token)) : {};
  if (!session || session.expiresAt <= clock.now()) throw problem('unauthenticated');
  if (!user) return { session };
  if (!user.active) throw accountProblem('account_deactivated');
  return { session, user, agency };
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
