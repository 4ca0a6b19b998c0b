// Two servers on one PostgreSQL database. operations/ kills them; this checks their ordinary life.
import { sql } from 'kysely';
import { ATTEMPT_LIMITS } from '#domain/accounts/policy.js';
import { apiClient } from '../demo/apiClient.js';
import { threadOf } from '../../testing/billing.js';
import { accept, listOfJob, newCast } from '../../testing/jobs.js';
import { newEmail, newJob, newProvider, offer, verifiedCredential } from '../../testing/people.js';
import { connectAs, eventually } from '../../testing/sockets.js';
import { startTestServer } from '../../testing/testServer.js';

(process.env.TEST_DATABASE_URL ? describe : describe.skip)('two nodes', () => {
  let first, second;
  const sockets = [];
  beforeAll(async () => {
    first = await startTestServer();
    second = await startTestServer({ environment: first.environment });
  });
  afterEach(() => sockets.splice(0).forEach((socket) => socket.close()));
  afterAll(async () => {
    await second.stop();
    await first.stop();
  });

  const onSecond = (person) => ({ ...person, ...apiClient(second.url, person.token) });
  const listenOnSecond = async (person) => {
    sockets.push(await connectAs(onSecond(person)));
    return sockets.at(-1);
  };

  test('changes, pushes and long chat messages cross, in order, to those who may hear', async () => {
    const [admin, asked, other] = await newCast(first, 2);
    const [board, phone, bystander] = await Promise.all([admin, asked, other].map(listenOnSecond));
    const job = await newJob(admin);
    await offer(admin, job, asked);
    // Someone who joins after the admin's socket opened, with more text than NOTIFY can carry.
    const newcomer = await newProvider(admin);
    const path = `/threads/${(await threadOf(newcomer)).id}/messages`;
    const bodies = ['One', 'Two', '\u0001'.repeat(1500) + '通'.repeat(500)];
    for (const [index, body] of bodies.entries())
      await newcomer.post(path, { clientId: `m${index}`, body });

    await eventually(() =>
      expect(board.heard('message:new').map(({ body }) => body)).toEqual(bodies),
    );
    expect(phone.heard('record:changed')).toContainEqual({ kind: 'assignment', id: job.id });
    expect(phone.heard('push')).toMatchObject([{ kind: 'offer' }]);
    expect([...bystander.heard('record:changed'), ...bystander.heard('message:new')]).toEqual([]);
  });

  test('Match on one node follows each change made on the other', async () => {
    const [admin, provider] = await newCast(first, 1);
    const job = await newJob(admin, { requiredCredentialType: 'court' });
    const eligibility = async () =>
      (await listOfJob(onSecond(admin), 'matches', job)).map(({ eligible }) => eligible);
    expect(await eligibility()).toEqual([false]);
    await verifiedCredential(admin, provider);
    expect(await eligibility()).toEqual([true]);
    const clashing = await newJob(admin);
    await offer(admin, clashing, provider);
    await accept(provider, clashing);
    expect(await eligibility()).toEqual([false]);
    await newProvider(admin);
    expect(await eligibility()).toHaveLength(2);
  });

  test('chat stays in order across nodes, and does not wait for the agency', async () => {
    const [admin, provider] = await newCast(first, 1);
    const path = `/threads/${(await threadOf(provider)).id}`;
    const senders = [provider, onSecond(provider), admin, onSecond(admin)];
    const send = (_, index) =>
      senders[index % 4].post(`${path}/messages`, { clientId: `m${index}`, body: 'Hello' });
    const sent = await first.runtime.write({ agency: admin.agency }, () =>
      Promise.all(Array.from({ length: 40 }, send)),
    );
    expect(new Set(sent.map(({ sequence }) => sequence)).size).toBe(40);
    expect(await admin.get(path)).toMatchObject({ lastSequence: 40, unread: 20 });
  });

  test('a deactivation closes sockets and refuses requests on the other node', async () => {
    const [admin, provider] = await newCast(first, 1);
    const socket = await listenOnSecond(provider);
    await admin.post(`/providers/${provider.id}/deactivate`);
    await eventually(() => expect(socket.connected).toBe(false));
    expect((await onSecond(provider).attempt.get('/offers')).status).toBe(403);
  });

  test('a node that lost its line makes its sockets reconnect, then hears again', async () => {
    const [admin] = await newCast(first, 0);
    const before = await listenOnSecond(admin);
    const reason = new Promise((resolve) => before.on('disconnect', resolve));
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query ilike 'listen %'`.execute(first.runtime.db);
    // After this reason, and not after a refusal, Socket.IO's client comes back by itself.
    expect(await reason).toBe('transport close');
    const after = await listenOnSecond(admin);
    const { id } = await newJob(admin);
    await eventually(() =>
      expect(after.heard('record:changed')).toContainEqual({ kind: 'assignment', id }),
    );
  });

  test('sign-in limits are shared', async () => {
    const { max } = ATTEMPT_LIMITS.codesPerEmail;
    const email = newEmail();
    const ask = (_, index) =>
      apiClient([first, second][index % 2].url).attempt.post('/auth/code', { email });
    const replies = await Promise.all(Array.from({ length: max + 10 }, ask));
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(max);
  });

  test('timed work happens once', async () => {
    const [admin, provider] = await newCast(first, 1);
    await verifiedCredential(admin, provider, { expiresOn: '2027-02-11' });
    const job = await newJob(admin);
    await offer(admin, job, provider);
    for (const node of [first, second]) node.clock.advance(25 * 60);
    await Promise.all([first, second, first, second].map((node) => node.sweep()));

    const kindsFor = async (person) =>
      (await person.get('/notifications')).items.map(({ kind }) => kind);
    expect((await kindsFor(admin)).filter((kind) => kind === 'unfilled')).toHaveLength(1);
    expect((await kindsFor(provider)).filter((kind) => /expir/.test(kind))).toHaveLength(1);
    const actions = (await listOfJob(admin, 'history', job)).map(({ action }) => action);
    expect(actions.filter((action) => action === 'offer-expired')).toHaveLength(1);
  });
});
