import { parseFields } from '#domain/fields.js';
import { pageParameters, STORED_TYPES } from '#domain/files/documents.js';
import { found, problem } from '#domain/problems.js';
import { MEMBERS } from '../../middleware/authenticate.js';
import { RawReply } from '../../middleware/mountRoute.js';
import { findFile } from './fileStore.js';
import { pageAsJpeg } from './pictures.js';

const fileReply = (mimeType, bytes) =>
  new RawReply((response) => response.attachment(`document.${STORED_TYPES[mimeType]}`).send(bytes));

const pageReply = async (ctx, params) => {
  const file = await findFile(ctx, params.id, 'bytes');
  const { page } = parseFields(pageParameters, params);
  if (page > file.pageCount) throw problem('not_found');
  return fileReply('image/jpeg', found(await pageAsJpeg(file, page).catch(() => null)));
};

export const routes = [
  {
    method: 'get',
    path: '/files/:id',
    summary: "A document, for its owner and that agency's admins",
    access: MEMBERS,
    handle: async (ctx, { params }) => {
      const { mimeType, bytes } = await findFile(ctx, params.id, 'bytes');
      return fileReply(mimeType, bytes);
    },
  },
  {
    method: 'get',
    path: '/files/:id/thumbnail',
    summary: "A small picture of a document's first page",
    access: MEMBERS,
    handle: async (ctx, { params }) =>
      fileReply('image/jpeg', found((await findFile(ctx, params.id, 'thumbnail')).thumbnail)),
  },
  {
    method: 'get',
    path: '/files/:id/pages/:page',
    summary: 'A page of a document as a JPEG, counted from 1',
    access: MEMBERS,
    handle: (ctx, { params }) => pageReply(ctx, params),
  },
];
