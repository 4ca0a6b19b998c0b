// Whether a provider is working, free or off during a stretch of time.
import { availabilityFor } from '../availability/expand.js';
import { MINUTE_MS, toMs, wholeMinute } from '../time/instants.js';
import { overlaps } from '../time/ranges.js';

const BY_AVAILABILITY = { covered: 'free', unstated: 'unstated', unavailable: 'off' };

export const STANDING_LABELS = {
  working: 'Working',
  elsewhere: 'Busy elsewhere',
  free: 'Free',
  off: 'Unavailable',
  unstated: 'No hours stated',
};

/** `bookings` are ranges; one without an `id` is work for another agency. */
export const standingDuring = (range, availability, bookings) => {
  const booking = bookings.find((held) => !held.completed && overlaps(held, range));
  if (booking) return booking.id ? 'working' : 'elsewhere';
  return BY_AVAILABILITY[availabilityFor(availability, range)];
};

export const thisMinute = (now) => {
  const start = toMs(wholeMinute(now));
  return { start, end: start + MINUTE_MS };
};
