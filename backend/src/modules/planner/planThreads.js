// Makes plans off the main thread, which stays free for requests.
import { serialize } from 'node:v8';
import { inTurns } from '../../runtime/pacing.js';
import { threadPool } from '../../runtime/threadPool.js';

const openPool = threadPool(new URL('planWorker.js', import.meta.url), {
  idleTimeout: 10 * 60_000,
});

/** Starts a thread if there is none, so that it loads its code while the jobs are being read. */
export const wakeThread = async () => {
  const pool = await openPool();
  if (!pool.threads.length) await pool.run(null, { name: 'wake' });
};

// Copying a large roster to another thread in one go would hold up every request.
const inParcels = (records) => inTurns(records, (chunk) => serialize(chunk));

/** `progress` is a Float32Array over shared memory. Aborting `signal` ends the thread at once. */
export const planInThread = async ({ seats, providers, ...rest }, { progress, signal }) => {
  const parcels = { seats: await inParcels(seats), providers: await inParcels(providers) };
  return (await openPool()).run({ ...rest, ...parcels, progress }, { signal });
};
