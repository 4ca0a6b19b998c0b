// Runs in a worker thread: these decoders are WebAssembly, and can work for seconds.
const MAX_PHOTO_PIXELS = 64_000_000;

let pdfium;

export const decodeHeic = async ({ bytes }) => {
  const { default: decode } = await import('heic-decode');
  const images = await decode.all({ buffer: bytes });
  try {
    if (images[0].width * images[0].height > MAX_PHOTO_PIXELS) throw new Error('Too many pixels');
    return await images[0].decode();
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
    const { data, width, height } = await page.render({ scale, renderFormFields: true });
    return { data, width, height, pageCount: document.getPageCount() };
  } finally {
    document.destroy();
  }
};
