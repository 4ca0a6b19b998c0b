// What an edit means for offers and for the holder.
import { dispatchProblem } from './problems.js';

/** Time, place and pay: what a provider agreed to. A change raises `version`. */
const TERMS = ['start', 'end', 'mode', 'address', 'lat', 'lng', 'dueOn', 'payRate'];

/** What the work is. The holder is asked to acknowledge a change, though `version` stays. */
const WORK = ['serviceType', 'languages', 'clientId', 'joinLink'];

const touches = (names) => (changes) => names.some((name) => name in changes);

export const changesTerms = touches(TERMS);
export const changesTime = touches(['start', 'end']);
export const needsAcknowledging = touches([...TERMS, ...WORK]);

export const refuseStaleCopy = (job, { version, editCount = job.editCount }) => {
  if (version !== job.version || editCount !== job.editCount)
    throw dispatchProblem('stale_assignment');
};

/** Clears what only matters while the work is still to be done. */
export const NO_WARNINGS = {
  awaitingAcknowledgement: false,
  atRiskReason: null,
  atRiskProviderReason: null,
};

/** Clears all that waits on a provider's hold on a job. */
export const NO_HOLD_FLAGS = { ...NO_WARNINGS, correctionRequest: null };

export const NO_HOLDER = { ...NO_HOLD_FLAGS, providerId: null, acceptedAt: null };
