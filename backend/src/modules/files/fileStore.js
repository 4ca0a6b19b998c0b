// Private documents. Only their owner and that agency's admins may read them.
import { fileTypeFromBuffer } from 'file-type';
import {
  HEIC_TYPES,
  MAX_DOCUMENT_MB,
  STORED_TYPES,
  WRONG_TYPE_MESSAGE,
} from '#domain/files/documents.js';
import { fieldProblem, found } from '#domain/problems.js';
import { indexBy, unique } from '#domain/records.js';
import { newId, whereIn } from '../../db/rows.js';
import { isAdmin } from '../../middleware/authenticate.js';
import { heicToJpeg, previewOf } from './pictures.js';

// A PDF with a password, say, is kept and can be downloaded, though it has no pages to show.
const NO_PREVIEW = { pageCount: 0, thumbnail: null };

const refuse = (message) => () => {
  throw fieldProblem({ file: message });
};

/** Types `upload` by its content, whatever it is named. Slow, so call it outside a transaction. */
const readDocument = async (upload) => {
  const { mime } = (await fileTypeFromBuffer(upload).catch(refuse(WRONG_TYPE_MESSAGE))) ?? {};
  if (HEIC_TYPES.includes(mime)) {
    return readDocument(
      await heicToJpeg(upload).catch(refuse('That HEIC photo could not be read. Save it as JPEG')),
    );
  }
  if (!STORED_TYPES[mime]) throw fieldProblem({ file: WRONG_TYPE_MESSAGE });
  const preview = await previewOf(mime, upload).catch(() => NO_PREVIEW);
  return { mimeType: mime, size: upload.length, bytes: upload, ...preview };
};

/** Spread into a route that takes a document. Its handler gives `prepared` to `storeFile`. */
export const DOCUMENT_UPLOAD = {
  upload: { maxMb: MAX_DOCUMENT_MB },
  prepare: (_ctx, { file }) => readDocument(file.buffer),
};

/** Stores a document as the caller's own, and returns its id. */
export const storeFile = async ({ db, agency, user, now }, document) => {
  const id = newId();
  await db
    .insertInto('files')
    .values({ ...document, id, agencyId: agency.id, ownerId: user.id, createdAt: now })
    .execute();
  return id;
};

export const deleteFile = ({ db, agency }, id) =>
  db.deleteFrom('files').where('id', '=', id).where('agencyId', '=', agency.id).execute();

export const fileUrl = (id) => (id ? `/files/${id}` : null);

/** Returns a function from each of `ids` to `{url, mimeType, size, pageCount}`, and from null to null. */
export const describeFiles = async ({ db }, ids) => {
  const rows = db.selectFrom('files').select(['id', 'mimeType', 'size', 'pageCount']);
  const files = indexBy(await whereIn(rows, 'id', unique(ids.filter(Boolean))), 'id');
  return (id) => {
    if (!files.has(id)) return null;
    const { mimeType, size, pageCount } = files.get(id);
    return { url: fileUrl(id), mimeType, size, pageCount };
  };
};

export const findFile = async (ctx, id, contentColumn) =>
  found(
    await ctx.db
      .selectFrom('files')
      .select(['mimeType', 'pageCount', contentColumn])
      .where('id', '=', id)
      .where('agencyId', '=', ctx.agency.id)
      .$if(!isAdmin(ctx), (query) => query.where('ownerId', '=', ctx.user.id))
      .executeTakeFirst(),
  );
