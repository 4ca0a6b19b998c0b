// Makes plans off the main thread, which stays free for requests.
import { serialize } from 'node:v8';
import { inChunks } from '../../db/rows.js';
import { letOthersIn } from './seatQueries.js';

// Further plans wait their turn, so many agencies at once cannot take every core.
const MAX_THREADS = 2;
const IDLE_MS = 10 * 60_000;

let pool;
const openPool = async () => {
  const { Piscina } = await import('piscina');
  return (pool ??= new Piscina({
    filename: new URL('planWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: MAX_THREADS,
    idleTimeout: IDLE_MS,
  }));
};

/** Starts a thread if there is none, so that it loads its code while the jobs are being read. */
export const wakeThread = async () => {
  const { threads } = await openPool();
  if (!threads.length) await pool.run(null, { name: 'wake' });
};

// Copying a large roster to another thread in one go would hold up every request.
const inParcels = (records) =>
  inChunks(records, async (chunk) => {
    await letOthersIn();
    return serialize(chunk);
  });

/** `progress` is a Float32Array over shared memory. Aborting `signal` ends the thread at once. */
export const planInThread = async ({ seats, providers, ...rest }, { progress, signal }) => {
  const parcels = { seats: await inParcels(seats), providers: await inParcels(providers) };
  return (await openPool()).run({ ...rest, ...parcels, progress }, { signal });
};
