import ical from 'node-ical';
import * as people from '../backend/testing/people.js';
import { serverForTests } from '../backend/testing/testServer.js';
import { browserForTests, DESKTOP } from './support/browser.js';

const { at, bookedJob, newAgency, newProvider } = people;
const server = serverForTests();
const open = browserForTests();

const setUp = async () => {
  const admin = await newAgency(server);
  return { admin, provider: await newProvider(admin) };
};
const onDay = (day) => ({ start: at(`01-${day} 09:00`), end: at(`01-${day} 11:00`) });

test('news reaches the inbox and badge of two devices, and reading it on one clears both', async () => {
  const { admin, provider } = await setUp();
  const desk = await open(provider, { path: 'inbox', viewport: DESKTOP });
  const phone = await open(provider, { path: 'account' });
  await desk.sees('No notifications yet');
  await phone.byRole('button', 'Notifications').waitFor();

  const job = await bookedJob(admin, provider);
  await bookedJob(admin, provider, onDay(14));
  await admin.post(`/assignments/${job.id}/cancel`, {});
  await desk.sees('Unread (3)');
  await phone.byRole('button', 'Notifications, 3 unread').waitFor();
  await phone.screenshot('inbox-bell');
  await phone.page.reload();
  await phone.press('Notifications, 3 unread');
  await phone.sees(`Cancelled: ${job.reference}, Wed 13 Jan, 09:00 EST`);
  for (const [name, device] of Object.entries({ phone, desk })) {
    await device.screenshot(`inbox-${name}`);
    expect(await device.violations()).toEqual([]);
  }

  await phone.press(/^Cancelled/);
  await desk.sees('Unread (1)');
  await desk.press('Mark all read');
  await phone.byRole('button', 'Notifications').waitFor();
});

test("a hidden tab gets the browser's notification, whose click opens the job", async () => {
  const { admin, provider } = await setUp();
  const device = await open(provider, { path: 'account' });
  await device.page.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true });
    window.Notification = class {
      static permission = 'granted';
      constructor(title) {
        window.shown = Object.assign(this, { title, close: () => {} });
      }
    };
  });
  await device.byRole('button', 'Notifications').waitFor();
  server.clock.advance(5);
  const job = await bookedJob(admin, provider);
  const title = await device.page.waitForFunction(() => window.shown?.title, null, { polling: 50 });
  expect(await title.jsonValue()).toBe(`Assigned to you: ${job.reference}, Wed 13 Jan, 09:00 EST`);
  await device.page.evaluate(() => window.shown.onclick());
  await device.sees('Cardiology visit');
});

test('a push sent while the app had no connection is shown when it returns', async () => {
  const { admin, provider } = await setUp();
  const device = await open(provider, { path: 'account' });
  let reconnect;
  const signal = new Promise((resolve) => (reconnect = resolve));
  await device.page.routeWebSocket(/socket\.io/, async (socket) => {
    await signal;
    socket.connectToServer();
  });
  await device.page.reload();
  await device.byRole('button', 'Notifications').waitFor();
  server.clock.advance(5);
  const job = await bookedJob(admin, provider);
  reconnect();
  await device.sees(`Assigned to you: ${job.reference}, Wed 13 Jan, 09:00 EST`);
});

test('an open tab reminds of a job an hour before it', async () => {
  const { admin, provider } = await setUp();
  const job = await bookedJob(admin, provider);
  server.clock.set(Date.parse(at('01-13 08:00')) - 4000);
  const device = await open(provider);
  await device.sees(`Coming up: ${job.reference}, Wed 13 Jan, 09:00 EST`);
});

test('a provider makes a calendar address, adds street addresses, and turns it off', async () => {
  const { admin, provider } = await setUp();
  await bookedJob(admin, provider);
  const device = await open(provider, { path: 'calendar-feed' });
  await device.press('Make my address');
  const address = await device.text(/\.ics$/).textContent();
  await device.screenshot('calendar-feed');

  await device.tick('Include street addresses');
  await device.sees('Feed updated');
  const events = Object.values(ical.sync.parseICS(await (await fetch(address)).text()));
  expect(events).toContainEqual(expect.objectContaining({ location: people.HOSPITAL }));

  await device.press('Turn off the feed');
  await device.press('Turn off');
  await device.sees('Make my address');
  expect((await fetch(address)).status).toBe(404);
});
