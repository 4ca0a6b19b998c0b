// Keeps each seat's and each shift's most promising options, since a graph grows with their square.

/** Marks the `count` of `options` with the highest score. */
const markBest = (options, score, count, marks) => {
  if (options.length <= count) return options.forEach((option) => (marks[option] = 1));
  // The best so far, in falling order. Most options fail the first comparison.
  const best = new Int32Array(count);
  let size = 0;
  for (let index = 0; index < options.length; index += 1) {
    const value = score[options[index]];
    if (size === count && value <= score[best[count - 1]]) continue;
    let place = size < count ? size++ : count - 1;
    for (; place > 0 && score[best[place - 1]] < value; place -= 1) best[place] = best[place - 1];
    best[place] = options[index];
  }
  best.forEach((option) => (marks[option] = 1));
};

/** A mark for each option that is among the best of its seat or of its shift. */
export const markShortlist = (model, score, { perSeat, perShift }) => {
  const marks = new Uint8Array(model.optionCount);
  for (const options of model.optionsOfSeat) markBest(options, score, perSeat, marks);
  for (const options of model.optionsOfShift) markBest(options, score, perShift, marks);
  model.optionsOfSeat.forEach((options, seat) => {
    if (!model.fillable[model.jobOf[seat]]) options.forEach((option) => (marks[option] = 0));
  });
  return marks;
};

export const keepMarked = (lists, marks) =>
  lists.map((options) => {
    const kept = [];
    for (let index = 0; index < options.length; index += 1)
      if (marks[options[index]]) kept.push(options[index]);
    return Int32Array.from(kept);
  });

const NEAR_MINUTES = 15;

/** Before there are prices: near home, and from a provider who has little else to choose from. */
export const guessPromise = (model, random) => {
  const { outward, penalty, optionsOfShift, shiftOf } = model;
  return outward.map(
    (minutes, option) =>
      ((random() + 0.5) * Math.exp(-(minutes + penalty[option]) / NEAR_MINUTES)) /
      optionsOfShift[shiftOf[option]].length,
  );
};

// Only options this likely are tried as an outsider's neighbours.
const LIKELY = 0.01;
// An option outside the graph has only an estimate, so it must look far better to displace one inside.
const NEWCOMER = 0.01;
// How many of a shift's other options are weighed each time.
const SAMPLE = 250;
// Tells an option that is in the graph, however unlikely, from one that is not.
const LISTED = 1e-30;

/** The odds of a shift's routes through each of `outsiders`, were it added with an appeal of 1. */
const oddsOfJoining = ({ model, climate }, graph, outsiders) => {
  const { seatOf, start, end, site, trips, siteCount, outward, homeward } = model;
  const { tripOdds, temperature } = climate;
  const seats = outsiders.map((option) => seatOf[option]);
  const before = new Float64Array(seats.length);
  const after = new Float64Array(seats.length);
  for (let index = 0; index < seats.length; index += 1) {
    before[index] = Math.exp(-outward[outsiders[index]] / temperature);
    after[index] = Math.exp(-homeward[outsiders[index]] / temperature);
  }
  for (let stop = 0; stop < graph.seats.length; stop += 1) {
    if (graph.belief[stop] < LIKELY) continue;
    const other = graph.seats[stop];
    const row = site[other] * siteCount;
    const upTo = graph.reaching[stop] * graph.appeal[stop];
    const onFrom = graph.leaving[stop] * graph.appeal[stop];
    for (let index = 0; index < seats.length; index += 1) {
      const seat = seats[index];
      const trip = trips[row + site[seat]];
      before[index] += upTo * tripOdds[trip] * +(end[other] + trip <= start[seat]);
      after[index] += onFrom * tripOdds[trip] * +(end[seat] + trip <= start[other]);
    }
  }
  for (let index = 0; index < seats.length; index += 1) before[index] *= after[index] / graph.total;
  return before;
};

/** At the going prices: how likely each option is, or would be if it joined its shift's graph. */
export const estimatePromise = (market) => {
  const { model, demand, random, climate } = market;
  const appeals = market.appeals();
  const promise = new Float32Array(model.optionCount);
  const outsiders = new Int32Array(model.seatCount);

  market.graphs.forEach((graph, shift) => {
    graph.options.forEach((option, index) => (promise[option] = graph.belief[index] + LISTED));
    const all = model.optionsOfShift[shift];
    let count = 0;
    for (let index = 0; index < all.length; index += 1)
      if (!promise[all[index]] && random() * all.length < SAMPLE) outsiders[count++] = all[index];
    const odds = oddsOfJoining(market, graph, outsiders.subarray(0, count));
    for (let index = 0; index < count; index += 1) {
      const option = outsiders[index];
      const seat = model.seatOf[option];
      const bid = odds[index] * Math.exp(-model.penalty[option] / climate.temperature);
      // Chance keeps every seat from turning to the same few idle providers.
      promise[option] = (Math.min(1, bid * appeals[seat]) * NEWCOMER) / (random() + 0.05);
      market.openingBid[option] = Math.min(bid, Math.max(0, demand[seat]) / 5);
    }
    market.budget.spend(all.length * 15 + count * (80 + 2 * graph.seats.length));
  });
  return promise;
};

const LONGEST_SHORTLIST = 24;
const LARGEST_USUAL_GRAPH = 100;
const ARCS = 2e6;

/** As long as the graphs can afford, were the options spread evenly over the shifts. */
const shortlistLengths = ({ seatCount, shiftCount }) => {
  const perGraph = Math.min(LARGEST_USUAL_GRAPH, Math.sqrt((2 * ARCS) / shiftCount));
  const affordable = Math.round((perGraph * shiftCount) / seatCount);
  const perSeat = Math.min(LONGEST_SHORTLIST, Math.max(4, affordable));
  return { perSeat, perShift: Math.round(2.5 * perSeat) };
};

export const openOnShortlist = (market, promise) => {
  const { model, budget } = market;
  market.open(
    keepMarked(model.optionsOfShift, markShortlist(model, promise, shortlistLengths(model))),
  );
  budget.spend(50 * model.optionCount);
};
