// The demo agency with the people and records that the tour names.
import { fillDemo } from '../../backend/src/demo/fillDemo.js';
import { apiClient } from '../../backend/src/demo/apiClient.js';
import { newAgency, newProvider, signIn } from '../../backend/testing/people.js';
import { csv, jobTable } from '../../backend/testing/spreadsheets.js';
import { pick } from '../../domain/records.js';

/** Tuesday 12 January 2027, 10:40 in New York, when jobs are done, under way and ahead. */
export const TOUR_NOW = '2027-01-12T15:40:00.000Z';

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
    unbilled: String(
      new URLSearchParams(pick(unbilled, ['clientName', 'periodStart', 'periodEnd'])),
    ),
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

export const fillTourAgency = async (server) => {
  const demo = await fillDemo(server.runtime);
  const people = await peopleOf(server, demo);
  return { people, records: await recordsOf(demo, people) };
};
