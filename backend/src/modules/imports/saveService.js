// Saves a checked file. One transaction stores all its rows; short ones then turn them into records,
// so that nobody else's request waits for long. A sweep finishes what a crash cut off.
import { Problem } from '#domain/problems.js';
import { sheetProblem } from '#domain/spreadsheets/problems.js';
import { newId } from '../../db/rows.js';
import { letOthersRun } from '../../runtime/pacing.js';
import { IMPORT_KINDS } from './importKinds.js';
import { reportProgress } from './progress.js';

const findRecord = (db, table, id) =>
  db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirstOrThrow();

const batchesOf = (db, id) => db.deleteFrom('importBatches').where('importId', '=', id);

// The lists refetch on any change of a kind, so a batch announces one record of each.
const announcingOnce = (ctx) => {
  const told = new Set();
  const announce = (kind, id) => {
    if (!told.has(kind)) ctx.announce(kind, id);
    told.add(kind);
  };
  return { ...ctx, announce };
};

/** Returns the import as it now is, or null when no batch was left. */
const saveNextBatch = async (ctx, { id, kind }) => {
  const batch = await ctx.db
    .selectFrom('importBatches')
    .selectAll()
    .where('importId', '=', id)
    .orderBy('position')
    .limit(1)
    .executeTakeFirst();
  if (!batch) return null;
  const added = await IMPORT_KINDS[kind].save(announcingOnce(ctx), JSON.parse(batch.rows));
  await batchesOf(ctx.db, id).where('position', '=', batch.position).execute();
  return ctx.db
    .updateTable('imports')
    .set((column) => ({ added: column('added', '+', added) }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
};

/** Stores every batch, and saves the first: a short file is done in this one transaction. */
export const beginImport = async (ctx, kind, batches, total) => {
  const { db, agency, user, now } = ctx;
  const id = newId();
  await db
    .insertInto('imports')
    .values({ id, agencyId: agency.id, kind, createdBy: user.id, createdAt: now, total })
    .execute();
  for (const [position, rows] of batches.entries())
    await db.insertInto('importBatches').values({ importId: id, position, rows }).execute();
  await saveNextBatch(ctx, { id, kind });
  return id;
};

// A rule refuses a checked row only if the agency's settings changed in these few seconds.
const giveUp = (runtime, caller, id, { message }) =>
  runtime.write(caller, async ({ db }) => {
    await batchesOf(db, id).execute();
    await db.updateTable('imports').set({ failure: message }).where('id', '=', id).execute();
  });

/** Safe to run twice at once: each batch is taken while the agency is held. */
const saveRemaining = async (runtime, id, signal) => {
  const { db } = runtime;
  let record = await findRecord(db, 'imports', id);
  const caller = {
    agency: await findRecord(db, 'agencies', record.agencyId),
    user: await findRecord(db, 'users', record.createdBy),
  };
  try {
    while (record && !signal?.aborted) {
      reportProgress(runtime.read(caller), 'saving', record.added, record.total);
      await letOthersRun();
      const current = record;
      record = await runtime.write(caller, (ctx) => saveNextBatch(ctx, current));
    }
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    await giveUp(runtime, caller, id, error);
  }
};

const stopped = ({ added, total }, why) =>
  sheetProblem('import_stopped', { message: `${added} of ${total} rows were saved. ${why}` });

/** Returns how many records the import added. */
export const finishImport = async (runtime, id) => {
  const interrupted = await saveRemaining(runtime, id).catch((error) => {
    runtime.logger.error({ err: error }, 'an import was interrupted');
    return true;
  });
  const record = await findRecord(runtime.db, 'imports', id);
  if (interrupted) throw stopped(record, 'The rest are stored, and will follow by themselves.');
  if (record.failure)
    throw stopped(record, `${record.failure}. Import the file again to add the rest.`);
  return record.added;
};

export const resumeImports = async (runtime, signal) => {
  const waiting = await runtime.db
    .selectFrom('importBatches')
    .select('importId')
    .distinct()
    .execute();
  for (const { importId } of waiting) await saveRemaining(runtime, importId, signal);
};
