// How an offer reads to a dispatcher.
import { labelOf } from './options';

export const offerProgress = ({ status, seenAt }) => {
  if (status !== 'pending') return labelOf(status);
  return seenAt ? 'Seen' : 'Sent';
};

export const WITHDRAWAL_REASONS_FOR_ADMINS = {
  taken: 'Someone else got the job',
  assigned: 'Assigned to them directly',
  changed: 'The job changed',
  cancelled: 'The job was cancelled',
  ineligible: 'No longer eligible',
  returned: 'Accepted, then returned',
  reassigned: 'Accepted, then reassigned',
};
