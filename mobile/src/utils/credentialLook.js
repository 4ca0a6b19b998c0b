// The tones and words of a credential's standing.
import { daysLeft, EXPIRING_DAYS, expiryWords, URGENT_DAYS } from '#domain/credentials/expiry.js';
import { STATE_NAMES } from '#domain/credentials/states.js';
import { formatInstant } from '#domain/time/format.js';
import { countOf } from '#domain/words.js';

export const statusOf = ({ status, revoked }) => (revoked ? 'revoked' : status);

const isReplaced = ({ renewal }) => renewal?.status === 'verified';

/** `{words, tone}`. There is no tone while nothing needs doing. */
export const expiryOf = (credential, today) => {
  const days = daysLeft(credential, today);
  const words = expiryWords({ ...credential, daysLeft: days });
  if (days === null || days > EXPIRING_DAYS || isReplaced(credential)) return { words };
  return { words, tone: days <= URGENT_DAYS ? 'danger' : 'warning' };
};

export const renewalWords = (credential) =>
  credential.renewal &&
  (credential.renewal.status === 'pending' ? 'Renewal awaiting review' : 'Renewed');

const rankOf = (credential) => {
  if (credential.renewal && credential.status !== 'verified') return 3;
  return { rejected: 0, expired: 0, pending: 1, verified: 2 }[credential.status];
};

/** What needs doing first, then by expiry; those that were replaced come last. */
export const inWalletOrder = (credentials) => {
  const key = (credential) =>
    `${rankOf(credential)}${credential.expiresOn ?? 'never'}${credential.id}`;
  return [...credentials].sort((a, b) => (key(a) < key(b) ? -1 : 1));
};

export const STANDINGS = {
  valid: { label: 'Valid', tone: 'success' },
  expiring: { label: 'Expiring', tone: 'warning' },
  pending: { label: 'To review', tone: 'warning' },
  'not-yet-valid': { label: 'Not yet valid', tone: 'warning' },
  expired: { label: 'Expired', tone: 'danger' },
  rejected: { label: 'Rejected', tone: 'danger' },
  'not-applicable': { label: 'Does not apply', tone: 'danger' },
  missing: { label: 'Missing', tone: 'danger' },
};

export const STATE_OPTIONS = Object.entries(STATE_NAMES).map(([value, label]) => ({
  value,
  label,
  keywords: value,
}));

export const unblocksWords = ({ atRisk, unfilled, next }, timeZone) =>
  `${atRisk ? `Clears ${countOf(atRisk, 'job')} at risk` : `Could fill ${countOf(unfilled, 'open job')}`}, from ${formatInstant(next.start, timeZone)}`;
