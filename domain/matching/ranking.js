// The order in which eligible providers are suggested.
import { AVAILABILITY_ORDER } from '../availability/expand.js';
import { countFailedRules, isEligible } from './eligibility.js';
import { fitFor } from './fit.js';
import { shortlist } from './shortlist.js';

// Points are good to a few km, so nearer than this counts as a tie and the later criteria decide.
const DISTANCE_BAND_KM = 5;
const UNKNOWN_DISTANCE_KM = 25;
const UNRATED = 3;

const kmOf = (fit) => fit.distanceKm ?? UNKNOWN_DISTANCE_KM;

const availability = (fit) => AVAILABILITY_ORDER.indexOf(fit.availability);
const preference = (fit) => (fit.preferredBy ? 0 : 1);
const continuity = (fit) => (fit.continuity ? 0 : 1);
const tightTravel = ({ legs }) => (legs.before?.tight ? 1 : 0) + (legs.after?.tight ? 1 : 0);
const radius = (fit) => (fit.beyondRadius ? 1 : 0);
const distance = (fit) => Math.floor(kmOf(fit) / DISTANCE_BAND_KM);
const staffFirst = (fit, agency) => (agency.preferStaff && !fit.provider.isStaff ? 1 : 0);
const rating = (fit) => -(fit.provider.rating ?? UNRATED);
const recentWork = (fit) => fit.weekMinutes;

/** Lower is better; the first criterion that differs decides. */
const CRITERIA = [
  availability,
  preference,
  continuity,
  tightTravel,
  radius,
  distance,
  staffFirst,
  rating,
  recentWork,
  kmOf,
];

export const compareFits = (agency) => (a, b) => {
  for (const criterion of CRITERIA) {
    const difference = criterion(a, agency) - criterion(b, agency);
    if (difference) return difference;
  }
  return 0;
};

/** Everyone `eligible`, and the `fits` of the best `count`, in order. Ties keep the order of `providers`. */
export const rankForJob = (providers, needs, continuityByProvider, count) => {
  const eligible = providers.filter((provider) => isEligible(provider, needs));
  const best = shortlist(count, compareFits(needs.agency));
  eligible.map(fitFor(needs, continuityByProvider)).forEach(best.add);
  return { eligible, fits: best.items };
};

/** The fits of all who are eligible, best first. */
export const rankEligible = (providers, needs, continuityByProvider) =>
  rankForJob(providers, needs, continuityByProvider, Infinity).fits;

/** For the ineligible: those who fail the fewest rules first, and the deactivated last. */
export const byNearestMiss = (providers, needs) =>
  providers
    .map((provider) => ({
      provider,
      failures: countFailedRules(provider, needs),
      off: provider.active ? 0 : 1,
    }))
    .sort((a, b) => a.off - b.off || a.failures - b.failures)
    .map(({ provider }) => provider);

/** Whether an offer may go out without a dispatcher choosing this provider by name. */
export const isSafeToSuggest = (fit) => fit.availability !== 'unavailable';
