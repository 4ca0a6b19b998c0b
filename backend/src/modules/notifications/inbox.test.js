import * as people from '../../../testing/people.js';
import { connectAs, eventually } from '../../../testing/sockets.js';
import { serverForTests } from '../../../testing/testServer.js';

const { at, bookedJob, newAgency, newJob, newProviders, offer } = people;
const server = serverForTests();

const unreadOf = async (person) => (await person.get('/notifications/unread')).unread;
const onDay = (day) => ({ start: at(`01-${day} 09:00`), end: at(`01-${day} 11:00`) });

const setUp = async (offerCount = 0) => {
  const admin = await newAgency(server);
  const [provider, other] = await newProviders(admin, 2);
  const jobs = [];
  for (let index = 0; index < offerCount; index += 1)
    jobs.push(await offer(admin, await newJob(admin, onDay(13 + index)), provider, other));
  return { admin, provider, other, jobs };
};

test('the unread count falls by id, by record and up to the newest on screen', async () => {
  const { admin, provider, other, jobs } = await setUp(4);
  const { items, unread } = await provider.get('/notifications');
  expect(unread).toBe(4);
  expect(items[3]).toMatchObject({ kind: 'offer', assignmentId: jobs[0].id, seenAt: null });
  expect(JSON.stringify(items)).not.toMatch(/Cardiology|Hospital|Caton/);

  const seen = async (body) => (await provider.post('/notifications/seen', body)).unread;
  await other.post('/notifications/seen', { ids: items.map(({ id }) => id) });
  expect(await seen({ ids: [items[0].id] })).toBe(3);
  expect(await seen({ recordId: jobs[1].id })).toBe(2);
  const late = await bookedJob(admin, provider, onDay(20));
  expect(await seen({ upToId: items[0].id })).toBe(1);
  expect((await provider.get('/notifications?unread=true')).items).toMatchObject([
    { assignmentId: late.id },
  ]);
  expect(await unreadOf(other)).toBe(4);
  expect((await provider.attempt.post('/notifications/seen', {})).status).toBe(400);
});

test('seeing or answering an offer reads its notification, on every device', async () => {
  const { provider, jobs } = await setUp(3);
  const socket = await connectAs(provider);
  const { items } = await provider.get('/offers');
  await provider.post('/offers/seen', { offerIds: [items[0].id] });
  expect(await unreadOf(provider)).toBe(2);
  await provider.post(`/assignments/${jobs[0].id}/accept`, { version: jobs[0].version });
  await provider.post(`/assignments/${jobs[1].id}/decline`, {});
  expect(await unreadOf(provider)).toBe(0);
  const hints = () => socket.heard('record:changed').filter(({ kind }) => kind === 'notification');
  await eventually(() => expect(hints()).toHaveLength(3)).finally(() => socket.close());
});

test('a push goes out once, however often the sweep runs', async () => {
  const { provider } = await setUp(1);
  for (const minutes of [0, 1, 1]) {
    server.clock.advance(minutes);
    await server.sweep();
  }
  await server.restart();
  await server.sweep();
  expect(await unreadOf(provider)).toBe(1);
  expect(server.pushesTo(provider)).toEqual([]);
});

test('a push that was stored but never sent goes out after a restart', async () => {
  // A send that never finishes leaves the database as a crash after the commit would.
  server.runtime.gateways.push.send = () => new Promise(() => {});
  const { provider, jobs } = await setUp(1);
  await server.restart();
  await server.sweep();
  server.clock.advance(1);
  await server.sweep();
  expect(server.pushesTo(provider)).toMatchObject([{ kind: 'offer', assignmentId: jobs[0].id }]);
});

test('reminders come before accepted jobs only, and name no client or place', async () => {
  const { admin, provider } = await setUp(1);
  const tomorrow = await bookedJob(admin, provider, onDay(12));
  const today = await bookedJob(admin, provider, { ...onDay(11), mode: 'phone' });
  const cancelled = await bookedJob(admin, provider, onDay(15));
  await admin.post(`/assignments/${cancelled.id}/cancel`, {});

  const { items } = await provider.get('/reminders');
  expect(items.map((reminder) => [reminder.at, reminder.record.id])).toEqual([
    [at('01-11 08:45'), today.id],
    [at('01-11 09:00'), tomorrow.id],
    [at('01-12 08:00'), tomorrow.id],
  ]);
  expect(items[1].message).toBe(`Coming up: ${tomorrow.reference}, Tue 12 Jan, 09:00 EST`);
});

test("a person's jobs at their other agency are reminded of too, in that agency's zone", async () => {
  const { provider } = await setUp();
  const west = await newAgency(server, { name: 'West Access', timeZone: 'America/Los_Angeles' });
  const job = await bookedJob(west, await people.newProvider(west, { email: provider.email }));
  expect((await provider.get('/reminders')).items[0]).toMatchObject({
    message: `Coming up: ${job.reference} for West Access, Wed 13 Jan, 06:00 PST`,
    record: null,
  });
});
