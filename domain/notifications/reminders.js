// The reminders that a device sets for itself, so that they ring with no network.
import { isOnSite } from '../assignments/kinds.js';
import { formatInstant } from '../time/format.js';
import { addMinutes } from '../time/instants.js';

const DAY_BEFORE_MINUTES = 24 * 60;
const TRAVEL_MINUTES = 60;
const REMOTE_MINUTES = 15;
// iOS keeps an app's 64 soonest, and Android's library allows 50.
export const MAX_REMINDERS = 48;

/** The soonest reminders for accepted `jobs`. Like any notification, they name no client or place. */
export const remindersFor = (jobs, timeZone, now) =>
  jobs
    .flatMap((job) =>
      [DAY_BEFORE_MINUTES, isOnSite(job) ? TRAVEL_MINUTES : REMOTE_MINUTES].map((minutes) => ({
        id: `reminder:${job.id}:${minutes}`,
        at: addMinutes(job.start, -minutes),
        message: `Coming up: ${job.reference}, ${formatInstant(job.start, timeZone)}`,
        record: { kind: 'assignment', id: job.id },
      })),
    )
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at.localeCompare(b.at))
    .slice(0, MAX_REMINDERS);
