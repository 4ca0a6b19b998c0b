import { newCast } from '../backend/testing/jobs.js';
import {
  HOSPITAL,
  newAgency,
  newJob,
  newProvider,
  offer,
  signIn,
} from '../backend/testing/people.js';
import { serverForTests } from '../backend/testing/testServer.js';
import { browserForTests, DESKTOP } from './support/browser.js';

const server = serverForTests();
const open = browserForTests();

test('a client is saved with its rates, requirement and pinned site', async () => {
  const agency = await newAgency(server);
  const admin = await open(agency, { path: 'clients', viewport: DESKTOP });
  await admin.sees('No clients yet');
  await admin.press('Add client');
  await admin.fill('Client name', 'Sample Court');
  await admin.fill('Bill rate', 'a lot');
  await admin.press('Add a requirement');
  await admin.press('RID SC:L');
  await admin.press('Save');
  await admin.sees(/^Bill rate must be a number/);
  await admin.fill('Bill rate', '110');
  expect(await admin.violations()).toEqual([]);
  await admin.press('Save');

  await admin.press('Add site');
  await admin.fill('Site name', 'Annex');
  await admin.fill('Address', HOSPITAL);
  await admin.sees(/^Baltimore, MD 21229. Centre of the postcode/);
  await admin.press('Correct the pin');
  await admin.fill('Latitude', '39.2716, -76.6725');
  await admin.press('Save');
  await admin.sees('Site saved');
  expect((await agency.get('/clients')).items).toMatchObject([
    {
      billRate: '110.00',
      requiredCredentials: [['RID SC:L']],
      sites: [{ name: 'Annex', lng: -76.6725, locationPrecision: 'exact' }],
    },
  ]);

  await admin.press('Remove Annex');
  await admin.press('Remove');
  await admin.sees(/^Save a site/);
  expect(await admin.violations()).toEqual([]);
});

test("a consumer's lists are kept from Clients", async () => {
  const [agency, provider] = await newCast(server, 1);
  await newJob(agency, { consumerName: 'Pat Example' });
  const admin = await open(agency, { path: 'more/clients' });
  await admin.tab('Consumer lists');
  await admin.press('Add to a list');
  await admin.fill('Consumer name', 'pat');
  await admin.press('Pat Example');
  await admin.press('Save');
  await admin.sees('Provider is required');
  await admin.pick(provider.name);
  expect(await admin.violations()).toEqual([]);
  await admin.press('Save');
  await admin.press(`Remove ${provider.name} for Pat Example`);
  await admin.sees('No consumer lists yet');
});

test("settings are saved without undoing another admin's change", async () => {
  const agency = await newAgency(server);
  const admin = await open(agency, { path: 'more/settings' });
  await admin.fill('Extra languages', 'ASL');
  await agency.patch('/agency', { name: 'Renamed meanwhile' });
  await admin.tick('Staff first');
  await admin.select('Suggest a team for jobs longer than', 'Never');
  await admin.press('Save settings');
  await admin.sees('"ASL" is already known, as American Sign Language');
  expect(await admin.violations()).toEqual([]);
  await admin.fill('Extra languages', 'Sample Creole, Sample Sign');
  await admin.press('Save settings');
  await admin.sees('Settings saved');
  expect(await agency.get('/agency')).toMatchObject({
    name: 'Renamed meanwhile',
    preferStaff: true,
    teamAfterMinutes: null,
    customLanguages: ['Sample Creole', 'Sample Sign'],
  });
});

test('admins are invited in a batch, and one who is removed is signed out', async () => {
  const admin = await open(await newAgency(server), { path: 'more/team' });
  await admin.press('Invite people');
  await admin.pick('Admin');
  await admin.fill('Number of invites', '2');
  await admin.press('Create codes');
  const codes = await admin
    .within('2 admin invites', 'dialog')
    .text(/^\w{8}\s\w{8}$/)
    .innerText();
  const [code, spare] = codes.split('\n');
  await admin.press('Close');
  await admin.press(`Revoke ${spare}`);
  await admin.seesNo(spare);

  const colleague = await signIn(server);
  await colleague.post('/invites/redeem', { code });
  await colleague.put('/me/profile', { name: 'Sample Colleague' });
  const theirs = await open(colleague);
  await theirs.sees('No assignments yet');
  expect(await admin.violations()).toEqual([]);
  await admin.press('Remove Sample Colleague');
  await admin.press('Remove');
  await theirs.field('E-mail address').waitFor();
  await admin.sees('Removed, and cannot sign in');
});

test('a freelancer joins a second agency, hears of offers at the first, and switches back', async () => {
  const north = await newAgency(server);
  const south = await newAgency(server, { name: 'South Access' });
  const person = await newProvider(north);
  const job = await offer(north, await newJob(north), person);
  const phone = await open(person, { path: 'more/account' });
  await phone.press('Join another agency');
  await phone.fill('Invite code', (await south.post('/invites')).code);
  await phone.press('Join agency');
  await phone.sees(/^(Set up your profile|Profile setup)$/);
  expect(await phone.field('Hourly rate').inputValue()).toBe('');
  await phone.fill('Hourly rate', '50');
  await phone.press('Save profile');

  await phone.tab('Schedule');
  expect((await south.get('/providers')).items).toMatchObject([
    { name: person.name, serviceTypes: ['interpreting'], languages: [expect.any(String)] },
  ]);
  await phone.sees('1 offer at North Access');
  expect(await phone.text(job.title).count()).toBe(0);
  await phone.press('Switch to North Access');
  await phone.sees(job.title);
});
