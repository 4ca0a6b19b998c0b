import {
  accept,
  act,
  attempt,
  edit,
  listOfJob,
  newCast,
  pushKinds,
  reload,
} from '../../../testing/jobs.js';
import {
  assign,
  at,
  bookedJob,
  jobFields,
  newJob,
  offer,
  verifiedCredential,
} from '../../../testing/people.js';
import { serverForTests } from '../../../testing/testServer.js';

const server = serverForTests();
let admin, first, second, third;
beforeEach(async () => {
  [admin, first, second, third] = await newCast(server, 3);
});
const refusalOf = async (fields) =>
  (await admin.attempt.post('/assignments', jobFields(fields))).body.fields;
const allJobs = async () => (await admin.get('/assignments?limit=200')).items;
const valuesOf = async (name) => (await allJobs()).map((job) => job[name]);

describe('teams', () => {
  const newTrial = async () => {
    const extraSeats = [{}, { seatLabel: 'Deaf', requiredCredentialType: 'court', payRate: 60 }];
    const { team } = await newJob(admin, { seatLabel: 'Lead', extraSeats });
    return Promise.all(team.seats.map((seat) => reload(admin, seat)));
  };

  test('each seat has its own requirements, and teammates see only names', async () => {
    await verifiedCredential(admin, third);
    const [lead, other, deaf] = await newTrial();
    await expect(assign(admin, deaf, first)).rejects.toThrow(/no credential/);
    await assign(admin, lead, first);
    await expect(assign(admin, other, first)).rejects.toThrow(/Overlaps/);
    expect((await assign(admin, deaf, third)).team).toMatchObject({ size: 3, filled: 2 });
    expect((await reload(first, lead)).team.seats).toEqual([
      { seat: 1, seatLabel: 'Lead', providerName: first.name },
      { seat: 2, seatLabel: null, providerName: null },
      { seat: 3, seatLabel: 'Deaf', providerName: third.name },
    ]);
    await offer(admin, other, second);
    expect((await reload(second, other)).team).toBeNull();
  });

  test("an edit of the whole team moves every seat, and keeps each seat's own terms", async () => {
    const [lead] = await newTrial();
    await edit(admin, lead, { wholeTeam: true, end: at('01-13 12:00'), payRate: 45 });
    expect(await valuesOf('end')).toEqual(Array(3).fill(at('01-13 12:00')));
    expect(await valuesOf('payRate')).toEqual(['45.00', '40.00', '60.00']);
  });

  test('one seat or the whole team can be cancelled', async () => {
    const [lead, other, deaf] = await newTrial();
    await assign(admin, other, second);
    await act(admin, 'cancel', deaf);
    expect((await reload(admin, lead)).team.size).toBe(2);
    await act(admin, 'cancel', lead, { wholeTeam: true });
    expect(await valuesOf('status')).toEqual(Array(3).fill('cancelled'));
    expect(pushKinds(second)).toEqual(['assigned', 'cancelled']);
  });

  test('a seat can be added to a booked job, up to ten', async () => {
    const job = await bookedJob(admin, first);
    expect(await act(admin, 'seats', job, { seatLabel: 'Relay' })).toMatchObject({
      status: 'open',
      start: job.start,
      team: { size: 2, filled: 1 },
    });
    const full = await newJob(admin, { extraSeats: Array(9).fill({}) });
    expect((await attempt(admin, 'seats', full)).code).toBe('team_full');
    expect(await refusalOf({ extraSeats: [{ languagePair: 'Elvish' }] })).toHaveProperty([
      'extraSeats.0.languagePair',
    ]);
  });
});

describe('series', () => {
  const CLASS = { start: at('03-02 10:00'), end: at('03-02 11:00') };
  const TUESDAYS = { weekdays: [2], until: '2027-03-23' };
  const newClass = async (repeat, fields) => {
    const { seriesId } = await newJob(admin, {
      ...CLASS,
      repeat: { ...TUESDAYS, ...repeat },
      ...fields,
    });
    return (await admin.get(`/assignments?seriesId=${seriesId}&limit=200`)).items;
  };
  const offerAll = (date, ...providers) =>
    act(admin, 'offers', date, { providerIds: providers.map(({ id }) => id), dates: 'later' });
  const busyOn = (provider, { start, end }) => bookedJob(admin, provider, { start, end });

  test('it keeps its local time across a clock change, and skips dates', async () => {
    const dates = await newClass({ skipDates: ['2027-03-02', '2027-03-23'] });
    expect(dates.map(({ start }) => start)).toEqual([
      '2027-03-09T15:00:00.000Z',
      '2027-03-16T14:00:00.000Z',
    ]);
  });

  test('a time that the clocks skip, and a series past the limits, are refused by name', async () => {
    const night = { start: at('03-07 02:30'), end: at('03-07 04:00') };
    expect((await refusalOf({ ...night, repeat: { ...TUESDAYS, weekdays: [0] } })).start).toMatch(
      /14 Mar 2027.*does not exist/,
    );
    const daily = (until, more) =>
      refusalOf({ repeat: { weekdays: [0, 1, 2, 3, 4, 5, 6], until }, ...more });
    expect((await daily('2027-12-01'))['repeat.until']).toMatch(/at most 200 dates/);
    expect((await daily('2099-12-01'))['repeat.until']).toMatch(/at most 366 days/);
    expect((await daily('2027-07-01', { extraSeats: [{}, {}, {}] }))['repeat.until']).toMatch(
      /600/,
    );
    expect(await allJobs()).toEqual([]);
  });

  test('Match ranks by the dates that a provider can take, and says why not the rest', async () => {
    const dates = await newClass();
    await busyOn(first, dates[1]);
    await busyOn(first, dates[2]);
    await second.post('/availability', {
      date: '2027-03-02',
      startTime: '09:00',
      endTime: '12:00',
      kind: 'unavailable',
    });
    expect(await listOfJob(admin, 'matches?dates=later', dates[0])).toMatchObject([
      { providerId: third.id, datesFree: 4, missedDates: [] },
      {
        providerId: second.id,
        datesFree: 3,
        missedDates: [{ start: dates[0].start, reason: 'Marked unavailable' }],
      },
      { providerId: first.id, datesFree: 2 },
    ]);
  });

  test('it is offered in one notice; the provider takes the dates that fit, and hears why not the rest', async () => {
    const dates = await newClass();
    await offerAll(dates[0], first);
    expect(pushKinds(first)).toEqual(['offer']);
    await busyOn(first, dates[2]);
    const { outcome } = await act(first, 'accept-series', dates[0], { dates });
    expect(outcome).toMatchObject({
      accepted: 3,
      skipped: [{ assignmentId: dates[2].id, code: 'overlapping_assignment' }],
    });
    await assign(admin, dates[2], second);
    const next = await newJob(admin);
    expect((await listOfJob(admin, 'matches', next))[0].continuity).toBeNull();
    await act(first, 'return', dates[3]);
    expect((await listOfJob(admin, 'matches', dates[3])).at(-1)).toMatchObject({
      providerId: third.id,
      continuity: null,
    });
  });

  test('the best are offered every date, within the free places of the fullest', async () => {
    const dates = await newClass();
    await offer(admin, dates[2], first, second, third);
    expect((await act(admin, 'offer-to-best', dates[0], { dates: 'later' })).outcome.offered).toBe(
      2,
    );
    expect(await valuesOf('status')).toEqual(Array(4).fill('offered'));
  });

  test('declining it moves auto-offer on for every date', async () => {
    const dates = await newClass();
    await offerAll(dates[0], first);
    await act(admin, 'auto-offer', dates[2], { atOnce: 1 });
    await act(first, 'decline', dates[0], { dates: 'later' });
    expect(await valuesOf('status')).toEqual(['open', 'open', 'offered', 'open']);
    expect((await accept(second, dates[2])).status).toBe('accepted');
  });

  test('an edit reaches one date, or it and the later ones, in one notice', async () => {
    const dates = await newClass();
    await offerAll(dates[0], first);
    await act(first, 'accept-series', dates[0], { dates });
    await edit(admin, await reload(admin, dates[0]), { notes: 'Room 4' });
    const wednesday = { start: at('03-10 14:00'), end: at('03-10 15:00'), dates: 'later' };
    await edit(admin, await reload(admin, dates[1]), wednesday);
    expect(await valuesOf('notes')).toEqual(['Room 4', null, null, null]);
    expect(await valuesOf('start')).toEqual(
      ['03-02 10:00', '03-10 14:00', '03-17 14:00', '03-24 14:00'].map(at),
    );
    expect(await valuesOf('awaitingAcknowledgement')).toEqual([false, true, true, true]);
    expect(pushKinds(first)).toEqual(['offer', 'changed']);
  });

  test('a longer end for later dates leaves the start of one that was moved by itself', async () => {
    const dates = await newClass();
    await edit(admin, dates[2], { start: at('03-16 09:00') });
    await edit(admin, dates[0], { end: at('03-02 11:30'), dates: 'later' });
    expect(await reload(admin, dates[2])).toMatchObject({
      start: at('03-16 09:00'),
      end: at('03-16 11:30'),
    });
  });

  test('cancelling from a date on spares the earlier ones and, unless asked, the other seats', async () => {
    const dates = await newClass({ until: '2027-03-16' }, { extraSeats: [{}] });
    const cancelled = async () =>
      (await valuesOf('status')).map((status) => status === 'cancelled');
    await act(admin, 'cancel', dates[2], { dates: 'later' });
    expect(await cancelled()).toEqual([false, false, true, false, true, false]);
    await act(admin, 'cancel', dates[1], { dates: 'later', wholeTeam: true });
    expect(await cancelled()).not.toContain(false);
  });
});
