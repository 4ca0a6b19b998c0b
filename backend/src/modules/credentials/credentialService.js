// What providers do with their own credentials.
import { catalogueOf } from '#domain/credentials/catalogue.js';
import { credentialProblem } from '#domain/credentials/problems.js';
import {
  CREDENTIAL_FIELDS,
  credentialSchemaFor,
  MAX_CREDENTIALS_EACH,
} from '#domain/credentials/schemas.js';
import { nameKey, parseFields } from '#domain/fields.js';
import { resolveLanguages } from '#domain/languages/languages.js';
import { differences, pick } from '#domain/records.js';
import { countRows, newId } from '../../db/rows.js';
import { deleteFile, storeFile } from '../files/fileStore.js';
import {
  changeCredential,
  credentialChanged,
  credentialRows,
  findCredential,
} from './credentialStore.js';

const columnsFor = ({ agency }, input) => {
  const fields = parseFields(credentialSchemaFor(catalogueOf(agency)), input);
  const [language = null] = fields.language
    ? resolveLanguages([fields.language], agency, 'language')
    : [];
  return { ...fields, language, typeKey: nameKey(fields.type) };
};

const backToReview = ({ version }) => ({
  status: 'pending',
  verifiedAt: null,
  reviewedBy: null,
  reviewedAt: null,
  reviewMethod: null,
  rejectReason: null,
  revoked: false,
  version: version + 1,
});

/** A document that no credential shows any more is erased, unless it is the proof of a completed job. */
const releaseFile = async (ctx, fileId) => {
  if (!fileId) return;
  const proof = await ctx.db
    .selectFrom('credentialProofs')
    .select('fileId')
    .where('fileId', '=', fileId)
    .limit(1)
    .executeTakeFirst();
  if (!proof) await deleteFile(ctx, fileId);
};

export const addCredential = async (ctx, fields, renewsId = null) => {
  const columns = columnsFor(ctx, fields);
  if ((await countRows(credentialRows(ctx))) >= MAX_CREDENTIALS_EACH)
    throw credentialProblem('too_many_credentials');
  const credential = await ctx.db
    .insertInto('credentials')
    .values({
      ...columns,
      id: newId(),
      agencyId: ctx.agency.id,
      providerId: ctx.user.id,
      status: 'pending',
      renewsId,
      createdAt: ctx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return credentialChanged(ctx, credential);
};

/** Adds a pending credential beside the old one, which keeps counting. */
export const renewCredential = async (ctx, id, fields) =>
  addCredential(ctx, { ...pick(await findCredential(ctx, id), CREDENTIAL_FIELDS), ...fields }, id);

export const editCredential = async (ctx, id, { version, ...fields }) => {
  const before = await findCredential(ctx, id, version);
  const changes = differences(
    before,
    columnsFor(ctx, { ...pick(before, CREDENTIAL_FIELDS), ...fields }),
  );
  // Saving an untouched form must not cost a verification. After a rejection it asks for another look.
  if (!Object.keys(changes).length && before.status !== 'rejected') return before;
  return changeCredential(ctx, before, { ...changes, ...backToReview(before) });
};

export const replaceDocument = async (ctx, id, document) => {
  const before = await findCredential(ctx, id);
  const fileId = await storeFile(ctx, document);
  const after = await changeCredential(ctx, before, { fileId, ...backToReview(before) });
  await releaseFile(ctx, before.fileId);
  return after;
};

export const deleteCredential = async (ctx, id) => {
  const before = await findCredential(ctx, id);
  const after = await changeCredential(ctx, before, { deletedAt: ctx.now, fileId: null });
  await releaseFile(ctx, before.fileId);
  return after;
};
