// Where providers stand against requirements, and what their credentials would unblock.
import { isEligible } from '../matching/eligibility.js';
import { daysBetween } from '../time/calendar.js';
import { sentenceCase } from '../words.js';
import { catalogueOf } from './catalogue.js';
import { coveringCredentials, meetsNeed, shortfallOf } from './clearance.js';
import { EXPIRING_DAYS, expiryWords, isRenewed } from './expiry.js';

/** `{met, standing, words, credentialId}` for a need that is about one day. */
export const standingOf = (credentials, need) => {
  if (!meetsNeed(credentials, need)) {
    const { standing, words, credential } = shortfallOf(credentials, need);
    return {
      met: false,
      standing,
      words: sentenceCase(words),
      credentialId: credential?.id ?? null,
    };
  }
  const [credential] = coveringCredentials(credentials, need);
  const { expiresOn } = credential;
  const daysLeft = expiresOn && daysBetween(need.occasions[0].day, expiresOn);
  const isExpiring =
    Boolean(expiresOn) &&
    daysLeft <= EXPIRING_DAYS &&
    !isRenewed(credential, credentials, catalogueOf(need.agency));
  return {
    met: true,
    standing: isExpiring ? 'expiring' : 'valid',
    words: expiryWords({ expiresOn, daysLeft }),
    credentialId: credential.id,
  };
};

/**
 * For each pending credential of `provider`, the jobs that wait on it: those that the provider could
 * take, or keep, once everything pending is verified. `jobs` are `{needs, holderId}`, soonest first.
 */
export const jobsWaitingOn = (provider, jobs) => {
  const isPending = ({ status }) => status === 'pending';
  const credentials = provider.credentials.map((credential) =>
    isPending(credential) ? Object.assign({}, credential, { verifiedAt: true }) : credential,
  );
  const hopeful = Object.assign({}, provider, { credentials });
  const pending = credentials.filter(isPending);
  const isAwaited = ({ accepted }) => pending.some(({ typeKey }) => accepted.has(typeKey));
  const waiting = new Map(pending.map(({ id }) => [id, new Set()]));
  for (const job of jobs) {
    if (job.holderId && job.holderId !== provider.id) continue;
    if (!job.needs.credentials.some(isAwaited) || !isEligible(hopeful, job.needs)) continue;
    for (const need of job.needs.credentials) {
      if (meetsNeed(provider.credentials, need)) continue;
      for (const { id } of coveringCredentials(credentials, need)) waiting.get(id)?.add(job);
    }
  }
  return [...waiting].map(([id, found]) => {
    const unblocked = [...found];
    const booked = unblocked.filter(({ holderId }) => holderId);
    const [next] = booked.length ? booked : unblocked;
    return {
      id,
      atRisk: booked.length,
      unfilled: unblocked.length - booked.length,
      next: next ? { id: next.needs.id, reference: next.reference, start: next.start } : null,
    };
  });
};

const NO_JOB = '~';

/** Those that rescue a booked job, then those that could fill one, each by its next job; then the oldest. */
export const inReviewOrder = (a, b) => {
  const rank = ({ atRisk, next, id }) => `${atRisk ? 0 : 1}${next?.start ?? NO_JOB}${id}`;
  return rank(a) < rank(b) ? -1 : 1;
};
