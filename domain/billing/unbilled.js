// One client's unbilled work at a glance.
import { amountOf, totalOf } from '../money/amounts.js';
import { localDate } from '../time/calendar.js';
import { chargesFor } from './lines.js';
import { isFar, timeFlag } from './timeFlags.js';

export const UNBILLED_COLUMNS = [
  'clientId',
  'status',
  'start',
  'end',
  'checkInAt',
  'checkOutAt',
  'noShow',
  'correctionRequest',
  'billingTerms',
  'billRate',
];

export const summariseUnbilled = (jobs, timeZone) => {
  // Hours add up exactly, so decimal arithmetic is needed once per rate and not once per job.
  const hoursAt = new Map();
  let [first, last, flaggedCount] = [jobs[0].start, jobs[0].start, 0];
  for (const job of jobs) {
    for (const { hours } of chargesFor(job))
      hoursAt.set(job.billRate, (hoursAt.get(job.billRate) ?? 0) + hours);
    if (isFar(timeFlag(job))) flaggedCount += 1;
    if (job.start < first) first = job.start;
    if (job.start > last) last = job.start;
  }
  return {
    jobCount: jobs.length,
    flaggedCount,
    total: totalOf([...hoursAt].map(([rate, hours]) => ({ amount: amountOf(hours, rate) }))),
    periodStart: localDate(first, timeZone),
    periodEnd: localDate(last, timeZone),
  };
};
