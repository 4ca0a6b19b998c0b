import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { isClearedFor, reject, verify } from '../../../testing/credentials.js';
import {
  addCredential,
  at,
  newAgency,
  newProvider,
  signIn,
  verifiedCredential,
} from '../../../testing/people.js';
import { serverForTests } from '../../../testing/testServer.js';
import { runNightly } from './nightlyService.js';

const server = serverForTests({ now: at('05-20 09:00') });
let admin, provider;
beforeEach(async () => {
  admin = await newAgency(server);
  provider = await newProvider(admin);
});
const JUNE = { expiresOn: '2027-06-30' };
const sweepAt = (instant) => {
  server.clock.set(instant);
  return server.sweep();
};
const statusOf = async ({ id }, caller = admin) => (await caller.get(`/credentials/${id}`)).status;
const notices = async (person = provider) =>
  (await person.get('/notifications')).items
    .filter(({ kind }) => /^credential(-expir|s-digest)/.test(kind))
    .map(({ message }) => message)
    .reverse();

test("a credential expires at its own agency's midnight", async () => {
  const west = await newAgency(server, { timeZone: 'America/Los_Angeles' });
  const western = await verifiedCredential(west, await newProvider(west), JUNE);
  const eastern = await verifiedCredential(admin, provider, JUNE);
  await sweepAt('2027-07-01T03:59Z');
  expect(await statusOf(eastern)).toBe('verified');
  await sweepAt('2027-07-01T04:00Z');
  expect([await statusOf(eastern), await statusOf(western, west)]).toEqual(['expired', 'verified']);
  await sweepAt('2027-07-01T07:00Z');
  expect(await statusOf(western, west)).toBe('expired');
});

test('pending ones expire too, rejected ones stay, and earlier work is still covered', async () => {
  const pending = await addCredential(provider, { ...JUNE, type: 'medical' });
  const rejected = await reject(admin, await addCredential(provider, JUNE));
  await verifiedCredential(admin, provider, JUNE);
  await sweepAt(at('07-01 00:00'));
  expect([await statusOf(pending), await statusOf(rejected)]).toEqual(['expired', 'rejected']);
  const earlier = { start: at('06-29 09:00'), end: at('06-29 10:00') };
  const cleared = (type) =>
    isClearedFor(admin, provider, { ...earlier, requiredCredentialType: type });
  expect([await cleared('court'), await cleared('medical')]).toEqual([true, false]);
});

test('reminders come once each at 30 days, 7 days and on expiry', async () => {
  await verifiedCredential(admin, provider, JUNE);
  for (const day of [
    '05-30',
    '05-31',
    '06-01',
    '06-22',
    '06-23',
    '06-24',
    '06-30',
    '07-01',
    '07-02',
  ])
    await sweepAt(at(`${day} 00:00`));
  const expected = [
    'A credential expires in 30 days, on 30 Jun 2027',
    'A credential expires in 7 days, on 30 Jun 2027',
    'A credential has expired. Its last day was 30 Jun 2027',
  ];
  expect(await notices()).toEqual(expected);
  expect(server.pushesTo(provider).map(({ message }) => message)).toEqual(
    expect.arrayContaining(expected),
  );
  expect((await notices(admin)).at(-1)).toBe('1 credential expired with no renewal');
});

test('after downtime it catches up with one notice, and a new date starts afresh', async () => {
  const { id } = await verifiedCredential(admin, provider, JUNE);
  await sweepAt(at('06-27 15:00'));
  await provider.patch(`/credentials/${id}`, { number: 'Corrected' });
  await sweepAt(at('06-28 00:00'));
  await provider.patch(`/credentials/${id}`, { expiresOn: '2027-07-15' });
  await sweepAt(at('06-29 00:00'));
  expect(await notices()).toEqual([
    'A credential expires in 3 days, on 30 Jun 2027',
    'A credential expires in 16 days, on 15 Jul 2027',
  ]);
});

test('a verified renewal ends the reminders, unless it leaves a gap', async () => {
  for (const [type, issuedOn] of [
    ['seamless', '2027-07-01'],
    ['late', '2027-07-02'],
  ]) {
    const { id } = await verifiedCredential(admin, provider, { ...JUNE, type });
    await verify(
      admin,
      await provider.post(`/credentials/${id}/renew`, { issuedOn, expiresOn: '2028-06-30' }),
    );
  }
  await sweepAt(at('06-10 00:00'));
  expect(await notices()).toHaveLength(1);
  expect((await admin.get('/credentials?expiring=true')).items).toMatchObject([{ type: 'late' }]);
});

test("a night's reminders to one person come as one notice", async () => {
  await verifiedCredential(admin, provider, JUNE);
  await verifiedCredential(admin, provider, { type: 'medical', expiresOn: '2027-06-20' });
  await sweepAt(at('06-10 00:00'));
  expect(await notices()).toEqual([
    '2 credentials expire soon, the first in 10 days, on 20 Jun 2027',
  ]);
});

test('several runs at once send each notice once', async () => {
  await verifiedCredential(admin, provider, JUNE);
  await verifiedCredential(admin, provider, { type: 'medical', expiresOn: '2027-06-01' });
  server.clock.set(at('06-10 00:00'));
  const runs = await Promise.all([1, 2, 3].map(() => runNightly(server.runtime, { always: true })));
  expect(runs.map(({ failed }) => failed)).toEqual([0, 0, 0]);
  expect(await notices()).toHaveLength(2);
  expect(await notices(admin)).toHaveLength(1);
});

test("the command sweeps beside a running server, even when today's run is done", async () => {
  server.clock.set(new Date());
  await server.sweep();
  const holder = await signIn(server, provider.email);
  const credential = await addCredential(holder, { expiresOn: '2020-01-01' });
  const bin = fileURLToPath(new URL('../../../bin/interpreter-scheduling.js', import.meta.url));
  const { stdout } = await promisify(execFile)(process.execPath, [bin, 'nightly'], {
    env: server.environment,
  });
  expect(stdout).toContain('1 credential expired');
  expect(await statusOf(credential, holder)).toBe('expired');
}, 30_000);
