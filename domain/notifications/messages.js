// What a notification about a job says: the kind of event, the job's reference and its time.
// It may show on a locked phone or in an e-mail, so it never names a client, consumer or place.
import { formatInstant } from '../time/format.js';

const ASSIGNMENT_EVENTS = {
  offer: 'New offer',
  'offer-withdrawn': 'Offer withdrawn',
  accepted: 'Accepted',
  assigned: 'Assigned to you',
  'assigned-with-clash': 'Assigned to you, but it clashes with your work at another agency',
  reassigned: 'Given to someone else',
  returned: 'Returned',
  changed: 'Changed, please acknowledge',
  'changed-with-clash': 'Changed, and now clashes with your work at another agency',
  cancelled: 'Cancelled',
  unfilled: 'No offer was accepted',
  'nobody-left': 'Auto-offer has nobody left to ask',
  'at-risk': 'At risk',
  'risk-cleared': 'No longer at risk',
  'time-off-clash': 'Time off overlaps a job that is still booked',
  'correction-requested': 'Time correction requested',
  'correction-declined': 'Time correction declined',
  'times-set': 'Times corrected',
  'pay-corrected': 'Pay corrected',
};

/** `others` counts further jobs, such as the dates of a series, that the same event touched. */
export const assignmentMessage = (kind, job, timeZone, others = 0) =>
  `${ASSIGNMENT_EVENTS[kind]}: ${job.reference}, ${formatInstant(job.start, timeZone)}` +
  (others ? `, and ${others} more` : '');
