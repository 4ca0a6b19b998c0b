// Turns documents into JPEG pictures, which every browser and phone can show.
import { PDF } from '#domain/files/documents.js';
import { threadPool } from '../../runtime/threadPool.js';

const THUMBNAIL_SIDE = 320;
const PAGE_SIDE = 2200;
const PHOTO_SIDE = 4096;
const DECODE_TIMEOUT_MS = 30_000;

const openPool = threadPool(new URL('decoders.js', import.meta.url), { idleTimeout: 60_000 });
const decode = async (name, task) =>
  (await openPool()).run(task, { name, signal: AbortSignal.timeout(DECODE_TIMEOUT_MS) });

const toJpeg = async (input, side, options) => {
  // Loaded at first use, which keeps it out of the server's start.
  const { default: sharp } = await import('sharp');
  return sharp(input, options)
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();
};

const pixelsToJpeg = ({ data, width, height }, side) =>
  toJpeg(Buffer.from(data.buffer), side, { raw: { width, height, channels: 4 } });

export const heicToJpeg = async (bytes) =>
  pixelsToJpeg(await decode('decodeHeic', { bytes }), PHOTO_SIDE);

export const pageAsJpeg = async ({ mimeType, bytes }, page) =>
  mimeType === PDF
    ? pixelsToJpeg(await decode('renderPdfPage', { bytes, page, side: PAGE_SIDE }), PAGE_SIDE)
    : toJpeg(bytes, PAGE_SIDE);

export const previewOf = async (mimeType, bytes) => {
  if (mimeType !== PDF) return { pageCount: 1, thumbnail: await toJpeg(bytes, THUMBNAIL_SIDE) };
  const first = await decode('renderPdfPage', { bytes, page: 1, side: THUMBNAIL_SIDE });
  return { pageCount: first.pageCount, thumbnail: await pixelsToJpeg(first, THUMBNAIL_SIDE) };
};
