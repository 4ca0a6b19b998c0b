// What a busy agency meets in a week, through the screens.
import { newCast } from '../backend/testing/jobs.js';
import { at, bookedJob, HOSPITAL, newJob, verifiedCredential } from '../backend/testing/people.js';
import { serverForTests } from '../backend/testing/testServer.js';
import { browserForTests, DESKTOP } from './support/browser.js';
import { assignTo, enterJob } from './support/dispatcher.js';

const server = serverForTests();
const open = browserForTests();
let agency, first, second, third;
beforeEach(async () => {
  [agency, first, second, third] = await newCast(server, 3);
});
const allJobs = async () => (await agency.get('/assignments?limit=200')).items;
const openJob = ({ id }) => open(agency, { path: `assignments/job/${id}`, viewport: DESKTOP });

test('a three-seat trial, one seat with its own credential', async () => {
  await verifiedCredential(agency, third, { type: 'RID CDI' });
  const admin = await open(agency, { viewport: DESKTOP });
  await enterJob(admin, { Title: 'Jury trial', 'End time': '16:00' });
  await admin.press('More options');
  await admin.press('Add a seat');
  await admin.press('Add a seat');
  await admin.within('Seat 3').fill('Seat name', 'Deaf interpreter');
  await admin.within('Seat 3').fill('Required credential', 'RID CDI');
  await admin.press('Save');

  await assignTo(admin, first.name);
  await admin.sees('1 of 3 filled');
  await admin.press(/Deaf interpreter/);
  await admin.press('Match');
  await admin.within(second.name).sees('RID CDI: no credential on file');
  await admin.press('Offer to the top 5');
  const phone = await open(third);
  await phone.press('Accept');
  await admin.sees('2 of 3 filled');

  await phone.tab('Upcoming (1)');
  await phone.press(/^Jury trial/);
  await phone.sees(first.name);
  expect((await allJobs()).map(({ providerId }) => providerId)).toEqual([first.id, null, third.id]);
});

test('a twice-weekly 15-week class across a clock change, with a substitute for one date', async () => {
  const admin = await open(agency, { viewport: DESKTOP });
  await enterJob(admin, {
    Title: 'Biology 101',
    'Start date': '2027-01-19',
    'Start time': '10:00',
  });
  await admin.press('More options');
  await admin.tick('Repeat weekly');
  await admin.tick('Thursday');
  await admin.fill('Last date', '2027-04-29');
  await admin.sees(/^30 dates/);
  await admin.press('Save');
  await admin.press('Match');
  await admin.within(first.name).sees('Can take 30 of 30 dates');
  await admin.tick(first.name);
  await admin.press('Send 1 offer');

  const phone = await open(first);
  await phone.press('Accept 30 dates');
  await phone.sees('Accepted 30 dates');

  const dates = await allJobs();
  const afterChange = dates.find(({ start }) => start === '2027-03-16T14:00:00.000Z');
  expect(dates.map(({ start }) => start)).toContain('2027-03-11T15:00:00.000Z');
  await admin.go(`assignments/job/${afterChange.id}`);
  await admin.sees('Tue 16 Mar, 10:00–11:00 EDT');
  await assignTo(admin, second.name, 'Reassign');
  expect((await allJobs()).map(({ providerId }) => providerId)).toEqual(
    dates.map((date) => (date === afterChange ? second.id : first.id)),
  );
});

test('an emergency already under way is assigned directly', async () => {
  const [admin, phone] = [await open(agency), await open(first)];
  await enterJob(admin, { Title: 'Emergency', 'Start date': '2027-01-11', 'Start time': '07:50' });
  await admin.press('Save');
  await admin.press('Match');
  await admin.sees(/^This job has begun/);
  expect(await admin.byRole('button', /^Offer to/).count()).toBe(0);
  await admin.within(first.name).press('Assign');
  await admin.press('Assign');

  await phone.tab('Upcoming (1)');
  await phone.press(/^Emergency/);
  await phone.press('Check in');
  await admin.sees('In progress');
  expect(await allJobs()).toMatchObject([{ status: 'in_progress', providerId: first.id }]);
});

test('a do-not-send provider cannot be offered, assigned or auto-offered', async () => {
  const job = await newJob(agency, { consumerName: 'Pat Example' });
  const admin = await openJob(job);
  await admin.press('Add to a list');
  await admin.pick('Do not send');
  await admin.pick(first.name);
  await admin.press('Save');
  await admin.sees(`Do not send: ${first.name}`);

  await admin.press('Match');
  const row = admin.within(first.name);
  await row.sees("On the consumer's do-not-send list");
  expect(await row.byRole('checkbox', first.name).count()).toBe(0);
  expect(await row.byRole('button', 'Assign').count()).toBe(0);
  await admin.press('Auto-offer');
  await admin.press('Start auto-offer');
  for (const { name } of [second, third]) await admin.within(`Offer to ${name}`).sees('Sent');
  expect((await first.get('/offers')).items).toEqual([]);
});

test('deactivating a provider signs them out, and brings their jobs to the Dashboard', async () => {
  await bookedJob(agency, first);
  await bookedJob(agency, first, {
    title: 'Later',
    start: at('01-20 09:00'),
    end: at('01-20 10:00'),
  });
  const phone = await open(first);
  await phone.tab('Upcoming (2)');
  const admin = await open(agency, { path: `providers/provider/${first.id}`, viewport: DESKTOP });
  await admin.page.waitForLoadState('networkidle');
  await admin.press('Deactivate');
  await admin.sees(/They hold 2 booked jobs/);
  await admin.press('Deactivate');
  await phone.field('E-mail address').waitFor();

  await admin.tab('Dashboard');
  await admin.sees('At risk: Deactivated');
  await assignTo(admin, second.name, 'Reassign: Later');
  expect(await allJobs()).toMatchObject([
    { providerId: first.id, atRiskReason: 'Deactivated' },
    { providerId: second.id, atRiskReason: null },
  ]);
});

test('from a saved client, a job is booked and offered in at most 8 taps', async () => {
  const { id } = await agency.post('/clients', {
    name: 'Sample Clinic',
    billRate: 75,
    payRate: 40,
  });
  for (const [name, address] of [
    ['Main', HOSPITAL],
    ['Annex', 'Towson, MD'],
  ])
    await agency.post(`/clients/${id}/sites`, { name, address });
  const admin = await open(agency);
  await admin.page.evaluate('taps = 0; addEventListener("pointerdown", () => taps++, true)');

  await admin.press('New assignment');
  await admin.fill('Title', 'Check-up');
  await admin.press('English-Spanish');
  await admin.press('Sample Clinic');
  await admin.pick('Main');
  await admin.fill('Start date', '2027-01-13');
  await admin.fill('Start time', '09:00');
  await admin.fill('End time', '10:00');
  await admin.press('Save');
  await admin.press('Match');
  await admin.press('Offer to the top 5');
  await admin.sees('Offers sent');

  expect(await admin.page.evaluate('taps')).toBeLessThanOrEqual(8);
  expect(await allJobs()).toMatchObject([
    { status: 'offered', address: HOSPITAL, payRate: '40.00' },
  ]);
});
