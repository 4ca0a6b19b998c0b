// Makes plans off the main thread, which stays free for requests.

// Further plans wait their turn, so many agencies at once cannot take every core.
const MAX_THREADS = 2;
const IDLE_MS = 10 * 60_000;

let pool;

/** `progress` is a Float32Array over shared memory. Aborting `signal` ends the thread at once. */
export const planInThread = async (input, { progress, signal }) => {
  const { Piscina } = await import('piscina');
  pool ??= new Piscina({
    filename: new URL('planWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: MAX_THREADS,
    idleTimeout: IDLE_MS,
  });
  return pool.run({ input, progress }, { signal });
};
