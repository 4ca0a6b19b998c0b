// When nobody is free for a job: the shortest chain of moves of accepted jobs that frees someone.
import { hasStarted } from '../assignments/offers.js';
import { compareFits } from '../matching/ranking.js';
import { overlaps } from '../time/ranges.js';
import { MAX_RESCUE_MOVES } from './limits.js';
import { fitJudge, isQualified, obstacleJudge, tooCloseTo } from './obstacles.js';

const MOST_JOBS_CONSIDERED = 150;

const withoutBooking = (provider, id) => ({
  ...provider,
  bookings: provider.bookings.filter((booking) => booking.id !== id),
});

export const isAnyoneFree = (seat, providers) => {
  const obstacleOf = obstacleJudge(seat);
  return providers.some((provider) => !obstacleOf(provider));
};

/** The fits of those who could take a seat, best first; `givesUp` is the one job in their way, if any. */
const takersOf = (seat, providers) => {
  const { needs } = seat;
  const judge = fitJudge(seat);
  const fits = [];
  for (const provider of providers.filter((each) => isQualified(each, needs))) {
    const clashes = provider.bookings.filter((held) => !held.completed && overlaps(held, needs));
    const inTheWay = [...clashes, ...tooCloseTo(provider, needs)];
    // Work for another agency has no id, and is not ours to move.
    if (inTheWay.length > 1 || inTheWay.some(({ id }) => !id)) continue;
    const givesUp = inTheWay[0]?.id;
    const fit = judge(givesUp ? withoutBooking(provider, givesUp) : provider);
    if (!fit.obstacle) fits.push({ ...fit, givesUp });
  }
  return fits.sort(compareFits(needs.agency));
};

/**
 * Returns moves `{seat, provider, availability}`: the first fills `seat`, and each later one takes
 * over the job that the provider before gives up. A single move means that someone is free, and
 * null that no chain was found. `loadMovable(ids)` gives the seats of the jobs that may be moved.
 */
export const findRescue = async (seat, providers, loadMovable, pause) => {
  const seen = new Set();
  let level = [{ seat, moves: [] }];
  for (let depth = 0; level.length; depth += 1) {
    const chains = new Map();
    for (const { seat: current, moves } of level) {
      // Each job is weighed against the whole roster, so others get a turn in between.
      await pause?.();
      const others = providers.filter(({ id }) => !moves.some((move) => move.provider.id === id));
      for (const { provider, availability, givesUp } of takersOf(current, others)) {
        const longer = [...moves, { seat: current, provider, availability }];
        if (!givesUp) return longer;
        if (depth === MAX_RESCUE_MOVES || seen.size >= MOST_JOBS_CONSIDERED) continue;
        if (!seen.has(givesUp)) chains.set(givesUp, longer);
        seen.add(givesUp);
      }
    }
    const movable = chains.size ? await loadMovable([...chains.keys()]) : [];
    level = movable.map((next) => ({ seat: next, moves: chains.get(next.id) }));
  }
  return null;
};

/** Whether a rescue may take this job from its holder. */
export const isMovable = (job, now) => job.status === 'accepted' && !hasStarted(job, now);
