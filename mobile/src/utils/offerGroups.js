// The provider's offers as they are shown: one card for each job, or for the dates of a series.
import { offerStatusAt, WITHDRAWAL_REASONS } from '#domain/assignments/offers.js';
import { groupBy } from '#domain/records.js';

// A lost offer shows no series, but the dates of one are lost together.
const cardKey = ({ id, status, assignment, sentAt, withdrawnReason }) => {
  if (status !== 'pending') return [status, withdrawnReason, sentAt].join();
  return assignment.seriesId ? [assignment.seriesId, assignment.seat].join() : id;
};

const urgencyOf = ({ offers: [{ expiresAt, assignment }] }) => expiresAt + assignment.start;

/**
 * Gives `{id, isOpen, offers}`, each by date. The one to answer soonest leads, so a new offer seldom
 * moves another's Accept. A lost one keeps its place for as long as it would have been open.
 */
export const groupOffers = (offers, now) => {
  const current = offers
    .map((offer) => ({ ...offer, status: offerStatusAt(offer, now) }))
    .map((offer) => ({ ...offer, key: cardKey(offer) }));
  const groups = [...groupBy(current, 'key')].map(([id, group]) => ({
    id,
    isOpen: group[0].status === 'pending',
    offers: group.sort((a, b) => a.assignment.start.localeCompare(b.assignment.start)),
  }));
  const isOver = ({ offers }) => offers[0].expiresAt <= now;
  return [
    ...groups
      .filter((group) => !isOver(group))
      .sort((a, b) => urgencyOf(a).localeCompare(urgencyOf(b))),
    ...groups.filter(isOver),
  ];
};

export const whyLost = ({ status, withdrawnReason }) =>
  WITHDRAWAL_REASONS[withdrawnReason] ??
  (status === 'declined' ? 'You declined it' : 'The offer expired');
