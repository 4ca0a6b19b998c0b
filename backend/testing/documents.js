import sharp from 'sharp';

export { asUpload, samplePdf } from '../src/demo/sampleDocuments.js';

/** A plain picture as 'jpeg', 'png' or 'webp'. `orientation` is the EXIF turn that a phone records. */
export const samplePhoto = (format = 'jpeg', { width = 900, height = 600, orientation } = {}) =>
  sharp({ create: { width, height, channels: 3, background: 'steelblue' } })
    .withMetadata({ orientation })
    .toFormat(format)
    .toBuffer();
