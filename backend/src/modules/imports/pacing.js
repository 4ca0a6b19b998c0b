import { setImmediate as letOthersRun } from 'node:timers/promises';

export const BATCH_ROWS = 250;

/** Runs `work` on a few items at a time, and serves other requests in between. */
export const inBatches = async (items, work) => {
  for (let from = 0; from < items.length; from += BATCH_ROWS) {
    await work(items.slice(from, from + BATCH_ROWS), from);
    await letOthersRun();
  }
};
