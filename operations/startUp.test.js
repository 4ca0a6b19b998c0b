import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sqliteFile } from '#backend/db/sqlite.js';
import { freePort } from '../backend/testing/freePort.js';
import { newAgency, newJob } from '../backend/testing/people.js';
import { connectAs } from '../backend/testing/sockets.js';
import { runCommand, serve } from './testing/command.js';
import { DATABASES, placesForTests } from './testing/places.js';

const places = placesForTests();

const expectOneLine = async (args, environment, pattern, options) => {
  const { status, stdout, stderr } = await runCommand(args, { PORT: '0', ...environment }, options);
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringMatching(pattern)]);
  return stderr;
};

test('a wrong setting in .env is named', async () => {
  const cwd = await places.folder();
  await writeFile(join(cwd, '.env'), '\ufeffDATABASE_URL="mysql://localhost/agency"\r\n');
  await expectOneLine(['serve'], {}, /^Setting DATABASE_URL: must be an address/, { cwd });
});

test('an unreachable database is named, without its password', async () => {
  const DATABASE_URL = `postgres://agency:hunter2@127.0.0.1:${await freePort()}/jobs`;
  const line = await expectOneLine(
    ['serve'],
    { DATABASE_URL },
    /127.0.0.1:\d+\/jobs.*ECONNREFUSED/,
  );
  expect(line).not.toContain('hunter2');
});

test('a data folder that cannot be used, or holds something else, is named and left alone', async () => {
  const DATA_DIR = await places.folder();
  const file = sqliteFile(DATA_DIR);
  const text = 'Not a database. '.repeat(100);
  await writeFile(file, text);
  await expectOneLine(['serve'], { DATA_DIR }, /scheduling.sqlite: file is not a database/);
  await expectOneLine(['serve'], { DATA_DIR: join(file, 'data') }, /Cannot open .*not a directory/);
  expect(await readFile(file, 'utf8')).toBe(text);
});

describe.each(DATABASES)('on %s', (kind) => {
  test('a port in use stops start-up, a restore waits for the server, and a stop is clean', async () => {
    const { environment } = await places.database(kind);
    const server = await serve(environment);
    const admin = await newAgency(server);
    const job = await newJob(admin);
    await connectAs(admin);
    await expectOneLine(['serve'], { ...environment, PORT: server.port }, /^Port \d+ is in use/);

    const backup = join(await places.folder(), 'agency.backup');
    expect(await runCommand(['backup', backup], environment)).toMatchObject({ status: 0 });
    const later = await newJob(admin);
    await expectOneLine(['restore', '--force', backup], environment, /^A server is using/);
    expect(await server.stop()).toMatchObject({ status: 0, stderr: '' });

    await expectOneLine(['restore', backup], environment, /already holds data. Add --force/);
    expect(await runCommand(['restore', '--force', backup], environment)).toMatchObject({
      status: 0,
    });
    await serve({ ...environment, PORT: server.port });
    expect(await admin.get(`/assignments/${job.id}`)).toEqual(job);
    expect((await admin.attempt.get(`/assignments/${later.id}`)).status).toBe(404);
  });
});
