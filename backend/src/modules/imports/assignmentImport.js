// Assignments from a spreadsheet, through the editor's own services.
import { hash } from 'node:crypto';
import { unique } from '#domain/records.js';
import { IDENTITY_FIELDS, identityOf } from '#domain/spreadsheets/assignmentRow.js';
import { markDuplicate } from '#domain/spreadsheets/rowReading.js';
import { bulkInsert } from '../../db/bulkInsert.js';
import { whereIn } from '../../db/rows.js';
import { assignmentRows } from '../assignments/assignmentStore.js';
import { createAssignments, locateJob } from '../assignments/bookingService.js';
import { placeFinder } from './placeFinder.js';

const importedKeys = async ({ db, agency }, entries) => {
  const keys = db.selectFrom('importedJobs').select('key').where('agencyId', '=', agency.id);
  const wanted = entries.map(({ key }) => key);
  return new Set((await whereIn(keys, 'key', wanted)).map(({ key }) => key));
};

/** The references of the agency's jobs that have these rows' identities, by identity. */
const sameBookings = async (ctx, rows) => {
  const valuesOf = (field) => unique(rows.map(({ values }) => values[field]));
  const jobs = await assignmentRows(ctx)
    .clearSelect()
    .select(['reference', ...IDENTITY_FIELDS])
    .where('start', 'in', valuesOf('start'))
    .where('title', 'in', valuesOf('title'))
    .execute();
  const references = new Map();
  for (const job of jobs) {
    const identity = identityOf(job);
    if (!references.has(identity)) references.set(identity, []);
    references.get(identity).push(job.reference);
  }
  return references;
};

/**
 * Returns a function that checks a batch of one file's rows and gives what to save of them.
 * Identical rows are seats of one job, so the nth is a duplicate only when there are n already.
 */
export const checker = (ctx, places) => {
  const placeOf = placeFinder('address', places, (values) => locateJob(ctx, values));
  const linesByIdentity = new Map();

  const entryOf = (row, place) => {
    const identity = identityOf(row.values);
    if (!linesByIdentity.has(identity)) linesByIdentity.set(identity, []);
    const lines = linesByIdentity.get(identity);
    const earlier = lines.push(row.line) - 1;
    if (earlier) row.notes.push(`The same as line ${lines[0]}, so it is one more assignment`);
    row.place = place.resolvedPlace;
    const key = hash('sha1', `${earlier} ${identity}`, 'base64url');
    return { row, place, identity, earlier, key };
  };

  return async (rows) => {
    const entries = [];
    for (const row of rows) {
      const place = await placeOf(row);
      if (row.outcome === 'new') entries.push(entryOf(row, place));
    }
    if (!entries.length) return [];
    const imported = await importedKeys(ctx, entries);
    const booked = await sameBookings(
      ctx,
      entries.map(({ row }) => row),
    );
    return entries.flatMap(({ row, place, identity, earlier, key }) => {
      const reference = booked.get(identity)?.[earlier];
      if (!reference && !imported.has(key)) return { key, job: { ...row.values, ...place } };
      markDuplicate(row, reference ? `Already here as ${reference}` : 'Imported before');
      return [];
    });
  };
};

/** Returns how many were added. Another import of the same file may have come first. */
export const save = async (ctx, entries) => {
  const imported = await importedKeys(ctx, entries);
  const fresh = entries.filter(({ key }) => !imported.has(key));
  if (!fresh.length) return 0;
  await bulkInsert(
    ctx.db,
    'importedJobs',
    fresh.map(({ key }) => ({ agencyId: ctx.agency.id, key })),
  );
  await createAssignments(
    ctx,
    fresh.map(({ job }) => job),
  );
  return fresh.length;
};
