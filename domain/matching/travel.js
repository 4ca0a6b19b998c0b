// Getting from the job before to this one, and on to the next.
import { distanceKm, travelMinutesForKm } from '../geo/distance.js';
import { formatDuration } from '../time/format.js';
import { HOUR_MS, MINUTE_MS } from '../time/instants.js';

// Past this gap a job no longer bears on the next.
const NEIGHBOUR_WINDOW_MS = 12 * HOUR_MS;

/** A remote job has no site, and needs no travel to or from it. */
export const travelMinutesBetween = (from, to) =>
  from && to ? travelMinutesForKm(distanceKm(from, to)) : 0;

const legBetween = (earlier, later, booking) => {
  const gapMinutes = (later.start - earlier.end) / MINUTE_MS;
  const travelMinutes = travelMinutesBetween(earlier.site, later.site);
  return { booking, gapMinutes, travelMinutes, tight: travelMinutes > gapMinutes };
};

/** The trips from the booking before and to the one after. `bookings` are sorted by start. */
export const legsAround = (bookings, needs) => {
  let before = null;
  let after = null;
  for (const booking of bookings) {
    if (booking.id === needs.id) continue;
    if (booking.end <= needs.start && needs.start - booking.end <= NEIGHBOUR_WINDOW_MS)
      before = booking;
    if (booking.start >= needs.end) {
      if (booking.start - needs.end <= NEIGHBOUR_WINDOW_MS) after = booking;
      break;
    }
  }
  return {
    before: before && legBetween(before, needs, before),
    after: after && legBetween(needs, after, after),
  };
};

const tightLegWarning = (leg, direction) =>
  `Only ${formatDuration(leg.gapMinutes)} to travel ${direction} ${leg.booking.reference ?? 'another job'}; ` +
  `it takes about ${formatDuration(leg.travelMinutes)}`;

export const travelWarnings = ({ before, after }) =>
  [
    before?.tight && tightLegWarning(before, 'from'),
    after?.tight && tightLegWarning(after, 'to'),
  ].filter(Boolean);
