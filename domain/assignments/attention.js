// What needs a dispatcher, most pressing first.
import { formatDuration } from '../time/format.js';
import { addHours, addMinutes, minutesBetween } from '../time/instants.js';
import { isBooked, isUnfilled } from './states.js';

export const STARTING_SOON_HOURS = 48;
const IMMINENT_HOURS = 2;
const LATE_CHECK_IN_MINUTES = 10;
const OVERDUE_CHECK_OUT_MINUTES = 30;

const since = (instant, now) => {
  const minutes = minutesBetween(instant, now);
  return formatDuration(minutes > IMMINENT_HOURS * 60 ? Math.round(minutes / 60) * 60 : minutes);
};
const stillToFill = (job, now) => isUnfilled(job) && job.end > now;
const leftOpen = (reason) => (job, now) =>
  stillToFill(job, now) && job.status === 'open' && job.unfilledReason === reason;

const CONCERNS = [
  {
    kind: 'late-check-in',
    applies: (job, now) =>
      job.status === 'accepted' &&
      addMinutes(job.start, LATE_CHECK_IN_MINUTES) <= now &&
      job.end > now,
    message: (job, now) => `Not checked in, ${since(job.start, now)} after the start`,
  },
  {
    kind: 'at-risk',
    applies: (job, now) => isBooked(job) && job.atRiskReason && job.end > now,
    message: (job) => `At risk: ${job.atRiskReason}`,
  },
  {
    kind: 'time-off',
    applies: (job, now) => isBooked(job) && job.duringTimeOff && job.end > now,
    message: () => 'The provider has marked this time unavailable',
  },
  { kind: 'returned', applies: leftOpen('returned'), message: () => 'Returned by the provider' },
  {
    kind: 'everyone-declined',
    applies: leftOpen('declined'),
    message: () => 'Everyone declined or let the offer expire',
  },
  {
    kind: 'nobody-left',
    applies: leftOpen('nobody-left'),
    message: () => 'Auto-offer has nobody left to ask',
  },
  {
    kind: 'unfilled',
    applies: (job, now) => stillToFill(job, now) && job.start <= addHours(now, STARTING_SOON_HOURS),
    message: (job, now) =>
      job.start <= now
        ? `Unfilled, and began ${since(job.start, now)} ago`
        : `Unfilled, and starts in ${since(now, job.start)}`,
  },
  {
    kind: 'unacknowledged',
    applies: (job, now) => isBooked(job) && job.awaitingAcknowledgement && job.end > now,
    message: () => 'The provider has not acknowledged a change',
  },
  {
    kind: 'correction-requested',
    applies: (job) => job.correctionRequest,
    message: () => 'The provider asks for a time correction',
  },
  {
    kind: 'overdue-check-out',
    applies: (job, now) =>
      job.status === 'in_progress' && addMinutes(job.end, OVERDUE_CHECK_OUT_MINUTES) <= now,
    message: (job, now) => `Not checked out, ${since(job.end, now)} after the end`,
  },
  {
    kind: 'never-checked-in',
    applies: (job, now) => job.status === 'accepted' && job.end <= now,
    message: () => 'Ended with no check-in',
  },
];

const FIRST_UNFILLED_POSITION = CONCERNS.findIndex(({ kind }) => kind === 'returned');

/** Unfilled jobs stand together, whatever left them so: at the very top once they are close. */
const urgencyOf = (job, position, now) => {
  if (!isUnfilled(job)) return position;
  return job.start <= addHours(now, IMMINENT_HOURS) ? -1 : FIRST_UNFILLED_POSITION;
};

/** `{job, kind, message}` for each concern, keeping the order of `jobs` among the equally urgent. */
export const concernsAbout = (jobs, now) =>
  jobs
    .flatMap((job) =>
      CONCERNS.filter(({ applies }) => applies(job, now))
        .slice(0, isUnfilled(job) ? 1 : undefined)
        .map((concern) => ({
          job,
          concern,
          urgency: urgencyOf(job, CONCERNS.indexOf(concern), now),
        })),
    )
    .sort((a, b) => a.urgency - b.urgency)
    .map(({ job, concern: { kind, message } }) => ({ job, kind, message: message(job, now) }));
