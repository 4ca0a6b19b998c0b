import { draftInvoice, setTimes, workedJob } from '../../../testing/billing.js';
import { newAgency, newProvider } from '../../../testing/people.js';
import { serverForTests } from '../../../testing/testServer.js';

const server = serverForTests();
let admin, provider;
beforeEach(async () => {
  admin = await newAgency(server);
  provider = await newProvider(admin);
});

const MILEAGE = { kind: 'mileage', description: 'Round trip', quantity: 10, unitPrice: 1 };
const onDay = (day) => workedJob(admin, provider, [`01-0${day} 09:00`, `01-0${day} 10:00`]);
const atOnce = (count, call) => Promise.all(Array.from({ length: count }, call));

test('a job lands on one invoice, and no number repeats', async () => {
  const assignmentIds = [(await onDay(5)).id];
  const replies = await atOnce(10, () => provider.attempt.post('/invoices', { assignmentIds }));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(409)]);
  const drafts = await atOnce(20, () => draftInvoice(provider, [], { lines: [MILEAGE] }));
  expect(drafts.map(({ number }) => Number(number.slice(-4))).sort((a, b) => a - b)).toEqual(
    Array.from({ length: 20 }, (_, index) => index + 2),
  );
});

test('an edit or a correction that races a submit never changes what was submitted', async () => {
  for (const day of [4, 5, 6, 7, 8]) {
    const job = await onDay(day);
    const { id } = await draftInvoice(provider, [job]);
    const [, submitted] = await Promise.allSettled([
      provider.patch(`/invoices/${id}`, { lines: [MILEAGE] }),
      provider.post(`/invoices/${id}/submit`),
      provider.patch(`/invoices/${id}`, { lines: [MILEAGE, MILEAGE] }),
      setTimes(admin, job, [`01-0${day} 09:00`, `01-0${day} 12:00`]),
    ]);
    expect(await provider.get(`/invoices/${id}`)).toEqual(submitted.value);
    const { checkOutAt } = await admin.get(`/assignments/${job.id}`);
    expect(submitted.value.lines[0].job.checkOutAt).toBe(checkOutAt);
  }
});
