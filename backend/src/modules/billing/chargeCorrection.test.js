import { draftInvoice, JANUARY, submittedInvoice, workedJob } from '../../../testing/billing.js';
import { act, attempt, listOfJob, newCast, pushKinds, reload } from '../../../testing/jobs.js';
import { at, bookedJob } from '../../../testing/people.js';
import { serverForTests } from '../../../testing/testServer.js';

const server = serverForTests();
let admin, provider, job;
beforeEach(async () => {
  [admin, provider] = await newCast(server, 1);
  job = await workedJob(admin, provider, ['01-05 09:00', '01-05 10:00'], {
    billRate: 80,
    payRate: 40,
  });
});

const reason = 'Typed wrongly';
const correct = (fields) => attempt(admin, 'charges', job, { ...fields, reason });
const paidInvoice = async () => {
  const { id } = await submittedInvoice(provider, [job]);
  await admin.post(`/invoices/${id}/approve`);
  return admin.post(`/invoices/${id}/mark-paid`);
};

test('a pay rate reprices the draft, tells the provider and is kept in history', async () => {
  const draft = await draftInvoice(provider, [job]);
  await correct({ payRate: 45 });
  expect((await provider.get(`/invoices/${draft.id}`)).total).toBe('45.00');
  expect(pushKinds(provider).at(-1)).toBe('pay-corrected');
  expect((await listOfJob(admin, 'history', job))[0]).toMatchObject({
    action: 'charges-corrected',
    details: { was: { payRate: '40.00' }, now: { payRate: '45.00' }, reason },
  });
});

test('after the provider is paid, the right client can still be billed the right rate', async () => {
  await paidInvoice();
  const told = pushKinds(provider);
  expect((await correct({ payRate: 45 })).code).toBe('job_on_invoice');
  await correct({ clientName: 'Sample Court', clientReference: 'PO-7', billRate: 95 });
  expect(pushKinds(provider)).toEqual(told);
  expect((await admin.get('/assignments?search=court')).items).toMatchObject([{ id: job.id }]);
  expect((await admin.attempt.post('/client-bills', JANUARY)).body.code).toBe('nothing_to_bill');
  const bill = await admin.post('/client-bills', { ...JANUARY, clientName: 'Sample Court' });
  expect(bill).toMatchObject({ total: '95.00', lines: [{ job: { clientReference: 'PO-7' } }] });
});

test('a live bill holds what it prints, and leaves the pay rate free', async () => {
  const bill = await admin.post('/client-bills', JANUARY);
  for (const fields of [{ billRate: 95 }, { clientName: 'Other' }, { clientReference: 'PO-7' }])
    expect((await correct(fields)).code).toBe('job_on_bill');
  expect((await admin.get('/clients')).items).toHaveLength(1);
  expect((await correct({ payRate: 45 })).payRate).toBe('45.00');
  await admin.post(`/client-bills/${bill.id}/void`, {});
  expect((await correct({ billRate: 95 })).billRate).toBe('95.00');
});

test("another client's terms apply, unless they would change a submitted invoice", async () => {
  const court = await admin.post('/clients', { name: 'Sample Court' });
  await admin.put(`/clients/${court.id}/billing-terms`, { minimumMinutes: 120 });
  const { id } = await submittedInvoice(provider, [job]);
  expect((await correct({ clientName: court.name })).code).toBe('job_on_invoice');
  await admin.post(`/invoices/${id}/reject`, { reason });
  await correct({ clientName: court.name });
  expect((await draftInvoice(provider, [job])).total).toBe('80.00');
});

test('the same values record nothing, and unfinished work is edited instead', async () => {
  const history = await listOfJob(admin, 'history', job);
  await correct({ clientName: 'sample HOSPITAL', billRate: '80.0', clientReference: '' });
  expect(await listOfJob(admin, 'history', job)).toEqual(history);
  job = await bookedJob(admin, provider);
  expect((await correct({ billRate: 95 })).code).toBe('wrong_assignment_status');
});

test('a time correction cannot be asked for once it could not be granted', async () => {
  const times = { checkInAt: at('01-05 09:00'), checkOutAt: at('01-05 10:30'), reason };
  const { id } = await submittedInvoice(provider, [job]);
  await act(provider, 'request-correction', job, times);
  await admin.post(`/invoices/${id}/approve`);
  await act(admin, 'decline-correction', job);
  expect((await attempt(provider, 'request-correction', job, times)).code).toBe('job_on_invoice');
  expect((await reload(admin, job)).correctionRequest).toBeNull();
});
