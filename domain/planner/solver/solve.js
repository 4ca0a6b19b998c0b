// The search for a plan, step by step. docs/planner.md explains the method.
import { Budget } from './budget.js';
import { ChainFinder, fillOpenJobs } from './chains.js';
import { firstCome } from './firstCome.js';
import { improve } from './improve.js';
import { seededRandom } from './random.js';
import { settle } from './settle.js';

// A cold market finds shorter routes, and a warm one fills a crowded day a little better.
const TEMPERATURES = [6, 22, 12, 30];
const SHARE_FOR_MARKETS = 0.7;
// How long each market's plan is improved before they are compared, against the market's own time.
const FIRST_IMPROVEMENT = 0.25;
// A market can hurry, but not by more than this.
const LEAST_TIME_TO_TRY = 0.6;
const LAST_CHAINS = 10;

const isBetter = (a, b) => a.filled > b.filled || (a.filled === b.filled && a.cost < b.cost);

/** Runs as many markets as the budget has room for, and keeps the best outcome. */
const bestOfMarkets = (model, { budget, random }) => {
  let best;
  for (const temperature of TEMPERATURES) {
    const before = budget.used;
    const outcome = settle(model, { temperature, budget, random, until: SHARE_FOR_MARKETS });
    const took = budget.used - before;
    const until = Math.min(1, budget.used + FIRST_IMPROVEMENT * took);
    improve(outcome.draft, outcome.choices, { budget, random, until });
    if (!best || isBetter(outcome.draft, best.draft)) best = outcome;
    if (best.draft.isPerfect() || budget.used + took * LEAST_TIME_TO_TRY >= SHARE_FOR_MARKETS)
      break;
  }
  return best;
};

/**
 * Returns two Drafts for a model of `buildModel`: the `plan`, and the `baseline` that one job at a
 * time gives, which the plan never falls below. `work` and `report` are those of a Budget.
 */
export const solve = (model, { seed = 1, work, report }) => {
  const budget = new Budget(work, report);
  const random = seededRandom(seed);
  const baseline = firstCome(model);

  const { draft, choices } = bestOfMarkets(model, { budget, random });
  improve(draft, choices, { budget, random, until: 1 });
  const plan = draft.filled < baseline.filled ? firstCome(model) : draft;
  // Beyond the shortlists too, so that no job stays open while someone is free for it.
  fillOpenJobs(new ChainFinder(plan, model.optionsOfSeat, budget), LAST_CHAINS);
  return { plan, baseline };
};
