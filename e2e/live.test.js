// Staying true: live changes, catching up, and working with no network.
import {
  assign,
  at,
  bookedJob,
  newAgency,
  newJob,
  newProvider,
  offer,
} from '../backend/testing/people.js';
import { eventually } from '../backend/testing/sockets.js';
import { serverForTests } from '../backend/testing/testServer.js';
import { browserForTests, DESKTOP } from './support/browser.js';
import { openLink } from './support/link.js';

const server = serverForTests();
const open = browserForTests();

let admin, provider, link;
beforeEach(async () => {
  admin = await newAgency(server);
  provider = await newProvider(admin);
  link = await openLink(server);
});
afterEach(() => link.close());

const openOverLink = (person, options) => open({ ...person, url: link.url }, options);
const onDay = (day, title) => ({ title, start: at(`01-${day} 09:00`), end: at(`01-${day} 10:00`) });
const stored = ({ page }) => page.evaluate(() => JSON.stringify(localStorage));
const untilStored = (device, words) =>
  eventually(async () => expect(await stored(device)).toContain(words));

/** The paths that the device asks for from now on. It first waits for the device to fall quiet. */
const watchRequests = async ({ page }) => {
  const paths = [];
  page.on('request', (request) => paths.push(new URL(request.url()).pathname));
  do {
    paths.length = 0;
    await page.waitForTimeout(1200);
  } while (paths.length);
  return paths;
};

test('a change refreshes the queries that it touches, and no others', async () => {
  const board = await open(admin, { path: 'schedule', viewport: DESKTOP });
  await board.sees('Free now: 0');
  const paths = await watchRequests(board);
  await admin.post('/invites', {});
  await provider.post('/availability/free-today');
  await board.sees('Free now: 1');
  await board.sees('Free now · Spanish');
  expect(paths.sort()).toEqual(['/schedule', '/schedule/now']);
});

test('a change during a screen’s first load is not lost', async () => {
  const phone = await open(admin);
  await phone.sees('No assignments yet');
  await watchRequests(phone);
  await phone.page.route(
    /\/schedule\/unfilled/,
    async (route) => {
      const response = await route.fetch();
      await newJob(admin, onDay(11, 'Booked meanwhile'));
      await phone.page.waitForTimeout(500);
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  await phone.tab('More');
  await phone.press('Schedule');
  await phone.within('Unfilled').sees('Booked meanwhile');
});

test('a device that was offline through ten changes ends up right', async () => {
  const other = await newProvider(admin);
  const jobs = [];
  for (const [index, title] of ['Cancelled', 'Given away', 'Moved', 'Renamed'].entries())
    jobs.push(await bookedJob(admin, provider, onDay(12 + index, `${title} job`)));
  const [cancelled, givenAway, moved, renamed] = jobs;
  const phone = await openOverLink(provider);
  await phone.sees('Given away job');
  await phone.setOffline(true);
  link.set('cut');
  await phone.sees("You're offline");

  await admin.post(`/assignments/${cancelled.id}/cancel`);
  await assign(admin, givenAway, other);
  await admin.patch(`/assignments/${moved.id}`, {
    version: moved.version,
    start: at('01-14 15:00'),
    end: at('01-14 16:00'),
  });
  await admin.patch(`/assignments/${renamed.id}`, { version: renamed.version, title: 'New name' });
  await bookedJob(admin, provider, onDay(16, 'Added job'));
  await offer(admin, await newJob(admin, onDay(18, 'Standing offer')), provider);
  const taken = await offer(admin, await newJob(admin, onDay(19, 'Taken offer')), provider, other);
  await other.post(`/assignments/${taken.id}/accept`, { version: taken.version });
  await admin.post(`/providers/${provider.id}/availability/days-off`, {
    firstDate: '2027-01-25',
    lastDate: '2027-01-26',
  });
  await admin.post(`/providers/${provider.id}/availability/free-today`);
  await phone.sees('Given away job');

  link.set('up');
  await phone.setOffline(false);
  await phone.seesNo("You're offline");
  for (const words of ['New name', 'Added job', /Thu 14 Jan, 15:00–16:00/]) await phone.sees(words);
  for (const words of ['Cancelled job', 'Given away job', 'Renamed job']) await phone.seesNo(words);
  await phone.tab('Offers (1)');
  await phone.sees('Standing offer');
  await phone.seesNo('Taken offer');
  await phone.tab('Availability');
  await phone.sees('2 days off');
  await phone.sees('Free now');
  await eventually(async () =>
    expect(await stored(phone)).not.toMatch(/Given away job|Taken offer/),
  );
});

test('with no network the app opens again and again, readable, with its writes disabled', async () => {
  await bookedJob(admin, provider, { notes: 'Use the east lift' });
  await offer(admin, await newJob(admin, onDay(20, 'Waiting offer')), provider);
  const phone = await openOverLink(provider, { serviceWorkers: 'allow' });
  await phone.page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  for (const words of ['Use the east lift', 'Waiting offer', '/calendar', '/availability'])
    await untilStored(phone, words);
  link.set('cut');

  for (let restart = 0; restart < 3; restart += 1) {
    await phone.go('');
    await phone.sees(/^Last updated Mon 11 Jan, 08:0\d EST/);
    expect(await phone.byRole('button', /^Accept.*You're offline/).isDisabled()).toBe(true);
    await phone.tab('Calendar');
    await phone.within('Wed 13 Jan').press(/^Cardiology visit/);
    await phone.sees('Use the east lift');
    expect(await phone.byRole('button', /^Return.*You're offline/).isDisabled()).toBe(true);
    await phone.tab('Availability');
    expect(await phone.byRole('button', /^Free today.*You're offline/).isDisabled()).toBe(true);
    // Long enough for the cache to be saved again after its failed refreshes.
    await phone.page.waitForTimeout(2500);
  }
  await phone.page.mouse.move(0, 0);
  expect(await phone.violations()).toEqual([]);

  link.set('hanging');
  await phone.go('');
  await phone.sees('Waiting offer');

  link.set('up');
  await phone.press('Accept');
  await phone.sees('Upcoming (2)');
});

test('a slow request shows a spinner, then a retry', async () => {
  const desk = await open(admin, { viewport: DESKTOP });
  await watchRequests(desk);
  await desk.page.route(/\/schedule\?/, () => {}, { times: 1 });
  await desk.tab('Schedule');
  await desk.byRole('progressbar', 'Loading').waitFor();
  await desk.press('Retry');
  await desk.sees('Sample Provider');
});

test('where sockets are blocked it says so, and catches up on coming to the front', async () => {
  link.set('no-websockets');
  const phone = await openOverLink(provider);
  await phone.sees('Live updates are paused');
  await phone.sees(/^Last updated/);
  await watchRequests(phone);
  await offer(admin, await newJob(admin), provider);
  for (const value of ['hidden', 'visible']) {
    await phone.page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  }
  await phone.text('Cardiology visit').waitFor({ timeout: 8000 });
  link.set('up');
  await phone.seesNo('Live updates are paused');
});

test('a refresh that fails says so, and keeps what was there', async () => {
  const board = await open(admin, { path: 'schedule', viewport: DESKTOP });
  await watchRequests(board);
  await board.page.route(
    /\/schedule\?/,
    (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } }),
    { times: 1 },
  );
  await provider.post('/availability/free-today');
  await board.sees('Some of this could not be refreshed');
  await board.sees('No hours now · Spanish');
  await board.press('Refresh');
  await board.sees('Free now · Spanish');
  await board.seesNo('Some of this could not be refreshed');
});

test.each([
  [
    'signing out',
    async (phone) => {
      await phone.tab('More');
      await phone.press('Account');
      await phone.press('Sign out');
      await phone.byRole('dialog').waitFor();
      await phone.press('Sign out');
    },
  ],
  ['deactivation', () => admin.post(`/providers/${provider.id}/deactivate`)],
])('%s wipes what the device kept', async (_name, leave) => {
  await bookedJob(admin, provider);
  const phone = await open(provider, { serviceWorkers: 'allow' });
  await untilStored(phone, 'Cardiology visit');
  await leave(phone);
  await phone.byRole('button', 'Send code').waitFor();
  // Past the moment of any save that was still waiting.
  await phone.page.waitForTimeout(1500);
  expect(await stored(phone)).not.toMatch(/Cardiology|Sample Provider/);
  const kept = await phone.page.evaluate(async () => {
    const lists = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return lists.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(kept.filter((path) => !path.startsWith('/app/'))).toEqual([]);
});
