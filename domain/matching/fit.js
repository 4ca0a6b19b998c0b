// How well a provider suits a job, beyond being allowed to take it.
import { availabilityFor, availabilityWithin } from '../availability/expand.js';
import { distanceKm, formatKm } from '../geo/distance.js';
import { weekAround } from '../time/calendar.js';
import { MINUTE_MS, rangeOf } from '../time/instants.js';
import { overlaps } from '../time/ranges.js';
import { legsAround, travelWarnings } from './travel.js';

const minutesWithin = (bookings, span) =>
  bookings.reduce(
    (total, booking) =>
      overlaps(booking, span) && booking.id
        ? total +
          (Math.min(booking.end, span.end) - Math.max(booking.start, span.start)) / MINUTE_MS
        : total,
    0,
  );

/**
 * Returns a function that gives a provider's fit for this job.
 * `continuity` maps a provider's id to 'series' or 'consumer' where they have worked it before.
 */
export const fitFor = (needs, continuity = new Map()) => {
  const { timeZone } = needs.agency;
  const expand = availabilityWithin(needs, timeZone);
  const week = rangeOf(weekAround(needs.start, timeZone));

  return (provider) => {
    const km = needs.site && provider.home ? distanceKm(provider.home, needs.site) : null;
    return {
      provider,
      availability: availabilityFor(expand(provider.blocks), needs),
      preferredBy: needs.preferred.get(provider.id) ?? null,
      continuity: continuity.get(provider.id) ?? null,
      legs: legsAround(provider.bookings, needs),
      distanceKm: km,
      beyondRadius: km != null && provider.travelRadiusKm != null && km > provider.travelRadiusKm,
      weekMinutes: minutesWithin(provider.bookings, week),
    };
  };
};

/** What both sides should know before the job is taken. None of it bars the provider. */
export const warningsOf = (fit) =>
  [
    fit.availability === 'unavailable' && 'Marked unavailable at this time',
    ...travelWarnings(fit.legs),
    fit.beyondRadius &&
      `${formatKm(fit.distanceKm)} away, beyond the ${fit.provider.travelRadiusKm} km travel radius`,
  ].filter(Boolean);
