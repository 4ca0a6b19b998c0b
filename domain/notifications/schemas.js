import { z } from 'zod';
import { flag, listOf, MAX_PAGE_SIZE, recordId } from '../fields.js';

export const seenSchema = z
  .object({
    ids: listOf('Notifications', recordId(), { min: 1, max: MAX_PAGE_SIZE }).optional(),
    recordId: recordId().optional(),
    upToId: recordId().optional(),
  })
  .refine((body) => Object.keys(body).length === 1, 'Give one of ids, recordId and upToId');

export const feedOptionsSchema = z.object({ includeAddress: flag('Include the address') });
