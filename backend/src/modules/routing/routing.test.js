import { readSettings } from '../../config/settings.js';
import { createGateways } from '../../gateways/createGateways.js';
import * as people from '../../../testing/people.js';
import { serverForTests } from '../../../testing/testServer.js';

const { bookedJob, HOSPITAL, newAgency, newProviders } = people;
const server = serverForTests();
const routeOf = (job, query = 'lat=39.28196&lng=-76.57663') =>
  `/assignments/${job.id}/route?${query}`;

test('the default route is a direct line, marked approximate, that invents no turns', async () => {
  const admin = await newAgency(server);
  const [provider] = await newProviders(admin, 1);
  const pin = { lat: 39.29711, lng: -76.59529 };
  const route = await provider.get(routeOf(await bookedJob(admin, provider, pin)));

  expect(route).toMatchObject({
    polyline: [{ lat: 39.28196, lng: -76.57663 }, pin],
    distanceMeters: 2327,
    durationSeconds: 600,
    approximate: true,
  });
  expect(route.steps.map(({ instruction }) => instruction)).toEqual([
    'Head north-west for 2.3 km',
    `Arrive at ${HOSPITAL}`,
  ]);
});

test('a route to the centre of a postcode does not claim to reach the door', async () => {
  const admin = await newAgency(server);
  const [provider] = await newProviders(admin, 1);
  const { steps } = await provider.get(routeOf(await bookedJob(admin, provider)));
  expect(steps.at(-1).instruction).toBe(
    `Arrive at the centre of the postcode, then look for ${HOSPITAL}`,
  );
});

test('a route is refused without a position, a place, or the right to see that place', async () => {
  const admin = await newAgency(server);
  const [first, second, stranger] = await newProviders(admin, 3);
  const job = await bookedJob(admin, first);
  await people.assign(admin, job, second);
  const remote = await bookedJob(admin, first, { mode: 'phone' });
  const statusOf = async (person, path) => (await person.attempt.get(path)).status;

  for (const query of ['', 'lat=&lng=', 'lat=91&lng=0', 'lat=NaN&lng=0'])
    expect(await statusOf(second, routeOf(job, query))).toBe(400);
  for (const person of [first, stranger, await newAgency(server)])
    expect(await statusOf(person, routeOf(job))).toBe(404);
  expect((await first.attempt.get(routeOf(remote))).body.code).toBe('not_on_site');
});

test('the server does not start with ROUTING_TILES that it cannot use', () => {
  const settings = readSettings({ ROUTING_TILES: server.environment.DATA_DIR });
  expect(() => createGateways(settings)).toThrow(/need Valhalla|has no tiles/);
});
