// Ruin and recreate: clear a few hours from a few related shifts, fill them again in another order,
// and keep the result if it fills no less and annealing allows its cost.
import { ChainFinder, fillOpenJobs } from './chains.js';
import { NONE } from './draft.js';
import { pickBelow } from './random.js';

const MOST_SHIFTS_RUINED = 5;
const WIDEST_MARGIN_MINUTES = 240;
const MOST_OPEN_JOBS_TRIED = 4;
const SHORT_CHAIN = 6;
const LONG_CHAIN = 400;
const SHARE_AIMED_AT_OPEN_JOBS = 0.3;
const [FIRST_TEMPERATURE, LAST_TEMPERATURE] = [4, 0.5];
const STEPS_PER_MOVE = 1500;
const MOVES_BETWEEN_SURVEYS = 500;

const earliestFirst = ({ end }, seat, chance) => end[seat] + 60 * chance;
const latestFirst = ({ start }, seat, chance) => 60 * chance - start[seat];
const heaviestFirst = ({ weight, jobOf }, seat, chance) => -weight[jobOf[seat]] * (1 + chance);
const anyOrder = (_model, _seat, chance) => chance;
const ORDERS = [earliestFirst, latestFirst, heaviestFirst, anyOrder];

class Rebuilder {
  constructor(draft, choices, { budget, random }) {
    this.draft = draft;
    this.model = draft.model;
    this.choices = choices;
    this.random = random;
    this.chains = new ChainFinder(draft, choices, budget);
    this.fillable = [...this.model.weight.keys()].filter((job) => this.model.fillable[job]);
    this.open = [];
    /** The jobs that were open at the last survey and that each shift could take. */
    this.openFor = [];
    this.pool = [];
    this.order = new Float64Array(this.model.weight.length);
  }

  pick(list) {
    return list[pickBelow(this.random, list.length)];
  }

  surveyOpenJobs() {
    const { jobSeats, shiftOf, shiftCount } = this.model;
    this.open = this.fillable.filter((job) => !this.draft.isFilled(job));
    this.openFor = Array(shiftCount).fill(null);
    for (const job of this.open)
      for (const option of this.choices[jobSeats[job][0]])
        (this.openFor[shiftOf[option]] ??= []).push(job);
  }

  addToPool(job) {
    if (!this.pool.includes(job)) this.pool.push(job);
  }

  /** Empties a shift between two times, into the pool. */
  clear(shift, from, to) {
    const { draft } = this;
    const { start, end, jobOf } = this.model;
    const first = draft.firstStop[shift];
    for (let stop = first + draft.routeLength[shift] - 1; stop >= first; stop -= 1) {
      const seat = draft.stops[stop];
      if (end[seat] <= from || start[seat] >= to) continue;
      draft.remove(seat);
      this.addToPool(jobOf[seat]);
    }
  }

  /** Clears the shifts that could take `target`, and those that could take what that frees. */
  ruinAround(target) {
    const { draft, random, pool } = this;
    const { jobSeats, shiftOf, start, end } = this.model;
    const [seat] = jobSeats[target];
    const from = start[seat] - random() * WIDEST_MARGIN_MINUTES;
    const to = end[seat] + random() * WIDEST_MARGIN_MINUTES;
    pool.length = 0;
    pool.push(target);
    if (draft.holder[seat] !== NONE) this.clear(shiftOf[draft.holder[seat]], from, to);
    let openJobs = 0;
    for (let left = 1 + pickBelow(random, MOST_SHIFTS_RUINED); left > 0; left -= 1) {
      const shift = shiftOf[this.pick(this.choices[this.pick(jobSeats[this.pick(pool)])])];
      this.clear(shift, from, to);
      for (const job of this.openFor[shift] ?? []) {
        const [open] = jobSeats[job];
        if (draft.isFilled(job) || end[open] <= from || start[open] >= to) continue;
        if (openJobs === MOST_OPEN_JOBS_TRIED || random() < 0.5) continue;
        openJobs += 1;
        this.addToPool(job);
      }
    }
  }

  /** Returns false as soon as the plan cannot get back to `mustFill`. */
  recreate(mustFill) {
    const { draft, pool, order, random } = this;
    const { weight, jobSeats } = this.model;
    const rankOf = this.pick(ORDERS);
    let waiting = 0;
    for (const job of pool) {
      waiting += weight[job];
      order[job] = rankOf(this.model, jobSeats[job][0], random());
    }
    pool.sort((a, b) => order[a] - order[b]);
    for (const job of pool) {
      if (!this.chains.fillJob(job, SHORT_CHAIN)) draft.removeJob(job);
      waiting -= weight[job];
      if (draft.filled + waiting < mustFill) return false;
    }
    return true;
  }

  move(temperature) {
    const { draft, random } = this;
    const { filled, cost } = draft;
    const aimsAtOpenJob = this.open.length > 0 && random() < SHARE_AIMED_AT_OPEN_JOBS;
    this.ruinAround(this.pick(aimsAtOpenJob ? this.open : this.fillable));
    const isKept =
      this.recreate(filled) &&
      (draft.filled > filled || draft.cost < cost - temperature * Math.log(random()));
    if (isKept) draft.commit();
    else draft.undoTo(0);
  }
}

/** Improves `draft` until the share `until` of the budget is spent. */
export const improve = (draft, choices, { budget, random, until }) => {
  if (budget.used >= 1 || draft.isPerfect()) return;
  const rebuilder = new Rebuilder(draft, choices, { budget, random });
  const progress = budget.phase(until);
  fillOpenJobs(rebuilder.chains, LONG_CHAIN);
  for (let moves = 0; progress() < 1; moves += 1) {
    if (moves % MOVES_BETWEEN_SURVEYS === 0) {
      if (draft.isPerfect()) return;
      rebuilder.surveyOpenJobs();
    }
    rebuilder.move(FIRST_TEMPERATURE * (LAST_TEMPERATURE / FIRST_TEMPERATURE) ** progress());
    budget.spend(STEPS_PER_MOVE);
  }
};
