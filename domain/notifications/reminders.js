// The reminders that a device sets for itself, so that they ring with no network.
import { isOnSite } from '../assignments/kinds.js';
import { formatInstant } from '../time/format.js';
import { addMinutes } from '../time/instants.js';

const DAY_BEFORE_MINUTES = 24 * 60;
const TRAVEL_MINUTES = 60;
const REMOTE_MINUTES = 15;
// Phones limit how many notifications an app may have waiting.
export const MAX_REMINDERS = 48;

const wordsFor = ({ reference, start, timeZone, otherAgency }) =>
  `Coming up: ${reference}${otherAgency ? ` for ${otherAgency}` : ''}, ${formatInstant(start, timeZone)}`;

/**
 * The soonest reminders for accepted `jobs`. Like any notification, they name no client or place.
 * A job with `otherAgency` cannot be opened from the one that the person is signed in to.
 */
export const remindersFor = (jobs, now) =>
  jobs
    .flatMap((job) => {
      const message = wordsFor(job);
      const record = job.otherAgency ? null : { kind: 'assignment', id: job.id };
      const leads = [DAY_BEFORE_MINUTES, isOnSite(job) ? TRAVEL_MINUTES : REMOTE_MINUTES];
      return leads.map((minutes) => ({
        id: `reminder:${job.id}:${minutes}`,
        at: addMinutes(job.start, -minutes),
        message,
        record,
      }));
    })
    .filter(({ at }) => at > now)
    .sort((a, b) => (a.at < b.at ? -1 : Number(a.at > b.at)))
    .slice(0, MAX_REMINDERS);
