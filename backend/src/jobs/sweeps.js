// Runs every feature's timed work.
import { Cron } from 'croner';

const EVERY_15_SECONDS = '*/15 * * * * *';

const sweepsOf = ({ features }) => features.flatMap(({ sweeps = {} }) => Object.entries(sweeps));

const runSweep = async (runtime, [name, sweep], signal) => {
  try {
    await sweep(runtime, signal);
  } catch (error) {
    if (!signal?.aborted) runtime.logger.error({ err: error, sweep: name }, 'timed work failed');
  }
};

export const runSweeps = async (runtime) => {
  for (const entry of sweepsOf(runtime)) await runSweep(runtime, entry);
};

/**
 * Each sweep runs apart, so that a dead mail server or a long backup cannot hold up offer expiry.
 * Returns a function that stops the timer and waits for the work in hand.
 */
export const startSweeps = (runtime) => {
  const running = new Map();
  const stopping = new AbortController();
  const startIdle = () => {
    for (const [name, sweep] of sweepsOf(runtime)) {
      if (running.has(sweep)) continue;
      const run = runSweep(runtime, [name, sweep], stopping.signal);
      running.set(
        sweep,
        run.finally(() => running.delete(sweep)),
      );
    }
  };
  const cron = new Cron(EVERY_15_SECONDS, startIdle);
  // Work that a crash cut off should not wait for the first tick.
  startIdle();
  return async () => {
    cron.stop();
    stopping.abort();
    await Promise.all(running.values());
  };
};
