// Finished work and invoices, set up through the API.
import { at, bookedJob } from './people.js';

/** A job booked for `from` to `to`, such as "01-05 09:00", and worked then unless `worked` differs. */
export const workedJob = async (
  admin,
  provider,
  [from, to],
  { worked = [from, to], ...fields } = {},
) =>
  setTimes(
    admin,
    await bookedJob(admin, provider, { start: at(from), end: at(to), ...fields }),
    worked,
  );

export const setTimes = (admin, job, [from, to]) =>
  admin.post(`/assignments/${job.id}/times`, {
    checkInAt: at(from),
    checkOutAt: at(to),
    reason: 'From the signed time sheet',
  });

export const draftInvoice = (provider, jobs, fields) =>
  provider.post('/invoices', { assignmentIds: jobs.map(({ id }) => id), ...fields });

export const submittedInvoice = async (provider, jobs, fields) =>
  provider.post(`/invoices/${(await draftInvoice(provider, jobs, fields)).id}/submit`);

export const JANUARY = {
  clientName: 'Sample Hospital',
  periodStart: '2027-01-01',
  periodEnd: '2027-01-31',
};

export const threadOf = async (provider) => (await provider.get('/threads')).items[0];
