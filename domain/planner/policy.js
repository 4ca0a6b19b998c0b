// What the planner values. Fill comes first; the rest is priced in minutes of travel.
import { MINUTE_MS } from '../time/instants.js';

const MINUTES = {
  // More than any trip within a region, so these providers are a last resort.
  unstatedAvailability: 240,
  notPreferred: 45,
  noContinuity: 30,
  unknownHome: 40,
  contractor: 10,
};

/** For each further provider who takes dates of one series. */
export const HANDOVER_COST = 30;

/** An hour's job costs a minute more for each hour that its provider already works that week. */
export const SPREAD_COST = 0.5 / 60 ** 2;

// An urgent job outweighs this many of the heaviest others.
const URGENCY = 4;

export const penaltyOf = (fit, { agency, site }) =>
  (fit.availability === 'covered' ? 0 : MINUTES.unstatedAvailability) +
  (fit.preferredBy ? 0 : MINUTES.notPreferred) +
  (fit.continuity ? 0 : MINUTES.noContinuity) +
  (site && !fit.provider.home ? MINUTES.unknownHome : 0) +
  (agency.preferStaff && !fit.provider.isStaff ? MINUTES.contractor : 0);

export const minutesOf = (seats) =>
  seats.reduce((sum, { needs }) => sum + Math.ceil((needs.end - needs.start) / MINUTE_MS), 0);

/** What filling a job, given as its seats, adds toward the goal: provider-minutes, or 1. */
export const sizeOf = (seats, goal) => (goal === 'hours' ? minutesOf(seats) : 1);

export const weightsOf = (jobs, goal) => {
  const sizes = jobs.map((seats) => sizeOf(seats, goal));
  const bonus = URGENCY * Math.max(...sizes);
  return sizes.map((size, job) => size + (jobs[job].some(({ urgent }) => urgent) ? bonus : 0));
};
