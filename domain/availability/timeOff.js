// Time off that falls over a booked job. The job stays booked, and both sides are warned.
import { formatInstant } from '../time/format.js';
import { rangeOf } from '../time/instants.js';
import { availabilityFor, availabilityWithin } from './expand.js';

export const fallsInTimeOff = (job, blocks, timeZone) => {
  const range = rangeOf(job);
  return availabilityFor(availabilityWithin(range, timeZone)(blocks), range) === 'unavailable';
};

/** It may show on a locked phone, so it gives only the reference and the time. */
export const timeOffMessage = ([job, ...others], timeZone) =>
  `Time off overlaps a job that is still booked: ${job.reference}, ${formatInstant(job.start, timeZone)}` +
  (others.length ? `, and ${others.length} more` : '');
