import { accept, act, edit, newCast, reload } from '../../../testing/jobs.js';
import { assign, HOSPITAL, newAgency, newJob, offer } from '../../../testing/people.js';
import { connectAs, eventually } from '../../../testing/sockets.js';
import { serverForTests } from '../../../testing/testServer.js';

const server = serverForTests();
let admin, first, second, bystander, job;
const FIELDS = {
  title: 'Oncology',
  clientName: 'Sample Hospital',
  address: HOSPITAL,
  payRate: '41.23',
  consumerName: 'Pat Example',
  notes: 'Ward seven',
  joinLink: 'https://meet.example.org/room',
  billRate: '87.65',
  privateNotes: 'Slow payer',
};
const ON_AN_OFFER = ['title', 'clientName', 'address', 'payRate'];

beforeEach(async () => {
  [admin, first, second, bystander] = await newCast(server, 3);
  job = await offer(admin, await newJob(admin, FIELDS), first, second);
});

const fieldsIn = (replies) =>
  Object.keys(FIELDS).filter((name) => JSON.stringify(replies).includes(FIELDS[name]));

const seenBy = async (provider) =>
  fieldsIn(
    await Promise.all(
      [`/assignments/${job.id}`, '/assignments', '/assignments?when=past', '/offers'].map((path) =>
        provider.get(path),
      ),
    ),
  );

test('an offer shows the terms, and the holder sees all but the bill rate and private notes', async () => {
  expect(await seenBy(first)).toEqual(ON_AN_OFFER);
  await accept(first, job);
  expect(await seenBy(first)).toEqual([...ON_AN_OFFER, 'consumerName', 'notes', 'joinLink']);
  expect(fieldsIn(await accept(second, job))).toEqual([]);
});

test.each([
  ['declined', () => act(first, 'decline', job)],
  ['withdrawn', () => act(admin, 'withdraw-offer', job, { providerId: first.id })],
  ['expired, before any sweep', () => server.clock.advance(24 * 60)],
  ['taken', () => accept(second, job)],
  ['returned', async () => act(first, 'return', await accept(first, job))],
  ['reassigned away', async () => assign(admin, await accept(first, job), second)],
])('once %s, a stub with the time and status is left', async (_how, lose) => {
  await lose();
  expect(await seenBy(first)).toEqual([]);
  expect(await reload(first, job)).toMatchObject({ view: 'stub', start: job.start });
  expect(await reload(first, job)).not.toHaveProperty('providerId');
});

test("a provider cannot search a stub's hidden words", async () => {
  await act(first, 'decline', job);
  const hits = async (words) => (await first.get(`/assignments?search=${words}`)).items.length;
  expect(await hits('oncology')).toBe(await hits('absent'));
});

test('pushes carry no title, names, address or reason', async () => {
  await edit(admin, await accept(first, job), { payRate: 50 });
  await act(first, 'return', job, { reason: FIELDS.notes });
  const pushes = [admin, first, second].flatMap(server.pushesTo);
  expect(pushes.length).toBeGreaterThan(3);
  expect(fieldsIn(pushes)).toEqual([]);
});

test('a change is announced to exactly those who may see the job', async () => {
  const outsider = await newAgency(server);
  const sockets = await Promise.all([admin, first, second, bystander, outsider].map(connectAs));
  await accept(first, job);
  // Each socket keeps its order, so whoever has heard these later changes has heard all.
  await Promise.all([admin, outsider].map((each) => each.patch('/agency', { name: 'Renamed' })));
  const heard = (wanted) =>
    sockets.map((socket) => socket.heard('record:changed').some(({ kind }) => kind === wanted));
  await eventually(() => expect(heard('agency')).not.toContain(false));
  expect(heard('assignment')).toEqual([true, true, true, false, false]);

  await admin.post(`/providers/${first.id}/deactivate`);
  await eventually(() => expect(sockets[1].connected).toBe(false));
  await expect(connectAs(first)).rejects.toThrow(/deactivated/);
  sockets.forEach((socket) => socket.close());
});
