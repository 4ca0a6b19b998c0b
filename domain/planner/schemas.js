import { z } from 'zod';
import { date, listOf, oneOf, recordId, wholeNumber } from '../fields.js';
import { MAX_OPEN_SEATS, MAX_RESCUE_MOVES } from './limits.js';

export const GOALS = ['hours', 'jobs'];

const pairing = z.object({ assignmentId: recordId('Job'), providerId: recordId('Provider') });
const jobIds = (label) => listOf(label, recordId('Job'), { max: MAX_OPEN_SEATS }).default([]);

/** Where pins clash, the earlier in the list wins. */
export const planRequestSchema = z.object({
  from: date('First day'),
  days: wholeNumber('Days', 1, 7).default(1),
  goal: oneOf('Goal', GOALS).default('hours'),
  pins: listOf('Pins', pairing, { max: MAX_OPEN_SEATS }).default([]),
  dropped: jobIds('Dropped jobs'),
});

export const sendPlanSchema = z.object({ dropped: jobIds('Dropped jobs') });

export const rescueSchema = z.object({
  moves: listOf('Moves', pairing.extend({ version: wholeNumber('Version', 1, 1e9) }), {
    min: 1,
    max: MAX_RESCUE_MOVES + 1,
  }),
});
