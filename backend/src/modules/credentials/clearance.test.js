import { isClearedFor, matchFor } from '../../../testing/credentials.js';
import { at, newAgency, newJob, newProvider, verifiedCredential } from '../../../testing/people.js';
import { serverForTests } from '../../../testing/testServer.js';

const server = serverForTests();
let admin, provider;
beforeEach(async () => {
  admin = await newAgency(server);
  provider = await newProvider(admin, { languages: ['Spanish', 'ASL'] });
});
const hold = (fields) => verifiedCredential(admin, provider, fields);
const cleared = (requiredCredentialType, fields) =>
  isClearedFor(admin, provider, { requiredCredentialType, ...fields });
const objection = async (requiredCredentialType, fields) => {
  const job = await newJob(admin, { requiredCredentialType, ...fields });
  return JSON.stringify((await matchFor(admin, job, provider)).reasons);
};
const OVERNIGHT = { start: at('06-30 23:00'), end: at('07-01 01:00') };

test("a credential must be valid through the job's last local day", async () => {
  await hold({ expiresOn: '2027-06-30' });
  expect(await cleared('court', { start: at('06-30 23:00'), end: at('07-01 00:00') })).toBe(true);
  expect(await cleared('court', OVERNIGHT)).toBe(false);
  expect(await objection('court', OVERNIGHT)).toContain('valid only until 30 Jun 2027');
});

test('a renewal takes over at midnight, but does not count before it is issued', async () => {
  await hold({ issuedOn: '2027-07-01' });
  expect(await objection('court', OVERNIGHT)).toContain('valid only from 1 Jul 2027');
  await hold({ expiresOn: '2027-06-30' });
  expect(await cleared('court', OVERNIGHT)).toBe(true);
});

test('free text matches in any letter case, and counts for every job', async () => {
  await hold({ type: '  COURT ' });
  expect(await cleared('Court', { languagePair: 'ASL', address: 'Richmond, VA' })).toBe(true);
  expect(await cleared('Court certification')).toBe(false);
});

test('a Spanish court certificate does not clear an ASL trial', async () => {
  await hold({ type: 'Court certificate', language: 'Spanish' });
  expect(await cleared('Court certification')).toBe(true);
  expect(await objection('Court certification', { languagePair: 'ASL' })).toMatch(
    /held for Spanish, not A/,
  );
  const trilingual = { languagePair: 'ASL-Spanish' };
  expect(await cleared('Court certification', trilingual)).toBe(false);
  await hold({ type: 'Court certification', language: 'ASL' });
  expect(await cleared('Court certification', trilingual)).toBe(true);
});

test("one state's licence does not clear another state's job, on site or remote", async () => {
  await hold({ type: 'State license', state: 'maryland' });
  expect(await cleared('State licence')).toBe(true);
  expect(await objection('State licence', { address: 'Richmond, VA' })).toContain(
    'held for Maryland, not Virginia',
  );
  expect(await cleared('State licence', { mode: 'phone', address: 'Richmond, VA' })).toBe(false);
  expect(await cleared('State licence', { address: 'Toronto, Ontario, Canada' })).toBe(false);
});

test('a higher level meets a requirement for a lower one, and not the reverse', async () => {
  await hold({ type: 'BEI Master' });
  await hold({ type: 'EIPA 3.5' });
  expect([
    await cleared('BEI Basic'),
    await cleared('EIPA 3.0+'),
    await cleared('EIPA 4.0+'),
  ]).toEqual([true, true, false]);
});

test("the agency's, the client's and the job's requirements must all be met", async () => {
  await admin.patch('/agency', { requiredCredentials: [['Background check']] });
  await admin.post('/clients', { name: 'Sample Hospital', requiredCredentials: [['TB test']] });
  const job = await newJob(admin, { requiredCredentials: [['RID NIC', 'RID CDI'], ['tb']] });
  for (const type of ['DBS check', 'Tuberculosis test', 'cdi']) {
    expect((await matchFor(admin, job, provider)).eligible).toBe(false);
    await hold({ type });
  }
  const { eligible, reasons } = await matchFor(admin, job, provider);
  expect(eligible).toBe(true);
  expect(JSON.stringify(reasons).match(/TB test: verified/g)).toHaveLength(1);
});

describe('the catalogue', () => {
  test('an alias makes an earlier free-text credential count, and a rename loses nobody', async () => {
    await hold({ type: 'Flu jab' });
    const { id } = await admin.post('/credential-types', { name: 'Flu vaccine' });
    expect(await cleared('Flu vaccine')).toBe(false);
    await admin.patch(`/credential-types/${id}`, { aliases: ['flu jab'] });
    await admin.patch(`/credential-types/${id}`, { name: 'Influenza' });
    expect([await cleared('Flu vaccine'), await cleared('influenza')]).toEqual([true, true]);
    expect((await provider.get('/credentials')).items).toMatchObject([
      { type: 'Flu jab', typeName: 'Influenza' },
    ]);
  });

  test('once a type is per state, a credential that names none stops counting', async () => {
    await hold({ type: 'Background check' });
    await admin.patch('/credential-types/background-check', { perState: true });
    expect(await objection('Background check')).toContain('credential names no state');
  });

  test('levels that count as each other do not loop', async () => {
    await hold({ type: 'BEI Basic' });
    await admin.patch('/credential-types/bei-basic', { countsAs: ['bei-master'] });
    expect(await cleared('BEI Advanced')).toBe(true);
  });

  test('a name stands for one type, and a type that someone holds stays', async () => {
    const clash = await admin.attempt.post('/credential-types', {
      name: 'Other',
      aliases: ['nic'],
    });
    expect(clash.body.fields).toEqual({ aliases: '"nic" already stands for RID NIC' });
    await hold({ type: 'NIC' });
    expect((await admin.attempt.delete('/credential-types/rid-nic')).status).toBe(409);

    await admin.delete('/credential-types/nrcpd');
    const names = async (caller) =>
      (await caller.get('/credential-types')).items.map(({ name }) => name);
    expect(await names(provider)).not.toContain('NRCPD');
    expect(await names(await newAgency(server))).toContain('NRCPD');
  });
});
