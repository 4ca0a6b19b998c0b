// Which notifications follow by e-mail when they stay unseen, when, and in what words.
import { addHours, addMinutes } from '../time/instants.js';

const UNSEEN_MINUTES = 2;
const LONGEST_RETRY_MINUTES = 10;
const GIVE_UP_HOURS = 72;

const EMAILED_KINDS = [
  'offer',
  'assigned',
  'assigned-with-clash',
  'changed',
  'changed-with-clash',
  'reassigned',
  'returned',
  'cancelled',
];

export const emailDueAt = (kind, createdAt) =>
  EMAILED_KINDS.includes(kind) ? addMinutes(createdAt, UNSEEN_MINUTES) : null;

/** After 1, 2, 4 and 8 minutes, then every 10. */
export const emailRetryAt = (triesBefore, now) =>
  addMinutes(now, Math.min(2 ** triesBefore, LONGEST_RETRY_MINUTES));

/** False once it would only mislead. In a series, the notification also speaks for later dates. */
export const isWorthEmailing = ({ kind, createdAt, jobEnd, seriesId, hasOpenOffer }, now) =>
  addHours(createdAt, GIVE_UP_HOURS) > now &&
  (kind === 'offer' ? Boolean(hasOpenOffer) : Boolean(seriesId) || jobEnd > now);

/** One e-mail for all of a person's unseen `messages`, oldest first. */
export const unseenEmail = (messages, agencyName, appAddress) => ({
  subject: messages.at(-1) + (messages.length > 1 ? ` (and ${messages.length - 1} more)` : ''),
  text: [
    `${agencyName} has news that you have not seen in the app:`,
    messages.map((message) => `- ${message}`).join('\n'),
    `Open the app for the details${appAddress ? `: ${appAddress}` : '.'}`,
  ].join('\n\n'),
});
