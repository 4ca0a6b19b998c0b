// Throwaway folders and databases that last for one test.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readSettings } from '#backend/config/settings.js';
import { connect } from '#backend/db/openDatabase.js';
import { startPostgres } from '../../backend/testing/postgresServer.js';
import { killLeftovers } from './command.js';

export const DATABASES = ['sqlite', 'postgres'];

/** Call at the top of a test file. Everything made through it is cleared up after each test. */
export const placesForTests = () => {
  const cleanUps = [];
  afterEach(async () => {
    await killLeftovers();
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  });
  const later = (cleanUp) => cleanUps.push(cleanUp);

  const folder = async () => {
    const path = await mkdtemp(join(tmpdir(), 'scheduling-operations-'));
    later(() => rm(path, { recursive: true, force: true }));
    return path;
  };

  /** `environment` selects it. `read(work)` looks inside through a connection of its own. */
  const database = async (kind) => {
    const DATA_DIR = await folder();
    const postgres = kind === 'postgres' ? await startPostgres(DATA_DIR) : null;
    if (postgres) later(postgres.stop);
    const environment = { DATA_DIR, ...(postgres && { DATABASE_URL: postgres.url }) };
    const read = (work) => {
      const db = connect(readSettings(environment));
      return work(db).finally(() => db.destroy());
    };
    return { environment, postgres, read };
  };
  return { folder, database, later };
};
