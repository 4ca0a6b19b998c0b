// A provider's row on the Match sheet.
import { toInstant } from '../time/instants.js';
import { explainEligibility } from './eligibility.js';
import { warningsOf } from './fit.js';

const describeLeg = (leg) =>
  leg && {
    assignmentId: leg.booking.id ?? null,
    reference: leg.booking.reference ?? null,
    start: toInstant(leg.booking.start),
    end: toInstant(leg.booking.end),
    gapMinutes: leg.gapMinutes,
    travelMinutes: leg.travelMinutes,
    tight: leg.tight,
  };

export const describeMatch = (fit, needs) => {
  const { provider } = fit;
  const checks = explainEligibility(provider, needs);
  const failed = checks.filter(({ passed }) => !passed);
  return {
    providerId: provider.id,
    name: provider.name,
    eligible: failed.length === 0,
    availability: fit.availability,
    reasons: (failed.length ? failed : checks).map(({ text }) => text),
    checks,
    warnings: warningsOf(fit),
    preferredBy: fit.preferredBy,
    continuity: fit.continuity,
    distanceKm: fit.distanceKm == null ? null : Math.round(fit.distanceKm * 10) / 10,
    before: describeLeg(fit.legs.before),
    after: describeLeg(fit.legs.after),
    weekMinutes: fit.weekMinutes,
    isStaff: provider.isStaff,
    rating: provider.rating,
  };
};
