import fc from 'fast-check';
import { isEligible } from '../matching/eligibility.js';
import { fitFor, warningsOf } from '../matching/fit.js';
import { travelMinutesBetween } from '../matching/travel.js';
import { indexBy } from '../records.js';
import { MINUTE_MS } from '../time/instants.js';
import { jobsOf, makePlan } from './makePlan.js';
import { bookingOf, withBookings } from './obstacles.js';
import { sizeOf } from './policy.js';
import { anyDay } from './testing/sampleDays.js';

const QUICK = { work: 1e6 };
const check = (day, numRuns, test) => fc.assert(fc.property(day, test), { seed: 8, numRuns });

const hasTimeBetween = (a, b) =>
  Math.max(a.start - b.end, b.start - a.end) >= travelMinutesBetween(a.site, b.site) * MINUTE_MS;

/** By Match's own rules, for a provider whose calendar has their other jobs. */
const mayTake = (provider, { needs, refusedBy }) =>
  isEligible(provider, needs) &&
  !refusedBy.has(provider.id) &&
  !warningsOf(fitFor(needs)(provider)).length &&
  provider.bookings.every((held) => hasTimeBetween(held, needs));

// Accepted jobs that already clash with each other are not the planner's to judge.
const isSound = ({ providers }) =>
  providers.every(({ bookings: [a, b] }) => !b || hasTimeBetween(a, b));

const calendarsOf = ({ seats, providers }, proposals, except) => {
  const seatsById = indexBy(seats, 'id');
  const isTheirs = (id) => (each) => each.providerId === id && each.assignmentId !== except;
  return providers.map((provider) =>
    withBookings(
      provider,
      proposals
        .filter(isTheirs(provider.id))
        .map((each) => bookingOf(seatsById.get(each.assignmentId))),
    ),
  );
};

const someWeeks = anyDay({ jobs: 25, providers: 8, days: 3 }).filter(isSound);

test('every proposal passes the rules of Match, with the rest of the plan in the calendar', () => {
  let proposed = 0;
  check(someWeeks, 80, (day) => {
    const { proposals } = makePlan(day, QUICK);
    for (const { assignmentId, providerId } of proposals) {
      const provider = calendarsOf(day, proposals, assignmentId).find(
        ({ id }) => id === providerId,
      );
      expect(mayTake(provider, indexBy(day.seats, 'id').get(assignmentId))).toBe(true);
      proposed += 1;
    }
  });
  expect(proposed).toBeGreaterThan(200);
});

test('each job is filled whole or explained, and none is left while someone is free for it', () => {
  check(someWeeks, 60, (day) => {
    const { proposals, leftovers } = makePlan(day, QUICK);
    const accounted = [
      ...proposals.map(({ assignmentId }) => assignmentId),
      ...leftovers.flatMap(({ assignmentIds }) => assignmentIds),
    ];
    expect(accounted.sort()).toEqual(day.seats.map(({ id }) => id).sort());
    for (const { assignmentIds, reason, remedy } of leftovers) {
      expect(`${reason} ${remedy}`).not.toMatch(/undefined|null|NaN/);
      const team = jobsOf(day.seats).find(([{ id }]) => id === assignmentIds[0]);
      expect(assignmentIds).toEqual(team.map(({ id }) => id));
      if (team.length === 1)
        expect(calendarsOf(day, proposals).filter((each) => mayTake(each, team[0]))).toEqual([]);
    }
  });
});

test('the same seed and work give the same plan', () =>
  check(someWeeks, 15, (day) => {
    expect(makePlan(day, { ...QUICK, seed: 5 })).toEqual(makePlan(day, { ...QUICK, seed: 5 }));
  }));

describe('against exhaustive search', () => {
  /** Every way to seat a team, as the calendars that result. */
  const seatings = ([seat, ...rest], providers) =>
    seat
      ? providers
          .filter((provider) => mayTake(provider, seat))
          .flatMap((taker) =>
            seatings(
              rest,
              providers.map((each) =>
                each === taker ? withBookings(each, [bookingOf(seat)]) : each,
              ),
            ),
          )
      : [providers];

  const optimum = ([team, ...rest], providers, goal) =>
    team
      ? Math.max(
          optimum(rest, providers, goal),
          ...seatings(team, providers).map(
            (after) => sizeOf(team, goal) + optimum(rest, after, goal),
          ),
        )
      : 0;

  const tinyDays = anyDay({ jobs: 7, providers: 3 }).filter(isSound);
  const filledOf = ({ goal }, { figures }) => figures.filled[goal === 'hours' ? 'minutes' : 'jobs'];

  test('the ceiling is never below the optimum, however little work it gets', () => {
    check(fc.tuple(tinyDays, fc.constantFrom(1, 1e5, 2e6)), 150, ([day, work]) => {
      const plan = makePlan(day, { work });
      const best = optimum(jobsOf(day.seats), day.providers, day.goal);
      expect(filledOf(day, plan)).toBeLessThanOrEqual(best);
      expect(filledOf(day, plan) + plan.figures.atMostMore).toBeGreaterThanOrEqual(best);
    });
  });

  test('with no urgent job to put first, the plan is the optimum', () => {
    check(tinyDays, 80, (urgent) => {
      const day = { ...urgent, seats: urgent.seats.map((seat) => ({ ...seat, urgent: false })) };
      expect(filledOf(day, makePlan(day))).toBe(
        optimum(jobsOf(day.seats), day.providers, day.goal),
      );
    });
  });
});
