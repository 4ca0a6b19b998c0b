// Runs in a worker thread: these decoders are WebAssembly, and can work for seconds.
// Only the JPEG leaves it, since the pixels are tens of megabytes.
import { toJpeg } from './jpeg.js';

const MAX_PHOTO_PIXELS = 64_000_000;

let pdfium;

const pixelsToJpeg = ({ data, width, height }, side) =>
  toJpeg(data, side, { raw: { width, height, channels: 4 } });

export const decodeHeic = async ({ bytes, side }) => {
  const { default: decode } = await import('heic-decode');
  const images = await decode.all({ buffer: bytes });
  try {
    if (images[0].width * images[0].height > MAX_PHOTO_PIXELS) throw new Error('Too many pixels');
    return { jpeg: await pixelsToJpeg(await images[0].decode(), side) };
  } finally {
    images.dispose();
  }
};

/** A page, counted from 1, with its longer side at `side` pixels. */
export const renderPdfPage = async ({ bytes, page: number, side }) => {
  pdfium ??= await (await import('@hyzyla/pdfium')).PDFiumLibrary.init();
  const document = await pdfium.loadDocument(bytes);
  try {
    const page = document.getPage(number - 1);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const scale = side / Math.max(originalWidth, originalHeight);
    const pixels = await page.render({ scale, renderFormFields: true });
    return { jpeg: await pixelsToJpeg(pixels, side), pageCount: document.getPageCount() };
  } finally {
    document.destroy();
  }
};
