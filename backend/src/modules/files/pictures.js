// Turns documents into JPEG pictures, which every browser and phone can show.
import { PDF } from '#domain/files/documents.js';
import { threadPool } from '../../runtime/threadPool.js';
import { loadSharp, toJpeg } from './jpeg.js';

const THUMBNAIL_SIDE = 320;
const PAGE_SIDE = 2200;
const PHOTO_SIDE = 4096;
const DECODE_TIMEOUT_MS = 30_000;

const openPool = threadPool(new URL('decoders.js', import.meta.url), { idleTimeout: 60_000 });

const decode = async (name, task) => {
  // On Linux, sharp must be loaded here first, or a thread that ends unloads its libraries.
  const [pool] = await Promise.all([openPool(), loadSharp()]);
  const result = await pool.run(task, { name, signal: AbortSignal.timeout(DECODE_TIMEOUT_MS) });
  return { ...result, jpeg: Buffer.from(result.jpeg) };
};

export const heicToJpeg = async (bytes) =>
  (await decode('decodeHeic', { bytes, side: PHOTO_SIDE })).jpeg;

export const pageAsJpeg = async ({ mimeType, bytes }, page) =>
  mimeType === PDF
    ? (await decode('renderPdfPage', { bytes, page, side: PAGE_SIDE })).jpeg
    : toJpeg(bytes, PAGE_SIDE);

export const previewOf = async (mimeType, bytes) => {
  if (mimeType !== PDF) return { pageCount: 1, thumbnail: await toJpeg(bytes, THUMBNAIL_SIDE) };
  const first = await decode('renderPdfPage', { bytes, page: 1, side: THUMBNAIL_SIDE });
  return { pageCount: first.pageCount, thumbnail: first.jpeg };
};
