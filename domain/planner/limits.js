// How large a plan may be, and how much effort it gets.

export const MAX_OPEN_SEATS = 5000;
/** Open seats times active providers. */
export const MAX_PAIRINGS = 8_000_000;
/** A plan that takes longer, its wait for a thread included, has failed. */
export const MAX_PLAN_MINUTES = 5;
/** Accepted jobs that one rescue may move. */
export const MAX_RESCUE_MOVES = 4;

const STEPS_PER_SEAT = 400_000;
// Past this many seats, each one needs more work as well.
const SMALL_DAY_SEATS = 400;
const MOST_STEPS = 2.5e9;

/** Effort follows from size and never from the clock, so the same jobs give the same plan. */
export const workFor = (seats) =>
  Math.min(MOST_STEPS, STEPS_PER_SEAT * seats * Math.max(1, seats / SMALL_DAY_SEATS));
