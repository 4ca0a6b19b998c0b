import { at, newAgency, newJob, newProvider } from '../../../testing/people.js';
import { connectAs, eventually } from '../../../testing/sockets.js';
import {
  commit,
  csv,
  jobTable,
  numberedJobs,
  preview,
  sendSheet,
} from '../../../testing/spreadsheets.js';
import { serverForTests } from '../../../testing/testServer.js';
import { checkFile } from './previewService.js';
import { beginImport, finishImport } from './saveService.js';

const server = serverForTests();
let admin;
beforeEach(async () => (admin = await newAgency(server)));

const jobs = async () => (await admin.get('/assignments')).items;
const openCount = async () => (await admin.get('/assignment-counts')).byStatus.open;
const sheet = (...changes) => csv(jobTable(...changes));

test('a preview saves nothing, and a saved row is the job that the editor would make', async () => {
  const content = sheet({ Language: 'English-Spanish' });
  expect((await preview(admin, content)).rows[0].place).toBe('Baltimore, MD 21229');
  expect(await jobs()).toEqual([]);

  expect(await commit(admin, content)).toMatchObject({ added: 1 });
  const [imported] = await jobs();
  const typed = await newJob(admin);
  expect(imported).toEqual({ ...typed, id: imported.id, reference: imported.reference });
  const provider = await newProvider(admin);
  const { items } = await admin.get(`/assignments/${imported.id}/matches`);
  expect(items).toMatchObject([{ providerId: provider.id, eligible: true }]);
});

test('one bad row stops the whole file, unless the dispatcher skips it', async () => {
  const content = sheet(
    {},
    { End: '08:00' },
    { Address: 'Nowhere at all', Service: '' },
    { Language: 'Klingon', 'Pay rate': 'ask' },
  );
  const { rows } = await preview(admin, content);
  expect(rows.map(({ problems }) => problems.map(({ field }) => field))).toEqual([
    [],
    ['end'],
    ['serviceType', 'address'],
    ['payRate', 'languagePair'],
  ]);
  const { status, body } = await sendSheet(admin, content, { commit: true });
  expect([status, body.fields['line 3']]).toEqual([400, 'End must be after start']);
  expect(await jobs()).toEqual([]);
  expect((await admin.get('/clients')).items).toEqual([]);

  const saved = await commit(admin, content, { skipBadRows: true });
  expect(saved).toMatchObject({ added: 1, skippedLines: [3, 4, 5] });
  expect(await jobs()).toHaveLength(1);
});

test('day and month are asked for, and never guessed, even when bad rows are skipped', async () => {
  const content = sheet({ Date: '2027-01-13' }, { Date: '02/03/2027' });
  expect((await preview(admin, content)).dateQuestion).toEqual({
    line: 3,
    value: '02/03/2027',
    readings: { 'day-first': '2027-03-02', 'month-first': '2027-02-03' },
  });
  const { body } = await sendSheet(admin, content, { commit: true, skipBadRows: true });
  expect(body.code).toBe('date_order_needed');
  await commit(admin, content, { dateOrder: 'day-first' });
  expect((await jobs()).map(({ start }) => start)).toEqual([at('01-13 09:00'), at('03-02 09:00')]);
});

describe('importing again', () => {
  test('adds nothing, also in another form and after a job was moved or cancelled', async () => {
    const table = jobTable({}, { Title: 'Hearing' });
    await commit(admin, csv(table));
    const [first, second] = await jobs();
    const moved = { version: first.version, start: at('02-01 09:00'), end: at('02-01 10:00') };
    await admin.patch(`/assignments/${first.id}`, moved);
    await admin.post(`/assignments/${second.id}/cancel`, {});
    const again = await commit(admin, csv(table, ';').toUpperCase());
    expect(again).toMatchObject({ added: 0, counts: { duplicate: 2 } });
    expect(await jobs()).toHaveLength(2);
  });

  test('adds only the rows that are new, and knows a job typed in the editor', async () => {
    const { reference } = await newJob(admin, { languagePair: 'Spanish' });
    const content = sheet({}, { Title: 'Hearing' });
    expect((await preview(admin, content)).rows[0].notes).toEqual([`Already here as ${reference}`]);
    expect((await commit(admin, content)).added).toBe(1);
  });

  test('identical rows are each an assignment, once', async () => {
    expect((await commit(admin, sheet({}, {}))).added).toBe(2);
    expect((await commit(admin, sheet({}, {}, {}))).added).toBe(1);
  });

  test("is not stopped by another agency's import", async () => {
    await commit(await newAgency(server), sheet({}));
    expect((await commit(admin, sheet({}))).added).toBe(1);
  });

  test('at the same moment adds each row once', async () => {
    const content = csv(numberedJobs(600));
    const replies = await Promise.all([commit(admin, content), commit(admin, content)]);
    expect(replies[0].added + replies[1].added).toBe(600);
    expect(await openCount()).toBe(600);
  });

  test('with the same Idempotency-Key gets the first reply', async () => {
    const send = () => commit(admin, sheet({}), { headers: { 'Idempotency-Key': 'one' } });
    const first = await send();
    expect(await send()).toEqual(first);
  });
});

test('columns can be mapped by hand, and a missing one filled in', async () => {
  const content = sheet({ Client: undefined, Service: undefined, Who: 'Sample Court', Notes: 'x' });
  const unmapped = await preview(admin, content);
  expect(unmapped.missing).toEqual(['clientName', 'serviceType']);
  expect(unmapped.columns.at(-2)).toMatchObject({ letter: 'I', heading: 'Who', field: null });

  const options = { mapping: { I: 'clientName', J: null }, fill: { serviceType: 'translation' } };
  await commit(admin, content, options);
  expect(await jobs()).toMatchObject([
    { clientName: 'Sample Court', serviceType: 'translation', notes: null },
  ]);
});

test.each([
  [{ mapping: { A: 'id' } }, 'mapping.A'],
  [{ mapping: 'A=title' }, 'mapping'],
  [{ mapping: { A: 'title', B: 'title' } }, 'mapping'],
  [{ dateOrder: 'american' }, 'dateOrder'],
])('the option %j is refused', async (options, field) => {
  const { status, body } = await sendSheet(admin, sheet({}), options);
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

test("empty rates take a known client's, as in the editor", async () => {
  await admin.post('/clients', { name: 'SAMPLE hospital', billRate: 90, payRate: 55 });
  const { rows } = await preview(admin, sheet({ 'Bill rate': '' }));
  expect(rows[0].values).toMatchObject({ billRate: '90.00', payRate: '40.00' });
});

test.each(['assignments', 'providers'])('the %s template is recognised in full', async (kind) => {
  const template = await admin.get(`/imports/${kind}/template`);
  const { columns, missing, rows } = await preview(admin, template, { kind });
  expect([columns.filter(({ field }) => !field), missing]).toEqual([[], []]);
  expect(rows.map(({ outcome }) => outcome)).toEqual(['left-out']);
  const filledIn = template.toString().replace('Example: replace this row', 'Sample');
  expect((await commit(admin, filledIn, { kind })).added).toBe(1);
});

test('only admins import', async () => {
  expect((await sendSheet(await newProvider(admin), sheet({}))).status).toBe(403);
});

describe('a long import', () => {
  const begin = async (table) => {
    const { runtime } = server;
    const row = (table, id) =>
      runtime.db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
    const caller = {
      agency: await row('agencies', admin.agency.id),
      user: await row('users', admin.id),
    };
    const options = { commit: true, mapping: {}, fill: {} };
    const bytes = Buffer.from(csv(table));
    const { batches } = await checkFile(runtime.read(caller), 'assignments', bytes, options);
    return runtime.write(caller, (ctx) =>
      beginImport(ctx, 'assignments', batches, table.length - 1),
    );
  };

  test('tells its progress, and announces each batch once', async () => {
    const socket = await connectAs(admin);
    await commit(admin, csv(numberedJobs(600)));
    await eventually(() =>
      expect(socket.heard('import:progress').map(({ step, done }) => `${step} ${done}`)).toEqual([
        ...['checking 0', 'checking 250', 'checking 500'],
        ...['saving 250', 'saving 500', 'saving 600'],
      ]),
    );
    expect(socket.heard('record:changed').filter(({ kind }) => kind === 'assignment')).toHaveLength(
      3,
    );
    socket.close();
  });

  test('that a restart cuts off is finished by the server', async () => {
    await begin(numberedJobs(600));
    await server.restart();
    await server.sweep();
    expect(await openCount()).toBe(600);
  });

  test('that a change of settings stops says how far it came, and can be taken up again', async () => {
    const setLanguages = (customLanguages) => admin.patch('/agency', { customLanguages });
    const table = numberedJobs(300, (index) => index === 299 && { Language: 'Samplish' });
    await setLanguages(['Samplish']);
    const id = await begin(table);
    await setLanguages([]);
    await expect(finishImport(server.runtime, id)).rejects.toThrow('250 of 300 rows were saved');
    await setLanguages(['Samplish']);
    expect((await commit(admin, csv(table))).added).toBe(50);
  });
});
