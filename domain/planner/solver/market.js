// Prices the seats. Each shift in turn weighs all of its routes at the going prices, and bids for
// each seat by how much better its day is with that seat than without. To one shift, a seat appeals
// as little as the others bid for it. This is belief propagation; docs/planner.md has the method.
import { RouteGraph } from './routeGraph.js';

const MOMENTUM = 0.6;
const MAX_LEAP = 2;
const MAX_LOYALTY = 1e8;
const OPENING_BID = 0.01;
const LEAST_BID = 1e-150;
// Above this much demand a seat is easy to fill, and its price does not rise with the stakes.
const AMPLE_DEMAND = 1 / 20;
const STEPS = { perArc: 1.5, perOption: 25, perSeat: 60, perGraph: 150 };
const STEPS_TO_BUILD = { perArc: 5, perOption: 150, perGraph: 4000 };

const stepsFor = ({ arcs, seats }, { perArc, perOption, perGraph }) =>
  perArc * arcs.length + perOption * seats.length + perGraph;

const MAX_WORTH = 8;

export const medianOf = (values) => values.slice().sort()[values.length >> 1];

/** Typed weights as multiples of a typical one, within what the market's arithmetic can hold. */
export const worthOf = (weight) => {
  const typical = medianOf(weight);
  return weight.map((value) => Math.min(MAX_WORTH, value / typical));
};

export class Market {
  /**
   * `worth` is each job's, with 1 for a typical one. `temperature` is the travel, in minutes, that
   * divides a route's odds by e. `selfAwareness` is the share of its own bid that a shift sees through.
   */
  constructor(model, { worth, temperature, selfAwareness, budget, random }) {
    const { optionCount, seatCount, longestTrip } = model;
    Object.assign(this, { model, worth, selfAwareness, budget, random });
    this.climate = {
      temperature,
      tripOdds: new Float32Array(longestTrip + 1).map((_, trip) => Math.exp(-trip / temperature)),
    };
    this.graphs = [];
    /** What each option bids when it joins a graph. */
    this.openingBid = new Float64Array(optionCount).fill(OPENING_BID);
    this.demand = new Float64Array(seatCount);
    this.lastDemand = new Float64Array(seatCount);
    this.leap = new Float64Array(seatCount);
    /** The odds of leaving each seat empty. */
    this.reserve = new Float64Array(seatCount);
    this.room = new Float64Array(seatCount);
    this.stakes = 0;
  }

  /** `shortlists` has each shift's options in order of time. Those that stay keep their state. */
  open(shortlists) {
    const { model, climate, random } = this;
    this.graphs = shortlists.map((options, shift) => {
      const graph = new RouteGraph(model, options, climate);
      const old = this.graphs[shift];
      for (let index = 0, kept = 0; index < options.length; index += 1) {
        const option = options[index];
        while (old && kept < old.options.length && old.options[kept] < option) kept += 1;
        if (old && old.options[kept] === option) {
          graph.bid[index] = old.bid[kept];
          graph.loyalty[index] = old.loyalty[kept];
          graph.belief[index] = old.belief[kept];
        } else {
          // The noise tells alike providers and alike seats apart.
          graph.bid[index] = this.openingBid[option];
          graph.loyalty[index] = Math.exp(
            0.1 * random() - model.penalty[option] / climate.temperature,
          );
        }
      }
      this.budget.spend(stepsFor(graph, STEPS_TO_BUILD));
      return graph;
    });
  }

  sumBids() {
    const { demand } = this;
    demand.fill(0);
    for (const { seats, bid } of this.graphs)
      for (let index = 0; index < seats.length; index += 1) demand[seats[index]] += bid[index];
  }

  /** A team's seat is worth only as much as its other seats are likely to be taken. */
  setReserves(stakes) {
    const { reserve, demand, worth } = this;
    const { jobOf, jobSeats } = this.model;
    for (let seat = 0; seat < reserve.length; seat += 1) {
      const team = jobSeats[jobOf[seat]];
      let exponent = -stakes * worth[jobOf[seat]];
      for (let index = 0; index < team.length; index += 1)
        if (team[index] !== seat) exponent -= Math.log(demand[team[index]] + LEAST_BID);
      reserve[seat] = Math.exp(Math.min(exponent, 50)) + LEAST_BID;
    }
  }

  /** Prices creep, so each is carried on the way it was moving, and raised along with the stakes. */
  anticipate(stakes) {
    const { demand, lastDemand, leap, reserve } = this;
    const growth = this.stakes ? stakes / this.stakes - 1 : 0;
    for (let seat = 0; seat < demand.length; seat += 1) {
      const trend = lastDemand[seat] > 0 ? (demand[seat] / lastDemand[seat]) ** MOMENTUM : 1;
      const scarcity = Math.min(1, demand[seat] / AMPLE_DEMAND + reserve[seat]);
      const rise = growth ? scarcity ** growth : 1;
      leap[seat] = rise * Math.min(MAX_LEAP, Math.max(1 / MAX_LEAP, trend));
      lastDemand[seat] = demand[seat] * rise;
      demand[seat] *= leap[seat];
    }
  }

  placeBids(graph, commitment) {
    const { demand, reserve, leap, selfAwareness } = this;
    const { seats, appeal, reaching, leaving, bid, loyalty, belief } = graph;
    for (let index = 0; index < seats.length; index += 1) {
      const seat = seats[index];
      bid[index] *= leap[seat];
      const rivals = Math.max(0, demand[seat] - bid[index]) + (1 - selfAwareness) * bid[index];
      appeal[index] = loyalty[index] / (reserve[seat] + rivals);
    }
    graph.sumRoutes(this.room);
    const scale = 1 / graph.total;
    for (let index = 0; index < seats.length; index += 1) {
      const odds = reaching[index] * scale * leaving[index];
      const likelihood = odds * appeal[index];
      const offer = (odds * loyalty[index]) / (1 - selfAwareness * likelihood) + LEAST_BID;
      demand[seats[index]] += offer - bid[index];
      bid[index] = offer;
      belief[index] = likelihood;
      loyalty[index] = Math.min(MAX_LOYALTY, loyalty[index] * (1 + commitment * likelihood));
    }
    this.budget.spend(stepsFor(graph, STEPS));
  }

  /**
   * One round of bids. `stakes` is what filling a job of worth 1 adds to the log of a plan's odds.
   * `commitment` makes each shift fonder of the options that it already leans to.
   */
  trade(stakes, commitment = 0) {
    this.sumBids();
    this.anticipate(stakes);
    this.setReserves(stakes);
    this.stakes = stakes;
    this.budget.spend(STEPS.perSeat * this.demand.length);
    for (const graph of this.graphs) this.placeBids(graph, commitment);
  }

  /** How much each seat appeals to a shift that is not bidding for it. */
  appeals() {
    return this.demand.map((bids, seat) => 1 / (this.reserve[seat] + Math.max(0, bids)));
  }
}
