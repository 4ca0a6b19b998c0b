import { MAX_OPEN_SEATS } from '#domain/planner/limits.js';
import { addMinutes } from '#domain/time/instants.js';
import {
  assign,
  at,
  bookedJob,
  newAgency,
  newJob,
  newProvider,
  newProviders,
  offer,
} from '../../../testing/people.js';
import { serverForTests } from '../../../testing/testServer.js';
import { bulkInsert } from '../../db/bulkInsert.js';
import { newId } from '../../db/rows.js';

const server = serverForTests();
const DAY = { from: '2027-01-13' };

const current = async (admin) => (await admin.get('/plans/current')).plan;

const waitFor = async (admin, isDone) => {
  for (;;) {
    const plan = await current(admin);
    if (isDone(plan)) return plan;
    await new Promise((resolve) => setTimeout(resolve, 20));
  }
};

const planFor = async (admin, request) => {
  await admin.post('/plans', { ...DAY, ...request });
  return waitFor(admin, ({ status }) => status !== 'running');
};

const takersOf = ({ proposal }) =>
  Object.fromEntries(proposal.proposals.map((each) => [each.assignmentId, each.providerId]));
const offersOf = async (provider) => (await provider.get('/offers')).items;
const send = (admin, plan, body = {}) => admin.post(`/plans/${plan.id}/send`, body);

/** More open jobs like `job`, at ten-minute steps, without a request for each. */
const copyJob = async ({ id }, count) => {
  const { db } = server.runtime;
  const row = await db
    .selectFrom('assignments')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  const copy = (_, index) => {
    const start = addMinutes(row.start, 10 * (index % 60));
    return { ...row, id: newId(), start, end: addMinutes(start, 60) };
  };
  await bulkInsert(db, 'assignments', Array.from({ length: count }, copy));
};

/** One bilingual and one Spanish provider, and a job in each language at the same time. */
const scarceDay = async () => {
  const admin = await newAgency(server);
  const both = await newProvider(admin, { name: 'Sample Both', languages: ['Spanish', 'Somali'] });
  const plain = await newProvider(admin, { name: 'Sample Plain' });
  const spanish = await newJob(admin);
  const somali = await newJob(admin, { languagePair: 'Somali' });
  return { admin, both, plain, spanish, somali };
};

describe('a plan', () => {
  test('changes nothing until it is sent, and then goes out once as ordinary offers', async () => {
    const { admin, both, plain, spanish, somali } = await scarceDay();
    await newJob(admin, { start: at('01-14 00:00'), end: at('01-14 01:00') });
    const plan = await planFor(admin);
    expect(takersOf(plan)).toEqual({ [spanish.id]: plain.id, [somali.id]: both.id });
    expect(plan.proposal.figures).toMatchObject({ oneAtATime: { jobs: 1 }, atMostMore: 0 });
    const rows = await admin.get(`/plans/${plan.id}/rows`);
    expect(rows.items.map(({ name }) => name)).toEqual(['Sample Both', 'Sample Plain']);
    expect(await offersOf(both)).toEqual([]);

    expect(await send(admin, plan)).toEqual({ sent: 2, skipped: [] });
    expect(await send(admin, plan)).toEqual({ sent: 2, skipped: [] });
    expect(await offersOf(both)).toMatchObject([{ assignmentId: somali.id, status: 'pending' }]);
    expect(server.pushesTo(both)).toHaveLength(1);
    await both.post(`/assignments/${somali.id}/accept`, { version: somali.version });
  });

  test('keeps the time of an offer that is out, and does not ask again after a refusal', async () => {
    const { admin, both, plain, spanish, somali } = await scarceDay();
    await offer(admin, spanish, both);
    expect((await planFor(admin)).proposal.leftovers).toMatchObject([
      { assignmentIds: [somali.id], reason: expect.stringContaining(spanish.reference) },
    ]);
    await both.post(`/assignments/${spanish.id}/decline`, {});
    const plan = await planFor(admin, { pins: [], dropped: [somali.id] });
    expect(takersOf(plan)).toEqual({ [spanish.id]: plain.id });
  });

  test('skips and lists what changed, and a whole team with it', async () => {
    const admin = await newAgency(server);
    const providers = await newProviders(admin, 2);
    const on = (day, more) =>
      newJob(admin, { start: at(`01-${day} 09:00`), end: at(`01-${day} 10:00`), ...more });
    const [moved, taken, clashing, team, dropped, kept] = [
      await on(12),
      await on(13),
      await on(14),
      await on(15, { extraSeats: [{}] }),
      await on(16),
      await on(17),
    ];
    const plan = await planFor(admin, { from: '2027-01-12', days: 7 });
    const holder = providers.find(({ id }) => id === takersOf(plan)[clashing.id]);
    await admin.patch(`/assignments/${moved.id}`, {
      version: moved.version,
      end: at('01-12 11:00'),
    });
    await assign(admin, taken, providers[0]);
    await bookedJob(admin, holder, { start: clashing.start, end: clashing.end });
    await admin.post(`/assignments/${team.id}/cancel`, {});

    const { sent, skipped } = await send(admin, plan, { dropped: [dropped.id] });
    expect(skipped.map(({ reason }) => reason).sort()).toEqual([
      'Another seat of its team was skipped',
      'It is now accepted',
      'It is now cancelled',
      'Its time, place or pay has changed',
      `${holder.name} is needed elsewhere`,
    ]);
    expect(sent).toBe(1);
    expect((await admin.get(`/assignments/${kept.id}`)).status).toBe('offered');
  });

  test('of an empty day is empty', async () => {
    expect((await planFor(await newAgency(server))).proposal).toMatchObject({
      proposals: [],
      leftovers: [],
    });
  });

  test("is the agency's admins' alone", async () => {
    const { admin, both } = await scarceDay();
    const plan = await planFor(admin);
    const stranger = await newAgency(server);
    expect((await both.attempt.get('/plans/current')).status).toBe(403);
    expect(await current(stranger)).toBeNull();
    expect((await stranger.attempt.post(`/plans/${plan.id}/send`, {})).body.code).toBe(
      'plan_replaced',
    );
    await stranger.delete(`/plans/${plan.id}`);
    expect((await current(admin)).status).toBe('ready');
  });
});

describe('limits', () => {
  test('a running plan shows progress, bars a second, and can be cancelled', async () => {
    const { admin, spanish } = await scarceDay();
    await copyJob(spanish, 1500);
    const { id } = await admin.post('/plans', DAY);
    expect((await admin.attempt.post('/plans', DAY)).body.code).toBe('plan_running');
    expect((await waitFor(admin, ({ progress }) => progress > 0)).status).toBe('running');
    await admin.delete(`/plans/${id}`);
    expect(await current(admin)).toBeNull();
    expect((await planFor(admin, { from: '2027-01-20' })).status).toBe('ready');
  });

  test('a plan whose server went away has failed, and bars nothing', async () => {
    const admin = await newAgency(server);
    const { id } = await planFor(admin);
    await server.runtime.db
      .updateTable('plans')
      .set({ status: 'running' })
      .where('id', '=', id)
      .execute();
    server.clock.advance(1);
    expect((await current(admin)).status).toBe('failed');
    expect((await planFor(admin)).status).toBe('ready');
  });

  test('too many jobs are refused before any work', async () => {
    const admin = await newAgency(server);
    await copyJob(await newJob(admin), MAX_OPEN_SEATS);
    expect((await admin.attempt.post('/plans', { ...DAY, days: 7 })).body).toEqual({
      code: 'plan_too_large',
      message: 'There are 5001 open jobs, and one plan can take 5000. Plan one day at a time.',
    });
    expect(await current(admin)).toBeNull();
  });
});

describe('rescue', () => {
  const holderOf = async (admin, { id }) => (await admin.get(`/assignments/${id}`)).providerId;

  test('moves accepted work only when approved', async () => {
    const { admin, both, plain, spanish, somali } = await scarceDay();
    const path = `/assignments/${somali.id}/rescue`;
    expect(await admin.get(path)).toEqual({ needed: false, moves: [] });
    await assign(admin, spanish, both);
    const { moves } = await admin.get(path);
    expect(moves).toMatchObject([
      { assignmentId: somali.id, providerId: both.id, fromName: null },
      { assignmentId: spanish.id, providerId: plain.id, fromName: 'Sample Both' },
    ]);
    expect(await holderOf(admin, spanish)).toBe(both.id);

    expect(await admin.post(path, { moves })).toMatchObject({ providerId: both.id });
    expect(await holderOf(admin, spanish)).toBe(plain.id);
  });

  test('makes no move if one of them no longer works', async () => {
    const { admin, both, spanish, somali } = await scarceDay();
    await assign(admin, spanish, both);
    const path = `/assignments/${somali.id}/rescue`;
    const { moves } = await admin.get(path);
    await admin.post(`/assignments/${somali.id}/cancel`, {});
    expect((await admin.attempt.post(path, { moves })).body.code).toBe('rescue_out_of_date');
    expect(await holderOf(admin, spanish)).toBe(both.id);
  });
});
