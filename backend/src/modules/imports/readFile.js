// Has a file read away from the server's own thread, in bounded time and memory.
import { createHash } from 'node:crypto';
import { fileTypeFromBuffer } from 'file-type';
import { LRUCache } from 'lru-cache';
import { Problem } from '#domain/problems.js';
import { pick } from '#domain/records.js';
import { sheetProblem } from '#domain/spreadsheets/problems.js';
import { letOthersRun } from '../../runtime/pacing.js';
import { threadPool } from '../../runtime/threadPool.js';

const THREAD_MEMORY_MB = 512;
const TIME_LIMIT_MS = 60_000;
const OVERWHELMED = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];
const REMEMBERED_CHARACTERS = 24_000_000;
const REMEMBERED_MS = 10 * 60_000;
const ZIP_SIGNATURE = 'PK\x03\x04';
// Not every known type: the first bytes of a CSV can pass for a bitmap or an MP3.
const OTHER_DOCUMENTS = ['pdf', 'xml', 'rtf', 'png', 'jpg', 'gz'];

const openPool = threadPool(new URL('readingThread.js', import.meta.url), {
  idleTimeout: 5 * 60_000,
  resourceLimits: { maxOldGenerationSizeMb: THREAD_MEMORY_MB },
});

const onThread = async (task) => {
  const pool = await openPool();
  try {
    return await pool.run(task, { signal: AbortSignal.timeout(TIME_LIMIT_MS) });
  } catch (error) {
    const gaveUp = OVERWHELMED.includes(error.code) || error.name === 'AbortError';
    throw gaveUp ? sheetProblem('not_a_spreadsheet') : error;
  }
};

const formatOf = async (bytes) => {
  if (!bytes.length) throw sheetProblem('no_rows');
  if (bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) return 'workbook';
  const type = await fileTypeFromBuffer(bytes);
  if (type?.ext === 'cfb') throw sheetProblem('old_or_locked_workbook');
  if (OTHER_DOCUMENTS.includes(type?.ext)) throw sheetProblem('not_a_spreadsheet');
  return 'text';
};

// Saving follows a preview, and so need not read the file or place its addresses again.
const recent = new LRUCache({
  maxSize: REMEMBERED_CHARACTERS,
  sizeCalculation: ({ pieces }) => pieces.reduce((sum, { length }) => sum + length, 0),
  ttl: REMEMBERED_MS,
  ttlAutopurge: true,
});

const readingOf = async (bytes, task) => {
  const key = createHash('sha256').update(JSON.stringify(task)).update(bytes).digest('base64');
  const known = recent.get(key);
  if (known) return known;
  const { refusal, ...found } = await onThread({ ...task, bytes, format: await formatOf(bytes) });
  if (refusal) throw new Problem(refusal);
  const reading = { ...found, places: new Map() };
  recent.set(key, reading);
  return reading;
};

/** What was understood of the file as a whole, its `rows`, and a map in which to keep their `places`. */
export const readFile = async (ctx, bytes, { kind, options, clients }) => {
  const { pieces, ...reading } = await readingOf(bytes, {
    kind,
    clients,
    options: pick(options, ['sheet', 'headerLine', 'mapping', 'fill', 'dateOrder']),
    agency: pick(ctx.agency, ['id', 'timeZone', 'currency', 'customLanguages']),
  });
  const rows = [];
  for (const piece of pieces) {
    rows.push(...JSON.parse(piece));
    await letOthersRun();
  }
  return { ...reading, rows };
};
