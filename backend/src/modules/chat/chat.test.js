import { randomUUID } from 'node:crypto';
import { createOutbox } from '#domain/chat/outbox.js';
import { threadOf } from '../../../testing/billing.js';
import {
  at,
  bookedJob,
  newAgency,
  newJob,
  newProvider,
  newProviders,
  signIn,
} from '../../../testing/people.js';
import { connectAs, eventually } from '../../../testing/sockets.js';
import { serverForTests } from '../../../testing/testServer.js';

const server = serverForTests();
const sockets = [];
let admin, provider, other, threadId;
beforeEach(async () => {
  admin = await newAgency(server);
  [provider, other] = await newProviders(admin, 2);
  threadId = (await threadOf(provider)).id;
});
afterEach(() => sockets.splice(0).forEach((socket) => socket.close()));

const connect = async (person) => sockets[sockets.push(await connectAs(person)) - 1];
const say = (socket, body, fields) =>
  socket.emitWithAck('message:send', { threadId, clientId: randomUUID(), body, ...fields });
const unreadOf = async (person) => (await person.get('/threads/unread')).unread;

const wholeThread = async (person, cursor = '') => {
  const page = await person.get(`/threads/${threadId}/messages?limit=200${cursor}`);
  const earlier = page.nextCursor ? await wholeThread(person, `&cursor=${page.nextCursor}`) : [];
  return [...earlier, ...page.items.map(({ body }) => body).reverse()];
};

test('a message reaches every admin, each with their own unread count', async () => {
  const colleague = await signIn(server);
  await colleague.post('/invites/redeem', await admin.post('/invites', { role: 'admin' }));
  const [first, second, sender] = [
    await connect(admin),
    await connect(colleague),
    await connect(provider),
  ];
  const acknowledgement = await say(sender, 'Which entrance?');
  expect(acknowledgement).toEqual({ id: expect.any(String), state: 'sent' });
  await say(sender, 'Found it');
  for (const socket of [first, second]) {
    await eventually(() =>
      expect(socket.heard('thread:unread').at(-1)).toEqual({ threadId, unread: 2 }),
    );
    expect(socket.heard('message:new')).toMatchObject([
      { ...acknowledgement, threadId, senderId: provider.id, body: 'Which entrance?' },
      { body: 'Found it' },
    ]);
  }
  expect(server.pushesTo(admin).map(({ message }) => message)).toEqual(['New message']);

  await admin.post(`/threads/${threadId}/read`, { sequence: 1 });
  expect(await Promise.all([admin, colleague, provider].map(unreadOf))).toEqual([1, 2, 0]);
  await admin.post(`/threads/${threadId}/read`);
  await admin.post(`/threads/${threadId}/read`, { sequence: 1 });
  expect((await admin.get('/threads')).items).toMatchObject([
    { id: threadId, unread: 0, lastMessage: { body: 'Found it' } },
    { providerId: other.id, lastMessageAt: null },
  ]);
  expect((await colleague.get('/threads?unread=true&search=provider')).items).toHaveLength(1);
});

test("a colleague's unread messages do not silence the provider's reply", async () => {
  const colleague = await signIn(server);
  const { id } = await colleague.post(
    '/invites/redeem',
    await admin.post('/invites', { role: 'admin' }),
  );
  const [asker, answerer] = [await connect(admin), await connect(provider)];
  await say(asker, 'Are you on your way?');
  expect(server.pushesTo({ id })).toEqual([]);
  await say(answerer, 'Stuck in traffic');
  await say(answerer, 'Twenty minutes');
  expect(server.pushesTo({ id })).toMatchObject([{ kind: 'message' }]);
});

test('a connected admin hears a provider who joins later', async () => {
  const listener = await connect(admin);
  const newcomer = await newProvider(admin);
  await say(await connect(newcomer), 'Hello', { threadId: (await threadOf(newcomer)).id });
  await eventually(() => expect(listener.heard('message:new')).toMatchObject([{ body: 'Hello' }]));
});

test('a repeated clientId gets the first acknowledgement, even at the same moment', async () => {
  const socket = await connect(provider);
  const replies = await Promise.all([1, 2, 3].map(() => say(socket, 'Once', { clientId: 'same' })));
  expect(replies).toEqual(Array(3).fill(replies[0]));
  expect([await wholeThread(admin), await unreadOf(admin)]).toEqual([['Once'], 1]);
});

test('a message has 1 to 2,000 characters', async () => {
  const socket = await connect(provider);
  for (const body of ['x'.repeat(2001), ' \n', 'a\0b', 7])
    expect(await say(socket, body)).toMatchObject({ state: 'failed', code: 'invalid_input' });
  expect((await say(socket, '🤟'.repeat(2000))).state).toBe('sent');
});

test('nobody reads, joins or writes a thread that is not theirs', async () => {
  for (const outsider of [other, await newAgency(server)]) {
    const socket = await connect(outsider);
    socket.emit('join', `thread:${threadId}`);
    await say(await connect(provider), 'Private');
    expect(await say(socket, 'Intruding')).toMatchObject({ state: 'failed', code: 'not_found' });
    expect(socket.heard('message:new')).toEqual([]);
    for (const path of ['', '/messages'])
      expect((await outsider.attempt.get(`/threads/${threadId}${path}`)).status).toBe(404);
    expect((await outsider.attempt.post(`/threads/${threadId}/read`)).status).toBe(404);
    expect((await outsider.get(`/threads?providerId=${provider.id}`)).items).toEqual([]);
  }
});

test('a message names a job only if its sender may see it, and carries nothing but the id', async () => {
  const [own, unseen] = [await bookedJob(admin, provider), await newJob(admin)];
  const socket = await connect(provider);
  expect((await say(socket, 'Parking?', { assignmentId: own.id })).state).toBe('sent');
  expect((await say(socket, 'And this?', { assignmentId: unseen.id })).code).toBe('not_found');
  await say(await connect(admin), 'Could you?', { assignmentId: unseen.id });
  const { items } = await provider.get(`/threads/${threadId}/messages`);
  expect(items.map(({ assignmentId }) => assignmentId)).toEqual([unseen.id, own.id]);
  expect(JSON.stringify(items)).not.toContain(unseen.title);
});

test("an admin sees the provider's state now and their next job", async () => {
  const hours = { weekday: 1, startTime: '08:00', endTime: '17:00', kind: 'available' };
  await provider.post('/availability', hours);
  await provider.post('/availability', {
    ...hours,
    startTime: '17:00',
    endTime: '00:00',
    kind: 'unavailable',
  });
  const today = await bookedJob(admin, provider, {
    start: at('01-11 09:00'),
    end: at('01-11 10:00'),
  });
  const later = await bookedJob(admin, provider);
  const standingAt = async (time) => {
    server.clock.set(at(`01-11 ${time}`));
    const { standing, currentJob, nextJob } = await admin.get(`/threads/${threadId}/standing`);
    return [standing, currentJob?.id, nextJob.id];
  };
  expect(await standingAt('08:59')).toEqual(['free', undefined, today.id]);
  expect(await standingAt('09:00')).toEqual(['working', today.id, later.id]);
  expect(await standingAt('17:00')).toEqual(['off', undefined, later.id]);
});

test('a refused message is failed and holds nothing back; an unsent one holds back its thread', async () => {
  const socket = await connect(admin);
  let isOnline = false;
  const outbox = createOutbox({
    save: () => {},
    deliver: (payload) =>
      isOnline ? socket.emitWithAck('message:send', payload) : Promise.reject(new Error('offline')),
  });
  const closed = { threadId: (await threadOf(other)).id, clientId: 'c', body: 'Too late' };
  await admin.post(`/providers/${other.id}/deactivate`);
  await outbox.send({ threadId, clientId: 'a', body: 'First' });
  isOnline = true;
  await outbox.send({ threadId, clientId: 'b', body: 'Second' });
  await outbox.send(closed);
  expect(outbox.entries().map(({ state }) => state)).toEqual(['queued', 'queued', 'failed']);
  await outbox.retry({ threadId, clientId: 'b' });
  expect(await wholeThread(provider)).toEqual(['First', 'Second']);
  expect(outbox.entries()).toMatchObject([
    { ...closed, reason: expect.stringMatching(/deactivated/) },
  ]);
});

test('1,000 messages arrive once each, in order, through disconnects and restarts of both ends', async () => {
  let socket = await connect(provider);
  let [stored, deliveries] = ['[]', 0];
  const openOutbox = () =>
    createOutbox({
      stored: JSON.parse(stored),
      save: (entries) => (stored = JSON.stringify(entries)),
      deliver: async (payload) => {
        if (!socket.connected) throw new Error('offline');
        const reply = socket.timeout(5000).emitWithAck('message:send', payload);
        deliveries += 1;
        // One is cut while the message is on its way, the other after the server has kept it.
        if (deliveries % 37 === 0) socket.io.engine.close();
        if (deliveries % 53 !== 0) return reply;
        await reply;
        socket.close();
        throw new Error('acknowledgement lost');
      },
    });
  let outbox = openOutbox();
  const recover = async () => {
    while (outbox.entries().length) {
      socket.close();
      [socket, outbox] = [await connect(provider), openOutbox()];
      await outbox.retry(outbox.entries()[0]);
    }
  };

  const bodies = Array.from({ length: 1000 }, (_, index) => `Message ${index}`);
  for (let from = 0; from < bodies.length; from += 20) {
    await Promise.all([
      ...bodies
        .slice(from, from + 20)
        .map((body) => outbox.send({ threadId, clientId: randomUUID(), body })),
      from === 500 && server.restart(),
    ]);
    await recover();
  }
  expect(deliveries).toBeGreaterThan(1040);
  expect(await wholeThread(admin)).toEqual(bodies);
  expect(await unreadOf(admin)).toBe(1000);
});
