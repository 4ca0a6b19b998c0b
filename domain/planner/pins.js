import { indexBy } from '../records.js';
import { barsPin, bookingOf, describeObstacle, obstacleJudge, withBookings } from './obstacles.js';

/**
 * Books each pin that still holds into its provider's calendar. Returns those `providers`, the
 * provider's id for each `pinned` seat, and a `{assignmentId, reason}` for each pin `refused`.
 */
export const applyPins = (pins, seats, providers) => {
  const calendars = indexBy(providers, 'id');
  const seatsById = indexBy(seats, 'id');
  const pinned = new Map();
  const refused = [];
  for (const { assignmentId, providerId } of pins) {
    const seat = seatsById.get(assignmentId);
    if (!seat || pinned.has(seat)) continue;
    const provider = calendars.get(providerId);
    const obstacle = provider ? obstacleJudge(seat)(provider) : 'ineligible';
    if (barsPin(obstacle)) {
      const reason = describeObstacle(provider ?? { name: 'That provider' }, obstacle);
      refused.push({ assignmentId, reference: seat.reference, reason });
    } else {
      pinned.set(seat, providerId);
      calendars.set(providerId, withBookings(provider, [bookingOf(seat)]));
    }
  }
  return { providers: [...calendars.values()], pinned, refused };
};
