// Where a traveller is on a route, and when that route should be asked for again.
import { formatDuration } from '../time/format.js';
import { addMinutes, minutesBetween } from '../time/instants.js';
import { distanceMeters, offsetFrom } from './distance.js';

const OFF_ROUTE_METERS = 50;
export const REROUTE_PAUSE_MS = 5000;
const ARRIVED_METERS = 30;
const COMPARED_WITHIN_MINUTES = 12 * 60;
// Where a route passes itself, the pass nearer the last known one wins.
const JUMP_PENALTY = 0.1;

const nearestOnSegment = (position, from, to) => {
  const [a, b] = [offsetFrom(position, from), offsetFrom(position, to)];
  const [dx, dy] = [b.x - a.x, b.y - a.y];
  const share = Math.min(1, Math.max(0, -(a.x * dx + a.y * dy) / (dx * dx + dy * dy) || 0));
  return { share, off: Math.hypot(a.x + share * dx, a.y + share * dy) };
};

/** Measures a route once, and returns `(position, metersAlongBefore) => progress`. */
export const followRoute = (route) => {
  const { polyline, steps } = route;
  const marks = [0];
  for (let index = 1; index < polyline.length; index += 1)
    marks.push(marks.at(-1) + distanceMeters(polyline[index - 1], polyline[index]));
  const length = marks.at(-1);
  const startOf = (step) => marks[step.startIndex];

  const place = (position, alongBefore) => {
    let best = { cost: Infinity };
    for (let index = 1; index < polyline.length; index += 1) {
      const { share, off } = nearestOnSegment(position, polyline[index - 1], polyline[index]);
      const along = marks[index - 1] + share * (marks[index] - marks[index - 1]);
      const jump = Math.min(OFF_ROUTE_METERS, JUMP_PENALTY * Math.abs(along - alongBefore));
      const cost = off + (off > OFF_ROUTE_METERS ? OFF_ROUTE_METERS : jump);
      if (cost < best.cost) best = { cost, off, along };
    }
    return best;
  };

  // Each step has its own speed, so a motorway behind you does not flatter the streets ahead.
  const secondsAfter = (along) =>
    steps.slice(0, -1).reduce((sum, step, index) => {
      const [start, end] = [startOf(step), startOf(steps[index + 1])];
      const share = (end - Math.max(start, along)) / (end - start);
      return share > 0 ? sum + step.durationSeconds * share : sum;
    }, 0);

  return (position, alongBefore = 0) => {
    const { off, along } = place(position, alongBefore);
    const arrived = length - along <= ARRIVED_METERS && off <= OFF_ROUTE_METERS;
    const upcoming = steps.findIndex((step) => startOf(step) > along);
    const last = steps.length - 1;
    const stepIndex = arrived ? last : (upcoming < 0 ? last : upcoming) - 1;
    return {
      metersAlong: along,
      metersOff: off,
      arrived,
      stepIndex,
      metersToNextStep: arrived ? 0 : startOf(steps[stepIndex + 1]) - along,
      metersLeft: length - along,
      secondsLeft: secondsAfter(along),
    };
  };
};

/**
 * `askedFrom` is where the last route was asked for. A fix too vague to tell is not straying, and
 * nor is standing still, since the same question would get the same route.
 */
export const hasStrayed = ({ metersOff }, position, askedFrom) =>
  metersOff > Math.max(OFF_ROUTE_METERS, position.accuracy ?? 0) &&
  distanceMeters(position, askedFrom) > OFF_ROUTE_METERS;

/** The time of arrival, and how it stands against the job's start if that is near. */
export const arrivalOutlook = (secondsLeft, start, now) => {
  const arrival = addMinutes(now, secondsLeft / 60);
  const spare = Math.round(minutesBetween(arrival, start));
  if (Math.abs(spare) > COMPARED_WITHIN_MINUTES) return { arrival, late: spare < 0, words: '' };
  const words = `${formatDuration(Math.abs(spare))} ${spare < 0 ? 'after' : 'before'} the start`;
  return { arrival, late: spare < 0, words: spare ? words : 'just at the start' };
};
