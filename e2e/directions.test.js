import { readFileSync } from 'node:fs';
import * as people from '../backend/testing/people.js';
import { startStandIn } from '../backend/testing/standIn.js';
import { serverForTests, startTestServer } from '../backend/testing/testServer.js';
import { browserForTests, DESKTOP } from './support/browser.js';
import { CLINIC, northOf, setOut } from './support/travel.js';

const { at, bookedJob, HOSPITAL, newAgency, newProvider } = people;
const server = serverForTests();
const open = browserForTests();

const setUp = async (fields, host = server) => {
  const admin = await newAgency(host);
  const provider = await newProvider(admin, { homeAddress: 'Towson, MD' });
  return { admin, provider, job: await bookedJob(admin, provider, fields) };
};

test('Acceptance 10: with location denied, Directions shows the address and the prompt', async () => {
  const { provider, job } = await setUp();
  const device = await open(provider, { path: `more/job/${job.id}`, permissions: [] });
  await device.sees(/^\d+ km south-west of your home, about \d+ min by car$/);
  await device.byRole('img', 'Sketch of the way to the job').scrollIntoViewIfNeeded();
  await device.screenshot('location-card');
  await device.press('Directions');
  await device.sees('Location is off');
  await device.sees(HOSPITAL);
  await device.sees(/^Centre of the postcode, often about 2 km from the door/);
  await device.press('Enable location');
  await device.sees('The browser has blocked location');
  await device.screenshot('directions-denied');
  expect(await device.violations()).toEqual([]);

  await device.page.context().setGeolocation({ latitude: job.lat - 0.01, longitude: job.lng });
  await device.page.context().grantPermissions(['geolocation']);
  await device.sees('Head north for 1.1 km');
});

test('the direct line follows the traveller quietly, also offline, and stores no position', async () => {
  const { admin, provider, job } = await setUp(CLINIC);
  server.clock.set(at('01-13 08:55'));
  const driver = await setOut(open, provider, job);
  await driver.sees('Head north-west for 2.3 km');
  await driver.sees('Approximate');
  await driver.sees('ETA 09:05, 5 min after the start');
  expect(await driver.text('The pin is approximate').count()).toBe(0);
  await driver.screenshot('directions-direct');

  for (let meters = 2000; meters >= 1000; meters -= 100)
    await driver.moveTo(northOf(CLINIC, meters));
  await driver.sees('Head south for 1.0 km');
  expect(await driver.text('Off the route').count()).toBe(0);
  expect(driver.asked.length).toBeLessThan(4);

  await driver.setOffline(true);
  await driver.moveTo(northOf(CLINIC, -400));
  await driver.sees('Head north for 400 m');
  await driver.setOffline(false);
  expect(await driver.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('39.28196');

  await admin.post(`/assignments/${job.id}/cancel`, {});
  await driver.sees('This job was cancelled');
});

test("the operator's tiles make a street map, and the sketch returns when they fail", async () => {
  let status = 200;
  const tile = readFileSync('mobile/assets/splash.png');
  const tiles = await startStandIn((_request, response) =>
    response.writeHead(status, { 'Cache-Control': 'no-store' }).end(status === 200 ? tile : ''),
  );
  const host = await startTestServer({
    environment: {
      MAP_TILE_URL: `${tiles.url}/{z}/{x}/{y}.png`,
      MAP_TILE_CREDIT: '© <b>Sample</b>',
    },
  });
  try {
    const { provider, job } = await setUp(CLINIC, host);
    const driver = await setOut(open, provider, job, { viewport: DESKTOP });
    await driver.page.locator('.leaflet-tile-loaded').first().waitFor();
    await driver.within('Map', 'region').sees('You');
    await driver.sees('© <b>Sample</b>');
    expect(tiles.requests[0].url.pathname).toMatch(/^\/\d+\/\d+\/\d+\.png$/);
    await driver.screenshot('directions-tiles');
    expect(await driver.violations()).toEqual([]);

    status = 503;
    await driver.page.reload();
    await driver.byRole('img', 'Sketch of the way to the job').waitFor();
  } finally {
    await Promise.all([host.stop(), tiles.stop()]);
  }
});
