// A plan is running, then ready or failed; a ready one is sending, then sent.
import { minutesBetween } from '../time/instants.js';

// Whoever works on a plan touches it every moment, so a silent one has lost its server.
const ABANDONED_MINUTES = 0.5;
const IF_ABANDONED = { running: 'failed', sending: 'ready' };

export const isBusy = (plan) => Boolean(plan && IF_ABANDONED[plan.status]);

export const planStatusAt = (plan, now) =>
  isBusy(plan) && minutesBetween(plan.updatedAt, now) > ABANDONED_MINUTES
    ? IF_ABANDONED[plan.status]
    : plan.status;
