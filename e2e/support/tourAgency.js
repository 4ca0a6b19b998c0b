// The demo agency with the people and records that the tour names, and the way to a stop.
import { fillDemo } from '../../backend/src/demo/fillDemo.js';
import { apiClient } from '../../backend/src/demo/apiClient.js';
import { newAgency, newProvider, signIn } from '../../backend/testing/people.js';
import { csv, jobTable } from '../../backend/testing/spreadsheets.js';
import { pick } from '../../domain/records.js';
import { openApp } from './browser.js';
import { START } from './travel.js';

/** Tuesday 12 January 2027, 10:40 in New York, when jobs are done, under way and ahead. */
export const TOUR_NOW = '2027-01-12T15:40:00.000Z';

const ON_THE_WAY = {
  permissions: ['geolocation', 'notifications'],
  geolocation: { latitude: START.lat, longitude: START.lng, accuracy: 5 },
};

const recordsOf = async (demo, { admin, provider }) => {
  const first = async (path, person = admin) => (await person.get(path)).items[0];
  const job = (search) => first(`/assignments?search=${search}`);
  const { items: booked } = await admin.get('/assignments?status=accepted&when=upcoming&limit=200');
  const records = {
    ...demo.clients,
    ana: provider,
    open: await first('/assignments?status=open&when=upcoming&search=Oncology'),
    offered: await job('Cardiology follow-up'),
    trial: await job('Jury trial'),
    series: await job('Evening statistics'),
    cancelled: await job('Dental surgery'),
    corrected: await job('Intake interview'),
    declined: await job('Hearing test'),
    underWay: await job('Labour and delivery'),
    atRisk: booked.find(({ atRiskReason }) => atRiskReason),
    held: booked.find(({ providerId }) => providerId === provider.id),
    pending: await first('/credentials?status=pending'),
    rejected: (await provider.get('/credentials')).items.find(({ rejectReason }) => rejectReason),
    thread: await first('/threads', provider),
    submitted: await first('/invoices?status=submitted'),
    paid: await first('/invoices?status=paid', provider),
    bill: await first('/client-bills'),
  };
  const unbilled = await first('/client-bills/unbilled');
  return {
    ...Object.fromEntries(Object.entries(records).map(([name, { id }]) => [name, id])),
    unbilled: new URLSearchParams(pick(unbilled, ['clientName', 'periodStart', 'periodEnd'])),
    bookings: csv(jobTable({}, { Title: 'Hearing', Address: '' })),
    roster: 'Name,E-mail\nNew Sample,invited@example.org',
  };
};

const peopleOf = async (server, demo) => {
  const onServer = (person) => ({ ...apiClient(server.url, person.token), id: person.id });
  const admin = onServer(demo.admin);
  const joined = await signIn(server);
  await joined.post('/invites/redeem', await admin.post('/invites', {}));
  await admin.post('/plans', { from: demo.today, days: 7 });
  return {
    visitor: { url: server.url },
    newcomer: await signIn(server),
    joined,
    admin,
    provider: onServer(demo.provider('Ana')),
    jordan: onServer(demo.provider('Jordan')),
    mei: onServer(demo.provider('Mei')),
    'new admin': await newAgency(server),
    'new provider': await newProvider(await newAgency(server)),
  };
};

/** Fills the server. Gives `visit(stop, viewport, look)`, which calls `look(device)` at that stop. */
export const prepareTour = async (server, browser, options) => {
  const demo = await fillDemo(server.runtime);
  const people = await peopleOf(server, demo);
  const records = await recordsOf(demo, people);
  const filled = (text) => text.replace(/:(\w+)/g, (_, name) => records[name]);
  // A device is used again, because its browser has the app compiled.
  const idle = Object.fromEntries(Object.keys(people).map((name) => [name, []]));

  const openAt = async (as, path, viewport) => {
    const device = idle[as].pop();
    if (!device) return openApp(browser, people[as], { ...ON_THE_WAY, ...options, path, viewport });
    await device.page.setViewportSize(viewport);
    await device.go(path);
    return device;
  };

  return async ({ as, path, steps }, viewport, look) => {
    const device = await openAt(as, filled(path), viewport);
    for (const step of steps) {
      await device.settle();
      const [action, name, text] = Array.isArray(step) ? step : ['press', step];
      await device[action](name, ...(text ? [filled(text)] : []));
    }
    await device.settle();
    const seen = await look(device);
    idle[as].push(device);
    return seen;
  };
};
