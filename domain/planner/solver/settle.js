// Runs the market from vague to decided, and reads a first plan off it.
import { Draft, NONE } from './draft.js';
import { Market, worthOf } from './market.js';
import {
  estimatePromise,
  guessPromise,
  keepMarked,
  markShortlist,
  openOnShortlist,
} from './shortlist.js';

// At 1 this is exact belief propagation, which commits too early on crowded days.
const SELF_AWARENESS = 0.8;
// In the end a typical job is worth this much travel, in minutes.
const JOB_MINUTES = 1000;
const FIRST_STAKES = 12;
const FULL_COMMITMENT = 25;
const [FEWEST_ROUNDS, MOST_ROUNDS] = [60, 200];
// A market that is this far behind its budget keeps the shortlists that it has.
const LATE = 0.25;
const LAST_CALL = 0.9;
// These are shares of the way through.
const HIGHEST_STAKES_AT = 0.5;
const COMMIT_FROM = 0.3;
const RESHORTLIST_AT = [0.1, 0.25, 0.45];
const PRUNE_AT = [0.65, 0.75, 0.85];
const UNLIKELY = 1e-4;
const CHOICES = { perSeat: 16, perShift: 30 };

const stakesAt = (progress, highest) =>
  FIRST_STAKES * (highest / FIRST_STAKES) ** Math.min(1, progress / HIGHEST_STAKES_AT);

const commitmentBy = (progress) =>
  FULL_COMMITMENT * (Math.max(0, progress - COMMIT_FROM) / (1 - COMMIT_FROM)) ** 3;

const likelyOptions = ({ options, belief }) =>
  options.filter((_, index) => belief[index] > UNLIKELY);

/** Gives out the seats, surest belief first. */
const draftFrom = ({ model, graphs }) => {
  const draft = new Draft(model);
  const surestFirst = graphs
    .flatMap(({ options, belief }) => Array.from(options, (option, at) => [option, belief[at]]))
    .sort((a, b) => b[1] - a[1]);
  for (const [option] of surestFirst) {
    const seat = model.seatOf[option];
    if (draft.holder[seat] === NONE && draft.blockerOf(seat, model.shiftOf[option]) === NONE)
      draft.add(option);
  }
  for (const job of model.weight.keys()) if (!draft.isFilled(job)) draft.removeJob(job);
  draft.commit();
  return draft;
};

/** Returns a plan, and for each seat the options that are worth trying when improving it. */
export const settle = (model, { temperature, budget, random, until }) => {
  const market = new Market(model, {
    worth: worthOf(model.weight),
    temperature,
    selfAwareness: SELF_AWARENESS,
    budget,
    random,
  });
  let promise = guessPromise(model, random);
  openOnShortlist(market, promise);

  const spent = budget.phase(until);
  for (let round = 1, before = 0; before < 1; round += 1) {
    // Prices need their rounds more than the later steps need their time.
    const furthest = budget.used < LAST_CALL ? before + 1 / FEWEST_ROUNDS : 1;
    const progress = Math.min(furthest, Math.max(spent(), round / MOST_ROUNDS));
    const passes = (marks) =>
      progress < 1 && marks.some((mark) => before < mark && mark <= progress);
    market.trade(
      stakesAt(progress, JOB_MINUTES / temperature),
      Math.min(1, commitmentBy(progress) - commitmentBy(before)),
    );
    if (passes(RESHORTLIST_AT) && spent() - progress < LATE)
      openOnShortlist(market, (promise = estimatePromise(market)));
    else if (passes(PRUNE_AT)) market.open(market.graphs.map(likelyOptions));
    before = progress;
  }

  const draft = draftFrom(market);
  const marks = markShortlist(model, promise, CHOICES);
  for (const option of draft.holder) if (option !== NONE) marks[option] = 1;
  return { draft, choices: keepMarked(model.optionsOfSeat, marks) };
};
