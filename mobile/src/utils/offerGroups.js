// The provider's offers as they are shown: one card for each job, or for the dates of a series.
import { offerStatusAt, WITHDRAWAL_REASONS } from '#domain/assignments/offers.js';
import { groupBy } from '#domain/records.js';

// A lost offer shows no series, but the dates of one are lost together.
const cardKey = ({ id, status, assignment, sentAt, withdrawnReason }) => {
  if (status !== 'pending') return [status, withdrawnReason, sentAt].join();
  return assignment.seriesId ? [assignment.seriesId, assignment.seat].join() : id;
};

/** Takes offers newest first, and gives `{id, isOpen, offers}` in that order, each by date. */
export const groupOffers = (offers, now) => {
  const current = offers
    .map((offer) => ({ ...offer, status: offerStatusAt(offer, now) }))
    .map((offer) => ({ ...offer, key: cardKey(offer) }));
  return [...groupBy(current, 'key')].map(([id, group]) => ({
    id,
    isOpen: group[0].status === 'pending',
    offers: group.sort((a, b) => a.assignment.start.localeCompare(b.assignment.start)),
  }));
};

export const whyLost = ({ status, withdrawnReason }) =>
  WITHDRAWAL_REASONS[withdrawnReason] ??
  (status === 'declined' ? 'You declined it' : 'The offer expired');
