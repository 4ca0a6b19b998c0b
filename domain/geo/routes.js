// A route is `{polyline, steps, distanceMeters, durationSeconds, approximate}`. The polyline is a list
// of `{lat, lng}`, and each step begins at its `startIndex` in it.
import { z } from 'zod';
import { number } from '../fields.js';
import {
  compassWord,
  distanceKm,
  distanceMeters,
  formatMeters,
  travelMinutesForKm,
} from './distance.js';
import { isRough } from './precision.js';

export const positionSchema = z.object({
  lat: number('Latitude', -90, 90),
  lng: number('Longitude', -180, 180),
});

/** `site` is `{lat, lng, address, locationPrecision}`. */
export const arrivalStep = ({ address, locationPrecision }, startIndex) => ({
  instruction: isRough(locationPrecision)
    ? `Arrive at the centre of the ${locationPrecision}, then look for ${address}`
    : `Arrive at ${address}`,
  turn: 'arrive',
  distanceMeters: 0,
  durationSeconds: 0,
  startIndex,
});

export const headingStep = (from, to, durationSeconds) => ({
  instruction: `Head ${compassWord(from, to)} for ${formatMeters(distanceMeters(from, to))}`,
  turn: 'straight',
  distanceMeters: Math.round(distanceMeters(from, to)),
  durationSeconds,
  startIndex: 0,
});

/** A straight line, which names no street that someone might try to drive. */
export const directRoute = (from, site) => {
  const heading = headingStep(from, site, travelMinutesForKm(distanceKm(from, site)) * 60);
  return {
    polyline: [from, site].map(({ lat, lng }) => ({ lat, lng })),
    steps: [heading, arrivalStep(site, 1)],
    distanceMeters: heading.distanceMeters,
    durationSeconds: heading.durationSeconds,
    approximate: true,
  };
};
