import { screen, within } from '@testing-library/react-native';
import { FIXED_CODE } from '../../../backend/src/demo/apiClient.js';
import {
  addCredential,
  at,
  bookedJob,
  HOSPITAL,
  newAgency,
  newEmail,
  newJob,
  newProvider,
  newProviders,
  offer,
  verifiedCredential,
} from '../../../backend/testing/people.js';
import { openApp } from '../../testing/phone';
import { serverForTests } from '../../testing/phoneServer';
import { api } from '../services/api';

const server = serverForTests();

const signInAsNewcomer = async () => {
  const phone = await openApp(server);
  await phone.fill('E-mail address', newEmail());
  await phone.press('Send code');
  await phone.fill('Code digit', FIXED_CODE);
  return phone;
};

const joinWith = async (code) => {
  const phone = await signInAsNewcomer();
  await phone.press(/Join agency/);
  await phone.fill('Invite code', code);
  await phone.press('Join agency');
  return phone;
};

const enterJob = async (phone, { end, credential = '' }) => {
  await phone.press('New assignment');
  await phone.fill('Title', 'Custody hearing');
  await phone.fill('Language pair', 'English-Spanish');
  await phone.fill('Required credential', credential);
  await phone.fill('Client name', 'Sample Court');
  await phone.fill('Address', HOSPITAL);
  await phone.setWhen('Start date', '2027-01-13');
  await phone.setWhen('Start time', '09:00');
  await phone.setWhen('End time', end);
  await phone.fill('Bill rate', '75');
  await phone.fill('Pay rate', '40');
  await phone.press('Save');
};

test('Acceptance 1: create an agency', async () => {
  const phone = await signInAsNewcomer();
  await phone.press(/Create agency/);
  await phone.fill('Agency name', 'North Access');
  await phone.fill('Your name', 'Sample Dispatcher');
  await phone.select('Time zone', 'America/New York');
  await phone.press('Create agency');

  await phone.sees('No assignments yet');
  expect(screen.getByRole('button', { name: 'Open today: 0' })).toBeOnTheScreen();
});

test('Acceptance 2: join with an invite', async () => {
  const agency = await newAgency(server);
  await (await openApp(agency)).press('Invite a provider');
  const code = (await screen.findByText(/^[A-Z0-9]{8}$/)).props.children;

  const provider = await joinWith(code);
  await provider.fill('Name', 'Sample Newcomer');
  await provider.tick('Interpreting');
  await provider.select('Languages', 'Spanish');
  await provider.fill('Hourly rate', '45');
  await provider.press('Save profile');
  await provider.sees('No offers right now');

  const admin = await openApp(agency);
  await admin.tab('Providers');
  await admin.sees('Sample Newcomer');
  expect(await (await joinWith(code)).sees('Invite not valid')).toHaveLength(1);
});

test('Acceptance 3: reject bad times', async () => {
  const agency = await newAgency(server);
  const phone = await openApp(agency);
  await enterJob(phone, { end: '08:00' });

  await phone.sees('End must be after start');
  expect((await agency.get('/assignments')).items).toEqual([]);
});

test('Acceptance 4: match by credentials', async () => {
  const agency = await newAgency(server);
  const [verified, pending] = await newProviders(agency, 2);
  await verifiedCredential(agency, verified);
  await addCredential(pending);
  const phone = await openApp(agency);
  await enterJob(phone, { end: '11:00', credential: 'court' });
  await phone.sees('Wed 13 Jan, 09:00–11:00 EST');
  await phone.press('Match');

  const cardOf = async ({ name }) => within((await screen.findAllByLabelText(name))[0]);
  expect((await cardOf(verified)).getByText('Eligible')).toBeOnTheScreen();
  expect((await cardOf(pending)).getByText('Not eligible')).toBeOnTheScreen();
});

test('Acceptance 5: first acceptance wins', async () => {
  const agency = await newAgency(server);
  const [quick, slow] = await newProviders(agency, 2);
  const job = await offer(agency, await newJob(agency), quick, slow);
  const phone = await openApp(slow);

  // The other phone's tap arrives while this one's is on its way.
  const race = api.interceptors.request.use(async (request) => {
    if (request.url.endsWith('/accept')) await quick.post(request.url, { version: job.version });
    return request;
  });
  await phone.press('Accept');
  await phone.sees('Already taken');
  await phone.sees('Withdrawn');
  api.interceptors.request.eject(race);

  await (await openApp(quick)).sees('Accepted');
  expect((await agency.get(`/assignments/${job.id}`)).providerId).toBe(quick.id);
});

test('Acceptance 6: return an assignment', async () => {
  const agency = await newAgency(server);
  const person = await newProvider(agency);
  const job = await bookedJob(agency, person, { start: at('01-11 10:00'), end: at('01-11 11:00') });
  const phone = await openApp(person);
  await phone.press(/Cardiology visit/);
  await phone.press('Return');
  await phone.press('Return job');
  await phone.sees(/give a reason of at least 10 characters/);

  await phone.fill('Reason', 'My car will not start');
  await phone.press('Return job');
  await phone.sees('You returned this job');
  expect((await agency.get(`/assignments/${job.id}`)).status).toBe('open');
  expect(await server.pushesTo(agency)).toMatchObject([{ kind: 'returned' }]);
});
