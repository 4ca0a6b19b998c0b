// Has a file read away from the server's own thread, in bounded time and memory.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { Problem } from '#domain/problems.js';
import { sheetProblem } from '#domain/spreadsheets/problems.js';

const THREAD_MEMORY_MB = 512;
const TIME_LIMIT_MS = 60_000;
const OVERWHELMED = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

let pool;
const onThread = async (task) => {
  const { Piscina } = await import('piscina');
  pool ??= new Piscina({
    filename: new URL('readingThread.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 5 * 60_000,
    resourceLimits: { maxOldGenerationSizeMb: THREAD_MEMORY_MB },
  });
  try {
    return await pool.run(task, { signal: AbortSignal.timeout(TIME_LIMIT_MS) });
  } catch (error) {
    const gaveUp = OVERWHELMED.includes(error.code) || error.name === 'AbortError';
    throw gaveUp ? sheetProblem('not_a_spreadsheet') : error;
  }
};

/** What was understood of the file as a whole, and its `rows`. */
export const readFile = async (task) => {
  const { refusal, pieces, ...reading } = await onThread(task);
  if (refusal) throw new Problem(refusal);
  const rows = [];
  for (const piece of pieces) {
    rows.push(...JSON.parse(piece));
    await letOthersRun();
  }
  return { ...reading, rows };
};
