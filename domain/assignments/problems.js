import { defineProblems } from '../problems.js';

export const dispatchProblem = defineProblems({
  address_must_geocode: [400, 'address must geocode'],
  already_taken: [409, 'Already taken'],
  already_started: [
    409,
    'This job has already started, so it cannot be offered. Assign it directly.',
  ],
  assignment_cancelled: [409, 'This job was cancelled.'],
  wrong_assignment_status: [409, 'That cannot be done to this job now.'],
  stale_assignment: [409, 'Someone changed this job while you had it open.'],
  not_holder: [409, 'You no longer hold this job.'],
  not_eligible: [409, 'That provider is not eligible for this job.'],
  overlapping_assignment: [409, 'This overlaps another accepted job.'],
  too_many_offers: [409, 'A job can have at most 5 pending offers.'],
  offer_expired: [409, 'This offer has expired.'],
  offer_closed: [409, 'This offer is no longer open.'],
  nobody_to_offer: [409, 'Everyone who is eligible and not marked unavailable has been asked.'],
  too_early_to_check_in: [409, 'Check-in opens 60 minutes before the start.'],
  not_in_series: [409, 'This job is not part of a series.'],
  team_full: [409, 'This team has as many seats as a job can have.'],
});
