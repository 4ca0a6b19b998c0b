// A throwaway database: on the PostgreSQL server that TEST_DATABASE_URL names, or else SQLite.
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const onServer = async (statement) => {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** Returns the settings that select it, and a function that removes it. */
export const createTestDatabase = async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'scheduling-test-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (!process.env.TEST_DATABASE_URL) return { environment: { DATA_DIR }, remove: removeFolder };

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onServer(`create database ${name}`);
  const address = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name });
  return {
    environment: { DATA_DIR, DATABASE_URL: address.href },
    remove: () => Promise.all([removeFolder(), onServer(`drop database ${name} with (force)`)]),
  };
};
