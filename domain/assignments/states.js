// The life of an assignment: which action may move it from which status to which.
import { dispatchProblem } from './problems.js';

export const STATUSES = ['open', 'offered', 'accepted', 'in_progress', 'completed', 'cancelled'];
export const UNFILLED_STATUSES = ['open', 'offered'];
/** The statuses that take up a provider's time. */
export const BOOKED_STATUSES = ['accepted', 'in_progress'];
export const HELD_STATUSES = [...BOOKED_STATUSES, 'completed'];
export const EDITABLE_STATUSES = [...UNFILLED_STATUSES, ...BOOKED_STATUSES];

const TRANSITIONS = {
  offer: { from: UNFILLED_STATUSES, to: 'offered', done: 'offered' },
  reopen: { from: ['offered'], to: 'open', done: 'reopened' },
  accept: { from: ['offered'], to: 'accepted', done: 'accepted' },
  reassign: { from: [...UNFILLED_STATUSES, 'accepted'], to: 'accepted', done: 'reassigned' },
  return: { from: ['accepted'], to: 'open', done: 'returned' },
  checkIn: { from: ['accepted'], to: 'in_progress', done: 'checked in to' },
  checkOut: { from: ['in_progress'], to: 'completed', done: 'checked out of' },
  setTimes: { from: HELD_STATUSES, to: 'completed', done: 'given times' },
  cancel: { from: [...UNFILLED_STATUSES, 'accepted'], to: 'cancelled', done: 'cancelled' },
};

export const statusWords = (status) => status.replace('_', ' ');

export const isUnfilled = ({ status }) => UNFILLED_STATUSES.includes(status);
export const isBooked = ({ status }) => BOOKED_STATUSES.includes(status);
export const isEditable = ({ status }) => EDITABLE_STATUSES.includes(status);
export const isHeldBy = (job, providerId) =>
  job.providerId === providerId && HELD_STATUSES.includes(job.status);

export const allows = ({ status }, action) => TRANSITIONS[action].from.includes(status);

export const wrongStatus = ({ status }, done) =>
  status === 'cancelled'
    ? dispatchProblem('assignment_cancelled')
    : dispatchProblem('wrong_assignment_status', {
        message: `This job is ${statusWords(status)}, so it cannot be ${done}.`,
      });

/** The status that `action` leads to. Throws where the job's status forbids it. */
export const statusAfter = (job, action) => {
  if (!allows(job, action)) throw wrongStatus(job, TRANSITIONS[action].done);
  return TRANSITIONS[action].to;
};
