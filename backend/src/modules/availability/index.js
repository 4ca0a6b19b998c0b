import { flagJobsInNewZone, flagMovedJobs, settleTimeOff } from './timeOffService.js';

export { routes } from './availabilityRoutes.js';

export const listeners = {
  'assignment.changed': settleTimeOff,
  'bookings.moved': flagMovedJobs,
  'agency.changed': flagJobsInNewZone,
};
