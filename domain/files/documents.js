// What may be uploaded as a credential's document or a receipt.
import { z } from 'zod';
import { wholeNumber } from '../fields.js';

export const MAX_DOCUMENT_MB = 15;
export const MAX_DOCUMENT_BYTES = MAX_DOCUMENT_MB * 1024 * 1024;
export const PDF = 'application/pdf';
export const HEIC_TYPES = ['image/heic', 'image/heif'];
/** The types that are stored as they arrive, each with its file extension. */
export const STORED_TYPES = {
  [PDF]: 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
};
export const DOCUMENT_TYPES = [...Object.keys(STORED_TYPES), ...HEIC_TYPES];

export const WRONG_TYPE_MESSAGE = 'Choose a PDF, or a JPEG, PNG, WebP or HEIC photo';
export const TOO_LARGE_MESSAGE = `A file can be at most ${MAX_DOCUMENT_MB} MB`;

export const pageParameters = z.object({ page: wholeNumber('Page', 1, 10_000) });
