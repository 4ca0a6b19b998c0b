// Seats a job, if need be by a chain of moves: each seat takes the place of one other, until the
// last finds someone who is free. The search is breadth first, so the chain is a shortest one.
import { NONE, SEVERAL } from './draft.js';

const STEPS_PER_OPTION = 22;
const STEPS_TO_COST = 60;

export class ChainFinder {
  /** `choices` lists the options to try for each seat. */
  constructor(draft, choices, budget) {
    const { seatCount, shiftOf } = draft.model;
    this.draft = draft;
    this.choices = choices;
    this.shifts = choices.map((options) => options.map((option) => shiftOf[option]));
    this.budget = budget;
    this.queue = new Int32Array(seatCount);
    /** For each seat reached, the option that pushes it out. */
    this.pushedBy = new Int32Array(seatCount);
    this.reachedIn = new Int32Array(seatCount);
    this.search = 0;
  }

  /** A chain changes each route once, so its moves can be judged without being made. */
  isOnChain(shift, seat) {
    const { seatOf, shiftOf } = this.draft.model;
    for (let option = this.pushedBy[seat]; option !== NONE; option = this.pushedBy[seatOf[option]])
      if (shiftOf[option] === shift) return true;
    return false;
  }

  /** The option that ends a chain for the empty seat `first`, or NONE within `limit` seats tried. */
  find(first, limit) {
    const { draft, queue, pushedBy, reachedIn } = this;
    const search = (this.search += 1);
    let queued = 1;
    queue[0] = first;
    pushedBy[first] = NONE;

    for (let next = 0; next < queued; next += 1) {
      const seat = queue[next];
      const options = this.choices[seat];
      const shifts = this.shifts[seat];
      let cheapest = NONE;
      let lowestCost = Infinity;
      for (let index = 0; index < options.length; index += 1) {
        const option = options[index];
        const blocker = draft.blockerOf(seat, shifts[index]);
        if (blocker === SEVERAL) continue;
        if (blocker !== NONE && (queued >= limit || reachedIn[blocker] === search)) continue;
        if (this.isOnChain(shifts[index], seat)) continue;
        if (blocker === NONE) {
          const cost = draft.costOf(option);
          this.budget.spend(STEPS_TO_COST);
          if (cost >= lowestCost) continue;
          cheapest = option;
          lowestCost = cost;
        } else {
          reachedIn[blocker] = search;
          pushedBy[blocker] = option;
          queue[queued++] = blocker;
        }
      }
      this.budget.spend((options.length + 1) * STEPS_PER_OPTION);
      if (cheapest !== NONE) return cheapest;
    }
    return NONE;
  }

  /** Makes the moves from the free end backwards, so that each finds its place empty. */
  fillSeat(first, limit) {
    const { draft } = this;
    let option = this.find(first, limit);
    if (option === NONE) return false;
    while (option !== NONE) {
      const seat = draft.model.seatOf[option];
      if (seat !== first) draft.remove(seat);
      draft.add(option);
      option = this.pushedBy[seat];
    }
    return true;
  }

  /** Fills every empty seat of a job, or changes nothing. */
  fillJob(job, limit) {
    const { draft } = this;
    const before = draft.journal.length;
    for (const seat of draft.model.jobSeats[job]) {
      if (draft.holder[seat] !== NONE || this.fillSeat(seat, limit)) continue;
      draft.undoTo(before);
      return false;
    }
    return true;
  }
}

/** Tries every open job, heaviest first, until no more can be filled. */
export const fillOpenJobs = (chains, limit) => {
  const { draft } = chains;
  const { weight, fillable } = draft.model;
  const heaviestFirst = [...weight.keys()].sort((a, b) => weight[b] - weight[a]);
  for (let before = -1; draft.filled > before;) {
    before = draft.filled;
    for (const job of heaviestFirst) if (fillable[job]) chains.fillJob(job, limit);
  }
  draft.commit();
};
