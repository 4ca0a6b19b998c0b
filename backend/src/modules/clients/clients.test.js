import {
  assign,
  bookedJob,
  HOSPITAL,
  newAgency,
  newJob,
  newProviders,
  offer,
  verifiedCredential,
} from '../../../testing/people.js';
import { serverForTests } from '../../../testing/testServer.js';

const server = serverForTests();
let admin, first, second;
beforeEach(async () => {
  admin = await newAgency(server);
  [first, second] = await newProviders(admin, 2);
});
const names = async (path) => (await admin.get(path)).items.map(({ name }) => name);
const matches = async (job) => (await admin.get(`/assignments/${job.id}/matches`)).items;
const reload = (job) => admin.get(`/assignments/${job.id}`);

describe('clients', () => {
  test('one hospital is one client, however its name is typed', async () => {
    await newJob(admin, { clientName: 'Clínica Sample' });
    const job = await newJob(admin, { clientName: ' clínica   SAMPLE ' });
    expect(job.clientName).toBe('Clínica Sample');
    expect(await names('/clients?search=clinica')).toEqual(['Clínica Sample']);
    expect(await names('/clients?search=%25')).toEqual([]);
    const { status, body } = await admin.attempt.post('/clients', { name: 'CLÍNICA sample' });
    expect([status, body.fields.name]).toEqual([409, '"Clínica Sample" is already a client']);
  });

  test('default rates can be set and cleared', async () => {
    const client = await admin.post('/clients', { name: 'Court', billRate: 95, payRate: '55.5' });
    expect(client).toMatchObject({ billRate: '95.00', payRate: '55.50', sites: [] });
    expect(await admin.patch(`/clients/${client.id}`, { billRate: '' })).toMatchObject({
      billRate: null,
      payRate: '55.50',
    });
  });

  test('its jobs follow a new name, in search too', async () => {
    const job = await newJob(admin, { clientName: 'Old 🏥 Náme', title: 'Old records' });
    await admin.patch(`/clients/${job.clientId}`, { name: 'Harbor Clinic' });
    expect((await reload(job)).clientName).toBe('Harbor Clinic');
    const hits = async (words) => (await admin.get(`/assignments?search=${words}`)).items.length;
    expect([await hits('harbor'), await hits('name'), await hits('old records')]).toEqual([
      1, 0, 1,
    ]);
  });

  test('a site keeps its corrected pin and arrival notes', async () => {
    const path = `/clients/${(await admin.post('/clients', { name: 'Hospital' })).id}/sites`;
    const site = { name: 'Main', address: HOSPITAL };
    const [saved] = (await admin.post(path, site)).sites;
    expect(saved).toMatchObject({ locationPrecision: 'postcode', state: 'MD' });
    const pinned = { ...site, lat: 39.2716, lng: -76.6725, arrivalNotes: 'Desk B' };
    expect((await admin.put(`${path}/${saved.id}`, pinned)).sites).toMatchObject([
      { ...pinned, locationPrecision: 'exact' },
    ]);
    const { body } = await admin.attempt.post(path, { name: 'Lost', address: 'nowhere' });
    expect(body.fields).toEqual({ address: 'address must geocode' });
    expect((await admin.delete(`${path}/${saved.id}`)).sites).toEqual([]);
  });

  test('a new requirement applies to its jobs, and flags those already booked', async () => {
    await verifiedCredential(admin, second);
    const job = await bookedJob(admin, first);
    await admin.patch(`/clients/${job.clientId}`, { requiredCredentials: [['court']] });
    expect((await reload(job)).atRiskReason).toMatch(/court/i);
    expect(await matches(job)).toMatchObject([
      { providerId: second.id, eligible: true },
      { eligible: false },
    ]);
  });
});

describe('preferred and do-not-send lists', () => {
  const list = (name, provider, owner) =>
    admin.post('/list-entries', { list: name, providerId: provider.id, ...owner });

  test('a preferred provider ranks first, and is on one list at a time', async () => {
    const job = await newJob(admin);
    const { clientId } = job;
    await list('do-not-send', second, { clientId });
    await list('preferred', second, { clientId });
    expect((await matches(job))[0]).toMatchObject({ providerId: second.id, preferredBy: 'client' });
    expect((await admin.get(`/list-entries?clientId=${clientId}`)).items).toMatchObject([
      { list: 'preferred', providerName: second.name, clientName: job.clientName },
    ]);
  });

  test('someone that a consumer refuses cannot be offered, assigned or auto-offered', async () => {
    await list('do-not-send', first, { consumerName: 'José Sample' });
    const job = await newJob(admin, { consumerName: 'jose  sample' });
    await list('preferred', first, { clientId: job.clientId });
    await expect(offer(admin, job, second, first)).rejects.toThrow(/consumer's do-not-send list/);
    await expect(assign(admin, job, first)).rejects.toThrow(/not_eligible/);
    await admin.post(`/assignments/${job.id}/auto-offer`);
    expect((await admin.get(`/assignments/${job.id}/offers`)).items).toMatchObject([
      { providerId: second.id },
    ]);
    expect(await names('/consumers?search=JOS')).toEqual(['José Sample']);
  });

  test('listing a holder flags the job without telling them why, until they are taken off', async () => {
    const job = await bookedJob(admin, first);
    const entry = await list('do-not-send', first, { clientId: job.clientId });
    expect((await reload(job)).atRiskReason).toBe("On the client's do-not-send list");
    const theirs = [await first.get(`/assignments/${job.id}`), await first.get('/notifications')];
    expect(JSON.stringify(theirs)).not.toMatch(/do-not-send|At risk/);
    await admin.delete(`/list-entries/${entry.id}`);
    expect((await reload(job)).atRiskReason).toBeNull();
  });

  test("a consumer's misspelt name is no longer suggested once it is corrected", async () => {
    const { id, version } = await newJob(admin, { consumerName: 'Pta Sample' });
    await admin.patch(`/assignments/${id}`, { version, consumerName: 'Pat Sample' });
    expect(await names('/consumers')).toEqual(['Pat Sample']);
  });

  test('listing someone withdraws their pending offer', async () => {
    const job = await offer(admin, await newJob(admin, { consumerName: 'Pat Sample' }), first);
    await list('do-not-send', first, { consumerName: 'Pat Sample' });
    expect((await first.get('/offers')).items).toMatchObject([
      { status: 'withdrawn', withdrawnReason: 'withdrawn' },
    ]);
    expect((await reload(job)).status).toBe('open');
  });

  test("an entry needs one owner, and the agency's own provider and client", async () => {
    const { clientId } = await newJob(await newAgency(server));
    await expect(list('preferred', first, {})).rejects.toThrow(/400/);
    await expect(list('preferred', first, { clientId })).rejects.toThrow(/404/);
    await expect(list('preferred', admin, { consumerName: 'Pat' })).rejects.toThrow(/404/);
  });
});
