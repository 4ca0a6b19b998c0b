// Random operations from several people at once, with what must always hold checked after each round.
import fc from 'fast-check';
import { groupBy } from '#domain/records.js';
import { addHours } from '#domain/time/instants.js';
import { overlaps } from '#domain/time/ranges.js';
import { newCast } from '../../../testing/jobs.js';
import { at, newJob, offer } from '../../../testing/people.js';
import { serverForTests, TEST_NOW } from '../../../testing/testServer.js';

const server = serverForTests();
const [JOBS, PROVIDERS] = [6, 7];
const RUNS = Number(process.env.MODEL_RUNS ?? (process.env.TEST_DATABASE_URL ? 8 : 3));
const SEED = Number(process.env.MODEL_SEED ?? 20270111);

const slot = (number) => {
  const start = addHours(at('01-11 09:00'), number % 5);
  return { start, end: addHours(start, 2) };
};

const byAdmin = (action, bodyOf) => (step) =>
  step.admin.attempt.post(`/assignments/${step.job.id}/${action}`, bodyOf?.(step));
const by = (who, action, body) => (step) =>
  step[who].attempt.post(`/assignments/${step.job.id}/${action}`, { ...step.job, ...body });
const editWith =
  (fieldsOf) =>
  ({ admin, job, number }) =>
    admin.attempt.patch(`/assignments/${job.id}`, { version: job.version, ...fieldsOf(number) });
const setProvider = (action) => (step) =>
  step.admin.attempt.post(`/providers/${step.provider.id}/${action}`);

const OPERATIONS = {
  offer: byAdmin('offers', ({ provider, other }) => ({ providerIds: [provider.id, other.id] })),
  offerToBest: byAdmin('offer-to-best'),
  autoOffer: byAdmin('auto-offer', ({ number }) => ({ atOnce: 1 + (number % 5), waitMinutes: 10 })),
  withdraw: byAdmin('withdraw-offer', ({ offeree }) => ({ providerId: offeree.id })),
  assign: byAdmin('reassign', ({ provider }) => ({ providerId: provider.id })),
  cancel: (step) => step.number % 3 === 0 && byAdmin('cancel')(step),
  move: editWith(slot),
  changeLanguage: editWith((number) => ({ languagePair: number % 3 ? 'Spanish' : 'French' })),
  accept: by('offeree', 'accept'),
  acceptAllAtOnce: ({ offerees, ...step }) =>
    Promise.all(offerees.map((offeree) => by('offeree', 'accept')({ ...step, offeree }))),
  decline: by('offeree', 'decline'),
  giveBack: by('holder', 'return', { reason: 'My car broke down' }),
  checkIn: by('holder', 'check-in'),
  checkOut: by('holder', 'check-out'),
  deactivate: setProvider('deactivate'),
  reactivate: setProvider('reactivate'),
  refuseHolder: ({ admin, job, holder }) =>
    admin.attempt.post('/list-entries', {
      list: 'do-not-send',
      providerId: holder.id,
      consumerName: job.consumerName,
    }),
  wait: ({ number }) => server.clock.advance(number) && server.sweep(),
};

const rounds = fc.array(
  fc.array(
    fc.record({
      name: fc.constantFrom(...Object.keys(OPERATIONS)),
      jobNumber: fc.nat(JOBS - 1),
      number: fc.nat(20),
    }),
    { minLength: 3, maxLength: 8 },
  ),
  { minLength: 8, maxLength: 12 },
);

const snapshot = async ({ agency }) => {
  const rows = (table) =>
    server.runtime.db.selectFrom(table).selectAll().where('agencyId', '=', agency.id).orderBy('id');
  const [jobs, offers, users, refusals] = await Promise.all(
    ['assignments', 'offers', 'users', 'listEntries'].map((table) => rows(table).execute()),
  );
  const offersOf = (job, wanted) =>
    offers
      .filter(({ assignmentId, status }) => assignmentId === job.id && status === wanted)
      .map(({ providerId }) => providerId);
  // Judged apart from the product's own rules: everyone here works in Spanish alone.
  const suits = (job, providerId) =>
    job.languagePair !== 'French' &&
    users.find(({ id }) => id === providerId).active &&
    !refusals.some((one) => one.providerId === providerId && one.consumerName === job.consumerName);
  return { jobs, offersOf, suits };
};

const checkInvariants = ({ jobs, offersOf, suits }) => {
  const booked = jobs.filter(({ status }) => ['accepted', 'in_progress'].includes(status));
  for (const theirs of groupBy(booked, 'providerId').values())
    for (const job of theirs) expect(theirs.filter((other) => overlaps(job, other))).toEqual([job]);
  for (const job of jobs) {
    const pending = offersOf(job, 'pending');
    expect(pending.length).toBeLessThanOrEqual(5);
    expect(pending.length > 0).toBe(job.status === 'offered');
    expect(pending.filter((providerId) => !suits(job, providerId))).toEqual([]);
    expect(offersOf(job, 'accepted')).toEqual(job.providerId ? [job.providerId] : []);
    if (job.status !== 'cancelled')
      expect(job.providerId === null).toBe(['open', 'offered'].includes(job.status));
  }
  for (const job of booked.filter(({ end }) => end > server.clock.now()))
    expect(job.atRiskReason === null).toBe(suits(job, job.providerId));
};

test('holders, offers, statuses and flags agree whatever people do at once', async () => {
  const succeeded = new Set();
  const play = async (plan) => {
    server.clock.set(TEST_NOW);
    const [admin, ...providers] = await newCast(server, PROVIDERS);
    const named = (id) => providers.find((provider) => provider.id === id);
    for (let number = 0; number < JOBS; number += 1) {
      const job = await newJob(admin, { ...slot(number), consumerName: `Consumer ${number % 2}` });
      await offer(admin, job, ...providers.slice(number % 3, 4));
    }
    let state = await snapshot(admin);
    const perform = async ({ name, jobNumber, number }) => {
      const job = state.jobs[jobNumber];
      const [provider, other] = [number, number + 1].map((index) => providers[index % PROVIDERS]);
      const offerees = state.offersOf(job, 'pending').map(named);
      const offeree = offerees[number % offerees.length] ?? provider;
      const holder = named(job.providerId) ?? provider;
      const step = { admin, job, number, provider, other, offerees, offeree, holder };
      for (const { status } of [await OPERATIONS[name](step)].flat().filter(Boolean)) {
        expect([200, 201, 403, 404, 409]).toContain(status);
        if (status < 300) succeeded.add(name);
      }
    };
    for (const round of plan) {
      await Promise.all(round.map(perform));
      state = await snapshot(admin);
      checkInvariants(state);
    }
  };
  await fc.assert(fc.asyncProperty(fc.noBias(rounds), play), {
    seed: SEED,
    numRuns: RUNS,
    endOnFailure: true,
  });
  expect(succeeded.size).toBeGreaterThan(12);
}, 600_000);
