// SQLite answers at once, so a long run of queries, like any long computation, holds up every request.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { inChunks } from '../db/rows.js';

export { letOthersRun };

/** As `inChunks`, serving other requests before each chunk. */
export const inTurns = (items, run, size) =>
  inChunks(
    items,
    async (chunk, from) => {
      await letOthersRun();
      return run(chunk, from);
    },
    size,
  );
