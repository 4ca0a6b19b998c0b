// Lays a planning problem out in typed arrays.
//
//   job      filled whole or not at all; has a weight and one or more seats
//   seat     one provider's place on a job, at a fixed time and site
//   shift    a stretch of one provider's time, between two fixed places
//   option   a seat that a shift may take
//
// A list of lists is one flat array and a `first` array: list n is `first[n]` up to `first[n + 1]`.

const MAX_TRIP_MINUTES = 0xffff;

export const offsetsOf = (lengths) => {
  const first = new Int32Array(lengths.length + 1);
  for (let index = 0; index < lengths.length; index += 1)
    first[index + 1] = first[index] + lengths[index];
  return first;
};

const layOutTrips = (sites, minutesBetween) => {
  const trips = new Uint16Array(sites.length ** 2);
  let longestTrip = 0;
  for (let from = 0; from < sites.length; from += 1) {
    for (let to = 0; to <= from; to += 1) {
      const minutes = Math.min(MAX_TRIP_MINUTES, minutesBetween(sites[from], sites[to]));
      trips[from * sites.length + to] = trips[to * sites.length + from] = minutes;
      if (minutes > longestTrip) longestTrip = minutes;
    }
  }
  return { trips, longestTrip, siteCount: sites.length };
};

const layOutSeats = ({ seats, weights, sites }) => {
  const jobSeats = weights.map(() => []);
  seats.forEach(({ job }, seat) => jobSeats[job].push(seat));
  return {
    seatCount: seats.length,
    start: Float64Array.from(seats, ({ start }) => start),
    end: Float64Array.from(seats, ({ end }) => end),
    site: Int32Array.from(seats, ({ site }) => site),
    onSite: Uint8Array.from(seats, ({ site }) => sites[site] !== null),
    series: Int32Array.from(seats, ({ series }) => series ?? -1),
    jobOf: Int32Array.from(seats, ({ job }) => job),
    jobSeats,
    weight: Float64Array.from(weights),
  };
};

/** Each shift's options are in order of their end, so a route only ever runs forward through them. */
const layOutOptions = ({ seats, shifts, sites, minutesBetween }) => {
  const firstOption = offsetsOf(shifts.map((shift) => shift.seats.length));
  const count = firstOption[shifts.length];
  const [seatOf, shiftOf] = [new Int32Array(count), new Int32Array(count)];
  const [outward, homeward, penalty] = [0, 0, 0].map(() => new Float32Array(count));

  const byEnd = seats.map((_, seat) => seat).sort((a, b) => seats[a].end - seats[b].end);
  const rank = new Int32Array(seats.length);
  byEnd.forEach((seat, position) => (rank[seat] = position));
  const penaltyOfSeat = new Float32Array(seats.length);

  shifts.forEach(({ from, to, seats: own, penalties }, shift) => {
    const ranks = new Int32Array(own.length);
    for (let index = 0; index < own.length; index += 1) {
      ranks[index] = rank[own[index]];
      penaltyOfSeat[own[index]] = penalties?.[index] ?? 0;
    }
    ranks.sort();
    // Between two places the provider travels anyway; only the detour is the plan's doing.
    const direct = from === to ? 0 : minutesBetween(from, to);
    for (let index = 0; index < own.length; index += 1) {
      const option = firstOption[shift] + index;
      const seat = byEnd[ranks[index]];
      const place = sites[seats[seat].site];
      seatOf[option] = seat;
      shiftOf[option] = shift;
      outward[option] = minutesBetween(from, place);
      homeward[option] =
        from === to ? outward[option] : minutesBetween(place, to) - (place ? direct : 0);
      penalty[option] = penaltyOfSeat[seat];
    }
  });
  return { optionCount: count, firstOption, seatOf, shiftOf, outward, homeward, penalty };
};

const indexBySeat = ({ seatOf }, seatCount) => {
  const counts = new Int32Array(seatCount);
  for (let option = 0; option < seatOf.length; option += 1) counts[seatOf[option]] += 1;
  const first = offsetsOf(counts);
  const all = new Int32Array(seatOf.length);
  const next = first.slice();
  for (let option = 0; option < seatOf.length; option += 1) all[next[seatOf[option]]++] = option;
  return Array.from(counts, (_, seat) => all.subarray(first[seat], first[seat + 1]));
};

const indexByShift = ({ firstOption, optionCount }) => {
  const all = new Int32Array(optionCount);
  for (let option = 0; option < optionCount; option += 1) all[option] = option;
  return Array.from(firstOption.subarray(1), (last, shift) =>
    all.subarray(firstOption[shift], last),
  );
};

/** Whether a job could be filled were it the only one: seats that start together need a shift each. */
const canBeFilled = (seats, { start }, { shiftOf }, optionsOfSeat) => {
  const shifts = new Set();
  for (const seat of seats) {
    if (!optionsOfSeat[seat].length) return false;
    for (const option of optionsOfSeat[seat].subarray(0, seats.length)) shifts.add(shiftOf[option]);
  }
  return shifts.size >= seats.length || seats.some((seat) => start[seat] !== start[seats[0]]);
};

/**
 * `problem` has:
 *   weights          a whole number for each job, in the order of booking
 *   seats            {job, start, end, site, series?}: minutes, and numbers from 0
 *   sites            places; null stands for remote work
 *   shifts           {provider, from, to, seats, penalties?}: a penalty for each seat, in minutes
 *   minutesBetween   the whole minutes between two places, the same both ways
 *   bookedMinutes    the work that each provider already has
 *   spreadCost       minutes of travel that a squared minute of one provider's work is worth
 *   handoverCost     minutes of travel that each further provider on a series is worth
 */
export const buildModel = (problem) => {
  const options = layOutOptions(problem);
  const seats = layOutSeats(problem);
  const optionsOfSeat = indexBySeat(options, seats.seatCount);
  return {
    ...seats,
    ...options,
    fillable: seats.jobSeats.map((team) => canBeFilled(team, seats, options, optionsOfSeat)),
    optionsOfSeat,
    optionsOfShift: indexByShift(options),
    shiftCount: problem.shifts.length,
    providerOf: Int32Array.from(problem.shifts, ({ provider }) => provider),
    bookedMinutes: Float64Array.from(problem.bookedMinutes),
    spreadCost: problem.spreadCost ?? 0,
    handoverCost: problem.handoverCost ?? 0,
    ...layOutTrips(problem.sites, problem.minutesBetween),
  };
};

export const tripBetween = ({ trips, site, siteCount }, from, to) =>
  trips[site[from] * siteCount + site[to]];

/** Whether one provider can finish the seat `from` and reach the seat `to` in time. */
export const canFollow = (model, from, to) =>
  model.end[from] <= model.start[to] &&
  model.end[from] + tripBetween(model, from, to) <= model.start[to];

/** The most that one shift's route can add up to, were travel instant. `valueOf` takes a seat. */
export const richestRoute = ({ firstOption, seatOf, start, end }, shift, valueOf) => {
  const seats = seatOf.subarray(firstOption[shift], firstOption[shift + 1]);
  const best = new Float64Array(seats.length + 1);
  for (let index = 0; index < seats.length; index += 1) {
    const before = countEndedBy(end, seats, start[seats[index]]);
    best[index + 1] = Math.max(best[index], best[before] + valueOf(seats[index]));
  }
  return best[seats.length];
};

/** How many of `seats`, which are in order of their end, have ended by `time`. */
export const countEndedBy = (end, seats, time, length = seats.length) => {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (end[seats[middle]] <= time) low = middle + 1;
    else high = middle;
  }
  return low;
};
