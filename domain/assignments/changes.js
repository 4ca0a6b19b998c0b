// What an edit means for offers and for the holder.

/** Time, place and pay: what a provider agreed to. A change raises `version`. */
const TERMS = ['start', 'end', 'mode', 'address', 'lat', 'lng', 'dueOn', 'payRate'];

/** What the work is. The holder is asked to acknowledge a change, though `version` stays. */
const WORK = ['serviceType', 'languages', 'clientId', 'joinLink'];

const touches = (names) => (changes) => names.some((name) => name in changes);

export const changesTerms = touches(TERMS);
export const changesTime = touches(['start', 'end']);
export const needsAcknowledging = touches([...TERMS, ...WORK]);

/** Clears all that waits on a provider's hold on a job. */
export const NO_HOLD_FLAGS = {
  awaitingAcknowledgement: false,
  atRiskReason: null,
  atRiskProviderReason: null,
  correctionRequest: null,
};

export const NO_HOLDER = { ...NO_HOLD_FLAGS, providerId: null, acceptedAt: null };
