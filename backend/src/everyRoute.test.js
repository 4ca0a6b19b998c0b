// Makes the demo, then walks every route of every feature with the ids of its records.
import { apiClient } from './demo/apiClient.js';
import { callRoute, fieldsNaming, recordsOf } from '../testing/everyRoute.js';
import { everyRow } from '../testing/everyRow.js';
import { newAgency, newProvider, signIn } from '../testing/people.js';
import { eventually } from '../testing/sockets.js';
import { serverForTests } from '../testing/testServer.js';
import { fillDemo } from './demo/fillDemo.js';

const server = serverForTests();
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
let demo, admin, owner, records, fields, routes;

const nameOf = ({ method, path }) => `${method} ${path}`;
const rowsNow = async () => Object.values(await everyRow(server.runtime.db)).flat();
const call = (person, route) => callRoute(person, route, records, fields);
const allows = ({ access }, role) => !Array.isArray(access) || access.includes(role);

beforeAll(async () => {
  demo = await fillDemo(server.runtime);
  records = await recordsOf(server.runtime.db, demo);
  fields = fieldsNaming(records, demo);
  admin = { ...apiClient(server.url, demo.admin.token), server };
  owner = apiClient(server.url, records.owner.token);
  const { id } = await admin.post('/credential-types', { name: 'Sample orientation' });
  records.ids['credential-types'] = id;
  await admin.post('/plans', { from: demo.today, days: 2 });
  records.ids.plans = await eventually(async () => {
    const { plan } = await admin.get('/plans/current');
    expect(plan.status).toBe('ready');
    return plan.id;
  }, 2000);
  routes = server.runtime.features.flatMap((feature) => feature.routes ?? []);
}, 300_000);

// An agency has one plan, and takes any other id for a plan that was replaced.
const namesRecord = ({ path }) => path.includes('/:') && !path.startsWith('/plans/');

const guarded = () => routes.filter(({ access }) => access !== 'public');
// These would change who the caller is for the rest of the walk.
const walkable = () =>
  guarded().filter(({ path }) => !['/auth/sign-out', '/agencies'].includes(path));

test('the sample agency has jobs in every status, and something for each person to do', async () => {
  const { byStatus } = await admin.get('/assignment-counts');
  expect(Object.keys(byStatus).filter((status) => !byStatus[status])).toEqual([]);
  expect((await admin.get('/providers')).total).toBeGreaterThanOrEqual(40);
  expect((await admin.get('/attention')).items.map(({ kind }) => kind)).toEqual(
    expect.arrayContaining([
      'returned',
      'everyone-declined',
      'unfilled',
      'unacknowledged',
      'correction-requested',
    ]),
  );

  const provider = await signIn(server, 'ana@example.org');
  expect((await provider.get('/offers')).items.map(({ status }) => status)).toContain('pending');
  for (const when of ['past', 'upcoming'])
    expect((await provider.get(`/assignments?when=${when}`)).items).not.toEqual([]);
});

test('only these routes are public', () => {
  expect(
    routes
      .filter(({ access }) => access === 'public')
      .map(nameOf)
      .sort(),
  ).toEqual([
    'get /app-settings/crash-reports',
    'get /calendars/:secret.ics',
    'get /health',
    'get /openapi.json',
    'post /auth/code',
    'post /auth/verify',
  ]);
});

test('the rest refuse a caller with no token, and the agency routes one with no agency', async () => {
  const newcomer = await signIn(server);
  const admitted = [];
  for (const route of guarded()) {
    if ((await call(apiClient(server.url), route)).status !== 401) admitted.push(nameOf(route));
    if (route.access !== 'signed-in' && (await call(newcomer, route)).status !== 403)
      admitted.push(nameOf(route));
  }
  expect(admitted).toEqual([]);
});

test("the ids are real: the agency's own people can read each record", async () => {
  const unread = [];
  for (const route of guarded().filter(({ method }) => method === 'get')) {
    const { status, body } = await call(allows(route, 'admin') ? admin : owner, route);
    if (status !== 200) unread.push([nameOf(route), status, body.message]);
  }
  expect(unread).toEqual([]);
});

test.each([
  ["another agency's admin", 'admin', () => newAgency(server)],
  ["another agency's provider", 'provider', async () => newProvider(await newAgency(server))],
  ['an unrelated provider', 'provider', () => newProvider(admin)],
])('%s learns nothing and changes nothing', async (_who, role, arrive) => {
  const earlierIds = new Set((await rowsNow()).join().match(UUID));
  const outsider = await arrive();
  const isColleague = outsider.agency.id === demo.agency.id;
  // A colleague shares the agency, its admins and its catalogue.
  if (isColleague)
    for (const id of [
      demo.agency.id,
      records.ids['credential-types'],
      ...demo.admins.map((each) => each.id),
    ])
      earlierIds.delete(id);
  const foreignIds = (text) => (text.match(UUID) ?? []).filter((id) => earlierIds.has(id));
  const before = new Set(await rowsNow());
  const sentIds = JSON.stringify(fields);

  const faults = [];
  for (const route of walkable()) {
    const { status, body } = await call(outsider, route);
    const expected = allows(route, role) ? namesRecord(route) && 404 : 403;
    const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
    const leaked = foreignIds(text).filter((id) => !sentIds.includes(id));
    if (
      status >= 500 ||
      (expected && status !== expected) ||
      leaked.length ||
      /Ana Sample|\w Example/.test(text)
    )
      faults.push([nameOf(route), status, text.slice(0, 200)]);
  }
  expect(faults).toEqual([]);

  const after = new Set(await rowsNow());
  const touched = [...before, ...after].filter((row) => before.has(row) !== after.has(row));
  expect(touched.filter((row) => foreignIds(row).length)).toEqual([]);
});
