// A well-formed request to any route, naming the records of the sample agency.
import { addDays } from '#domain/time/calendar.js';
import { asUpload, samplePdf } from './documents.js';
import { HOSPITAL, jobFields } from './people.js';

/** The first record of each kind. `ids` is keyed by the part of a path that comes before the id. */
export const recordsOf = async (db, demo) => {
  const first = (table, narrow = (rows) => rows) =>
    narrow(db.selectFrom(table).selectAll()).executeTakeFirstOrThrow();
  const owner = demo.provider('Ana');
  const own = (rows) => rows.where('providerId', '=', owner.id);
  const job = await first('assignments', (rows) => own(rows).where('status', '=', 'accepted'));
  const credential = await first('credentials', (rows) =>
    own(rows).where('fileId', 'is not', null),
  );
  const invoice = await first('invoices', own);
  const line = await first('invoiceLines', (rows) => rows.where('invoiceId', '=', invoice.id));
  const client = demo.clients.hospital;
  const ids = {
    admins: demo.admins[1].id,
    assignments: job.id,
    availability: (await first('availabilityBlocks', own)).id,
    'client-bills': (await first('clientBills')).id,
    clients: client.id,
    credentials: credential.id,
    files: credential.fileId,
    invites: (await first('invites', (rows) => rows.where('usedBy', 'is', null))).code,
    invoices: invoice.id,
    lines: line.id,
    'list-entries': (await first('listEntries')).id,
    offers: (await first('offers', own)).id,
    pages: '1',
    providers: owner.id,
    sites: client.sites[0].id,
    threads: (await first('threads', own)).id,
  };
  return { ids, job, owner };
};

/** One valid value for every field that some route requires, and the sample's id for those that name a record. */
export const fieldsNaming = ({ ids, job }, { agency, today }) => ({
  ...jobFields({ clientName: job.clientName }),
  ...{ name: 'Outsider', timeZone: 'UTC', currency: 'USD', code: 'AAAAAAAA', count: 1 },
  ...{ serviceTypes: ['other'], languages: [], address: HOSPITAL, lat: 39.3, lng: -76.6 },
  ...{ version: job.version, reason: 'A long enough reason', billable: true, action: 'approve' },
  ...{ checkInAt: job.start, checkOutAt: job.end, list: 'preferred', includeAddress: true },
  ...{ weekday: 1, weekdays: [2], startTime: '09:00', endTime: '10:00', kind: 'available' },
  ...{ firstDate: today, lastDate: today, hours: 1, minimumMinutes: 60, cancellationHours: 24 },
  ...{ periodStart: addDays(today, -30), periodEnd: today, from: today, to: addDays(today, 7) },
  ...{ type: 'court', number: '1', issuer: 'Board', body: 'Hello', sequence: 1 },
  agencyId: agency.id,
  providerId: ids.providers,
  providerIds: [ids.providers],
  clientId: ids.clients,
  assignmentId: job.id,
  assignmentIds: [job.id],
  offerIds: [ids.offers],
  ids: [ids.invoices, ids.availability],
});

// Where a name means something else than it does in the rest of the API.
const ownFields = ({ ids, job }) => ({
  rescue: { moves: [{ assignmentId: job.id, providerId: ids.providers, version: job.version }] },
  'accept-series': { dates: [{ id: job.id, version: job.version }] },
  'acknowledge-series': { dates: [{ id: job.id, version: job.version }] },
  'copy-day': { from: 1 },
});

export const pathOf = (route, { ids }) =>
  route.path.replace(/([\w-]+)\/:\w+/g, (_, kind) => {
    if (!ids[kind]) throw new Error(`recordsOf needs a record for ${route.path}`);
    return `${kind}/${ids[kind]}`;
  });

export const callRoute = (person, route, records, fields) => {
  const given = { ...fields, ...ownFields(records)[route.path.split('/').at(-1)] };
  const asked = Object.keys(route.query?.shape ?? {}).filter((name) => given[name] !== undefined);
  const query = new URLSearchParams(asked.map((name) => [name, given[name]]));
  const body = route.upload ? asUpload(samplePdf()) : route.body && given;
  return person.attempt[route.method](`${pathOf(route, records)}?${query}`, body);
};
