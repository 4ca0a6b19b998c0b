import { reject, verify } from '../../../testing/credentials.js';
import {
  addCredential,
  at,
  bookedJob,
  newAgency,
  newJob,
  newProvider,
  newProviders,
  offer,
  verifiedCredential,
} from '../../../testing/people.js';
import { connectAs, eventually } from '../../../testing/sockets.js';
import { serverForTests } from '../../../testing/testServer.js';

const server = serverForTests();
const NEEDS = { requiredCredentialType: 'TB test' };
let admin, provider, credential, job;
beforeEach(async () => {
  admin = await newAgency(server);
  provider = await newProvider(admin);
  credential = await verifiedCredential(admin, provider, { type: 'TB test' });
  job = await bookedJob(admin, provider, NEEDS);
});
const risks = async () =>
  (await admin.get('/attention')).items.filter(({ kind }) => kind === 'at-risk');
const kindsFor = async (person) =>
  (await person.get('/notifications')).items.map(({ kind }) => kind);
const own = () => `/credentials/${credential.id}`;
const HIPAA = { requiredCredentials: [['HIPAA']] };

test.each([
  ['an edit', () => provider.patch(own(), { number: '2' }), 'awaiting review'],
  ['an earlier expiry', () => provider.patch(own(), { expiresOn: '2027-01-12' }), 'only until'],
  ['a revocation', () => reject(admin, credential), 'credential rejected'],
  ['a deletion', () => provider.delete(own()), 'no credential on file'],
  ["the agency's new requirement", () => admin.patch('/agency', HIPAA), 'HIPAA training'],
  [
    "the client's new requirement",
    () => admin.patch(`/clients/${job.clientId}`, HIPAA),
    'HIPAA training',
  ],
  [
    'a stricter type',
    () => admin.patch('/credential-types/tb-test', { perState: true }),
    'no state',
  ],
])(
  '%s flags the booked job, withdraws the offer and tells both sides',
  async (_, change, reason) => {
    await offer(
      admin,
      await newJob(admin, { ...NEEDS, start: at('01-14 09:00'), end: at('01-14 10:00') }),
      provider,
    );
    await change();
    expect(await risks()).toMatchObject([
      { assignmentId: job.id, message: expect.stringContaining(reason) },
    ]);
    expect(await admin.get(`/assignments/${job.id}`)).toMatchObject({
      status: 'accepted',
      providerId: provider.id,
    });
    expect((await provider.get('/offers')).items.map(({ status }) => status)).toContain(
      'withdrawn',
    );
    for (const person of [admin, provider])
      expect(await kindsFor(person)).toEqual(
        expect.arrayContaining(['at-risk', 'offer-withdrawn']),
      );
  },
);

test('a catalogue edit reaches holders of a higher level, and rewords a standing flag', async () => {
  const low = await admin.post('/credential-types', { name: 'Low' });
  const middle = await admin.post('/credential-types', { name: 'Middle', countsAs: [low.id] });
  await admin.post('/credential-types', { name: 'High', countsAs: [middle.id] });
  const senior = await newProvider(admin);
  await verifiedCredential(admin, senior, { type: 'High' });
  const booked = await bookedJob(admin, senior, { requiredCredentialType: 'Low' });
  await admin.patch(`/credential-types/${middle.id}`, { countsAs: [] });
  expect(await risks()).toMatchObject([{ assignmentId: booked.id }]);
  await admin.patch(`/credential-types/${low.id}`, { name: 'Entry' });
  expect((await risks())[0].message).toMatch('Entry');
  await admin.patch(`/credential-types/${middle.id}`, { countsAs: [low.id] });
  expect(await risks()).toEqual([]);
});

test('only a verified renewal clears the flag, live on both sides', async () => {
  await reject(admin, credential);
  const renewal = await provider.post(`${own()}/renew`, { expiresOn: '2028-01-01' });
  expect(await risks()).toHaveLength(1);
  expect((await provider.get('/compliance/needed')).items).toMatchObject([
    { label: 'TB test', standing: 'pending', forEveryJob: false, jobs: [{ id: job.id }] },
  ]);

  const sockets = await Promise.all([admin, provider].map(connectAs));
  await verify(admin, renewal);
  for (const socket of sockets) {
    await eventually(() =>
      expect(socket.heard('record:changed')).toContainEqual({ kind: 'assignment', id: job.id }),
    );
    socket.close();
  }
  expect(await risks()).toEqual([]);
  expect((await provider.get('/compliance/needed')).items).toEqual([]);
  expect(await kindsFor(provider)).toContain('risk-cleared');
});

test('the queue puts first what rescues a booked job, then what fills the soonest', async () => {
  const [idle, later, sooner] = await newProviders(admin, 3);
  const french = await newProvider(admin, { languages: ['French'] });
  const open = (requiredCredentials, day) =>
    newJob(admin, { requiredCredentials, start: at(`${day} 12:00`), end: at(`${day} 13:00`) });
  await open([['later']], '01-20');
  await open([['first half'], ['second half']], '01-12');
  const queued = [
    await addCredential(idle, { type: 'unwanted' }),
    await addCredential(french, { type: 'later' }),
    await addCredential(later, { type: 'later' }),
    await addCredential(sooner, { type: 'first half' }),
    await addCredential(sooner, { type: 'second half' }),
  ];
  await provider.patch(own(), { number: '2' });

  const { items, total } = await admin.get('/compliance/queue');
  expect(total).toBe(6);
  expect(items.map(({ id }) => id)).toEqual([
    credential.id,
    ...[3, 4, 2, 0, 1].map((index) => queued[index].id),
  ]);
  expect(items[0].unblocks).toMatchObject({ atRisk: 1, unfilled: 0, next: { id: job.id } });
  expect(items[5].unblocks).toEqual({ atRisk: 0, unfilled: 0, next: null });
});
