import { draftInvoice, JANUARY, submittedInvoice, workedJob } from '../../../testing/billing.js';
import {
  addCredential,
  at,
  bookedJob,
  newAgency,
  newJob,
  newProvider,
  verifiedCredential,
} from '../../../testing/people.js';
import { commit, csv, exported, numberedJobs } from '../../../testing/spreadsheets.js';
import { serverForTests } from '../../../testing/testServer.js';

const server = serverForTests();
let admin, provider;
beforeEach(async () => {
  admin = await newAgency(server);
  provider = await newProvider(admin, { name: 'Zoë Sample', phone: '+1 410 555 0100' });
});

const column = async (person, path, heading) =>
  (await exported(person, path)).map((row) => row[heading]);

test('a file is marked as UTF-8, has local times, and holds no formula', async () => {
  await newJob(admin, {
    title: '=SUM(1,2)',
    clientName: '@Clínica',
    consumerName: '+x',
    clientReference: '00123',
    notes: '-first\n=second',
  });
  const { headers, body } = await admin.attempt.get('/exports/assignments');
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(headers.get('content-disposition')).toMatch('assignments.csv');
  expect(body.toString('hex', 0, 3)).toBe('efbbbf');
  expect(await exported(admin, 'assignments')).toMatchObject([
    {
      Title: "'=SUM(1,2)",
      Client: "'@Clínica",
      Consumer: "'+x",
      "Client's reference": "'00123",
      Notes: "'-first\n=second",
      Start: '2027-01-13 09:00',
      'Bill rate': '75.00',
    },
  ]);
});

test("assignments follow the list's filters and order, across pages", async () => {
  await commit(admin, csv(numberedJobs(1100, (index) => ({ Date: `2027-02-1${index % 3}` }))));
  await bookedJob(admin, provider);
  await newJob(await newAgency(server));
  expect(new Set(await column(admin, 'assignments', 'Job number')).size).toBe(1101);
  expect(await column(admin, 'assignments?status=accepted', 'Provider')).toEqual(['Zoë Sample']);
  server.clock.set(at('02-20 09:00'));
  for (const filters of [
    'search=visit 10&from=2027-02-11&to=2027-02-11',
    'search=t 99&when=past',
  ]) {
    const { items } = await admin.get(`/assignments?${filters}`);
    expect(items.length).toBeGreaterThan(1);
    expect(await column(admin, `assignments?${filters}`, 'Job number')).toEqual(
      items.map(({ reference }) => reference),
    );
  }
});

test('an assignments export imports again: as nothing here, and as the same jobs elsewhere', async () => {
  await newJob(admin, {
    title: "'=A1",
    clientName: '-Clínica; "Peña"',
    consumerName: 'Sample  Consumer',
    clientReference: '0042',
    lat: 39.2,
    lng: -76.6,
    urgent: true,
    seatLabel: 'Deaf interpreter',
    dueOn: '2027-02-03',
    payRate: '42.125',
    requiredCredentialType: 'court',
    requiredCredentials: [['medical', 'legal'], ['insurance']],
    arrivalNotes: 'Door 2',
    notes: 'One\ntwo, "three"',
    privateNotes: '@desk',
  });
  const repeatedHour = { start: '2027-11-07T06:30:00Z', end: '2027-11-07T07:15:30Z' };
  await newJob(admin, { ...repeatedHour, mode: 'phone', joinLink: '+1 410 555 0199' });
  await newJob(admin, { start: at('03-01 22:00'), end: at('03-04 00:00'), languagePair: null });
  const file = await admin.get('/exports/assignments');
  expect(await commit(admin, file)).toMatchObject({ added: 0, counts: { duplicate: 3 } });

  const other = await newAgency(server);
  await commit(other, file);
  const jobsOf = async (person) =>
    (await person.get('/assignments')).items.map((job) => ({
      ...job,
      ...{ id: 0, agencyId: 0, clientId: 0, reference: 0 },
      consumerName: job.consumerName?.replace('  ', ' '),
    }));
  expect(await jobsOf(other)).toEqual(await jobsOf(admin));
});

test('providers follow the filters, and import as a roster', async () => {
  await newProvider(admin, { languages: ['ASL'], serviceTypes: ['interpreting', 'note-taking'] });
  expect(await exported(admin, 'providers?language=es')).toMatchObject([
    { Name: 'Zoë Sample', Phone: "'+1 410 555 0100", Languages: 'Spanish', 'Pay rate': '40.00' },
  ]);
  const file = await admin.get('/exports/providers');
  expect((await commit(admin, file, { kind: 'providers' })).added).toBe(0);
  expect((await commit(await newAgency(server), file, { kind: 'providers' })).added).toBe(2);
});

test('credentials follow the filters, and a provider gets only their own', async () => {
  await verifiedCredential(admin, provider, { number: '007', expiresOn: '2027-01-20' });
  await addCredential(await newProvider(admin), { number: 'OTHER' });
  expect(await column(admin, 'credentials?status=pending', 'Number')).toEqual(['OTHER']);
  expect(await column(provider, 'credentials', 'Number')).toEqual(["'007"]);
  expect(await exported(admin, 'credentials?expiring=true')).toMatchObject([
    { Provider: 'Zoë Sample', Expires: '2027-01-20', 'Reviewed by': 'Sample Dispatcher' },
  ]);
});

describe('billing', () => {
  let job;
  beforeEach(async () => (job = await workedJob(admin, provider, ['01-05 09:00', '01-05 10:20'])));

  test("invoice lines carry their invoice's total once, and a provider gets only their own", async () => {
    const lines = [{ kind: 'mileage', description: 'Drive', quantity: 10, unitPrice: '0.655' }];
    await submittedInvoice(provider, [job], { lines });
    await draftInvoice(provider, [], { lines });
    expect(await exported(admin, 'invoice-lines?status=submitted')).toMatchObject([
      { Invoice: 'INV-2027-0001', Quantity: '1.5', Amount: '60.00', 'Invoice total': '66.55' },
      { Provider: 'Zoë Sample', Kind: 'mileage', Amount: '6.55', 'Invoice total': '' },
    ]);
    expect(await column(provider, 'invoice-lines?status=draft', 'Amount')).toEqual(['6.55']);
    expect(await exported(await newProvider(admin), 'invoice-lines')).toEqual([]);
  });

  test('client bills come as totals or as lines', async () => {
    const { number } = await admin.post('/client-bills', JANUARY);
    expect(await exported(admin, 'client-bills')).toMatchObject([
      { Bill: number, Client: 'Sample Hospital', From: '2027-01-01', Total: '112.50' },
    ]);
    expect(await exported(admin, 'client-bill-lines')).toMatchObject([
      { Bill: number, 'Job number': job.reference, 'Unit price': '75.00', Amount: '112.50' },
    ]);
    expect(await exported(admin, 'client-bills?status=void')).toEqual([]);
  });
});

test('a provider cannot export what holds bill rates or other people', async () => {
  for (const name of ['assignments', 'providers', 'invites', 'client-bills', 'client-bill-lines'])
    expect((await provider.attempt.get(`/exports/${name}`)).status).toBe(403);
});
