import { FIXED_CODE } from '../backend/src/demo/apiClient.js';
import {
  addCredential,
  at,
  bookedJob,
  newAgency,
  newEmail,
  newJob,
  newProvider,
  newProviders,
  offer,
  verifiedCredential,
} from '../backend/testing/people.js';
import { serverForTests } from '../backend/testing/testServer.js';
import { browserForTests, DESKTOP } from './support/browser.js';
import { enterJob } from './support/dispatcher.js';

const server = serverForTests();
const open = browserForTests();

const signInAsNewcomer = async () => {
  const device = await open(server);
  await device.fill('E-mail address', newEmail());
  await device.press('Send code');
  await device.sees('Enter your code');
  await device.page.keyboard.type(FIXED_CODE, { delay: 30 });
  await device.sees('Welcome');
  return device;
};

const joinWith = async (code) => {
  const device = await signInAsNewcomer();
  await device.press(/^Join agency/);
  await device.fill('Invite code', code);
  await device.press('Join agency');
  return device;
};

test('Acceptance 1: create an agency', async () => {
  const admin = await signInAsNewcomer();
  await admin.press(/^Create agency/);
  await admin.fill('Agency name', 'North Access');
  await admin.fill('Your name', 'Sample Dispatcher');
  await admin.select('Time zone', 'America/New York');
  await admin.press('Create agency');

  await admin.sees('No assignments yet');
  expect(await admin.byRole('heading', 'Dashboard').count()).toBe(1);
  await admin.byRole('button', 'Open today: 0').waitFor();
  expect(await admin.byRole('button', /: [1-9]\d*$/).count()).toBe(0);
});

test('Acceptance 2: join with an invite', async () => {
  const admin = await open(await newAgency(server), { viewport: DESKTOP });
  await admin.tab('Providers');
  await admin.press('Invite');
  const code = await admin.text(/^[A-Z0-9]{8}$/).innerText();
  await admin.press('Close');

  const provider = await joinWith(code.toLowerCase());
  await provider.fill('Name', 'Sample Newcomer');
  await provider.tick('Interpreting');
  await provider.select('Languages', 'Spanish');
  await provider.fill('Hourly rate', '45');
  await provider.press('Save profile');
  await provider.sees('No offers right now');
  await admin.sees('Sample Newcomer');

  const latecomer = await joinWith(code);
  await latecomer.sees('Invite not valid');
  expect(await latecomer.field('Invite code').inputValue()).toBe(code);
});

test('Acceptance 3: reject bad times', async () => {
  const agency = await newAgency(server);
  const admin = await open(agency);
  await enterJob(admin, { 'End time': '08:00' });
  await admin.press('Save');

  await admin.sees('End must be after start');
  expect(await admin.field('End time').getAttribute('aria-invalid')).toBe('true');
  expect((await agency.get('/assignments')).items).toEqual([]);

  // The browser is in Los Angeles, and the agency in New York.
  await admin.fill('End time', '11:00');
  await admin.press('Save');
  await admin.sees('Wed 13 Jan, 09:00–11:00 EST');
  expect((await agency.get('/assignments')).items).toMatchObject([
    { start: '2027-01-13T14:00:00.000Z' },
  ]);
});

test('Acceptance 4: match by credentials', async () => {
  const agency = await newAgency(server);
  const [verified, pending] = await newProviders(agency, 2);
  await verifiedCredential(agency, verified);
  await addCredential(pending);
  const admin = await open(agency);
  await enterJob(admin, { 'Required credential': 'court' });
  await admin.press('Save');
  await admin.press('Match');

  await admin.within(verified.name).sees('Eligible');
  await admin.within(pending.name).sees('Not eligible');
  await admin.within(pending.name).sees(/awaiting review/);
  expect(await admin.byRole('checkbox', /^Sample Provider/).count()).toBe(1);
});

test('Acceptance 5: first acceptance wins', async () => {
  const agency = await newAgency(server);
  const people = await newProviders(agency, 2);
  const job = await newJob(agency);
  const admin = await open(agency, { path: `assignments/job/${job.id}`, viewport: DESKTOP });
  const phones = await Promise.all(people.map((person) => open(person)));
  await admin.press('Match');
  for (const { name } of people) await admin.tick(name);
  await admin.press('Send 2 offers');

  // Neither request leaves until both people have tapped.
  const tapped = phones.map(
    ({ page }) => new Promise((resolve) => page.route('**/accept', resolve)),
  );
  await Promise.all(phones.map((phone) => phone.press('Accept')));
  await Promise.all((await Promise.all(tapped)).map((request) => request.continue()));

  await admin.within(job.title).sees('Accepted');
  const { providerId } = await agency.get(`/assignments/${job.id}`);
  const [winner, loser] = providerId === people[0].id ? phones : [...phones].reverse();
  await loser.sees('Already taken');
  await loser.sees('Withdrawn');
  await winner.tab('Upcoming (1)');
  await winner.sees(job.title);
  expect(await loser.text(job.title).count()).toBe(0);
});

test('Acceptance 6: return an assignment', async () => {
  const agency = await newAgency(server);
  const person = await newProvider(agency);
  const job = await bookedJob(agency, person, { start: at('01-11 10:00'), end: at('01-11 11:00') });
  const admin = await open(agency);
  await admin.sees(job.title);
  const provider = await open(person);
  await provider.press(/^Cardiology visit/);
  await provider.press('Return');
  await provider.press('Return job');
  await provider.sees(/give a reason of at least 10 characters/);

  await provider.fill('Reason', 'My car will not start');
  await provider.press('Return job');
  await provider.sees('You returned this job');
  await admin.sees(new RegExp(`^Returned: ${job.reference},`));
  await admin.sees('Returned by the provider');
  expect((await agency.get(`/assignments/${job.id}`)).status).toBe('open');
});

test('a declined offer tells the dispatcher why', async () => {
  const agency = await newAgency(server);
  const person = await newProvider(agency);
  const job = await offer(agency, await newJob(agency), person);
  const admin = await open(agency, { path: `assignments/job/${job.id}` });
  const row = admin.within(`Offer to ${person.name}`);
  await row.sees('Sent');

  const provider = await open(person);
  await row.sees('Seen');
  await provider.press('Decline');
  await provider.fill('Reason', 'Too far');
  await provider.press('Decline');
  await row.sees('Too far');
  expect(await row.text('Declined').count()).toBe(1);
});
