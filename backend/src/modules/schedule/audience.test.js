// Who hears of each kind of change. Every step also compares what each person can read before and
// after it, so a change that reaches someone's screens without an event fails here too.
import { draftInvoice, JANUARY, setTimes, threadOf } from '../../../testing/billing.js';
import {
  addCredential,
  assign,
  at,
  bookedJob,
  newAgency,
  newJob,
  newProvider,
  offer,
  signIn,
} from '../../../testing/people.js';
import { connectAs, eventually } from '../../../testing/sockets.js';
import { serverForTests } from '../../../testing/testServer.js';
import { userRoom } from '../../runtime/createRuntime.js';

const server = serverForTests();
const people = {};
const sockets = {};
const made = {};
let admin, holder, rival, views;

const ADMINS = ['admin', 'colleague'];
const HOLDER = [...ADMINS, 'holder'];
const OFFERED = [...HOLDER, 'rival'];
const AGENCY = [...OFFERED, 'bystander'];

const READS = {
  admin: [
    '/assignments',
    '/schedule',
    '/attention',
    '/providers',
    '/clients',
    '/invites',
    '/client-bills',
  ],
  provider: [
    '/assignments',
    '/offers',
    '/calendar',
    '/availability',
    '/invoices/billable',
    '/me/calendar-feed',
  ],
  member: ['/me', '/credentials', '/invoices', '/threads', '/notifications'],
};

// Whoever hears of one of these must be able to read it.
const RECORD_PATHS = {
  assignment: '/assignments',
  client: '/clients',
  clientBill: '/client-bills',
  credential: '/credentials',
  invoice: '/invoices',
};

const viewOf = async ({ attempt, role }) =>
  JSON.stringify(
    (await Promise.all([...READS[role], ...READS.member].map((path) => attempt.get(path)))).map(
      ({ body }) => body,
    ),
  );

const readViews = () => Promise.all(Object.values(people).map(viewOf));

const joinAsAdmin = async () => {
  const person = await signIn(server);
  await person.post('/invites/redeem', {
    code: (await admin.post('/invites', { role: 'admin' })).code,
  });
  return { ...person, id: (await person.get('/me')).user.id };
};

beforeAll(async () => {
  admin = await newAgency(server);
  const stranger = await newAgency(server);
  [holder, rival] = [await newProvider(admin), await newProvider(admin)];
  const providers = {
    holder,
    rival,
    bystander: await newProvider(admin),
    holderElsewhere: await newProvider(stranger, { email: holder.email }),
  };
  const admins = { admin, colleague: await joinAsAdmin(), stranger };
  for (const [name, person] of Object.entries({ ...admins, ...providers })) {
    people[name] = { ...person, role: name in admins ? 'admin' : 'provider' };
    sockets[name] = await connectAs(person);
  }
  views = await readViews();
});
afterAll(() => Object.values(sockets).forEach((socket) => socket.close()));

/** Runs `change`, and gives the names of those who heard each kind of event. */
const audienceOf = async (change) => {
  const heard = [];
  const names = Object.keys(people);
  for (const name of names)
    sockets[name].onAny((event, payload) =>
      heard.push({ name, kind: event === 'record:changed' ? payload.kind : event, payload, event }),
    );
  await change();

  // A socket's events arrive in order, so everything before this marker has been heard.
  server.runtime.live.emit(
    'emit',
    names.map((name) => userRoom(people[name].id)),
    'marker',
    {},
  );
  const hearers = (wanted) =>
    names.filter((name) => heard.some((entry) => entry.name === name && wanted(entry.kind)));
  await eventually(() => expect(hearers((kind) => kind === 'marker')).toEqual(names));
  for (const name of names) sockets[name].offAny();

  const before = views;
  views = await readViews();
  const told = hearers((kind) => kind !== 'marker');
  expect(
    names.filter((name, index) => views[index] !== before[index] && !told.includes(name)),
  ).toEqual([]);
  for (const { name, kind, payload } of heard.filter(({ event }) => event === 'record:changed')) {
    expect(Object.keys(payload)).toEqual(['kind', 'id']);
    if (RECORD_PATHS[kind]) await people[name].get(`${RECORD_PATHS[kind]}/${payload.id}`);
  }

  const kinds = new Set(
    heard.map(({ kind }) => kind).filter((kind) => !['marker', 'push'].includes(kind)),
  );
  return Object.fromEntries(
    [...kinds].map((kind) => [kind, hearers((other) => other === kind).sort()]),
  );
};

const act = (person, action, body) => person.post(`/assignments/${made.job.id}/${action}`, body);
const keep = (name, make) => async () => (made[name] = await make());
const shareBusyTimes = () =>
  people.holderElsewhere.put('/me/profile', {
    name: 'Sample Provider',
    serviceTypes: ['interpreting'],
    languages: ['es'],
    payRate: 40,
    sharesBusyTimes: true,
  });

// One story, in order.
const STEPS = [
  ['a new job', keep('job', () => newJob(admin)), { assignment: ADMINS, client: ADMINS }],
  [
    'a refused write',
    () => holder.attempt.post(`/assignments/${made.job.id}/accept`, { version: 1 }),
    {},
  ],
  [
    'offers',
    () => offer(admin, made.job, holder, rival),
    { assignment: OFFERED, notification: ['holder', 'rival'] },
  ],
  [
    'an acceptance',
    () => act(holder, 'accept', { version: 1 }),
    { assignment: OFFERED, availability: ['holderElsewhere'], notification: ['holder'] },
  ],
  [
    'time off over the job',
    () =>
      holder.post('/availability/days-off', { firstDate: '2027-01-13', lastDate: '2027-01-13' }),
    { availability: HOLDER, assignment: OFFERED, notification: HOLDER },
  ],
  [
    'hours set by an admin',
    () => admin.post(`/providers/${rival.id}/availability/free-today`),
    { availability: [...ADMINS, 'rival'] },
  ],
  [
    'a return',
    () => act(holder, 'return', {}),
    { assignment: OFFERED, availability: ['holderElsewhere'], notification: HOLDER },
  ],
  [
    'a profile',
    shareBusyTimes,
    { provider: ['stranger', 'holderElsewhere'], user: ['stranger', 'holderElsewhere'] },
  ],
  [
    'a direct assignment, with busy times shared',
    () => assign(admin, made.job, holder),
    {
      assignment: OFFERED,
      availability: ['stranger', 'holderElsewhere'],
      notification: ['holder'],
    },
  ],
  [
    'a correction',
    () => setTimes(admin, made.job, ['01-11 06:00', '01-11 07:00']),
    {
      assignment: OFFERED,
      availability: ['stranger', 'holderElsewhere'],
      notification: ['holder'],
    },
  ],
  [
    'a draft invoice',
    keep('invoice', () => draftInvoice(holder, [made.job])),
    { invoice: HOLDER, assignment: HOLDER },
  ],
  [
    'a submitted invoice',
    () => holder.post(`/invoices/${made.invoice.id}/submit`),
    { invoice: HOLDER, notification: ADMINS },
  ],
  [
    'an approval',
    () => admin.post(`/invoices/${made.invoice.id}/approve`),
    { invoice: HOLDER, notification: ['holder'] },
  ],
  ['a client bill', () => admin.post('/client-bills', JANUARY), { clientBill: ADMINS }],
  [
    'a credential',
    keep('credential', () => addCredential(holder)),
    { credential: HOLDER, provider: HOLDER },
  ],
  [
    'a review',
    () => admin.post(`/credentials/${made.credential.id}/verify`, { version: 1 }),
    { credential: HOLDER, provider: HOLDER, notification: ['holder'] },
  ],
  [
    'a credential type',
    () => admin.post('/credential-types', { name: 'Sample pass' }),
    { 'credential-type': AGENCY },
  ],
  [
    'a message',
    async () =>
      holder.post(`/threads/${(await threadOf(holder)).id}/messages`, {
        clientId: 'first',
        body: 'Hello',
      }),
    { 'message:new': HOLDER, 'thread:unread': ADMINS },
  ],
  [
    'a do-not-send entry',
    () =>
      admin.post('/list-entries', {
        list: 'do-not-send',
        providerId: rival.id,
        clientId: made.job.clientId,
      }),
    { 'list-entry': ADMINS },
  ],
  ['an invite', () => admin.post('/invites', {}), { invite: ADMINS }],
  ['the settings', () => admin.patch('/agency', { name: 'South Access' }), { agency: AGENCY }],
  ['a calendar feed', () => holder.post('/me/calendar-feed'), { calendarFeed: ['holder'] }],
];

test.each(STEPS)(
  '%s reaches those who may see it, and nobody else',
  async (_name, change, audience) => {
    expect(await audienceOf(change)).toEqual(
      Object.fromEntries(
        Object.entries(audience).map(([kind, names]) => [kind, [...names].sort()]),
      ),
    );
  },
);

test('a write that rolls back is never announced', async () => {
  const failing = () =>
    server.runtime.write({ agency: admin.agency }, (ctx) => {
      ctx.announce('availability', holder.id, [holder.id]);
      throw new Error('Rolled back');
    });
  expect(await audienceOf(() => expect(failing()).rejects.toThrow('Rolled back'))).toEqual({});
});

test('deactivation closes that membership’s sockets at once, and no others', async () => {
  await bookedJob(admin, holder, { start: at('01-20 09:00'), end: at('01-20 10:00') });
  const closed = new Promise((resolve) => sockets.holder.on('disconnect', resolve));
  await admin.post(`/providers/${holder.id}/deactivate`);
  expect(await closed).toBe('io server disconnect');
  await expect(connectAs(holder)).rejects.toMatchObject({ data: { code: 'account_deactivated' } });
  expect(sockets.holderElsewhere.connected).toBe(true);
});
