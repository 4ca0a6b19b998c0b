import { newAgency, newProvider } from '../backend/testing/people.js';
import { eventually } from '../backend/testing/sockets.js';
import { startStandIn } from '../backend/testing/standIn.js';
import { startTestServer } from '../backend/testing/testServer.js';
import { browserForTests } from './support/browser.js';

const open = browserForTests();

let sentry;
let server;
beforeEach(async () => (sentry = await startStandIn((_request, response) => response.end('{}'))));
afterEach(() => Promise.all([server.stop(), sentry.stop()]));

/** The inbox is handed a name where React cannot draw one. */
const crashTheInbox = async (environment) => {
  server = await startTestServer({ environment });
  const provider = await newProvider(await newAgency(server));
  const device = await open(provider, { path: 'account' });
  const item = { id: '1', createdAt: server.clock.now(), message: { [provider.name]: 1 } };
  await device.page.route(/\/notifications(\?|$)/, (route) =>
    route.fulfill({ json: { items: [item], nextCursor: null } }),
  );
  await device.press('Notifications');
  await device.sees('Something went wrong');
  return { device, provider };
};

const reportedErrors = () =>
  sentry.requests
    .flatMap(({ body }) => body.toString().split('\n').filter(Boolean))
    .flatMap((line) => JSON.parse(line).exception?.values ?? []);

test('errors reach Sentry with their stack, and no token, name or address', async () => {
  const dsn = `http://samplekey@127.0.0.1:${sentry.port}/7`;
  const { device, provider } = await crashTheInbox({ SENTRY_DSN: dsn });
  await eventually(() => expect(reportedErrors()).toHaveLength(1));
  await device.screenshot('crash');
  expect(await device.violations()).toEqual([]);

  const secrets = [provider.token, provider.name, provider.email, provider.id, 'North Access'];
  await device.page.evaluate((words) => {
    console.log(words);
    setTimeout(() => {
      throw new RangeError(words);
    });
  }, secrets.join(' '));
  await eventually(() => expect(reportedErrors()).toHaveLength(2));
  expect(device.errors.splice(0)).toHaveLength(1);

  expect(reportedErrors()).toMatchObject([
    { value: 'Minified React error #31' },
    { type: 'RangeError', value: 'Message withheld' },
  ]);
  expect(reportedErrors()[0].stacktrace.frames.length).toBeGreaterThan(3);
  expect(sentry.requests.map(({ url }) => url.pathname)).toEqual(Array(2).fill('/api/7/envelope/'));
  const sent = JSON.stringify(sentry.requests.map((one) => ({ ...one, body: String(one.body) })));
  for (const secret of [...secrets, 'Sample%20Provider']) expect(sent).not.toContain(secret);
});

test("without a DSN, Sentry's code is not loaded, and the crash screen leads back", async () => {
  const { device } = await crashTheInbox();
  await device.press('Back to the start');
  await device.byRole('button', 'Notifications').waitFor();
  expect(await device.page.evaluate(() => '__SENTRY__' in window)).toBe(false);
});
