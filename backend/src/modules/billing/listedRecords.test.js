import { JANUARY, setTimes, submittedInvoice, workedJob } from '../../../testing/billing.js';
import { newAgency, newProviders } from '../../../testing/people.js';
import { serverForTests } from '../../../testing/testServer.js';

const server = serverForTests();
let admin, providers, jobs, invoices;
beforeEach(async () => {
  admin = await newAgency(server);
  providers = await newProviders(admin, 2);
  [jobs, invoices] = [[], []];
  for (const provider of providers) {
    jobs.push(await workedJob(admin, provider, ['01-05 09:00', '01-05 10:00']));
    invoices.unshift(await submittedInvoice(provider, jobs.slice(-1)));
  }
});

test('a listed invoice has its lines, unless a brief list is asked for', async () => {
  const { items } = await admin.get('/invoices');
  expect(items.map(({ lines }) => lines)).toEqual(invoices.map(({ lines }) => lines));
  expect((await admin.get('/invoices?brief=true')).items[0]).not.toHaveProperty('lines');
});

test('a listed bill names its jobs, unless a brief list is asked for', async () => {
  const { assignmentIds } = await admin.post('/client-bills', JANUARY);
  expect(assignmentIds).toHaveLength(2);
  expect((await admin.get('/client-bills')).items).toMatchObject([{ assignmentIds }]);
  const { items } = await admin.get('/client-bills?brief=true');
  expect(items[0]).not.toHaveProperty('assignmentIds');
});

test("an admin's inbox tells apart two providers' invoices of the same number", async () => {
  const message = 'Invoice submitted: INV-2027-0001';
  expect((await admin.get('/notifications?limit=2')).items).toMatchObject([
    { message, from: providers[1].name },
    { message, from: providers[0].name },
  ]);
});

test('a correction that an approved invoice forbids says what to do instead', async () => {
  await admin.post(`/invoices/${invoices[0].id}/approve`);
  await expect(setTimes(admin, jobs[1], ['01-05 09:00', '01-05 11:00'])).rejects.toThrow(
    /can no longer change\. Settle any difference/,
  );
});
