import { billDocument, invoiceDocument } from '#domain/billing/documents.js';
import { draftInvoice, JANUARY, setTimes, workedJob } from '../../../testing/billing.js';
import { at, bookedJob, newAgency, newJob, newProvider } from '../../../testing/people.js';
import { serverForTests } from '../../../testing/testServer.js';

const server = serverForTests();
let admin, provider;
beforeEach(async () => {
  admin = await newAgency(server);
  provider = await newProvider(admin);
});

const onDay = (day, fields) =>
  workedJob(admin, provider, [`01-0${day} 09:00`, `01-0${day} 10:00`], fields);
const bill = (fields) => admin.post('/client-bills', { ...JANUARY, ...fields });
const figures = ({ lines }) => lines.map(({ kind, quantity, amount }) => [kind, quantity, amount]);

describe('bills', () => {
  test('a bill takes jobs by local start date, both ends included, at the bill rate', async () => {
    const spans = [
      ['01-04 23:30', '01-05 00:00'],
      ['01-05 00:00', '01-05 01:20'],
      ['01-06 23:45', '01-07 00:00'],
      ['01-07 00:00', '01-07 01:00'],
    ];
    const jobs = [];
    for (const span of spans) jobs.push(await workedJob(admin, provider, span));
    await onDay(5, { clientName: 'Sample Court' });
    await newJob(admin, { start: at('01-06 09:00'), end: at('01-06 10:00') });
    const issued = await bill({
      clientName: ' sample  HOSPITAL',
      periodStart: '2027-01-05',
      periodEnd: '2027-01-06',
    });
    expect(issued).toMatchObject({
      number: 'BILL-2027-0001',
      clientName: 'Sample Hospital',
      assignmentIds: [jobs[1].id, jobs[2].id],
      total: '131.25',
    });
    expect(await admin.get(`/client-bills/${issued.id}`)).toEqual(issued);
  });

  test('ten requests at once bill a job once, and voiding frees it', async () => {
    const job = await onDay(5);
    const replies = await Promise.all(
      Array.from({ length: 10 }, () => admin.attempt.post('/client-bills', JANUARY)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(409)]);
    const { id } = replies.find(({ status }) => status === 201).body;
    const correct = () => setTimes(admin, job, ['01-05 09:00', '01-05 11:00']);
    await expect(correct()).rejects.toThrow(/job_on_bill.*BILL-2027-0001/);

    await admin.post(`/client-bills/${id}/void`, { reason: 'Wrong times' });
    await correct();
    expect(await bill()).toMatchObject({ number: 'BILL-2027-0002', total: '150.00' });
    await expect(admin.post(`/client-bills/${id}/void`)).rejects.toThrow(/already_void/);
    expect(await admin.get(`/client-bills/${id}`)).toMatchObject({
      status: 'void',
      total: '75.00',
    });
    await expect(bill()).rejects.toThrow(/nothing_to_bill/);
  });

  test('a forgotten check-out is flagged beforehand, and can be left out', async () => {
    await onDay(5);
    const forgotten = await onDay(6, { worked: ['01-06 09:00', '01-06 21:00'] });
    expect((await admin.get('/client-bills/unbilled')).items).toMatchObject([
      {
        jobCount: 2,
        flaggedCount: 1,
        total: '975.00',
        periodStart: '2027-01-05',
        periodEnd: '2027-01-06',
      },
    ]);
    const { lines } = await admin.get(`/client-bills/preview?${new URLSearchParams(JANUARY)}`);
    expect(lines.map(({ flag }) => flag)).toEqual([
      null,
      { level: 'far', message: '11 h longer than booked' },
    ]);
    await expect(bill({ expectedTotal: '75.00' })).rejects.toThrow(/bill_changed/);
    await bill({ leaveOutIds: [forgotten.id], expectedTotal: '75.00' });
    expect((await admin.get('/client-bills/unbilled')).items).toMatchObject([{ total: '900.00' }]);
  });

  test('a backward period is refused, and bills are for their own admins alone', async () => {
    const { clientId } = await onDay(5);
    await expect(bill({ periodEnd: '2026-12-31' })).rejects.toThrow(/400.*periodEnd/);
    const { id } = await bill();
    const stranger = await newAgency(server);
    for (const path of [`/client-bills/${id}`, `/clients/${clientId}/billing-terms`]) {
      expect((await provider.attempt.get(path)).status).toBe(403);
      expect((await stranger.attempt.get(path)).status).toBe(404);
    }
    expect((await stranger.attempt.post(`/client-bills/${id}/void`)).status).toBe(404);
    expect((await stranger.get('/client-bills')).items).toEqual([]);
  });
});

describe('terms', () => {
  const cancel = (job, fields) => admin.post(`/assignments/${job.id}/cancel`, fields);
  const tomorrow = (hour) => ({ start: at(`01-12 0${hour}:00`), end: at(`01-12 0${hour}:30`) });

  test('a minimum is fixed at acceptance, and adds its own line for both sides', async () => {
    const before = await onDay(4);
    await admin.put('/billing-terms', { minimumMinutes: 120 });
    const during = await onDay(5, { worked: ['01-05 09:00', '01-05 10:20'] });
    await admin.put(`/clients/${during.clientId}/billing-terms`, { minimumMinutes: 0 });
    const exempt = await onDay(6);
    expect(figures(await draftInvoice(provider, [before, during, exempt]))).toEqual([
      ['service', '1', '40.00'],
      ['service', '1.5', '60.00'],
      ['minimum', '0.5', '20.00'],
      ['service', '1', '40.00'],
    ]);
    expect(figures(await bill())[2]).toEqual(['minimum', '0.5', '37.50']);
  });

  test('only a late cancellation is paid and billed, for the minimum at least', async () => {
    const withoutTerms = await bookedJob(admin, provider, tomorrow(5));
    await admin.put('/billing-terms', { minimumMinutes: 60, cancellationHours: 24 });
    const [waived, late, inTime] = [
      await bookedJob(admin, provider, tomorrow(6)),
      await bookedJob(admin, provider, tomorrow(7)),
      await bookedJob(admin, provider, tomorrow(8)),
    ];
    for (const job of [withoutTerms, late, inTime]) await cancel(job);
    await cancel(waived, { billable: false });
    expect((await provider.get('/invoices/billable')).items).toMatchObject([{ id: late.id }]);
    expect(figures(await draftInvoice(provider, [late]))).toEqual([['cancellation', '1', '40.00']]);
    expect((await bill()).lines).toMatchObject([
      { description: 'Late cancellation: Cardiology visit', quantity: '1', amount: '75.00' },
    ]);
  });

  test('waiving a cancellation takes it off a draft, and waits for a bill to be voided', async () => {
    const job = await cancel(await bookedJob(admin, provider), { billable: true });
    const [draft, issued] = [await draftInvoice(provider, [job]), await bill()];
    const waive = () =>
      admin.post(`/assignments/${job.id}/cancellation-charge`, { billable: false });
    await expect(waive()).rejects.toThrow(/job_on_bill/);
    expect((await provider.get(`/invoices/${draft.id}`)).total).toBe('80.00');
    await admin.post(`/client-bills/${issued.id}/void`);
    expect(await waive()).toMatchObject({ cancellationBillable: false, invoiced: false });
    expect(await provider.get(`/invoices/${draft.id}`)).toMatchObject({ lines: [], total: '0.00' });
    expect((await provider.attempt.post(`/invoices/${draft.id}/submit`)).status).toBe(400);
  });
});

test('documents keep typed text as text, use local dates, and name no consumer', async () => {
  const typed = '<b x="1">R&D</b>';
  await admin.put('/billing-terms', { address: typed, paymentNote: typed });
  const job = await workedJob(admin, provider, ['01-05 22:00', '01-05 23:00'], {
    title: typed,
    clientName: typed,
    clientReference: typed,
    consumerName: 'Sample Consumer',
  });
  const lines = [{ kind: 'expense', description: typed, quantity: 1, unitPrice: 1250 }];
  const invoice = invoiceDocument(await draftInvoice(provider, [job], { lines, note: typed }));
  const issued = billDocument(await bill({ clientName: typed, reference: typed }));
  for (const { html } of [invoice, issued]) {
    expect(html).toContain('&lt;b x=&quot;1&quot;&gt;R&amp;D&lt;/b&gt;');
    expect(html).toMatch(/5 Jan 2027.*22:00–23:00/);
    expect(html).not.toMatch(/<b x|Sample Consumer/);
  }
  expect(invoice.html).toContain('USD 1,290.00');
  expect(invoice.html).not.toContain('75.00');
  expect(issued.html).not.toContain('40.00');
});
