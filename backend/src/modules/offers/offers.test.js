import {
  accept,
  act,
  attempt,
  attentionKinds,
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
  newAgency,
  newJob,
  newProvider,
  newProviders,
  offer,
} from '../../../testing/people.js';
import { serverForTests } from '../../../testing/testServer.js';

const server = serverForTests();
let admin, first, second, third;
beforeEach(async () => {
  [admin, first, second, third] = await newCast(server, 3);
});
const pendingOn = async (job) =>
  (await listOfJob(admin, 'offers', job))
    .filter(({ status }) => status === 'pending')
    .map(({ providerId }) => providerId);
const onScreen = async (provider) => (await provider.get('/offers?current=true')).items;
const hours = (start, end) => ({ start: at(`01-13 ${start}`), end: at(`01-13 ${end}`) });
const takeDayOff = (provider) =>
  provider.post('/availability', {
    date: '2027-01-13',
    startTime: '00:00',
    endTime: '00:00',
    kind: 'unavailable',
  });

describe('offering', () => {
  test('offers go to all or none, and at most five are pending', async () => {
    const job = await newJob(admin);
    const french = await newProvider(admin, { languages: ['French'] });
    await expect(offer(admin, job, first, french)).rejects.toThrow(/Does not work in Spanish/);
    expect(await pendingOn(job)).toEqual([]);
    const [fourth, fifth, sixth] = await newProviders(admin, 3);
    await offer(admin, job, first, second, third, fourth);
    await expect(offer(admin, job, fifth, sixth)).rejects.toThrow(/too_many_offers/);
    expect((await offer(admin, job, first, fifth)).version).toBe(job.version);
    expect(await pendingOn(job)).toHaveLength(5);
  });

  test('an offer ends at the start if that is sooner, and a started job is assigned directly', async () => {
    const job = await newJob(admin);
    server.clock.set(at('01-13 08:00'));
    await offer(admin, job, first);
    expect(await onScreen(first)).toMatchObject([{ expiresAt: job.start }]);
    server.clock.set(at('01-13 09:10'));
    await expect(offer(admin, job, second)).rejects.toThrow(/Assign it directly/);
    expect(await assign(admin, job, second)).toMatchObject({ status: 'accepted' });
  });

  test('the top five skips whoever is marked unavailable or was asked already', async () => {
    await takeDayOff(second);
    const job = await offer(admin, await newJob(admin), first);
    await act(first, 'decline', job);
    expect((await act(admin, 'offer-to-best', job)).outcome).toEqual({ offered: 1 });
    expect(await pendingOn(job)).toEqual([third.id]);
    expect((await attempt(admin, 'offer-to-best', job)).code).toBe('nobody_to_offer');
    await offer(admin, job, second);
    expect((await onScreen(second))[0].warnings).toEqual(['Marked unavailable at this time']);
  });

  test('offers show as seen, declined with a reason, withdrawn or expired', async () => {
    const job = await offer(admin, await newJob(admin), first, second, third);
    await third.post('/offers/seen', { offerIds: [(await onScreen(third))[0].id] });
    await act(first, 'decline', job, { reason: 'Too far' });
    await act(admin, 'withdraw-offer', job, { providerId: second.id });
    expect(pushKinds(second)).toEqual(['offer', 'offer-withdrawn']);
    expect((await accept(second, job)).code).toBe('offer_closed');
    server.clock.advance(24 * 60);
    await server.sweep();
    const offers = await listOfJob(admin, 'offers', job);
    expect(offers.sort((a, b) => a.providerName.localeCompare(b.providerName))).toMatchObject([
      { status: 'declined', declineReason: 'Too far', seenAt: null },
      { status: 'withdrawn' },
      { status: 'expired', seenAt: expect.any(String) },
    ]);
    expect(await reload(admin, job)).toMatchObject({ status: 'open', version: job.version });
    expect(await attentionKinds(admin)).toEqual(['everyone-declined']);
  });

  test('changed terms replace the offers, and tell whoever no longer fits', async () => {
    await bookedJob(admin, second, hours('13:00', '14:00'));
    const job = await offer(admin, await newJob(admin), first, second);
    const moved = await edit(admin, job, hours('13:00', '15:00'));
    expect(await pendingOn(job)).toEqual([first.id]);
    expect(pushKinds(second).at(-1)).toBe('offer-withdrawn');
    expect(await accept(first, job)).toMatchObject({
      message: 'Already taken',
      detail: expect.stringMatching(/changed/),
    });
    expect(await onScreen(first)).toMatchObject([{ assignment: { version: moved.version } }]);
    expect((await accept(first, moved)).status).toBe('accepted');
  });
});

describe('accepting and assigning', () => {
  test("the winner's repeat succeeds, and the loser's offer stays on screen as taken", async () => {
    const job = await offer(admin, await newJob(admin), first, second);
    const won = await accept(first, job);
    expect(await accept(first, job)).toEqual(won);
    expect((await accept(second, job)).message).toBe('Already taken');
    expect(await onScreen(second)).toMatchObject([{ withdrawnReason: 'taken' }]);
  });

  test('holding 10:00-10:30 refuses 09:00-12:00 and allows 10:30-11:00', async () => {
    const around = await offer(admin, await newJob(admin, hours('09:00', '12:00')), first);
    const after = await offer(admin, await newJob(admin, hours('10:30', '11:00')), first);
    const held = await bookedJob(admin, first, hours('10:00', '10:30'));
    const [afterOffer, aroundOffer] = await onScreen(first);
    expect(aroundOffer.clash).toMatch(held.reference);
    expect(afterOffer).toMatchObject({ clash: null, warnings: [expect.stringMatching(/travel/)] });
    expect((await accept(first, around)).code).toBe('overlapping_assignment');
    expect((await accept(first, after)).status).toBe('accepted');
  });

  test('reassigning withdraws the offers and tells both people', async () => {
    const job = await offer(admin, await newJob(admin), first, second);
    await assign(admin, job, first);
    expect([await pendingOn(job), await onScreen(first)]).toEqual([[], []]);
    await assign(admin, job, third);
    expect([pushKinds(first).at(-1), pushKinds(third)]).toEqual(['reassigned', ['assigned']]);
    expect((await attempt(first, 'check-in', job)).code).toBe('not_holder');
  });

  test('deactivation withdraws pending offers', async () => {
    const job = await offer(admin, await newJob(admin), first, second);
    await admin.post(`/providers/${first.id}/deactivate`);
    expect(await pendingOn(job)).toEqual([second.id]);
  });
});

describe('auto-offer', () => {
  const start = async (atOnce) =>
    act(admin, 'auto-offer', await newJob(admin), { atOnce, waitMinutes: 10 });

  test('it moves down the list on a decline and after the wait, across a restart', async () => {
    const job = await start(1);
    expect(await pendingOn(job)).toEqual([first.id]);
    await act(first, 'decline', job);
    expect(await pendingOn(job)).toEqual([second.id]);
    await server.restart();
    server.clock.advance(10);
    await server.sweep();
    expect(await pendingOn(job)).toEqual([third.id]);
    await accept(third, job);
    expect(await reload(admin, job)).toMatchObject({ status: 'accepted', autoOffer: null });
    expect(pushKinds(admin)).toEqual([]);
  });

  test('it skips the unavailable, and says once that nobody is left', async () => {
    await takeDayOff(third);
    const job = await start(2);
    await act(admin, 'withdraw-offer', job, { providerId: first.id });
    await act(second, 'decline', job);
    await server.sweep();
    expect([await attentionKinds(admin), pushKinds(admin)]).toEqual([
      ['nobody-left'],
      ['nobody-left'],
    ]);
  });

  test('it replaces someone who stops being eligible while another is still deciding', async () => {
    const job = await start(2);
    await admin.post(`/providers/${first.id}/deactivate`);
    await server.sweep();
    expect((await pendingOn(job)).sort()).toEqual([second.id, third.id].sort());
  });

  test('stopping it keeps the pending offers and sends no more', async () => {
    const job = await start(2);
    await act(admin, 'stop-auto-offer', job);
    await act(first, 'decline', job);
    expect(await pendingOn(job)).toEqual([second.id]);
  });
});

describe("a freelancer's other agency", () => {
  let south, there;
  beforeEach(async () => {
    south = await newAgency(server);
    there = await newProvider(south, { email: first.email });
  });
  const ownMatch = async (job) =>
    (await listOfJob(admin, 'matches', job)).find(({ providerId }) => providerId === first.id);

  test('accepting overlapping jobs at both at once gets one', async () => {
    const here = await offer(admin, await newJob(admin), first);
    const away = await offer(south, await newJob(south), there);
    const replies = await Promise.all([accept(first, here), accept(there, away)]);
    expect(replies.map(({ status, code }) => code ?? status).sort()).toEqual([
      'accepted',
      'overlapping_assignment',
    ]);
  });

  test('it shows as busy only if they choose, and as nothing more', async () => {
    await bookedJob(south, there);
    const job = await newJob(admin);
    expect((await ownMatch(job)).eligible).toBe(true);
    const { profile } = await first.get('/me');
    await first.put('/me/profile', { ...profile, name: first.name, sharesBusyTimes: true });
    expect((await ownMatch(job)).reasons).toEqual(['Busy elsewhere, Wed 13 Jan, 09:00–11:00 EST']);
  });

  test('a direct assignment or an edit that clashes warns them and waits', async () => {
    await bookedJob(south, there);
    const job = await bookedJob(admin, first);
    expect(job.awaitingAcknowledgement).toBe(true);
    await edit(admin, job, hours('09:30', '11:00'));
    expect(pushKinds(first)).toEqual(['assigned-with-clash', 'changed-with-clash']);
  });
});
