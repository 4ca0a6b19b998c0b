// The sample agency's records, for generated requests to name.
import { indexBy, pick } from '#domain/records.js';
import { apiClient, FIXED_CODE } from '../src/demo/apiClient.js';
import { HOSPITAL, ZONE } from './people.js';

// The part of a path that comes before a parameter is its table's name, but for these.
const TABLES = {
  providers: 'users',
  admins: 'users',
  availability: 'availabilityBlocks',
  sites: 'clientSites',
  lines: 'invoiceLines',
};

const camelCase = (words) => words.replace(/-(\w)/g, (_, letter) => letter.toUpperCase());

/** The sample agency has no draft invoice, and no credential type of its own. */
export const addMissingRecords = async ({ url }, demo) => {
  const lines = [{ kind: 'expense', description: 'Parking', quantity: 1, unitPrice: 12 }];
  for (const { token } of demo.providers.slice(0, 8))
    await apiClient(url, token).post('/invoices', { lines });
  await apiClient(url, demo.admin.token).post('/credential-types', { name: 'Sample course' });
};

/** Makes an allowed body agree with the record that it is sent about, so that it reaches the rules. */
export const aboutRow = (body, row) => {
  if (!body || body instanceof FormData) return body;
  const own = { version: row.version, providerId: row.providerId ?? undefined };
  return { ...body, ...pick(own, Object.keys(body)) };
};

export const knownRecords = async (db, demo) => {
  const tables = (await db.introspection.getTables()).map(({ name }) => name);
  const rowsOf = (table) => db.selectFrom(table).selectAll().execute();
  const idsOf = async (table) => (await rowsOf(table)).map(({ id }) => id);
  const [jobs, offers] = [await idsOf('assignments'), await idsOf('offers')];
  const providers = demo.providers.map(({ id }) => id);
  const values = {
    assignmentId: jobs,
    providerId: providers,
    offerId: offers,
    clientId: await idsOf('clients'),
    threadId: await idsOf('threads'),
    agencyId: [demo.agency.id],
    id: [...(await idsOf('invoices')), ...jobs.slice(0, 5)],
    clientName: Object.values(demo.clients).map(({ name }) => name),
    address: [HOSPITAL],
    homeAddress: [HOSPITAL],
    language: ['Spanish', 'ASL'],
    languagePair: ['English-Spanish'],
    workingLanguage: ['English'],
    timeZone: [ZONE, 'Pacific/Kiritimati'],
    currency: ['USD', 'JPY'],
    email: ['someone@example.org'],
    phone: ['+1 410 555 0100'],
    code: [FIXED_CODE],
    version: [1, 2],
    cursor: [btoa('a'), btoa('a\nb'), '1'],
  };

  /** The rows that a path's last parameter can name, each with the provider it concerns, if any. */
  const rowsFor = async (path) => {
    const parent = [...path.matchAll(/([\w-]+)\/:/g)].at(-1)?.[1] ?? '';
    const table = TABLES[parent] ?? camelCase(parent);
    if (path.includes('/pages/')) return rowsOf('files');
    if (!tables.includes(table)) return [{}];
    const rows = await rowsOf(table);
    if (table === 'users') return rows.filter(({ role }) => `${role}s` === parent);
    if (table === 'invoiceLines') {
      const invoices = indexBy(await rowsOf('invoices'), 'id');
      const extras = rows.filter(({ kind }) => kind === 'expense');
      return extras.map((line) => ({ ...invoices.get(line.invoiceId), ...line }));
    }
    if (table !== 'assignments') return rows.length ? rows : [{}];
    const asked = new Map(
      (await rowsOf('offers')).map((offer) => [offer.assignmentId, offer.providerId]),
    );
    return rows.map((job) => ({ ...job, providerId: job.providerId ?? asked.get(job.id) }));
  };
  return { rowsFor, known: (name) => values[name] ?? values[name.replace(/s$/, '')] };
};

/** Fills a path for a row. In a nested path the outer parameter is the row's owner. */
export const pathFor = (path, row) => {
  const owner = row.invoiceId ?? row.clientId ?? row.providerId;
  const isNested = /:id\/.*:\w+Id/.test(path);
  return path.replace(/:(\w+)/g, (_, name) => {
    if (name === 'page') return '1';
    return (name === 'id' && isNested ? owner : (row.id ?? row.code)) ?? 'unknown';
  });
};
