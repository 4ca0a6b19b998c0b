// The trade's terms: a minimum duration, and a window within which a cancellation is still paid.
import { addHours } from '../time/instants.js';
import { formatDuration } from '../time/format.js';
import { countOf } from '../words.js';

/** A client's null follows the agency, and its 0 turns the term off. Null when no term applies. */
export const termsFor = (agency, client) => {
  const minimumMinutes = client?.minimumMinutes ?? agency?.minimumMinutes ?? 0;
  const cancellationHours = client?.cancellationHours ?? agency?.cancellationHours ?? 0;
  return minimumMinutes || cancellationHours ? { minimumMinutes, cancellationHours } : null;
};

/** Notice of exactly the window's length is enough notice. */
export const isLateCancellation = ({ billingTerms, start }, now) =>
  Boolean(billingTerms?.cancellationHours) && addHours(now, billingTerms.cancellationHours) > start;

export const describeTerms = (terms) =>
  [
    terms?.minimumMinutes && `${formatDuration(terms.minimumMinutes)} minimum`,
    terms?.cancellationHours &&
      `paid if cancelled with under ${countOf(terms.cancellationHours, 'hour')} of notice`,
  ]
    .filter(Boolean)
    .join('; ');
