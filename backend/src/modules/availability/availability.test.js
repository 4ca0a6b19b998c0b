import { comingExceptions } from '#domain/availability/blocks.js';
import {
  assign,
  at,
  bookedJob,
  newAgency,
  newJob,
  newProvider,
  ZONE,
} from '../../../testing/people.js';
import { serverForTests, TEST_NOW } from '../../../testing/testServer.js';

const server = serverForTests();
let admin, provider;
beforeEach(async () => {
  admin = await newAgency(server);
  provider = await newProvider(admin);
});

const hours = (startTime, endTime, kind = 'available') => ({ startTime, endTime, kind });
const state = (day, ...times) => provider.post('/availability', { ...day, ...hours(...times) });
const blocks = async () => (await provider.get('/availability')).items;

const verdictFor = async (start, end) => {
  const job = await newJob(admin, { start, end });
  return (await admin.get(`/assignments/${job.id}/matches`)).items[0].availability;
};
const verdict = (start, end) => verdictFor(at(start), at(end));

describe('what Match makes of blocks', () => {
  test('weekly hours follow the clocks on the day that they change', async () => {
    await state({ weekday: 0 }, '09:00', '12:00');
    expect(await verdictFor('2027-03-14T13:00Z', '2027-03-14T14:00Z')).toBe('covered');
    expect(await verdictFor('2027-03-14T16:00Z', '2027-03-14T17:00Z')).toBe('unstated');
  });

  test('an overnight block covers a job across midnight', async () => {
    await state({ weekday: 5 }, '22:00', '06:00');
    expect(await verdict('01-15 23:30', '01-16 00:30')).toBe('covered');
  });

  test('a dated block counts on its date alone', async () => {
    await state({ date: '2027-01-16' }, '10:00', '14:00');
    expect(await verdict('01-16 11:00', '01-16 12:00')).toBe('covered');
    expect(await verdict('01-23 11:00', '01-23 12:00')).toBe('unstated');
  });

  test('touching blocks join, and one unavailable minute decides', async () => {
    await state({ weekday: 3 }, '09:00', '12:00');
    await state({ weekday: 3 }, '12:00', '17:00');
    await state({ date: '2027-01-20' }, '12:59', '14:00', 'unavailable');
    expect(await verdict('01-13 11:00', '01-13 13:00')).toBe('covered');
    expect(await verdict('01-20 11:00', '01-20 13:00')).toBe('unavailable');
    expect(await verdict('01-20 14:00', '01-20 15:00')).toBe('covered');
  });
});

describe('editing', () => {
  test('the same hours go on several days, once however often they are sent', async () => {
    const week = { weekdays: [1, 2, 2, 3], ...hours('09:00', '17:00') };
    await provider.post('/availability/weekly', week);
    await provider.post('/availability/weekly', week);
    expect((await blocks()).map(({ weekday }) => weekday)).toEqual([1, 2, 3]);
  });

  test('copying a day replaces the other days, and leaves the rest', async () => {
    await state({ weekday: 1 }, '09:00', '12:00');
    await state({ weekday: 2 }, '14:00', '15:00');
    await state({ weekday: 6 }, '10:00', '11:00');
    await provider.post('/availability/copy-day', { from: 1, weekdays: [0, 1, 2] });
    expect((await blocks()).map(({ weekday, startTime }) => `${weekday} ${startTime}`)).toEqual([
      '0 09:00',
      '1 09:00',
      '2 09:00',
      '6 10:00',
    ]);
  });

  test('a block is changed in place, and removed', async () => {
    const { id } = await state({ weekday: 1 }, '09:00', '12:00');
    await provider.put(`/availability/${id}`, { date: '2027-01-12', ...hours('10:00', '11:00') });
    expect(await blocks()).toMatchObject([
      { id, weekday: null, date: '2027-01-12', endTime: '11:00' },
    ]);
    await provider.delete(`/availability/${id}`);
    expect(await blocks()).toEqual([]);
  });

  test('a range of days off is listed and removed as one', async () => {
    await provider.post('/availability/days-off', {
      firstDate: '2027-01-30',
      lastDate: '2027-02-02',
    });
    expect(await verdict('02-02 23:00', '02-02 23:30')).toBe('unavailable');
    expect(await verdict('02-03 00:00', '02-03 01:00')).toBe('unstated');
    const entries = comingExceptions(await blocks(), TEST_NOW, ZONE);
    expect(entries).toMatchObject([{ date: '2027-01-30', lastDate: '2027-02-02' }]);
    await provider.post('/availability/remove', { ids: entries[0].ids });
    expect(await blocks()).toEqual([]);
  });

  test('of "busy" and "free today", the last tap wins', async () => {
    server.clock.set(at('01-11 21:00'));
    await provider.post('/availability/busy', { hours: 4 });
    expect(await verdict('01-11 22:00', '01-11 23:00')).toBe('unavailable');
    await provider.post('/availability/free-today');
    expect(await verdict('01-11 22:00', '01-11 23:00')).toBe('covered');
    expect(await verdict('01-12 00:30', '01-12 01:30')).toBe('unavailable');
    await provider.post('/availability/busy', { hours: 2 });
    expect(await verdict('01-11 22:00', '01-11 23:00')).toBe('unavailable');
    expect(await verdict('01-11 23:00', '01-11 23:30')).toBe('covered');
  });

  test('an admin edits for a provider, and nobody else can', async () => {
    const path = `/providers/${provider.id}/availability`;
    const { id } = await admin.post(path, { weekday: 1, ...hours('09:00', '12:00') });
    const colleague = await newProvider(admin);
    expect((await colleague.attempt.get(path)).status).toBe(403);
    expect((await colleague.attempt.delete(`/availability/${id}`)).status).toBe(404);
    await colleague.post('/availability/remove', { ids: [id] });
    expect((await (await newAgency(server)).attempt.delete(`${path}/${id}`)).status).toBe(404);
    expect(await blocks()).toMatchObject([{ id }]);
  });

  test.each([
    ['', { date: '2027-03-14', ...hours('02:30', '05:00') }, 'startTime'],
    ['', { date: '2027-03-13', ...hours('22:00', '02:30') }, 'endTime'],
    ['', { date: '2027-02-30', ...hours('09:00', '10:00') }, 'date'],
    ['', { weekday: 1, date: '2027-01-12', ...hours('09:00', '10:00') }, 'date'],
    ['/weekly', { weekdays: [], ...hours('09:00', '10:00') }, 'weekdays'],
    ['/days-off', { firstDate: '2027-02-02', lastDate: '2027-02-01' }, 'lastDate'],
    ['/days-off', { firstDate: '2027-02-02', lastDate: '2099-02-01' }, 'lastDate'],
    ['/days-off', { firstDate: 'soon', lastDate: '2027-02-01' }, 'firstDate'],
    ['/busy', { hours: 24 }, 'hours'],
  ])('POST /availability%s refuses %j on %s', async (path, body, field) => {
    const reply = await provider.attempt.post(`/availability${path}`, body);
    expect([reply.status, Object.keys(reply.body.fields)]).toEqual([400, [field]]);
  });

  test('blocks past the limit are refused, all or none', async () => {
    const yearOff = (year) =>
      provider.attempt.post('/availability/days-off', {
        firstDate: `${year}-01-01`,
        lastDate: `${year}-12-31`,
      });
    await yearOff(2029);
    await yearOff(2030);
    expect((await yearOff(2031)).body.code).toBe('too_many_blocks');
    expect(await blocks()).toHaveLength(730);
  });
});

describe('time off over a booked job', () => {
  let job, reply;
  beforeEach(async () => {
    job = await bookedJob(admin, provider);
    reply = await provider.post('/availability/days-off', {
      firstDate: '2027-01-13',
      lastDate: '2027-01-13',
    });
  });
  const warnings = (person) =>
    server.pushesTo(person).filter(({ kind }) => kind === 'time-off-clash');
  const standing = async (person = provider) => (await person.get('/availability')).clashes;

  test('warns both sides once, and does not return the job', async () => {
    await state({ weekday: 3 }, '10:00', '12:00', 'unavailable');
    expect(reply.clashes).toMatchObject([{ id: job.id }]);
    expect(await standing()).toMatchObject([{ id: job.id }]);
    for (const person of [admin, provider])
      expect(warnings(person)).toMatchObject([{ assignmentId: job.id }]);
    expect((await admin.get('/attention')).items).toMatchObject([{ kind: 'time-off' }]);
    expect(warnings(admin)[0].message).not.toMatch(/Cardiology|Hospital/);
    expect(await admin.get(`/assignments/${job.id}`)).toMatchObject({
      status: 'accepted',
      providerId: provider.id,
      version: job.version,
    });
  });

  test('ends when the time off is removed', async () => {
    await provider.delete(`/availability/${reply.items[0].id}`);
    expect(await standing()).toEqual([]);
  });

  test('ends when the job moves', async () => {
    await admin.patch(`/assignments/${job.id}`, {
      version: job.version,
      start: at('01-14 09:00'),
      end: at('01-14 11:00'),
    });
    expect(await standing()).toEqual([]);
  });

  test('ends at check-in, and is not raised again', async () => {
    server.clock.set(job.start);
    await provider.post(`/assignments/${job.id}/check-in`);
    expect(await admin.get(`/assignments/${job.id}`)).toMatchObject({ duringTimeOff: false });
    await provider.post('/availability/free-today');
    expect((await provider.post('/availability/busy', { hours: 1 })).clashes).toEqual([]);
  });

  test('does not pass to the next holder', async () => {
    const next = await newProvider(admin);
    await assign(admin, job, next);
    expect(await standing(next)).toEqual([]);
  });
});
