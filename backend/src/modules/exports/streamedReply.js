import { pipeline } from 'node:stream/promises';
import { RawReply } from '../../middleware/mountRoute.js';

/** A reply that is written piece by piece, no faster than the caller takes it. */
export const streamedReply = (setHeaders, pieces) =>
  new RawReply(async (response) => {
    setHeaders(response);
    try {
      await pipeline(pieces, response);
    } catch (error) {
      // A cancelled download is nobody's fault.
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
    }
  });
