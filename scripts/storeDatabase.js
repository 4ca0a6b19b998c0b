// Stores the sample agency as this version makes it, with some of its API's replies.
// db/storedDatabases.test.js holds later versions to both.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { createBackup } from '#backend/backup/createBackup.js';
import { version } from '#backend/config/version.js';
import { fillDemo } from '#backend/demo/fillDemo.js';
import { keyFacts, STORED_DATABASES } from '../backend/testing/storedFacts.js';
import { startTestServer } from '../backend/testing/testServer.js';

const server = await startTestServer();
try {
  await fillDemo(server.runtime);
  const backup = join(server.environment.DATA_DIR, 'sample.backup');
  await createBackup(server.runtime.settings, backup);
  const stored = join(STORED_DATABASES, version);
  mkdirSync(STORED_DATABASES, { recursive: true });
  writeFileSync(`${stored}.sqlite.gz`, gzipSync(readFileSync(backup), { level: 9 }));
  writeFileSync(`${stored}.facts.gz`, gzipSync(JSON.stringify(await keyFacts(server))));
  console.log(`Stored ${stored}.sqlite.gz`);
} finally {
  await server.stop();
}
