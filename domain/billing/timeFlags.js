// Booked against actual time: what a reviewer should look at before money moves.
import { formatDuration } from '../time/format.js';
import { minutesBetween } from '../time/instants.js';
import { bookedHours, workedHours } from './lines.js';

const FAR_MINUTES = { least: 30, most: 60 };

/** Half the booking, within bounds: 40 minutes is a lot on a short visit and little on a long one. */
const farMinutes = (booked) => Math.min(Math.max(booked / 2, FAR_MINUTES.least), FAR_MINUTES.most);

/** Null, or `{level, message}`. "differs" changes the hours paid; "far" may well be a mistake. */
export const timeFlag = (job) => {
  if (!job.checkOutAt) return null;
  if (job.correctionRequest) return { level: 'far', message: 'A time correction is waiting' };
  if (job.checkInAt >= job.end || job.checkOutAt <= job.start)
    return { level: 'far', message: 'Worked outside the booked time' };

  const booked = minutesBetween(job.start, job.end);
  const over = minutesBetween(job.checkInAt, job.checkOutAt) - booked;
  const isFar = (job.noShow ? over : Math.abs(over)) > farMinutes(booked);
  if (!isFar && workedHours(job) === bookedHours(job)) return null;
  return {
    level: isFar ? 'far' : 'differs',
    message: `${formatDuration(Math.abs(over))} ${over > 0 ? 'longer' : 'shorter'} than booked`,
  };
};

export const isFar = (flag) => flag?.level === 'far';

export const withFlag = (line) => ({
  ...line,
  flag: line.kind === 'service' ? timeFlag(line.job) : null,
});
