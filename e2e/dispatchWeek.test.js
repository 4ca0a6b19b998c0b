// The hard cases of a dispatcher's week, through the screens.
import {
  at,
  bookedJob,
  HOSPITAL,
  newAgency,
  newJob,
  newProvider,
  newProviders,
  verifiedCredential,
} from '../backend/testing/people.js';
import { serverForTests } from '../backend/testing/testServer.js';
import { browserForTests, DESKTOP } from './support/browser.js';
import { assignTo, enterJob } from './support/dispatcher.js';

const server = serverForTests();
const open = browserForTests();

const atDesk = (agency, path) => open(agency, { viewport: DESKTOP, path });
const jobsOf = async (agency, query = '') =>
  (await agency.get(`/assignments?limit=200${query}`)).items;

test('a three-seat trial, with a Deaf interpreter beside two hearing ones', async () => {
  const agency = await newAgency(server);
  await agency.patch('/agency', { teamAfterMinutes: 120 });
  const [first, second, deaf] = await newProviders(agency, 3, { languages: ['ASL'] });
  await verifiedCredential(agency, deaf, { type: 'RID CDI' });
  const admin = await atDesk(agency);
  await enterJob(admin, { Title: 'Jury trial', 'Language pair': 'ASL', 'End time': '16:00' });
  await admin.press('Make it a team');
  await admin.press('Add a seat');
  await admin.within('Seat 3').fill('Seat name', 'Deaf interpreter');
  await admin.within('Seat 3').fill('Required credential', 'RID CDI');
  await admin.press('Save');

  await admin.sees('0 of 3 filled');
  await assignTo(admin, first.name);
  await admin.sees('1 of 3 filled');
  await admin.press(/^Seat 2/);
  await assignTo(admin, second.name);
  await admin.press(/^Deaf interpreter/);
  await admin.press('Match');
  await admin.sees('1 eligible provider, best first');
  await admin.within(first.name).sees('Not eligible');
  await admin.press('Offer to the top 5');

  const phone = await open(deaf);
  await phone.press('Accept');
  await admin.sees('3 of 3 filled');
  await phone.tab('Upcoming (1)');
  await phone.press(/^Jury trial/);
  await phone.sees(first.name);
  await phone.sees(second.name);
  expect((await jobsOf(agency)).map(({ providerId }) => providerId)).toEqual([
    first.id,
    second.id,
    deaf.id,
  ]);
});

test('a twice-weekly class for 15 weeks across a clock change, with a substitute for one date', async () => {
  const agency = await newAgency(server);
  const [regular, substitute] = await newProviders(agency, 2);
  await bookedJob(agency, substitute, { start: at('03-04 10:30'), end: at('03-04 12:00') });
  const admin = await atDesk(agency);
  await enterJob(admin, {
    Title: 'Biology 101',
    'Start date': '2027-01-19',
    'Start time': '10:00',
    'End time': '11:15',
  });
  await admin.press('More options');
  await admin.tick('Repeat weekly');
  await admin.tick('Thursday');
  await admin.fill('Last date', '2027-04-29');
  await admin.sees('30 dates, from Tue 19 Jan');
  await admin.press('Save');
  await admin.press('Match');
  await admin.within(regular.name).sees('Can take 30 of 30 dates');
  await admin.within(substitute.name).sees('Can take 29 of 30 dates');
  await admin.within(substitute.name).sees(/^Not Thu 4 Mar: Overlaps/);
  await admin.tick(regular.name);
  await admin.press('Send 1 offer');
  await admin.sees('Offers sent');
  await bookedJob(agency, regular, { start: at('02-09 10:30'), end: at('02-09 12:00') });

  const phone = await open(regular);
  await phone.sees('Tue 9 Feb, 10:00–11:15 EST');
  await phone.sees('Conflict');
  await phone.press('Accept 29 dates');
  await phone.sees('Accepted 29 dates');

  await admin.press('All dates');
  await admin.tab('Accepted (29)');
  await admin.tab(/^(Open|Offered) \(1\)/);
  await admin.press(/^Biology 101.*Tue 9 Feb/);
  await assignTo(admin, substitute.name);

  const classes = (await jobsOf(agency)).filter(({ seriesId }) => seriesId);
  expect(classes.filter(({ providerId }) => providerId === regular.id)).toHaveLength(29);
  expect(classes.find(({ providerId }) => providerId === substitute.id).start).toBe(
    at('02-09 10:00'),
  );
  expect(classes.map(({ start }) => start)).toEqual(
    expect.arrayContaining(['2027-03-09T15:00:00.000Z', '2027-03-16T14:00:00.000Z']),
  );
});

test('an emergency already under way is assigned directly, worked, and its times corrected', async () => {
  const agency = await newAgency(server);
  const person = await newProvider(agency);
  const phone = await open(person);
  const admin = await open(agency);
  await enterJob(admin, {
    Title: 'Emergency room',
    'Start date': '2027-01-11',
    'Start time': '07:50',
    'End time': '10:00',
  });
  await admin.press('Save');
  await admin.press('Match');
  await admin.sees(/has begun, so it cannot be offered/);
  expect(await admin.byRole('button', 'Offer to the top 5').count()).toBe(0);
  await admin.press('Back');
  await assignTo(admin, person.name);

  await phone.sees(/^Assigned to you/);
  await phone.press('Open');
  await phone.press('Check in');
  await admin.within('Emergency room').sees('In progress');
  server.clock.advance(95);
  await phone.press('Check out');
  await phone.press('Correct my times');
  await phone.fill('Check-in time', '07:55');
  await phone.fill('Reason', 'No signal in the ward');
  await phone.press('Send request');

  await admin.press('Review times');
  await admin.press('Save times');
  await admin.sees(/^Times set to Mon 11 Jan, 07:55–09:35 EST/);
  expect(await jobsOf(agency)).toMatchObject([
    { status: 'completed', checkInAt: at('01-11 07:55') },
  ]);
});

test('a do-not-send provider cannot be offered, assigned or auto-offered', async () => {
  const agency = await newAgency(server);
  const [refused, welcome] = await newProviders(agency, 2);
  const job = await newJob(agency, { consumerName: 'Sample Patient' });
  await agency.post('/list-entries', {
    list: 'do-not-send',
    providerId: refused.id,
    consumerName: 'Sample Patient',
  });
  const admin = await atDesk(agency, `assignments/job/${job.id}`);
  await admin.press('Match');
  const card = admin.within(refused.name);
  await card.sees("On the consumer's do-not-send list");
  expect(await card.byRole('checkbox').count()).toBe(0);
  expect(await card.byRole('button', 'Assign').count()).toBe(0);

  await admin.press('Auto-offer');
  await admin.press('Start auto-offer');
  await admin.sees('Auto-offer is on');
  const phone = await open(welcome);
  await phone.press('Decline');
  await phone.press('Decline');
  await admin.sees(/^Auto-offer has nobody left to ask/);
  expect((await refused.get('/offers')).items).toEqual([]);
});

test('deactivating a provider signs them out, and flags their booked jobs until reassigned', async () => {
  const agency = await newAgency(server);
  const [leaving, staying] = await newProviders(agency, 2);
  const job = await bookedJob(agency, leaving);
  await bookedJob(agency, leaving, {
    title: 'Later visit',
    start: at('01-20 09:00'),
    end: at('01-20 10:00'),
  });
  const phone = await open(leaving);
  await phone.sees(job.title);
  const admin = await atDesk(agency, 'providers');
  await admin.press(new RegExp(`^${leaving.name}`));
  await admin.press('Deactivate');
  await admin.sees(/They hold 2 booked jobs/);
  await admin.press('Deactivate');
  await phone.sees('Send code');

  await admin.tab('Dashboard');
  await admin.sees('At risk: Deactivated');
  await admin.sees('1 more job like this');
  await assignTo(admin, staying.name, `Reassign: ${job.title}`);
  await admin.seesNo('1 more job like this');
  expect(await jobsOf(agency)).toMatchObject([
    { providerId: staying.id, atRiskReason: null },
    { providerId: leaving.id, atRiskReason: 'Deactivated' },
  ]);
});

test('from a saved client, a job is created and offered in at most 8 taps', async () => {
  const agency = await newAgency(server);
  const person = await newProvider(agency);
  const client = await agency.post('/clients', {
    name: 'Sample Hospital',
    billRate: 80,
    payRate: 45,
  });
  for (const name of ['Main building', 'Cancer centre'])
    await agency.post(`/clients/${client.id}/sites`, {
      name,
      address: `${name}, ${HOSPITAL}`,
      arrivalNotes: `Ask at the desk of the ${name}`,
    });
  const admin = await open(agency);
  await admin.page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => (window.taps += 1), true);
  });

  await admin.press('New assignment');
  await admin.fill('Title', 'Oncology consultation');
  await admin.press('English-Spanish');
  await admin.press('Sample Hospital');
  await admin.pick('Cancer centre');
  await admin.fill('Start time', '14:00');
  await admin.fill('End time', '15:00');
  await admin.press('Save');
  await admin.press('Match');
  await admin.press('Offer to the top 5');
  await admin.within(`Offer to ${person.name}`).sees('Sent');

  expect(await admin.page.evaluate(() => window.taps)).toBeLessThanOrEqual(8);
  expect(await jobsOf(agency)).toMatchObject([
    { status: 'offered', billRate: '80.00', arrivalNotes: 'Ask at the desk of the Cancer centre' },
  ]);
});

test('an edit from a stale copy is refused and loses no typing; the holder acknowledges it', async () => {
  const agency = await newAgency(server);
  const person = await newProvider(agency);
  const job = await bookedJob(agency, person);
  const admin = await atDesk(agency, `assignments/job/${job.id}`);
  await admin.press('Edit');
  await admin.fill('End time', '12:00');
  await admin.fill('Notes', 'Bring a mask');
  await agency.patch(`/assignments/${job.id}`, {
    version: job.version,
    title: 'Cardiology follow-up',
  });
  await admin.sees('This job changed while you were editing');
  const refusal = admin.page.waitForResponse((reply) => reply.request().method() === 'PATCH');
  await admin.press('Save');
  expect((await refusal).status()).toBe(409);

  await admin.press('Load the changes');
  await admin.press('Save');
  await admin.sees('Change not acknowledged');
  expect(await jobsOf(agency)).toMatchObject([
    { title: 'Cardiology follow-up', notes: 'Bring a mask', end: at('01-13 12:00') },
  ]);

  await (await open(person, { path: `schedule/job/${job.id}` })).press('Acknowledge');
  await admin.seesNo('Change not acknowledged');
});

test('a job is duplicated as a video job with a corrected pin, and the first is cancelled', async () => {
  const agency = await newAgency(server);
  const job = await newJob(agency);
  const admin = await open(agency, { path: `assignments/job/${job.id}` });
  await admin.press('Duplicate');
  await admin.sees(/Baltimore.*Centre of the postcode/);
  await admin.press('Correct the pin');
  await admin.fill('Latitude', '39.2721, -76.6731');
  await admin.press('More options');
  await admin.pick('Video');
  await admin.fill('Join link', 'https://video.example.org/room');
  await admin.press('Back');
  await admin.press('Keep editing');
  await admin.press('Save');
  await admin.sees('Join the call');

  await admin.press('Back');
  await admin.press('Cancel job');
  await admin.fill('Reason', 'Moved to video');
  await admin.tick('Billable');
  await admin.press('Cancel job');
  await admin.sees('Cancelled, billable: Moved to video');
  expect(await jobsOf(agency)).toMatchObject([
    { status: 'cancelled', cancellationBillable: true },
    { status: 'open', mode: 'video', lat: 39.2721, lng: -76.6731, locationPrecision: 'exact' },
  ]);
});
