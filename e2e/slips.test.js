// The slips that people make: a double tap, a mistyped code, a name that is nearly right.
import { FIXED_CODE } from '../backend/src/demo/apiClient.js';
import {
  assign,
  at,
  bookedJob,
  newAgency,
  newJob,
  newProvider,
  offer,
  signIn,
} from '../backend/testing/people.js';
import { serverForTests } from '../backend/testing/testServer.js';
import { browserForTests } from './support/browser.js';

const server = serverForTests();
const open = browserForTests();

const soon = { start: at('01-11 08:30'), end: at('01-11 09:30') };

const middleOf = async (button) => {
  const { x, y, width, height } = await button.boundingBox();
  return [x + width / 2, y + height / 2];
};

test('a double click on Check in does not also check out', async () => {
  const agency = await newAgency(server);
  const person = await newProvider(agency);
  const job = await bookedJob(agency, person, soon);
  const phone = await open(person, { path: `schedule/job/${job.id}` });
  await phone.press('Check in');
  await phone.byRole('button', 'Check out').hover();
  await phone.page.mouse.down({ clickCount: 2 });
  await phone.page.mouse.up({ clickCount: 2 });
  await phone.settle();
  expect((await agency.get(`/assignments/${job.id}`)).status).toBe('in_progress');

  await phone.press('Check out');
  await phone.sees('Completed');
});

test('the most urgent offer leads, and a double tap on it does not accept the next', async () => {
  const agency = await newAgency(server);
  const person = await newProvider(agency);
  await offer(agency, await newJob(agency, { title: 'This morning', ...soon }), person);
  await offer(agency, await newJob(agency, { title: 'On Wednesday' }), person);
  const phone = await open(person, { hasTouch: true });
  await phone.settle();
  // However slow this machine is, the two taps come at one moment.
  await phone.page.evaluate(() => (performance.now = () => 1e6));
  const spot = await middleOf(phone.byRole('button', 'Accept').first());
  await phone.page.touchscreen.tap(...spot);
  await phone.seesNo('This morning');
  expect(await middleOf(phone.byRole('button', 'Accept'))).toEqual(spot);
  await phone.page.touchscreen.tap(...spot);
  await phone.settle();
  expect((await agency.get('/assignments')).items).toMatchObject([
    { title: 'This morning', status: 'accepted' },
    { title: 'On Wednesday', status: 'offered' },
  ]);
});

test('after a mistyped code, the right one can be typed straight away', async () => {
  const agency = await newAgency(server);
  const admin = await open(server);
  await admin.fill('E-mail address', agency.email);
  await admin.press('Send code');
  await admin.page.locator('[aria-label="Code digit"]:focus').waitFor();
  await admin.page.keyboard.type('999999', { delay: 50 });
  await admin.sees(/^That code is wrong/);
  await admin.settle();
  await admin.page.keyboard.type(FIXED_CODE, { delay: 50 });
  await admin.sees('No assignments yet');
});

test('a code still serves after the page was reloaded', async () => {
  const agency = await newAgency(server);
  const admin = await open(server);
  await admin.fill('E-mail address', agency.email);
  await admin.press('Send code');
  await admin.sees('Enter your code');
  await admin.page.reload();
  await admin.fill('E-mail address', agency.email);
  await admin.press('I already have a code');
  await admin.page.locator('[aria-label="Code digit"]:focus').waitFor();
  await admin.page.keyboard.insertText(FIXED_CODE);
  await admin.sees('No assignments yet');
});

test('profile setup asks for a name, and does not pass the e-mail address off as one', async () => {
  const { code } = await (await newAgency(server)).post('/invites', {});
  const person = await signIn(server);
  await person.post('/invites/redeem', { code });
  const phone = await open(person);
  await phone.press('Save profile');
  await phone.sees('Name is required');
});

test('a new provider is led to their credentials and hours', async () => {
  const phone = await open(await newProvider(await newAgency(server)));
  await phone.press('Start with a credential');
  await phone.sees('Send for review');
  await phone.press('Back');
  await phone.press('Set your hours');
  await phone.sees('Usual week');
});

test('Match says who has just returned the job', async () => {
  const agency = await newAgency(server);
  const person = await newProvider(agency);
  const job = await bookedJob(agency, person);
  await person.post(`/assignments/${job.id}/return`, { reason: 'My car broke down' });
  const admin = await open(agency, { path: `assignments/job/${job.id}/match` });
  await admin.within(person.name).sees('Returned this job');
});

test('a change to a whole series is acknowledged at once', async () => {
  const agency = await newAgency(server);
  const person = await newProvider(agency);
  await newJob(agency, { repeat: { weekdays: [3], until: '2027-01-27' } });
  const dates = (await agency.get('/assignments')).items;
  for (const date of dates) await assign(agency, date, person);
  const { id, version } = await agency.get(`/assignments/${dates[0].id}`);
  await agency.patch(`/assignments/${id}`, { version, payRate: 55, dates: 'later' });

  const phone = await open(person, { path: `schedule/job/${id}` });
  await phone.sees(/Also to check: Wed 20 Jan.*Wed 27 Jan/);
  await phone.screenshot('ack');
  await phone.press('Acknowledge all 3 dates');
  await phone.seesNo('Please check this job');
  const { items } = await agency.get('/assignments');
  expect(items.map((date) => date.awaitingAcknowledgement)).toEqual([false, false, false]);
});

test('a pasted code is sent once, so a deactivated provider reads the true reason', async () => {
  const agency = await newAgency(server);
  const person = await newProvider(agency);
  await agency.post(`/providers/${person.id}/deactivate`);
  const phone = await open(server);
  const tries = [];
  phone.page.on('request', (call) => call.url().endsWith('/auth/verify') && tries.push(call));
  await phone.fill('E-mail address', person.email);
  await phone.press('Send code');
  await phone.page.locator('[aria-label="Code digit"]:focus').waitFor();
  await phone.page.keyboard.insertText(FIXED_CODE);
  await phone.sees(/^This account has been deactivated/);
  await phone.settle();
  expect(tries).toHaveLength(1);
});

test('a search that misses a past job offers to look in all of them', async () => {
  const agency = await newAgency(server);
  const job = await newJob(agency, { start: at('01-05 09:00'), end: at('01-05 10:00') });
  const admin = await open(agency, { path: 'assignments' });
  await admin.fill('Search jobs', job.reference);
  await admin.press('Look in all jobs');
  await admin.sees(job.title);
});

test('the editor says when a required credential is not a listed type', async () => {
  const admin = await open(await newAgency(server), { path: 'assignments/new-job' });
  await admin.fill('Required credential', 'court');
  await admin.sees(/^Not a listed type/);
  await admin.press('Court certification');
  await admin.seesNo(/^Not a listed type/);
});
