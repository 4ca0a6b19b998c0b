// Time off that falls over a booked job. The job stays booked, and both sides are warned.
import { rangeOf } from '../time/instants.js';
import { availabilityFor, availabilityWithin } from './expand.js';

export const fallsInTimeOff = (job, blocks, timeZone) => {
  const range = rangeOf(job);
  return availabilityFor(availabilityWithin(range, timeZone)(blocks), range) === 'unavailable';
};
