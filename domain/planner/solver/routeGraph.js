// Every route that one shift can make from its shortlisted options, summed without listing them.
// A route's odds are the product of its seats' appeal and of exp(-minutes / temperature) for each
// trip, so one pass forward and one back give the odds of all the routes through each option.
import { countEndedBy, offsetsOf } from './model.js';

// Far enough below a double's limit that products of the sums stay finite too.
const MAX_ODDS = 1e290;
const MOST_TRIES = 40;

export class RouteGraph {
  /** `options` are in order of their end. `tripOdds` is indexed by minutes. */
  constructor(model, options, { temperature, tripOdds }) {
    const { seatOf, start, end, site, trips, siteCount } = model;
    const size = options.length;
    const seats = options.map((option) => seatOf[option]);
    this.options = options;
    this.seats = seats;
    const numbers = new Float64Array(8 * size);
    const column = (index) => numbers.subarray(index * size, (index + 1) * size);
    this.outward = column(0);
    this.homeward = column(1);
    /** The odds of all the ways to reach each option, to go on from it, and of all routes. */
    this.reaching = column(2);
    this.leaving = column(3);
    this.total = 1;
    /** The market's state for each option. `belief` is how likely it is to be on the route. */
    this.appeal = column(4);
    this.bid = column(5);
    this.loyalty = column(6);
    this.belief = column(7);

    // The options that end before another starts are a prefix, so its arcs need no index.
    this.firstArc = offsetsOf(seats.map((seat) => countEndedBy(end, seats, start[seat])));
    this.arcs = new Float32Array(this.firstArc[size]);
    for (let to = 0; to < size; to += 1) {
      this.outward[to] = Math.exp(-model.outward[options[to]] / temperature);
      this.homeward[to] = Math.exp(-model.homeward[options[to]] / temperature);
      const row = site[seats[to]] * siteCount;
      const begins = start[seats[to]];
      for (let arc = this.firstArc[to], from = 0; arc < this.firstArc[to + 1]; arc++, from++) {
        const minutes = trips[row + site[seats[from]]];
        if (end[seats[from]] + minutes <= begins) this.arcs[arc] = tripOdds[minutes];
      }
    }
  }

  /** Fills `reaching`, `leaving` and `total` from `appeal`. `through` is room to work in. */
  sumRoutes(through) {
    // A very long route of sought-after seats would overflow, so that shift judges more coarsely.
    for (let tries = 0; !(this.sumForward(through) < MAX_ODDS) && tries < MOST_TRIES; tries += 1)
      this.appeal.forEach((odds, index) => (this.appeal[index] = Math.min(odds, odds ** 0.9)));
    this.sumBackward();
  }

  sumForward(through) {
    const { firstArc, arcs, appeal, reaching, leaving, outward, homeward } = this;
    let total = 1;
    for (let to = 0; to < appeal.length; to += 1) {
      const first = firstArc[to];
      const count = firstArc[to + 1] - first;
      let odds = outward[to];
      for (let from = 0; from < count; from += 1) odds += through[from] * arcs[first + from];
      reaching[to] = odds;
      through[to] = odds * appeal[to];
      total += through[to] * homeward[to];
      leaving[to] = homeward[to];
    }
    this.total = total;
    return total;
  }

  sumBackward() {
    const { firstArc, arcs, appeal, leaving } = this;
    for (let to = appeal.length - 1; to > 0; to -= 1) {
      const first = firstArc[to];
      const count = firstArc[to + 1] - first;
      const onward = leaving[to] * appeal[to];
      for (let from = 0; from < count; from += 1) leaving[from] += onward * arcs[first + from];
    }
  }
}
