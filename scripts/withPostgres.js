// Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL server.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startPostgres } from '../backend/testing/postgresServer.js';

const [command, ...args] = process.argv.slice(2);
const folder = mkdtempSync(join(tmpdir(), 'scheduling-pg-'));
// Ctrl-C ends the command, and this script lives on to stop the server.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
try {
  const postgres = await startPostgres(folder);
  const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
  process.exitCode = spawnSync(command, args, { stdio: 'inherit', env }).status ?? 1;
  await postgres.stop();
} finally {
  rmSync(folder, { recursive: true, force: true });
}
