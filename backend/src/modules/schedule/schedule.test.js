import {
  at,
  bookedJob,
  newAgency,
  newJob,
  newProvider,
  offer,
  verifiedCredential,
} from '../../../testing/people.js';
import { serverForTests } from '../../../testing/testServer.js';

const server = serverForTests();
let admin, signer, speaker, noteTaker;
beforeEach(async () => {
  admin = await newAgency(server);
  signer = await newProvider(admin, { name: 'A Signer', languages: ['ASL'] });
  speaker = await newProvider(admin, { name: 'B Speaker' });
  noteTaker = await newProvider(admin, { name: 'C Note-taker', serviceTypes: ['note-taking'] });
});

const board = (query = '') => admin.get(`/schedule?from=2027-01-10&days=7&${query}`);
const idsOf = ({ items }) => items.map(({ id }) => id);
const rowsFor = async (query) => idsOf(await board(query));
const span = (start, end) => ({ start: at(start), end: at(end) });
const weekly = (provider, weekdays, startTime, endTime, kind = 'available') =>
  provider.post('/availability/weekly', { weekdays, startTime, endTime, kind });

test('a row has the jobs and availability that touch the days, cut to them', async () => {
  await weekly(speaker, [6], '22:00', '06:00');
  await weekly(speaker, [2], '12:00', '13:00', 'unavailable');
  const overnight = await bookedJob(admin, speaker, span('01-09 22:00', '01-10 01:00'));
  await bookedJob(admin, speaker, span('01-17 00:00', '01-17 01:00'));
  const offered = await offer(admin, await newJob(admin), speaker);
  const cancelled = await bookedJob(admin, speaker, span('01-14 09:00', '01-14 10:00'));
  await admin.post(`/assignments/${cancelled.id}/cancel`);

  const row = (await board()).items[1];
  expect(row).toMatchObject({
    available: [span('01-10 00:00', '01-10 06:00'), span('01-16 22:00', '01-17 00:00')],
    unavailable: [span('01-12 12:00', '01-12 13:00')],
    jobs: [
      { id: overnight.id, status: 'accepted' },
      { id: offered.id, status: 'offered' },
    ],
  });
  expect(await speaker.get('/calendar?from=2027-01-10')).toMatchObject(row);
  expect(await admin.get(`/providers/${speaker.id}/calendar?from=2027-01-10`)).toMatchObject(row);

  server.clock.advance(24 * 60);
  expect((await board()).items[1].jobs).toMatchObject([{ id: overnight.id }]);
});

test('rows come in pages, by name', async () => {
  const first = await board('limit=2');
  const second = await board(`limit=2&cursor=${first.nextCursor}`);
  expect([...idsOf(first), ...idsOf(second)]).toEqual([signer.id, speaker.id, noteTaker.id]);
  expect(second).toMatchObject({ nextCursor: null, total: 3 });
});

test('rows filter by service, language, name and a credential that counts', async () => {
  await verifiedCredential(admin, speaker, { type: 'Sample Board Pass' });
  await verifiedCredential(admin, signer, { type: 'sample board pass', expiresOn: '2027-01-31' });
  expect(await rowsFor('serviceType=note-taking')).toEqual([noteTaker.id]);
  expect(await rowsFor('language=ASL')).toEqual([signer.id]);
  expect(await rowsFor('search=speak')).toEqual([speaker.id]);

  const { languages, credentialTypes } = await admin.get('/schedule/filters');
  expect(languages.map(({ value }) => value)).toEqual(['ase', 'es']);
  expect(credentialTypes).toHaveLength(1);
  const filter = `credentialType=${credentialTypes[0].value}`;
  expect(await rowsFor(filter)).toEqual([signer.id, speaker.id]);
  expect(idsOf(await admin.get(`/schedule?from=2027-02-01&${filter}`))).toEqual([speaker.id]);
});

test('"free between" needs stated hours throughout, and no job', async () => {
  await weekly(signer, [3], '09:00', '11:30');
  await weekly(speaker, [3], '09:00', '17:00');
  await bookedJob(admin, speaker, span('01-13 09:00', '01-13 11:00'));
  const free = (start, end) =>
    rowsFor(`freeFrom=${at(`01-13 ${start}`)}&freeTo=${at(`01-13 ${end}`)}`);
  expect(await free('10:00', '11:30')).toEqual([signer.id]);
  expect(await free('11:00', '12:00')).toEqual([speaker.id]);
});

test('who is working and who is free this minute', async () => {
  await signer.post('/availability/free-today');
  await speaker.post('/availability/free-today');
  await bookedJob(admin, speaker, span('01-11 08:00', '01-11 09:00'));
  expect(await admin.get('/schedule/now')).toEqual({ working: 1, free: 1 });
  expect(await rowsFor('rightNow=working')).toEqual([speaker.id]);
  server.clock.advance(60);
  expect(await rowsFor('rightNow=free')).toEqual([signer.id, speaker.id]);
});

test('a selected job marks who can take it, as Match does', async () => {
  const job = await newJob(admin);
  const { items, eligibleCount } = await board(`assignmentId=${job.id}`);
  const matches = (await admin.get(`/assignments/${job.id}/matches`)).items;
  for (const { providerId, eligible, reasons } of matches)
    expect(items.find(({ id }) => id === providerId).fit).toMatchObject({
      eligible,
      reasons: eligible ? [] : reasons,
    });
  expect(eligibleCount).toBe(1);
  expect(await rowsFor(`assignmentId=${job.id}&takersFirst=true`)).toEqual([
    speaker.id,
    signer.id,
    noteTaker.id,
  ]);
});

test('the unfilled lane holds open and offered jobs, under the same filters', async () => {
  const offered = await offer(admin, await newJob(admin), speaker);
  const signed = await newJob(admin, {
    languagePair: 'ASL',
    ...span('01-12 09:00', '01-12 10:00'),
  });
  await bookedJob(admin, speaker, span('01-14 09:00', '01-14 10:00'));
  await newJob(admin, span('01-20 09:00', '01-20 10:00'));
  const unfilled = async (query) =>
    idsOf(await admin.get(`/schedule/unfilled?from=2027-01-10&${query}`));
  expect(await unfilled('')).toEqual([signed.id, offered.id]);
  expect(await unfilled('language=ASL')).toEqual([signed.id]);
  expect(await unfilled('serviceType=note-taking')).toEqual([]);
});

test('a deactivated provider keeps a row only while a job of theirs is in view', async () => {
  await bookedJob(admin, speaker);
  for (const { id } of [signer, speaker]) await admin.post(`/providers/${id}/deactivate`);
  const { items } = await board();
  expect(items.map(({ id }) => id)).toEqual([speaker.id, noteTaker.id]);
  expect(items[0].jobs[0].atRiskReason).toBe('Deactivated');
});

test('work for another agency shows to admins only as busy time, and only by choice', async () => {
  const other = await newAgency(server);
  await bookedJob(other, await newProvider(other, { email: speaker.email }));
  const busy = [span('01-13 09:00', '01-13 11:00')];
  expect(await speaker.get('/calendar')).toMatchObject({ elsewhere: busy, jobs: [] });
  expect((await board()).items[1].elsewhere).toEqual([]);

  const profile = {
    name: 'B Speaker',
    serviceTypes: ['interpreting'],
    languages: ['es'],
    payRate: 40,
  };
  await speaker.put('/me/profile', { ...profile, sharesBusyTimes: true });
  const { elsewhere, jobs } = (await board()).items[1];
  expect({ elsewhere, jobs }).toEqual({ elsewhere: busy, jobs: [] });
});

test.each([
  ['days=8', 'days'],
  ['from=2027-13-01', 'from'],
  ['language=Klingon', 'language'],
  ['freeFrom=2027-01-13T10:00Z', 'freeTo'],
  ['freeFrom=soon&freeTo=2027-01-13T10:00Z', 'freeFrom'],
  ['freeFrom=2027-01-13T10:00Z&freeTo=2027-01-13T09:00Z', 'freeTo'],
  ['freeFrom=2027-01-13T10:00Z&freeTo=2099-01-13T09:00Z', 'freeTo'],
])('?%s is refused on %s', async (query, field) => {
  const { status, body } = await admin.attempt.get(`/schedule?${query}`);
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});
