// A plan in the making: each shift's route, what it all costs, and a journal to undo changes from.
import { offsetsOf, richestRoute, tripBetween } from './model.js';

export const NONE = -1;
export const SEVERAL = -2;

export class Draft {
  constructor(model) {
    this.model = model;
    /** The option that holds each seat, or NONE. */
    this.holder = new Int32Array(model.seatCount).fill(NONE);
    this.routeLength = new Int32Array(model.shiftCount);
    this.firstStop = offsetsOf(
      this.routeLength.map((_, shift) => richestRoute(model, shift, () => 1)),
    );
    /** The seats on each route, in order of time. */
    this.stops = new Int32Array(this.firstStop[model.shiftCount]);
    this.emptySeats = Int32Array.from(model.jobSeats, (seats) => seats.length);
    this.minutesWorked = model.bookedMinutes.slice();
    this.seriesDates = new Map();
    /** The weight of the jobs whose seats are all held. */
    this.filled = 0;
    /** Travel and penalties, in minutes. */
    this.cost = 0;
    this.journal = [];
  }

  /**
   * What keeps a shift from taking a seat: NONE, one other seat, or SEVERAL. Every stop is checked,
   * not only the neighbours, so that a route still works when any of its offers is declined.
   */
  blockerOf(seat, shift) {
    const { stops } = this;
    const { start, end, site, trips, siteCount } = this.model;
    const row = site[seat] * siteCount;
    const last = this.firstStop[shift] + this.routeLength[shift];
    let clashes = 0;
    let blocker = 0;
    // The hottest loop. Clashes are unpredictable, so they are counted by arithmetic, not branches.
    for (let stop = this.firstStop[shift]; stop < last; stop += 1) {
      const other = stops[stop];
      const trip = trips[row + site[other]];
      const clash = +(end[other] + trip > start[seat]) & +(end[seat] + trip > start[other]);
      clashes += clash;
      blocker |= other & -clash;
    }
    if (clashes > 1) return SEVERAL;
    return clashes === 1 ? blocker : NONE;
  }

  /** Where a seat goes, or is, among the stops. */
  stopFor(shift, seat) {
    const { start } = this.model;
    const last = this.firstStop[shift] + this.routeLength[shift];
    let stop = this.firstStop[shift];
    while (stop < last && start[this.stops[stop]] < start[seat]) stop += 1;
    return stop;
  }

  /** The nearest on-site stop of a shift from `stop` on, going by `step`; or NONE. */
  onSiteFrom(shift, stop, step) {
    const first = this.firstStop[shift];
    for (let at = stop; at >= first && at < first + this.routeLength[shift]; at += step)
      if (this.model.onSite[this.stops[at]]) return this.stops[at];
    return NONE;
  }

  detourFor(option) {
    const { model, holder } = this;
    const seat = model.seatOf[option];
    if (!model.onSite[seat]) return 0;
    const shift = model.shiftOf[option];
    const stop = this.stopFor(shift, seat);
    const before = this.onSiteFrom(shift, stop - 1, -1);
    const after = this.onSiteFrom(shift, stop, 1);
    const there = before === NONE ? model.outward[option] : tripBetween(model, before, seat);
    const onward = after === NONE ? model.homeward[option] : tripBetween(model, seat, after);
    if (before === NONE)
      return there + onward - (after === NONE ? 0 : model.outward[holder[after]]);
    if (after === NONE) return there + onward - model.homeward[holder[before]];
    return there + onward - tripBetween(model, before, after);
  }

  seriesKey(option) {
    const { series, seatOf, providerOf, shiftOf, shiftCount } = this.model;
    return series[seatOf[option]] * shiftCount + providerOf[shiftOf[option]];
  }

  /** What adding an option that nothing blocks would cost. */
  costOf(option) {
    const { model } = this;
    const seat = model.seatOf[option];
    const minutes = model.end[seat] - model.start[seat];
    const worked = this.minutesWorked[model.providerOf[model.shiftOf[option]]];
    // The sum of squared workloads is least when work is spread evenly.
    const spread = model.spreadCost * minutes * (2 * worked + minutes);
    const isNewFace = model.series[seat] !== NONE && !this.seriesDates.get(this.seriesKey(option));
    return (
      this.detourFor(option) + model.penalty[option] + spread + (isNewFace ? model.handoverCost : 0)
    );
  }

  /** Counts an option in (1) or out (-1) of the tallies. */
  tally(option, change) {
    const { model, emptySeats, seriesDates } = this;
    const seat = model.seatOf[option];
    const job = model.jobOf[seat];
    if (emptySeats[job] === 0) this.filled -= model.weight[job];
    emptySeats[job] -= change;
    if (emptySeats[job] === 0) this.filled += model.weight[job];
    this.routeLength[model.shiftOf[option]] += change;
    this.minutesWorked[model.providerOf[model.shiftOf[option]]] +=
      change * (model.end[seat] - model.start[seat]);
    if (model.series[seat] === NONE) return;
    const key = this.seriesKey(option);
    seriesDates.set(key, (seriesDates.get(key) ?? 0) + change);
  }

  add(option) {
    const { stops } = this;
    const seat = this.model.seatOf[option];
    const shift = this.model.shiftOf[option];
    this.cost += this.costOf(option);
    const place = this.stopFor(shift, seat);
    for (let stop = this.firstStop[shift] + this.routeLength[shift]; stop > place; stop -= 1)
      stops[stop] = stops[stop - 1];
    stops[place] = seat;
    this.holder[seat] = option;
    this.tally(option, 1);
    this.journal.push(option);
  }

  remove(seat) {
    const { stops } = this;
    const option = this.holder[seat];
    const shift = this.model.shiftOf[option];
    const last = this.firstStop[shift] + this.routeLength[shift] - 1;
    for (let stop = this.stopFor(shift, seat); stop < last; stop += 1)
      stops[stop] = stops[stop + 1];
    this.holder[seat] = NONE;
    this.tally(option, -1);
    this.cost -= this.costOf(option);
    this.journal.push(option);
  }

  removeJob(job) {
    for (const seat of this.model.jobSeats[job]) if (this.holder[seat] !== NONE) this.remove(seat);
  }

  isFilled(job) {
    return this.emptySeats[job] === 0;
  }

  /** Whether all that can be filled is, at no cost, so that there is nothing left to search for. */
  isPerfect() {
    return this.cost === 0 && this.model.fillable.every((can, job) => !can || this.isFilled(job));
  }

  /** Takes back every change made since the journal had this length. */
  undoTo(length) {
    const { journal } = this;
    while (journal.length > length) {
      const option = journal.pop();
      const seat = this.model.seatOf[option];
      if (this.holder[seat] === option) this.remove(seat);
      else this.add(option);
      journal.pop();
    }
  }

  commit() {
    this.journal.length = 0;
  }

  /** The shift that holds each seat, or NONE. */
  shiftOfSeats() {
    return this.holder.map((option) => (option === NONE ? NONE : this.model.shiftOf[option]));
  }
}
