// The search for a plan, step by step. docs/planner.md explains the method.
import { Budget } from './budget.js';
import { ChainFinder, fillOpenJobs } from './chains.js';
import { firstCome } from './firstCome.js';
import { improve } from './improve.js';
import { seededRandom } from './random.js';
import { settle } from './settle.js';

const SHARE_FOR_THE_MARKET = 0.6;
const LAST_CHAINS = 10;

/**
 * Returns two Drafts for a model of `buildModel`: the `plan`, and the `baseline` that one job at a
 * time gives, which the plan never falls below. `work` and `report` are those of a Budget.
 */
export const solve = (model, { seed = 1, work, report }) => {
  const budget = new Budget(work, report);
  const random = seededRandom(seed);
  const baseline = firstCome(model);

  const { draft, choices } = settle(model, { budget, random, until: SHARE_FOR_THE_MARKET });
  improve(draft, choices, { budget, random, until: 1 });
  const plan = draft.filled < baseline.filled ? firstCome(model) : draft;
  // Beyond the shortlists too, so that no job stays open while someone is free for it.
  fillOpenJobs(new ChainFinder(plan, model.optionsOfSeat, budget), LAST_CHAINS);
  return { plan, baseline };
};
