// Returning a job, and arriving at it.
import { z } from 'zod';
import { optional, text } from '../fields.js';
import { fieldProblem } from '../problems.js';
import { addHours, addMinutes } from '../time/instants.js';

const LATE_RETURN_HOURS = 24;
const LATE_RETURN_REASON_LENGTH = 10;
const CHECK_IN_MINUTES_EARLY = 60;

export const isLateReturn = (job, now) => addHours(now, LATE_RETURN_HOURS) >= job.start;

export const reasonSchema = z.object({ reason: optional(text('Reason', 1000)) });

export const returnSchemaFor = (job, now) =>
  reasonSchema.refine(
    ({ reason }) =>
      !isLateReturn(job, now) || [...(reason ?? '')].length >= LATE_RETURN_REASON_LENGTH,
    {
      path: ['reason'],
      message: `Within ${LATE_RETURN_HOURS} hours of the start, give a reason of at least ${LATE_RETURN_REASON_LENGTH} characters`,
    },
  );

export const checkInOpensAt = (job) => addMinutes(job.start, -CHECK_IN_MINUTES_EARLY);
export const canCheckIn = (job, now) => checkInOpensAt(job) <= now;

export const refuseFutureWork = ({ checkInAt }, now) => {
  if (checkInAt > now) throw fieldProblem({ checkInAt: 'Check-in cannot be in the future' });
};
