// Each release's database must open in every later one. scripts/storeDatabase.js makes them.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { at, newJob, signIn } from '../../testing/people.js';
import { keyFacts, STORED_DATABASES } from '../../testing/storedFacts.js';
import { createTestDatabase } from '../../testing/testDatabase.js';
import { serverForTests, startTestServer } from '../../testing/testServer.js';
import { restoreBackup } from '../backup/restoreBackup.js';
import { readSettings } from '../config/settings.js';
import { sqliteFile } from './sqlite.js';

const versions = readdirSync(STORED_DATABASES).flatMap(
  (name) => name.match(/.+(?=\.sqlite\.gz)/) ?? [],
);
const stored = (name) => gunzipSync(readFileSync(join(STORED_DATABASES, name)));

const columnsOf = async ({ runtime }) =>
  (await runtime.db.introspection.getTables())
    .flatMap(({ name, columns }) =>
      columns.map((column) => `${name}.${column.name} ${column.dataType}`),
    )
    .sort();

const fresh = serverForTests();

test.each(versions)(
  'a database made by %s opens, with its records and documents',
  async (version) => {
    const { environment, remove } = await createTestDatabase();
    const file = sqliteFile(environment.DATA_DIR);
    writeFileSync(file, stored(`${version}.sqlite.gz`));
    if (environment.DATABASE_URL) await restoreBackup(readSettings(environment), file);
    const server = await startTestServer({ environment });
    try {
      // A difference means that a released migration was edited. Add a new one instead.
      expect(await columnsOf(server)).toEqual(await columnsOf(fresh));
      expect(await keyFacts(server)).toEqual(JSON.parse(stored(`${version}.facts.gz`)));
      const admin = await signIn(server, 'dispatcher@example.org');
      expect((await admin.get('/assignments?search=J-1002')).items).toHaveLength(1);
      const job = await newJob(admin, { start: at('03-02 09:00'), end: at('03-02 10:00') });
      const { items } = await admin.get(`/assignments/${job.id}/matches`);
      expect(items[0].eligible).toBe(true);
    } finally {
      await server.stop();
      await remove();
    }
  },
);
