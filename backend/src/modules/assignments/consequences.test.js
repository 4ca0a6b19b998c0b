// What a change to a job means for the features around it.
import { JANUARY, submittedInvoice, workedJob } from '../../../testing/billing.js';
import { reject } from '../../../testing/credentials.js';
import {
  act,
  attempt,
  attentionKinds,
  edit,
  newCast,
  pushKinds,
  reload,
} from '../../../testing/jobs.js';
import { at, bookedJob, newJob, verifiedCredential, ZONE } from '../../../testing/people.js';
import { serverForTests } from '../../../testing/testServer.js';

const server = serverForTests();
let admin, provider;
beforeEach(async () => {
  [admin, provider] = await newCast(server, 1);
});

const timesOf = (job) => ({ checkInAt: job.start, checkOutAt: job.end, reason: 'Time sheet' });

describe("a booked job that is moved within its holder's time off", () => {
  const moveTo = (job, day) =>
    edit(admin, job, { start: at(`${day} 09:00`), end: at(`${day} 11:00`) });
  beforeEach(() =>
    provider.post('/availability/days-off', { firstDate: '2027-01-14', lastDate: '2027-01-15' }),
  );

  test('warns both sides, and stays flagged once the change is acknowledged', async () => {
    const moved = await moveTo(await bookedJob(admin, provider), '01-14');
    expect(moved.duringTimeOff).toBe(true);
    for (const person of [admin, provider]) expect(pushKinds(person)).toContain('time-off-clash');
    await act(provider, 'acknowledge', moved, { version: moved.version });
    expect(await attentionKinds(admin)).toEqual(['time-off']);
  });

  test('is flagged even if its old time off was agreed, which no other edit undoes', async () => {
    const job = await bookedJob(admin, provider, {
      start: at('01-14 09:00'),
      end: at('01-14 11:00'),
    });
    const repriced = await edit(admin, job, { payRate: 45 });
    expect(repriced.duringTimeOff).toBe(false);
    expect((await moveTo(repriced, '01-15')).duringTimeOff).toBe(true);
  });
});

test("a new time zone moves the providers' time off over and off their booked jobs", async () => {
  const job = await bookedJob(admin, provider);
  await provider.post('/availability', {
    weekday: 3,
    startTime: '06:00',
    endTime: '08:00',
    kind: 'unavailable',
  });
  await admin.patch('/agency', { timeZone: 'America/Los_Angeles' });
  expect(await attentionKinds(admin)).toEqual(['time-off']);
  await admin.patch('/agency', { timeZone: ZONE });
  expect((await reload(admin, job)).duringTimeOff).toBe(false);
});

test.each([
  ['a time correction', (job) => act(admin, 'times', job, timesOf(job))],
  [
    'check-out',
    async (job) => {
      await act(provider, 'check-in', job);
      await act(provider, 'check-out', job);
    },
  ],
])(
  'a job completed by %s is no longer at risk, and its proof keeps the gap',
  async (_, complete) => {
    const credential = await verifiedCredential(admin, provider);
    const job = await bookedJob(admin, provider, { requiredCredentialType: 'court' });
    await reject(admin, credential);
    expect((await reload(admin, job)).atRiskReason).toMatch('rejected');
    server.clock.set(job.start);
    await complete(job);
    for (const person of [admin, provider])
      expect(await reload(person, job)).toMatchObject({ status: 'completed', atRiskReason: null });
    expect((await admin.get(`/assignments/${job.id}/credentials`)).lines).toMatchObject([
      { shortfall: 'credential rejected' },
    ]);
  },
);

test.each([
  ['job_on_invoice', (job) => submittedInvoice(provider, [job])],
  ['job_on_bill', () => admin.post('/client-bills', JANUARY)],
])('a no-show cannot be corrected behind a document: %s', async (code, issue) => {
  const job = await workedJob(admin, provider, ['01-05 09:00', '01-05 11:00']);
  await issue(job);
  expect(await attempt(admin, 'times', job, { ...timesOf(job), noShow: true })).toMatchObject({
    code,
  });
});

test('each date of a repeating translation has its own due date', async () => {
  const first = await newJob(admin, {
    serviceType: 'translation',
    dueOn: '2027-01-14',
    repeat: { weekdays: [3], until: '2027-01-27' },
  });
  const dueDates = async () =>
    (await admin.get(`/assignments?seriesId=${first.seriesId}`)).items.map(({ dueOn }) => dueOn);
  expect(await dueDates()).toEqual(['2027-01-14', '2027-01-21', '2027-01-28']);
  const edited = await edit(admin, first, { dueOn: '2027-01-15', dates: 'later' });
  expect(await dueDates()).toEqual(['2027-01-15', '2027-01-22', '2027-01-29']);
  await edit(admin, edited, { dueOn: null, dates: 'later' });
  expect(await dueDates()).toEqual([null, null, null]);
});
