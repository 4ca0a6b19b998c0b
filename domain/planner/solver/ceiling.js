// Proves how much could be filled at most. Put any price on each seat: no plan can be worth more
// than every shift's dearest route, plus what each job is worth beyond the price of its seats.
// Every set of prices gives a true ceiling, so the search for good ones can stop at any time.
import { Budget } from './budget.js';
import { seededRandom } from './random.js';
import { Market, medianOf, worthOf } from './market.js';
import { estimatePromise, guessPromise, openOnShortlist } from './shortlist.js';
import { canFollow, countEndedBy } from './model.js';

const [FIRST_STAKES, LAST_STAKES] = [10, 320];
const MOST_STAGES = 12;
const [ROUNDS_PER_STAGE, RISING_ROUNDS] = [20, 6];
const STEPS_PER_OPTION = 4;
const STEPS_PER_PRICED_OPTION = 35;
const ROUNDING_ERROR = 1e-6;

class Ceiling {
  constructor(model, weight, budget) {
    const { seatCount } = model;
    this.model = model;
    this.budget = budget;
    this.weight = weight.map((value, job) => (model.fillable[job] ? value : 0));
    /** The options on every shift's dearest route, at the prices last tried. */
    this.dearestOptions = [];
    this.options = new Int32Array(seatCount);
    this.seats = new Int32Array(seatCount);
    this.value = new Float64Array(seatCount);
    this.bestSoFar = new Float64Array(seatCount);
    this.previous = new Int32Array(seatCount);
  }

  /** A longest path over all of the shift's options, not only its shortlist. */
  dearestRoute(shift, prices) {
    const { model, seats, value, bestSoFar, previous } = this;
    let count = 0;
    let dearest = 0;
    let last = -1;
    for (let option = model.firstOption[shift]; option < model.firstOption[shift + 1]; option++) {
      const seat = model.seatOf[option];
      if (prices[seat] <= 0) continue;
      let best = 0;
      previous[count] = -1;
      let from = countEndedBy(model.end, seats, model.start[seat], count) - 1;
      for (; from >= 0 && bestSoFar[from] > best; from -= 1) {
        if (value[from] <= best || !canFollow(model, seats[from], seat)) continue;
        best = value[from];
        previous[count] = from;
      }
      seats[count] = seat;
      this.options[count] = option;
      value[count] = best + prices[seat];
      if (value[count] > dearest) {
        dearest = value[count];
        last = count;
      }
      bestSoFar[count++] = dearest;
    }
    for (let stop = last; stop >= 0; stop = previous[stop])
      this.dearestOptions.push(this.options[stop]);
    this.budget.spend(
      50 + STEPS_PER_OPTION * model.optionsOfShift[shift].length + STEPS_PER_PRICED_OPTION * count,
    );
    return dearest;
  }

  at(prices) {
    const { jobSeats, shiftCount } = this.model;
    let total = 0;
    this.dearestOptions = [];
    for (let shift = 0; shift < shiftCount; shift += 1) total += this.dearestRoute(shift, prices);
    for (let job = 0; job < jobSeats.length; job += 1)
      total += Math.max(0, this.weight[job] - sumOver(jobSeats[job], prices));
    this.budget.spend(60 * prices.length);
    return total;
  }

  /** Nothing is gained by a job's seats together costing more than it is worth. */
  keepInRange(prices) {
    this.model.jobSeats.forEach((seats, job) => {
      const total = sumOver(seats, prices);
      if (total > this.weight[job])
        for (const seat of seats) prices[seat] *= this.weight[job] / total;
    });
    return prices;
  }
}

const sumOver = (seats, values) => {
  let sum = 0;
  for (let index = 0; index < seats.length; index += 1) sum += values[seats[index]];
  return sum;
};

/**
 * The most weight that any plan can fill. The prices come from a market in which travel costs
 * nothing. `reached` is the weight of a known plan: nothing lower can be proven, so it ends the search.
 */
export const findCeiling = (model, { weight, reached, seed = 1, work, report }) => {
  const budget = new Budget(work, report);
  const random = seededRandom(seed);
  const ceiling = new Ceiling(model, weight, budget);
  let lowest = ceiling.at(new Float64Array(model.seatCount));
  const isProven = () => Math.floor(lowest + ROUNDING_ERROR) <= reached;
  if (isProven()) return reached;

  const market = new Market(model, {
    worth: worthOf(weight),
    temperature: Infinity,
    selfAwareness: 0,
    budget,
    random,
  });
  const typical = medianOf(weight);
  const spent = budget.phase(1);
  openOnShortlist(market, guessPromise(model, random));
  let stakes = FIRST_STAKES;
  for (let stage = 1, progress = 0; progress < 1 && !isProven(); stage += 1) {
    progress = Math.max(spent(), stage / MOST_STAGES);
    const target = FIRST_STAKES * (LAST_STAKES / FIRST_STAKES) ** Math.min(1, 1.3 * progress);
    const rise = (target / stakes) ** (1 / RISING_ROUNDS);
    for (let round = 0; round < ROUNDS_PER_STAGE; round += 1)
      market.trade(round < RISING_ROUNDS ? (stakes *= rise) : stakes);

    const prices = market.demand.map((bids) =>
      Math.max(0, (typical * -Math.log(Math.max(bids, Number.MIN_VALUE))) / stakes),
    );
    const proven = ceiling.at(ceiling.keepInRange(prices));
    if (proven < lowest) lowest = proven;
    // The dearest routes show which options the market was missing.
    const promise = estimatePromise(market);
    for (const option of ceiling.dearestOptions) promise[option] = 1;
    openOnShortlist(market, promise);
  }
  return Math.floor(lowest + ROUNDING_ERROR);
};
