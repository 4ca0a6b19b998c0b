import ical from 'node-ical';
import { apiClient } from '../../demo/apiClient.js';
import * as people from '../../../testing/people.js';
import { serverForTests } from '../../../testing/testServer.js';

const { assign, at, bookedJob, newAgency, newJob, newProviders, offer } = people;
const server = serverForTests({ environment: { PUBLIC_URL: 'https://dispatch.example.org/' } });

const fetchFeed = ({ path }) => apiClient(server.url).attempt.get(path);
const textOf = async (feed) => (await fetchFeed(feed)).body.toString();
const eventsOf = async (feed) =>
  Object.values(ical.sync.parseICS(await textOf(feed)))
    .filter(({ type }) => type === 'VEVENT')
    .map((event) => ({ ...event, sequence: Number(event.sequence) }));

const setUp = async (agencyFields) => {
  const admin = await newAgency(server, agencyFields);
  const [provider, other] = await newProviders(admin, 2);
  return { admin, provider, other, feed: await provider.post('/me/calendar-feed') };
};

test('a job keeps its UID, and its SEQUENCE rises through every change', async () => {
  const { admin, provider, other, feed } = await setUp();
  const job = await bookedJob(admin, provider);
  const path = `/assignments/${job.id}`;
  const later = { start: at('01-13 10:00'), end: at('01-13 12:00') };
  const changes = [
    ['CONFIRMED', () => {}],
    ['CONFIRMED', () => admin.patch(path, { version: job.version, ...later })],
    ['CONFIRMED', () => provider.patch('/me/calendar-feed', { includeAddress: true })],
    ['CANCELLED', () => assign(admin, job, other)],
    ['CONFIRMED', () => assign(admin, job, provider)],
    ['CANCELLED', () => provider.post(`${path}/return`, {})],
    ['CONFIRMED', () => assign(admin, job, provider)],
    ['CANCELLED', () => admin.post(`${path}/cancel`, {})],
  ];
  let previous;
  for (const [status, change] of changes) {
    await change();
    const events = await eventsOf(feed);
    expect(events).toMatchObject([{ status, uid: previous?.uid ?? expect.any(String) }]);
    expect(events[0].sequence).toBeGreaterThan(previous?.sequence ?? -1);
    [previous] = events;
  }
  expect(previous.summary).toBe(`Cancelled: ${job.reference}`);
  expect([previous.start, previous.end].map((time) => time.toISOString())).toEqual(
    Object.values(later),
  );
});

test("it holds only the provider's jobs, and their address only on request", async () => {
  const { admin, provider, other, feed } = await setUp();
  const address = 'Ward 3; Señor\\s door, 900 Caton Avenue, Baltimore, MD 21229';
  const job = await bookedJob(admin, provider, { address, consumerName: 'Sample Patient' });
  await bookedJob(admin, other);
  await offer(
    admin,
    await newJob(admin, { start: at('01-14 09:00'), end: at('01-14 10:00') }),
    provider,
  );

  expect((await fetchFeed(feed)).headers.get('content-type')).toMatch(/^text\/calendar/);
  expect(await textOf(feed)).not.toMatch(/Cardiology|Hospital|Patient|Caton/);
  expect(await eventsOf(feed)).toMatchObject([{ summary: `Assignment ${job.reference}` }]);

  await provider.patch('/me/calendar-feed', { includeAddress: true });
  expect(await eventsOf(feed)).toMatchObject([{ location: address }]);
  const text = await textOf(feed);
  expect(text).toMatch(/\r\nBEGIN:VEVENT\r\n.*\r\nEND:VEVENT\r\nEND:VCALENDAR\r\n$/s);
  expect(text.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  await assign(admin, job, (await newProviders(admin, 1))[0]);
  expect(await textOf(feed)).not.toMatch(/Caton/);
});

test("a line break in the agency's name adds nothing to the calendar", async () => {
  const { feed } = await setUp({ name: 'North\r\nBEGIN:VEVENT\r\nUID:1\r\nEND:VEVENT' });
  expect(await eventsOf(feed)).toEqual([]);
});

test('an address stops working when renewed, turned off, or its owner is deactivated', async () => {
  const { admin, provider, other, feed } = await setUp();
  expect(feed.url).toBe(`https://dispatch.example.org${feed.path}`);
  const renewed = await provider.post('/me/calendar-feed', {}, { 'Idempotency-Key': 'renew' });
  const others = await other.post('/me/calendar-feed');
  const statuses = () =>
    Promise.all([feed, renewed, others].map(async (one) => (await fetchFeed(one)).status));
  expect(await statuses()).toEqual([404, 200, 200]);

  const secret = renewed.path.match(/([\w-]+)\.ics/)[1];
  for (const table of ['calendarFeeds', 'idempotentReplies']) {
    const rows = await server.runtime.db.selectFrom(table).selectAll().execute();
    expect(JSON.stringify(rows)).not.toContain(secret);
  }

  expect(await provider.delete('/me/calendar-feed')).toMatchObject({ active: false });
  await admin.post(`/providers/${other.id}/deactivate`, {});
  expect(await statuses()).toEqual([404, 404, 404]);
});
