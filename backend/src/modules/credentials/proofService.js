// Which credentials covered each completed job. The copy is taken at completion and never changed.
import { coveringCredentials, meetsNeed, shortfallOf } from '#domain/credentials/clearance.js';
import { CREDENTIAL_FIELDS } from '#domain/credentials/schemas.js';
import { groupBy, indexBy, pick, valuesOf } from '#domain/records.js';
import { insertAll, whereIn } from '../../db/rows.js';
import { findAssignment } from '../assignments/assignmentStore.js';
import { describeFiles } from '../files/fileStore.js';
import { loadNeeds } from '../matching/matchQueries.js';
import { keptCredentials } from './credentialStore.js';
import { presentCredentials } from './credentialViews.js';

const KEPT_FIELDS = [
  ...CREDENTIAL_FIELDS,
  'typeName',
  'languageName',
  'verifiedAt',
  'reviewerName',
  'reviewMethod',
];

const proofLines = async (ctx, job) => {
  const [{ credentials: needs }] = await loadNeeds(ctx, [job]);
  if (!needs.length) return [];
  const held = await keptCredentials(ctx).where('providerId', '=', job.providerId).execute();
  const shown = indexBy(await presentCredentials(ctx, held), 'id');
  const blank = { credentialId: null, fileId: null, credential: null, shortfall: null };
  return needs.flatMap((need) => {
    const line = { ...blank, requirement: need.label };
    if (!meetsNeed(held, need)) return { ...line, shortfall: shortfallOf(held, need).words };
    return coveringCredentials(held, need).map(({ id, fileId }) => ({
      ...line,
      credentialId: id,
      fileId,
      credential: pick(shown.get(id), KEPT_FIELDS),
    }));
  });
};

export const keepProof = async (ctx, { before, after: job }) => {
  if (job.status !== 'completed' || before.status === 'completed') return;
  const rows = (await proofLines(ctx, job)).map((line, position) => ({
    ...line,
    assignmentId: job.id,
    position,
    recordedAt: ctx.now,
  }));
  await insertAll(ctx.db, 'credentialProofs', rows);
};

/** Returns a function from each of `jobs` to its kept lines, noting any that was revoked afterwards. */
export const keptProofs = async (ctx, jobs) => {
  const rows = await whereIn(
    ctx.db.selectFrom('credentialProofs').selectAll().orderBy('position'),
    'assignmentId',
    jobs.map(({ id }) => id),
  );
  const fileOf = await describeFiles(
    ctx,
    rows.map(({ fileId }) => fileId),
  );
  const revocations = groupBy(
    await whereIn(
      ctx.db
        .selectFrom('credentialReviews')
        .select(['credentialId', 'at'])
        .where('verdict', '=', 'revoked')
        .orderBy('at'),
      'credentialId',
      valuesOf(rows, 'credentialId'),
    ),
    'credentialId',
  );
  const byJob = groupBy(rows, 'assignmentId');
  return (job) =>
    (byJob.get(job.id) ?? []).map((row) => ({
      ...pick(row, ['requirement', 'credentialId', 'credential', 'shortfall']),
      file: fileOf(row.fileId),
      revokedAt:
        revocations.get(row.credentialId)?.find(({ at }) => at >= row.recordedAt)?.at ?? null,
    }));
};

/** The kept proof of a completed job, or how its holder stands now for one that is booked. */
export const coverOf = async (ctx, id) => {
  const job = await findAssignment(ctx, id);
  if (job.status === 'completed') return { kept: true, lines: (await keptProofs(ctx, [job]))(job) };
  const lines = job.providerId && job.status !== 'cancelled' ? await proofLines(ctx, job) : [];
  const fileOf = await describeFiles(
    ctx,
    lines.map(({ fileId }) => fileId),
  );
  return {
    kept: false,
    lines: lines.map(({ fileId, ...line }) => ({ ...line, file: fileOf(fileId), revokedAt: null })),
  };
};
