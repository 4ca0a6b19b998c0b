// What keeps the planner from proposing a provider. Eligibility and fit are Match's own rules; the
// planner only takes as a bar what Match shows as a warning, since nobody chose this person by name.
import { findClash, isEligible } from '../matching/eligibility.js';
import { fitFor } from '../matching/fit.js';
import { isSafeToSuggest } from '../matching/ranking.js';
import { legsAround } from '../matching/travel.js';

/** Eligible, were their calendar empty. */
export const isQualified = (provider, needs) => isEligible({ ...provider, bookings: [] }, needs);

export const byStart = (a, b) => a.start - b.start;

/** A job as a booking in the calendar of whoever takes it. */
export const bookingOf = ({ reference, needs: { id, start, end, site } }) => ({
  id,
  reference,
  start,
  end,
  site,
});

export const withBookings = (provider, more) =>
  more?.length
    ? { ...provider, bookings: [...provider.bookings, ...more].sort(byStart) }
    : provider;

/** The bookings that are too far from a job to travel between. A remote one in between is no help. */
export const tooCloseTo = ({ bookings }, needs) => {
  if (!needs.site || !bookings.length) return [];
  const { before, after } = legsAround(
    bookings.filter(({ site }) => site),
    needs,
  );
  return [before, after].filter((leg) => leg?.tight).map(({ booking }) => booking);
};

/** Each obstacle as it is said of one provider and of several. */
export const OBSTACLES = {
  busy: ['is needed elsewhere', 'are needed elsewhere'],
  ineligible: ['is not eligible', 'are not eligible'],
  unavailable: ['is marked unavailable', 'are marked unavailable'],
  refused: ['has turned it down', 'have turned it down'],
  far: ['lives too far away', 'live too far away'],
  tight: ['could not travel between jobs in time', 'could not travel between jobs in time'],
};

export const describeObstacle = ({ name }, obstacle) => `${name} ${OBSTACLES[obstacle][0]}`;

/** The obstacles that a dispatcher cannot overrule by choosing the provider. */
export const barsPin = (obstacle) => ['busy', 'ineligible', 'unavailable'].includes(obstacle);

const obstacleIn = (fit, { needs, refusedBy }) => {
  if (!isSafeToSuggest(fit)) return 'unavailable';
  if (refusedBy?.has(fit.provider.id)) return 'refused';
  if (fit.beyondRadius) return 'far';
  return tooCloseTo(fit.provider, needs).length ? 'tight' : null;
};

/**
 * A seat is `{needs, reference, continuity?, refusedBy?}`. Returns a function that gives an eligible
 * provider's fit for it, with its `obstacle` or null.
 */
export const fitJudge = (seat) => {
  const fitOf = fitFor(seat.needs, seat.continuity);
  return (provider) => {
    const fit = fitOf(provider);
    fit.obstacle = obstacleIn(fit, seat);
    return fit;
  };
};

/** Returns a function that gives any provider's obstacle for a seat, or null. */
export const obstacleJudge = (seat) => {
  const judge = fitJudge(seat);
  return (provider) => {
    if (isEligible(provider, seat.needs)) return judge(provider).obstacle;
    return findClash(provider, seat.needs) && isQualified(provider, seat.needs)
      ? 'busy'
      : 'ineligible';
  };
};
