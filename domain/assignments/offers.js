// When a job can be offered, and when an offer can be taken.
import { addHours, addMinutes } from '../time/instants.js';
import { dispatchProblem } from './problems.js';
import { isUnfilled, statusAfter } from './states.js';

export const MAX_PENDING_OFFERS = 5;
const OFFER_HOURS = 24;

/** Why an offer was withdrawn, in the words that its provider reads. */
export const WITHDRAWAL_REASONS = {
  taken: 'Already taken',
  assigned: 'Assigned to you directly',
  changed: 'The job changed',
  cancelled: 'The job was cancelled',
  withdrawn: 'Withdrawn by the agency',
  ineligible: 'You no longer meet its requirements',
  returned: 'You returned this job',
  reassigned: 'Given to someone else',
};

export const hasStarted = (job, now) => job.start <= now;
export const canBeOffered = (job, now) => isUnfilled(job) && !hasStarted(job, now);

export const offerExpiry = (job, now, waitMinutes) => {
  const limit = waitMinutes ? addMinutes(now, waitMinutes) : addHours(now, OFFER_HOURS);
  return limit < job.start ? limit : job.start;
};

/** The clock decides, whether or not the sweep has run yet. */
export const offerStatusAt = ({ status, expiresAt }, now) =>
  status === 'pending' && expiresAt <= now ? 'expired' : status;

export const isOfferOpen = (offer, now) => offerStatusAt(offer, now) === 'pending';

// An offer that closed because the job changed, or went to someone else, was no refusal.
const NO_REFUSAL = ['changed', 'taken', 'ineligible'];

/** Whether a provider may be suggested for a job, given their latest offer of it, if any. */
export const mayAskAgain = (offer) => !offer || NO_REFUSAL.includes(offer.withdrawnReason);

export const checkOfferable = (job, pendingCount, now) => {
  statusAfter(job, 'offer');
  if (hasStarted(job, now)) throw dispatchProblem('already_started');
  if (pendingCount > MAX_PENDING_OFFERS) throw dispatchProblem('too_many_offers');
};

export const checkAcceptable = (job, offer, version, now) => {
  if (job.status === 'cancelled') throw dispatchProblem('assignment_cancelled');
  if (job.providerId) throw dispatchProblem('already_taken');
  if (job.version !== version) {
    throw dispatchProblem('already_taken', {
      detail: isOfferOpen(offer, now)
        ? 'The job changed since you saw it. Check the new offer.'
        : 'The job changed since you saw it.',
    });
  }
  if (offerStatusAt(offer, now) === 'expired') throw dispatchProblem('offer_expired');
  if (offer.status !== 'pending') throw dispatchProblem('offer_closed');
};
