// Needs Valhalla, and ROUTING_TILES_FOR_TESTS with tiles of south-east Baltimore, which .ci/run builds.
import { setTimeout as sleep } from 'node:timers/promises';
import { REROUTE_PAUSE_MS } from '#domain/geo/progress.js';
import { at, bookedJob, newAgency, newProvider } from '../backend/testing/people.js';
import { serverForTests } from '../backend/testing/testServer.js';
import { browserForTests } from './support/browser.js';
import { CLINIC, northOf, setOut, START } from './support/travel.js';

const ROUTING_TILES = process.env.ROUTING_TILES_FOR_TESTS;

(ROUTING_TILES ? describe : describe.skip)('on real roads', () => {
  const server = serverForTests({ environment: { ROUTING_TILES } });
  const open = browserForTests();

  const setUp = async () => {
    const admin = await newAgency(server);
    const provider = await newProvider(admin);
    const job = await bookedJob(admin, provider, CLINIC);
    const routeFrom = ({ lat, lng }) =>
      provider.get(`/assignments/${job.id}/route?lat=${lat}&lng=${lng}`);
    return { provider, job, routeFrom, route: await routeFrom(START) };
  };
  const midway = ({ polyline, steps }, index) => {
    const [from, to] = [steps[index].startIndex, steps[index + 1].startIndex];
    const [a, b] = polyline.slice(Math.floor((from + to - 1) / 2));
    return { lat: (a.lat + b.lat) / 2, lng: (a.lng + b.lng) / 2 };
  };

  test('instructions advance along the whole drive, on one request', async () => {
    const { provider, job, route } = await setUp();
    expect(route).toMatchObject({ approximate: false, distanceMeters: 4048, durationSeconds: 370 });
    expect(route.steps).toHaveLength(10);

    server.clock.set(at('01-13 08:30'));
    const driver = await setOut(open, provider, job);
    await driver.sees('4.0 km · 7 min');
    await driver.sees('ETA 08:36, 24 min before the start');
    for (const [index, step] of route.steps.slice(0, -1).entries()) {
      await driver.moveTo(midway(route, index));
      await driver.sees(`Current step: ${step.instruction}`);
      // Once in the banner, and once in the steps ahead.
      expect(await driver.text(route.steps[index + 1].instruction).count()).toBe(2);
      if (index === 3) {
        await driver.screenshot('directions-roads');
        expect(await driver.violations()).toEqual([]);
      }
    }
    await driver.moveTo(route.polyline.at(-1));
    await driver.seesNo(/^Current step:/);
    await driver.sees(`Arrive at ${CLINIC.address}`);
    expect(driver.asked).toHaveLength(1);
  });

  test('30 m off the line does not re-route, and 80 m off re-routes once', async () => {
    const { provider, job, route, routeFrom } = await setUp();
    const driver = await setOut(open, provider, job);
    await driver.sees('Current step: Drive south');
    // Eastern Avenue runs due west.
    const onEastern = midway(route, 3);
    await driver.moveTo(northOf(onEastern, -30));
    await driver.sees('Current step: Turn left onto Eastern Avenue');
    await sleep(REROUTE_PAUSE_MS + 500);
    expect(driver.asked).toHaveLength(1);

    await driver.moveTo(northOf(onEastern, -80));
    await driver.sees(
      `Current step: ${(await routeFrom(northOf(onEastern, -80))).steps[0].instruction}`,
    );
    for (const meters of [-82, -78, -85]) {
      await driver.moveTo(northOf(onEastern, meters));
      await sleep(REROUTE_PAUSE_MS / 2);
    }
    expect(driver.asked).toHaveLength(2);
  });

  test('a start away from any road is led to one, and off the map gets the direct line', async () => {
    const { routeFrom } = await setUp();
    const inThePark = { lat: 39.2885, lng: -76.579 };
    const { steps, polyline } = await routeFrom(inThePark);
    expect(steps[0].instruction).toMatch(/^Head [\w-]+ for \d+ m to the road$/);
    expect(polyline[0]).toEqual(inThePark);
    expect(await routeFrom(northOf(CLINIC, 5000))).toMatchObject({ approximate: true });
  });
});
