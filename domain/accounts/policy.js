export const ROLES = ['admin', 'provider'];

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;
export const SESSION_DAYS = 60;

// Those per network address leave room for a whole office signing in at once.
export const ATTEMPT_LIMITS = {
  codesPerEmail: { max: 30, minutes: 60 },
  failuresPerEmail: { max: 20, minutes: 24 * 60 },
  signInsPerNetwork: { max: 3000, minutes: 60 },
  inviteFailuresPerPerson: { max: 20, minutes: 60 },
};

export const INVITE_LENGTH = 8;
export const INVITE_DAYS = 7;
export const MAX_INVITES_AT_ONCE = 200;
// No 0/O, 1/I/L, 2/Z, 5/S, 8/B or U/V, which are misread on paper and on the phone.
export const INVITE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';

export const normaliseInviteCode = (typed) => typed.replace(/[\s\-‐-―]/g, '').toUpperCase();

export const isInviteUsable = (invite, now) =>
  !invite.usedBy && !invite.revokedAt && now < invite.expiresAt;
