import { threadOf } from '../../../testing/billing.js';
import {
  act,
  attempt,
  attentionKinds,
  edit,
  listOfJob,
  newCast,
  pushKinds,
  reload,
} from '../../../testing/jobs.js';
import { at, bookedJob, jobFields, newJob } from '../../../testing/people.js';
import { serverForTests } from '../../../testing/testServer.js';

const server = serverForTests();
let admin, holder, job;
beforeEach(async () => {
  [admin, holder] = await newCast(server, 1);
  job = await bookedJob(admin, holder);
});
const TIMES = { checkInAt: at('01-13 09:00'), checkOutAt: at('01-13 11:30'), reason: 'Ran late' };

describe('editing a booked job', () => {
  test('a note changes neither the version nor the acknowledgement', async () => {
    expect(await edit(admin, job, { notes: 'Bring a badge' })).toMatchObject({
      version: job.version,
      awaitingAcknowledgement: false,
    });
  });

  test('new terms wait for the holder to acknowledge that version', async () => {
    const { version } = await edit(admin, job, { payRate: 45 });
    expect(await attentionKinds(admin)).toEqual(['unacknowledged']);
    expect((await attempt(holder, 'acknowledge', job, job)).code).toBe('stale_assignment');
    await act(holder, 'acknowledge', job, { version });
    expect(await attentionKinds(admin)).toEqual([]);
  });

  test('a change that keeps the version cannot be acknowledged unseen', async () => {
    await edit(admin, job, { joinLink: 'https://example.org/first' });
    const seen = await reload(holder, job);
    await edit(admin, job, { joinLink: 'https://example.org/second' });
    expect((await attempt(holder, 'acknowledge', job, seen)).code).toBe('stale_assignment');
    expect((await attempt(holder, 'acknowledge-series', job, { dates: [seen] })).code).toBe(
      'stale_assignment',
    );
    await act(holder, 'acknowledge', job, await reload(holder, job));
    expect(await attentionKinds(admin)).toEqual([]);
  });

  test('a stale copy is refused, also when only notes changed', async () => {
    const { editCount } = job;
    await edit(admin, job, { notes: 'First', editCount });
    expect((await edit(admin, job, { notes: 'Second', editCount })).code).toBe('stale_assignment');
    await edit(admin, job, { payRate: 50 });
    expect((await edit(admin, job, { title: 'Late' })).code).toBe('stale_assignment');
  });

  test('saving the form unchanged records nothing', async () => {
    expect(await edit(admin, job, { ...job, clientName: 'sample HOSPITAL' })).toEqual(job);
  });

  test("a move onto another of the holder's jobs is refused, naming it", async () => {
    const other = await bookedJob(admin, holder, {
      start: at('01-13 12:00'),
      end: at('01-13 13:00'),
    });
    expect((await edit(admin, job, { end: at('01-13 12:01') })).message).toMatch(other.reference);
    expect((await edit(admin, job, { start: job.end })).fields).toHaveProperty('end');
    expect(await reload(admin, job)).toEqual(job);
  });

  test('a holder who no longer fits is kept, and flagged until they fit again', async () => {
    const french = await edit(admin, job, { languagePair: 'French' });
    expect(french).toMatchObject({
      providerId: holder.id,
      atRiskReason: 'Does not work in French',
    });
    expect((await edit(admin, french, { languagePair: 'es' })).atRiskReason).toBeNull();
  });

  test('a corrected pin is exact, and a new address drops it', async () => {
    const pin = { lat: 39.2716, lng: -76.6725 };
    const pinned = await edit(admin, job, pin);
    expect(pinned).toMatchObject({ ...pin, locationPrecision: 'exact' });
    expect(await edit(admin, pinned, { ...pin, address: 'Towson, MD' })).toMatchObject({
      locationPrecision: 'town',
      resolvedPlace: 'Towson, MD',
    });
  });
});

describe('returning and cancelling', () => {
  test('a reason is optional until exactly 24 hours before, and is trimmed', async () => {
    server.clock.set(at('01-12 09:00'));
    expect(
      (await attempt(holder, 'return', job, { reason: '  too short  ' })).fields,
    ).toHaveProperty('reason');
    server.clock.set(at('01-12 08:59'));
    await act(holder, 'return', job);
    expect(await attentionKinds(admin)).toEqual(['returned']);
  });

  test('cancelling records who, when, why and whether it is billable', async () => {
    expect(await act(admin, 'cancel', job, { reason: 'Postponed', billable: true })).toMatchObject({
      cancelledBy: admin.id,
      cancelledAt: server.clock.now(),
      cancelReason: 'Postponed',
      cancellationBillable: true,
    });
    expect((await attempt(holder, 'check-in', job)).code).toBe('assignment_cancelled');
    expect((await edit(admin, job, { title: 'Back on' })).code).toBe('assignment_cancelled');
    expect((await bookedJob(admin, holder)).status).toBe('accepted');
  });
});

describe('working', () => {
  test('times drop their seconds, the first wins, and a no-show is recorded', async () => {
    server.clock.set('2027-01-13T14:02:59Z');
    await act(holder, 'check-in', job);
    expect((await attempt(admin, 'cancel', job)).code).toBe('wrong_assignment_status');
    server.clock.advance(20);
    await act(holder, 'check-in', job);
    await act(holder, 'check-out', job, { noShow: true });
    server.clock.advance(20);
    expect(await act(holder, 'check-out', job)).toMatchObject({
      checkInAt: at('01-13 09:02'),
      checkOutAt: at('01-13 09:22'),
      noShow: true,
    });
    expect((await act(admin, 'times', job, { ...TIMES, noShow: false })).noShow).toBe(false);
  });

  test('lateness comes to the dispatcher as the clock passes', async () => {
    const kindsAt = (time) => server.clock.set(at(`01-13 ${time}`)) && attentionKinds(admin);
    expect(await kindsAt('09:09')).toEqual([]);
    expect(await kindsAt('09:10')).toEqual(['late-check-in']);
    expect(await kindsAt('11:00')).toEqual(['never-checked-in']);
    await act(holder, 'check-in', job);
    expect(await kindsAt('11:29')).toEqual([]);
    expect(await kindsAt('11:30')).toEqual(['overdue-check-out']);
  });

  test('a provider asks for a correction, and an admin declines or makes it', async () => {
    expect((await attempt(holder, 'request-correction', job, TIMES)).fields).toBeDefined();
    server.clock.set(at('01-13 12:00'));
    await act(holder, 'request-correction', job, TIMES);
    expect(await attentionKinds(admin)).toContain('correction-requested');
    expect((await act(admin, 'decline-correction', job)).correctionRequest).toBeNull();
    await act(holder, 'request-correction', job, TIMES);
    expect(await act(admin, 'times', job, TIMES)).toMatchObject({
      status: 'completed',
      checkOutAt: TIMES.checkOutAt,
    });
    expect(await attentionKinds(admin)).toEqual([]);
    expect(pushKinds(holder)).toEqual(['assigned', 'correction-declined', 'times-set']);
  });

  test('the reason for declining a correction reaches the provider in chat', async () => {
    server.clock.set(at('01-13 12:00'));
    await act(holder, 'request-correction', job, TIMES);
    await act(admin, 'decline-correction', job, { reason: 'The ward signed 11:00' });
    const { items } = await holder.get(`/threads/${(await threadOf(holder)).id}/messages`);
    expect(items).toMatchObject([
      { body: 'Time correction declined: The ward signed 11:00', assignmentId: job.id },
    ]);
  });

  test('work already done is recorded, with its history', async () => {
    const past = { start: at('01-04 09:00'), end: at('01-04 10:00') };
    const times = { checkInAt: past.start, checkOutAt: past.end, reason: 'Phoned in' };
    const unheld = await newJob(admin, past);
    expect((await attempt(admin, 'times', unheld, times)).code).toBe('wrong_assignment_status');
    const done = await act(admin, 'times', await bookedJob(admin, holder, past), times);
    expect(await listOfJob(admin, 'history', done)).toMatchObject([
      { action: 'times-set', actorName: admin.name, details: { reason: 'Phoned in' } },
      { action: 'assigned', details: { names: [holder.name] } },
      { action: 'created', at: server.clock.now() },
    ]);
  });
});

describe('the board', () => {
  const titles = async (query, person = admin) =>
    (await person.get(`/assignments?${query}`)).items.map(({ title }) => title);

  test('it filters by status, local day, provider and words, and pages', async () => {
    await newJob(admin, { title: 'Night 100%', start: at('01-11 22:00'), end: at('01-12 06:00') });
    await newJob(admin, { title: 'Evening', start: at('01-12 22:00'), end: at('01-13 00:00') });
    expect(await titles('from=2027-01-12&to=2027-01-12')).toEqual(['Night 100%', 'Evening']);
    expect(await titles('from=2027-01-13')).toEqual([job.title]);
    expect(await titles('status=accepted,completed')).toEqual([job.title]);
    expect(await titles(`providerId=${holder.id}`)).toEqual([job.title]);
    expect(await titles('search=0%25')).toEqual(['Night 100%']);
    const { nextCursor } = await admin.get('/assignments?limit=2');
    expect(await titles(`cursor=${nextCursor}`)).toEqual([job.title]);
    expect((await admin.get('/assignment-counts')).byStatus).toMatchObject({
      open: 2,
      accepted: 1,
    });
    for (const filter of ['', `&clientId=${job.clientId}`])
      expect((await admin.get(`/assignment-counts?atMost=1${filter}`)).byStatus).toMatchObject({
        open: 1,
        accepted: 1,
        completed: 0,
      });
    expect(await attentionKinds(admin)).toEqual(['unfilled', 'unfilled']);
  });

  test('jobs that run on from earlier days lead a day, on every page', async () => {
    await newJob(admin, { title: 'Over', start: at('01-11 18:00'), end: at('01-11 21:00') });
    await newJob(admin, { title: 'Week', start: at('01-11 09:00'), end: at('01-18 09:00') });
    await newJob(admin, { title: 'Days', start: at('01-12 10:00'), end: at('01-13 10:00') });
    await newJob(admin, { title: 'Night', start: at('01-12 22:00'), end: at('01-13 06:00') });
    const inOrder = ['Week', 'Days', 'Night', job.title];
    const paged = async (query) => {
      const all = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await admin.get(`/assignments?${query}${cursor && `&cursor=${cursor}`}`);
        all.push(...page.items.map(({ title }) => title));
        cursor = page.nextCursor;
      }
      return all;
    };
    for (const limit of [1, 2, 3, 4])
      expect(await paged(`from=2027-01-13&limit=${limit}`)).toEqual(inOrder);
    server.clock.set(at('01-19 09:00'));
    expect(await paged('when=past&from=2027-01-13&limit=1')).toEqual(inOrder.toReversed());
  });

  test('unfilled jobs need attention by start, and those about to begin before all else', async () => {
    await act(holder, 'return', job);
    await newJob(admin, { start: at('01-12 12:20'), end: at('01-12 13:00') });
    await newJob(admin, { start: at('01-11 07:50'), end: at('01-11 09:00') });
    await edit(admin, await bookedJob(admin, holder), { languagePair: 'French' });
    expect((await admin.get('/attention')).items.map(({ message }) => message)).toEqual([
      'Unfilled, and began 10 min ago',
      'At risk: Does not work in French',
      'Unfilled, and starts in 28 h',
      'Returned by the provider',
      'The provider has not acknowledged a change',
    ]);
  });

  test("a provider's job is upcoming until it ends", async () => {
    expect(await titles('when=upcoming', holder)).toEqual([job.title]);
    server.clock.set(job.end);
    expect(await titles('when=upcoming', holder)).toEqual([]);
    expect(await titles('when=past', holder)).toEqual([job.title]);
  });

  test('a repeated Idempotency-Key books once, even at the same moment', async () => {
    const book = (title) =>
      admin.attempt.post('/assignments', jobFields({ title }), { 'Idempotency-Key': job.id });
    const [one, other] = await Promise.all([book('Once'), book('Once')]);
    expect(other.body).toEqual(one.body);
    expect((await book('Different')).body.code).toBe('idempotency_key_reused');
    expect(await titles('status=open')).toEqual(['Once']);
  });
});
