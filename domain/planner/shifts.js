// Cuts a provider's time into stretches that can be planned apart: at each job that they already
// hold on site, and at each rest long enough to go home.
import { travelMinutesBetween } from '../matching/travel.js';
import { HOUR_MS, MINUTE_MS } from '../time/instants.js';

const REST_MS = 6 * HOUR_MS;

const onSite = (stops) => stops.filter(({ site }) => site);

// No two of the sites are further apart than twice the furthest from any one of them.
const longestTripMs = (candidates) => {
  const sites = onSite(candidates).map(({ site }) => site);
  const reach = sites.reduce(
    (most, site) => Math.max(most, travelMinutesBetween(sites[0], site)),
    0,
  );
  return 2 * reach * MINUTE_MS;
};

/**
 * `candidates` are `{start, end, site}` in order of their start, and clear of the provider's
 * bookings. Returns `{from, to, first, last}`: two places, and a half-open run of the candidates.
 */
export const shiftsOf = ({ home, bookings }, candidates) => {
  const held = onSite(bookings);
  const restMs = Math.max(REST_MS, longestTripMs(candidates));
  const placeOf = (booking, gap) => (booking && gap < REST_MS ? booking.site : (home ?? null));
  const shifts = [];
  let next = 0;
  let busyUntil = -Infinity;
  candidates.forEach(({ start, end }, index) => {
    const passed = next;
    while (next < held.length && held[next].start < start) next += 1;
    if (next > passed || start - busyUntil >= restMs) {
      const before = held[next - 1];
      shifts.push({ from: placeOf(before, start - before?.end), first: index });
    }
    busyUntil = Math.max(busyUntil, end);
    const shift = shifts.at(-1);
    shift.to = placeOf(held[next], held[next]?.start - busyUntil);
    shift.last = index + 1;
  });
  return shifts;
};

/** The minutes that a provider travels for all of their bookings, from home and back. */
export const travelMinutesOf = ({ home, bookings }) => {
  const stops = onSite(bookings);
  return stops.reduce((sum, stop, index) => {
    const [before, after] = [stops[index - 1], stops[index + 1]];
    const from = before && stop.start - before.end < REST_MS ? before.site : home;
    const goesHome = !after || after.start - stop.end >= REST_MS;
    return (
      sum +
      travelMinutesBetween(from, stop.site) +
      (goesHome ? travelMinutesBetween(stop.site, home) : 0)
    );
  }, 0);
};
