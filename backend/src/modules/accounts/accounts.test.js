import {
  bookedJob,
  newAgency,
  newJob,
  newProvider,
  offer,
  signIn,
} from '../../../testing/people.js';
import { serverForTests } from '../../../testing/testServer.js';

const server = serverForTests();
let admin;
beforeEach(async () => {
  admin = await newAgency(server);
});
const redeem = async (code, person) =>
  (person ?? (await signIn(server))).attempt.post('/invites/redeem', { code });
const NOT_VALID = { body: { message: 'Invite not valid' } };

describe('invites', () => {
  test('a code is taken in any case, with spaces and dashes, by one of two people at once', async () => {
    const { code } = await admin.post('/invites');
    expect(code).toMatch(/^[^01OIL]{8}$/);
    const typed = ` ${code.slice(0, 4)}- ${code.slice(4)}`.toLowerCase();
    const replies = await Promise.all([redeem(typed), redeem(typed)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
    expect((await admin.get('/providers')).items).toHaveLength(1);
  });

  test('a used, revoked, expired or made-up code reads the same', async () => {
    const { items } = await admin.post('/invites/batch', { count: 3 });
    const [used, revoked, expired] = items.map(({ code }) => code);
    const person = await signIn(server);
    await redeem(used, person);
    await admin.post(`/invites/${revoked}/revoke`);
    expect((await admin.get('/invites')).items).toMatchObject([{ code: expired }]);
    expect(await redeem(used, person)).toMatchObject(NOT_VALID);
    expect(await redeem(revoked)).toMatchObject(NOT_VALID);
    server.clock.advance(7 * 24 * 60);
    for (const code of [expired, 'AAAAAAAA', '', '\0'])
      expect(await redeem(code, person)).toMatchObject(NOT_VALID);
  });

  test('guessing codes is limited', async () => {
    const person = await signIn(server);
    for (let guess = 0; guess < 20; guess += 1) await redeem('AAAAAAAA', person);
    expect((await redeem((await admin.post('/invites')).code, person)).status).toBe(429);
  });

  test('a batch has a stated limit', async () => {
    const { body } = await admin.attempt.post('/invites/batch', { count: 201 });
    expect(body.message).toBe('Number of invites must be a whole number from 1 to 200');
  });
});

describe('several dispatchers', () => {
  const newAdmin = async () => {
    const person = await signIn(server);
    const { body } = await redeem((await admin.post('/invites', { role: 'admin' })).code, person);
    return { ...person, id: body.id };
  };

  test('a removed admin is locked out, with the admin codes they saw, until restored', async () => {
    const other = await newAdmin();
    const { code } = await other.post('/invites', { role: 'admin' });
    await admin.post(`/admins/${other.id}/deactivate`);
    expect((await other.attempt.get('/admins')).body.code).toBe('account_deactivated');
    expect(await redeem(code)).toMatchObject(NOT_VALID);
    await admin.post(`/admins/${other.id}/reactivate`);
    expect((await other.get('/admins')).items).toMatchObject([{ active: true }, { active: true }]);
  });

  test('the last admin stays, even when two remove each other at once', async () => {
    const remove = (by, whom) => by.attempt.post(`/admins/${whom.id}/deactivate`);
    expect((await remove(admin, admin)).body.code).toBe('last_admin');
    const other = await newAdmin();
    const replies = await Promise.all([remove(admin, other), remove(other, admin)]);
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  });
});

describe('one person in several agencies', () => {
  let here, there, south;
  beforeEach(async () => {
    south = await newAgency(server, { name: 'South Access' });
    here = await newProvider(admin);
    there = await newProvider(south, { email: here.email });
  });

  test('a token acts for one at a time, and the switcher counts waiting offers', async () => {
    await offer(south, await newJob(south), there);
    expect((await here.get('/me/agencies')).items).toMatchObject([
      { name: 'North Access', current: true, pendingOffers: 0 },
      { name: 'South Access', current: false, pendingOffers: 1 },
    ]);
    expect((await here.get('/offers')).items).toEqual([]);
    expect((await here.post('/me/switch', { agencyId: south.agency.id })).user.id).toBe(there.id);
    expect((await here.get('/offers')).items).toHaveLength(1);
  });

  test('deactivation ends one membership, and signing in fails with none left', async () => {
    await south.post(`/providers/${there.id}/deactivate`);
    expect((await here.attempt.post('/me/switch', { agencyId: south.agency.id })).status).toBe(404);
    expect((await (await signIn(server, here.email)).get('/me')).user.id).toBe(here.id);
    await admin.post(`/providers/${here.id}/deactivate`);
    await expect(signIn(server, here.email)).rejects.toThrow(/403/);
    await admin.post(`/providers/${here.id}/reactivate`);
    expect((await (await signIn(server, here.email)).get('/me')).user.id).toBe(here.id);
  });
});

describe('agency settings', () => {
  const refusal = async (fields) => (await admin.attempt.patch('/agency', fields)).body.fields;

  test('a change leaves the rest alone, and shows on /me', async () => {
    await admin.patch('/agency', { preferStaff: true, teamAfterMinutes: 90 });
    await admin.patch('/agency', { name: 'Renamed' });
    expect((await admin.get('/me')).agency).toMatchObject({
      name: 'Renamed',
      preferStaff: true,
      teamAfterMinutes: 90,
    });
    expect(Object.keys(await refusal({ timeZone: 'Mars/Base', currency: 'ZZZ' }))).toHaveLength(2);
  });

  test('an added language can be matched on, and stays while it is in use', async () => {
    await admin.patch('/agency', { customLanguages: ['Sample Creole'] });
    const provider = await newProvider(admin, { languages: ['sample creole'] });
    const job = await bookedJob(admin, provider, { languagePair: 'English-Sample Creole' });
    expect(job.status).toBe('accepted');
    expect((await refusal({ customLanguages: [] })).customLanguages).toMatch(/Sample Provider/);
    expect((await refusal({ customLanguages: ['ASL'] })).customLanguages).toMatch(/already known/);
  });

  test('a new working language re-checks booked jobs, and the currency is by then fixed', async () => {
    const { id } = await bookedJob(admin, await newProvider(admin));
    await admin.patch('/agency', { workingLanguage: 'French' });
    expect((await admin.get(`/assignments/${id}`)).atRiskReason).toBe('Does not work in English');
    expect(await refusal({ currency: 'CAD' })).toHaveProperty('currency');
  });
});
