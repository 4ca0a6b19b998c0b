// Under `npm run test:postgres` the server's side of each test is PostgreSQL, and the other SQLite.
import { mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { apiClient } from '../demo/apiClient.js';
import { asUpload, samplePdf } from '../../testing/documents.js';
import { everyRow } from '../../testing/everyRow.js';
import { addCredential, newAgency, newJob, newProvider } from '../../testing/people.js';
import { createTestDatabase } from '../../testing/testDatabase.js';
import { serverForTests, startTestServer } from '../../testing/testServer.js';
import { readSettings } from '../config/settings.js';
import { migrate, migrationState } from '../db/migrations.js';
import { connect, openDatabase } from '../db/openDatabase.js';
import { openSqlite, sqliteFile } from '../db/sqlite.js';
import { withSqlite } from './backupFile.js';
import { createBackup } from './createBackup.js';
import { restoreBackup } from './restoreBackup.js';

const server = serverForTests();
const cleanUps = [];
let folder, admin, fileUrl, backup;

beforeAll(async () => {
  admin = await newAgency(server, { name: 'Nörth "Access" 通訳' });
  const provider = await newProvider(admin);
  const { id } = await addCredential(provider);
  ({ fileUrl } = await provider.put(`/credentials/${id}/file`, asUpload(samplePdf())));
  await newJob(admin, { repeat: { weekdays: [1, 3], until: '2027-03-01' } });
});
beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'scheduling-backup-'));
  backup = join(folder, 'agency.backup');
  cleanUps.push(() => rm(folder, { recursive: true }));
});
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

const inside = (settings, work) => {
  const db = connect(settings);
  return work(db).finally(() => db.destroy());
};
const newSqlite = () => readSettings({ DATA_DIR: join(folder, 'data') });
const newDatabase = async () => {
  const { environment, remove } = await createTestDatabase();
  cleanUps.push(remove);
  return Object.assign(readSettings(environment), { environment });
};

test('every row and document survives a trip to SQLite and back, and the same token works', async () => {
  const original = await everyRow(server.runtime.db);
  await createBackup(server.runtime.settings, backup);
  expect((await stat(backup)).mode & 0o077).toBe(0);
  await restoreBackup(newSqlite(), backup);
  expect(await inside(newSqlite(), everyRow)).toEqual(original);

  await createBackup(newSqlite(), backup);
  const target = await newDatabase();
  await restoreBackup(target, backup);
  expect(await inside(target, everyRow)).toEqual(original);
  expect(await readdir(folder)).toEqual(['agency.backup', 'data']);

  const restored = await startTestServer({ environment: target.environment });
  cleanUps.push(restored.stop);
  const sameAdmin = apiClient(restored.url, admin.token);
  expect((await sameAdmin.get(fileUrl)).equals(Buffer.from(samplePdf()))).toBe(true);
  expect((await sameAdmin.get('/assignments?search=J-1002')).items).toHaveLength(1);
  expect((await newJob(sameAdmin)).reference).toBe(`J-${1001 + original.assignments.length}`);
  const orphan = restored.runtime.db.insertInto('providerProfiles').values({ userId: 'nobody' });
  await expect(orphan.execute()).rejects.toMatchObject({
    message: expect.stringMatching(/foreign key/i),
  });
});

test('a backup made during writes shows one moment', async () => {
  let isWriting = true;
  const keepBooking = async () => {
    while (isWriting) await newJob(admin);
  };
  const writers = [keepBooking(), keepBooking()];
  await newJob(admin);
  await createBackup(server.runtime.settings, backup).finally(() => (isWriting = false));
  await Promise.all(writers);
  const counts = withSqlite(backup, { readonly: true }, (file) =>
    file
      .prepare(
        `select lastJobNumber - 1000, (select count(*) from assignments),
          (select count(*) from assignmentHistory) from agencies`,
      )
      .raw()
      .get(),
  );
  expect(new Set(counts).size).toBe(1);
});

test('a restore replaces data only when told to', async () => {
  await createBackup(server.runtime.settings, backup);
  const target = await newDatabase();
  await (await openDatabase(target)).destroy();
  await restoreBackup(target, backup);
  await inside(target, (db) => db.updateTable('agencies').set({ name: 'Since' }).execute());
  const name = () => inside(target, (db) => db.selectFrom('agencies').select('name').execute());

  await expect(restoreBackup(target, backup)).rejects.toThrow('Add --force');
  expect(await name()).toEqual([{ name: 'Since' }]);
  await restoreBackup(target, backup, { force: true });
  expect(await name()).toEqual([{ name: admin.agency.name }]);
});

test('a cut-off, foreign, empty or newer backup is refused, and the data stays', async () => {
  await createBackup(server.runtime.settings, backup);
  const target = await newDatabase();
  await restoreBackup(target, backup);
  const before = await inside(target, everyRow);
  const bytes = await readFile(backup);
  const refuse = (pattern) =>
    expect(restoreBackup(target, backup, { force: true })).rejects.toThrow(pattern);

  withSqlite(backup, {}, (file) =>
    file.exec(`insert into kysely_migration values ('999-next', '')`),
  );
  await refuse('written by a newer version');
  for (const content of [bytes.subarray(0, bytes.length - 4096), 'Title,Client\n'.repeat(50), '']) {
    await writeFile(backup, content);
    await refuse('cannot be restored');
  }
  await rm(backup);
  await refuse('There is no file');
  expect(await inside(target, everyRow)).toEqual(before);
});

test('a damaged SQLite database can be restored over, and is kept aside', async () => {
  await createBackup(server.runtime.settings, backup);
  await restoreBackup(newSqlite(), backup);
  await writeFile(sqliteFile(newSqlite().dataDir), 'damaged '.repeat(100));
  const { replaced } = await restoreBackup(newSqlite(), backup, { force: true });
  expect(await readFile(replaced, 'utf8')).toBe('damaged '.repeat(100));
  expect(await inside(newSqlite(), everyRow)).toEqual(await everyRow(server.runtime.db));
});

test('a backup never replaces another kind of file, and never passes off nothing as data', async () => {
  await writeFile(backup, 'Minutes of the meeting');
  await expect(createBackup(server.runtime.settings, backup)).rejects.toThrow('is not a backup');
  await rm(backup);
  await expect(createBackup(await newDatabase(), backup)).rejects.toThrow('There is no data');

  await createBackup(server.runtime.settings, backup);
  await restoreBackup(newSqlite(), backup);
  const live = sqliteFile(newSqlite().dataDir);
  await expect(createBackup(newSqlite(), live)).rejects.toThrow('is not a backup');
});

test('data of a newer version is refused untouched', async () => {
  const settings = await newDatabase();
  await inside(settings, async (db) => {
    await migrate(db, ['001-accounts']);
    await db.insertInto('kysely_migration').values({ name: '999-next', timestamp: '' }).execute();
  });
  const before = await inside(settings, everyRow);
  await expect(openDatabase(settings)).rejects.toThrow(/newer version \(migration 999-next\)/);
  expect(await inside(settings, everyRow)).toEqual(before);
  expect(await readdir(settings.dataDir)).not.toContain('backups');
});

test('older data is backed up as it is, and brought up to date by a restore', async () => {
  const older = await newDatabase();
  const person = { id: 'a', email: 'a@example.org', createdAt: '', lastUserId: null };
  await inside(older, async (db) => {
    await migrate(db, ['001-accounts']);
    await db.insertInto('people').values(person).execute();
  });
  await createBackup(older, backup);
  expect((await inside(older, migrationState)).done).toEqual(['001-accounts']);
  await restoreBackup(newSqlite(), backup);
  expect((await inside(newSqlite(), migrationState)).pending).toEqual([]);
  expect((await inside(newSqlite(), everyRow)).people).toHaveLength(1);
});

test('on SQLite, a migration is preceded by a backup, and one that fails changes nothing', async () => {
  const settings = newSqlite();
  await inside(settings, async (db) => {
    await migrate(db, ['001-accounts']);
    await db.schema.createTable('messages').addColumn('inTheWay', 'text').execute();
  });
  await expect(openDatabase(settings)).rejects.toThrow('already exists');
  expect(Object.keys(await inside(settings, everyRow))).not.toContain('assignments');

  await inside(settings, (db) => db.schema.dropTable('messages').execute());
  await (await openDatabase(settings)).destroy();
  const kept = openSqlite(join(settings.dataDir, 'backups', 'before-002-dispatch.sqlite'));
  expect((await migrationState(kept)).done).toEqual(['001-accounts']);
  await kept.destroy();
});

test('on SQLite, the server keeps the last few daily backups', async () => {
  const environment = { DATA_DIR: folder, DATABASE_URL: '', BACKUPS_KEPT: '2' };
  const own = await startTestServer({ environment });
  cleanUps.push(own.stop);
  await newAgency(own);
  for (const hours of [0, 2, 24, 24]) {
    own.clock.advance(hours * 60);
    await own.sweep();
  }
  const kept = await readdir(join(folder, 'backups'));
  expect(kept).toEqual(['daily-2027-01-12.sqlite', 'daily-2027-01-13.sqlite']);
  await restoreBackup(newSqlite(), join(folder, 'backups', kept[1]));
  expect((await inside(newSqlite(), everyRow)).agencies).toHaveLength(1);
});
