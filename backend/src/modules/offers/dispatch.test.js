import {
  addCredential,
  at,
  bookedJob,
  jobFields,
  newAgency,
  newJob,
  newProviders,
  offer,
  signIn,
  verifiedCredential,
} from '../../../testing/people.js';
import { serverForTests } from '../../../testing/testServer.js';

const server = serverForTests();
let admin, providers, first, second;
beforeEach(async () => {
  admin = await newAgency(server);
  providers = await newProviders(admin, 5);
  [first, second] = providers;
});
const accept = (provider, { id, version }) =>
  provider.attempt.post(`/assignments/${id}/accept`, { version });
const statuses = (replies) => replies.map(({ status }) => status).sort();

test('an invite works once', async () => {
  const { code } = await admin.post('/invites');
  await (await signIn(server)).post('/invites/redeem', { code });
  const { body } = await (await signIn(server)).attempt.post('/invites/redeem', { code });
  expect(body.message).toBe('Invite not valid');
});

test('an end before the start is refused on the end field', async () => {
  const { body } = await admin.attempt.post('/assignments', jobFields({ end: at('01-13 08:00') }));
  expect(body.fields).toEqual({ end: 'End must be after start' });
});

test('only a verified credential makes a provider eligible', async () => {
  await verifiedCredential(admin, first);
  await addCredential(second);
  const job = await newJob(admin, { requiredCredentialType: 'Court' });
  const { items } = await admin.get(`/assignments/${job.id}/matches`);
  expect(items.filter(({ eligible }) => eligible).map(({ providerId }) => providerId)).toEqual([
    first.id,
  ]);
});

test('five providers accepting at once give one winner', async () => {
  const job = await offer(admin, await newJob(admin), ...providers);
  const replies = await Promise.all(providers.map((provider) => accept(provider, job)));
  expect(statuses(replies)).toEqual([200, 409, 409, 409, 409]);
  expect(replies.filter(({ body }) => body.message === 'Already taken')).toHaveLength(4);
});

test('a provider accepting two overlapping jobs at once gets one', async () => {
  const jobs = [
    await newJob(admin),
    await newJob(admin, { start: at('01-13 10:00'), end: at('01-13 12:00') }),
  ];
  for (const job of jobs) await offer(admin, job, first);
  expect(statuses(await Promise.all(jobs.map((job) => accept(first, job))))).toEqual([200, 409]);
});

test('an offer expires by the clock, and the sweep reopens the job', async () => {
  const job = await offer(admin, await newJob(admin), first);
  server.clock.advance(24 * 60);
  expect((await accept(first, job)).body.code).toBe('offer_expired');
  await server.sweep();
  expect((await admin.get(`/assignments/${job.id}`)).status).toBe('open');
});

test('a late return needs a reason, reopens the job and alerts the admin', async () => {
  const { id } = await bookedJob(admin, first);
  server.clock.set(at('01-13 07:00'));
  expect((await first.attempt.post(`/assignments/${id}/return`)).status).toBe(400);
  expect(
    (await first.post(`/assignments/${id}/return`, { reason: 'My car broke down' })).status,
  ).toBe('open');
  expect(server.pushesTo(admin).map(({ kind }) => kind)).toEqual(['returned']);
});

test('check-in opens an hour early, and check-out completes the job', async () => {
  const { id } = await bookedJob(admin, first);
  server.clock.set(at('01-13 07:59'));
  expect((await first.attempt.post(`/assignments/${id}/check-in`)).status).toBe(409);
  server.clock.advance(1);
  await first.post(`/assignments/${id}/check-in`);
  expect((await first.post(`/assignments/${id}/check-out`)).status).toBe('completed');
});

test('a job is hidden from outsiders, and its bill rate from its holder', async () => {
  const path = `/assignments/${(await bookedJob(admin, first)).id}`;
  expect(await first.get(path)).not.toHaveProperty('billRate');
  expect((await second.attempt.get(path)).status).toBe(404);
  expect((await (await newAgency(server)).attempt.get(path)).status).toBe(404);
});

test('deactivating a provider locks them out and flags their job', async () => {
  const { id } = await bookedJob(admin, first);
  await admin.post(`/providers/${first.id}/deactivate`);
  expect((await first.attempt.get('/me')).status).toBe(403);
  expect((await admin.get('/attention')).items).toMatchObject([
    { kind: 'at-risk', assignmentId: id },
  ]);
});

test('cancelling keeps the holder on record and clears the at-risk flag', async () => {
  const { id } = await bookedJob(admin, first);
  await admin.post(`/providers/${first.id}/deactivate`);
  expect(await admin.post(`/assignments/${id}/cancel`)).toMatchObject({
    status: 'cancelled',
    providerId: first.id,
    atRiskReason: null,
  });
});
