// Runs every feature's timed work.
import { Cron } from 'croner';

const EVERY_15_SECONDS = '*/15 * * * * *';

export const runSweeps = async (runtime) => {
  for (const [name, sweep] of runtime.features.flatMap(({ sweeps = {} }) =>
    Object.entries(sweeps),
  )) {
    try {
      await sweep(runtime);
    } catch (error) {
      runtime.logger.error({ err: error, sweep: name }, 'timed work failed');
    }
  }
};

/** Returns a function that stops the timer and waits for the work in hand. */
export const startSweeps = (runtime) => {
  let running;
  const cron = new Cron(EVERY_15_SECONDS, { protect: true }, () => (running = runSweeps(runtime)));
  // Work that a crash cut off should not wait for the first tick.
  cron.trigger();
  return async () => {
    cron.stop();
    await running;
  };
};
