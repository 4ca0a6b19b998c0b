import * as assignments from './assignmentImport.js';
import * as providers from './rosterImport.js';

/** Each has `checker(ctx, places)` and `save(ctx, entries)`. */
export const IMPORT_KINDS = { assignments, providers };
