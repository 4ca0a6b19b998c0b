// Plans an agency's open jobs: the proposal, how good it is, and why anything is left over.
import { warningsOf } from '../matching/fit.js';
import { groupBy, indexBy } from '../records.js';
import { explainLeftover } from './leftovers.js';
import { workFor } from './limits.js';
import { bookingOf, fitJudge, withBookings } from './obstacles.js';
import { applyPins } from './pins.js';
import { minutesOf, sizeOf, weightsOf } from './policy.js';
import { travelMinutesOf } from './shifts.js';
import { findCeiling } from './solver/ceiling.js';
import { NONE } from './solver/draft.js';
import { buildModel } from './solver/model.js';
import { solve } from './solver/solve.js';
import { toProblem } from './toProblem.js';

const CEILING_WORK_SHARE = 0.6;
// Where each step begins and ends on the progress bar.
const STEPS = { candidates: [0, 0.15], search: [0.15, 0.7], ceiling: [0.7, 0.95] };

const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

/** The open seats of a team are one job. */
export const jobsOf = (seats) => {
  const teams = groupBy(seats, 'teamId');
  return seats.flatMap((seat) => {
    if (!seat.teamId) return [[seat]];
    return teams.get(seat.teamId)[0] === seat ? [teams.get(seat.teamId)] : [];
  });
};

/** `holders` maps a seat to its provider's id. */
const calendarsWith = (providers, holders) => {
  const taken = groupBy(
    Array.from(holders, ([seat, providerId]) => ({ providerId, ...bookingOf(seat) })),
    'providerId',
  );
  return providers.map((provider) => withBookings(provider, taken.get(provider.id)));
};

const figuresOf = (jobs, holders, providers) => {
  const filled = jobs.filter(([seat]) => holders.has(seat));
  return {
    jobs: filled.length,
    minutes: sum(filled, minutesOf),
    travelMinutes: Math.max(
      0,
      sum(calendarsWith(providers, holders), travelMinutesOf) - sum(providers, travelMinutesOf),
    ),
  };
};

/** Searches around the pins. Returns the holders of `plan` and `baseline`, and the plan's `shortfall` at most. */
const search = ({ jobs, providers, pinned, goal, seed, work }, reportOn) => {
  const isOpen = (seat) => !pinned.has(seat);
  const whole = jobs.filter((seats) => seats.some(isOpen));
  const open = whole.map((seats) => seats.filter(isOpen));
  const seats = open.flat();
  const model = buildModel(
    toProblem({ jobs: open, weights: weightsOf(whole, goal), providers }, reportOn('candidates')),
  );
  const { plan, baseline } = solve(model, { seed, work, report: reportOn('search') });

  const holdersOf = (draft) => {
    const holders = new Map(pinned);
    draft.shiftOfSeats().forEach((shift, seat) => {
      if (shift !== NONE) holders.set(seats[seat], providers[model.providerOf[shift]].id);
    });
    // A pin does not stand without the rest of its team.
    whole.forEach(
      (team, job) => draft.isFilled(job) || team.forEach((seat) => holders.delete(seat)),
    );
    return holders;
  };
  const sizes = Float64Array.from(whole, (team) => sizeOf(team, goal));
  const reached = sum([...sizes.keys()], (job) => (plan.isFilled(job) ? sizes[job] : 0));
  const ceiling = findCeiling(model, {
    weight: sizes,
    reached,
    seed,
    work: work * CEILING_WORK_SHARE,
    report: reportOn('ceiling'),
  });
  return { plan: holdersOf(plan), baseline: holdersOf(baseline), shortfall: ceiling - reached };
};

const notesOn = (seat, provider) => {
  const fit = fitJudge(seat)(provider);
  return [
    fit.availability === 'unstated' && 'Has not said whether they are available',
    ...warningsOf(fit),
  ].filter(Boolean);
};

/**
 * `seats` are open assignments in the order of booking, as `{id, reference, needs, teamId, seriesId,
 * urgent, continuity, refusedBy}`; `providers` are the active ones, as Match knows them.
 * `onProgress` hears a share from 0 to 1. The same input, `seed` and `work` give the same plan.
 */
export const makePlan = (
  { seats, providers, goal = 'hours', pins = [], dropped = [], now },
  { seed = 1, work = workFor(seats.length), onProgress } = {},
) => {
  const reportOn = (step) => (share) => {
    const [from, to] = STEPS[step];
    onProgress?.(from + (to - from) * share);
  };
  const droppedIds = new Set(dropped);
  const jobs = jobsOf(seats).filter((team) => !team.some(({ id }) => droppedIds.has(id)));
  const { pinned, refused, providers: withPins } = applyPins(pins, jobs.flat(), providers);
  const { plan, baseline, shortfall } = search(
    { jobs, providers: withPins, pinned, goal, seed, work },
    reportOn,
  );

  const planned = calendarsWith(providers, plan);
  const plannedById = indexBy(planned, 'id');
  return {
    proposals: Array.from(plan, ([seat, providerId]) => ({
      assignmentId: seat.id,
      providerId,
      providerName: plannedById.get(providerId).name,
      pinned: pinned.has(seat),
      warnings: notesOn(seat, plannedById.get(providerId)),
    })),
    leftovers: jobs
      .filter(([seat]) => !plan.has(seat))
      .map((team) => ({
        assignmentIds: team.map(({ id }) => id),
        ...explainLeftover(team, planned, now),
      })),
    refusedPins: refused,
    figures: {
      open: { jobs: jobs.length, minutes: sum(jobs, minutesOf) },
      filled: figuresOf(jobs, plan, providers),
      oneAtATime: figuresOf(jobs, baseline, providers),
      // In the goal's own measure: jobs, or provider-minutes.
      atMostMore: shortfall,
    },
  };
};
