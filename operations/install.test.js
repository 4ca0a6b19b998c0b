import { execFile } from 'node:child_process';
import { cp, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { version } from '#backend/config/version.js';
import { asUpload, samplePdf } from '../backend/testing/documents.js';
import { addCredential, newAgency, newJob, newProvider } from '../backend/testing/people.js';
import { isLong, runCommand, serve } from './testing/command.js';
import { placesForTests } from './testing/places.js';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const SQLITE_BINARY = 'node_modules/better-sqlite3/build/Release/better_sqlite3.node';

const places = placesForTests();

const npm = async (cwd, ...args) =>
  (await promisify(execFile)('npm', args, { cwd, maxBuffer: 2 ** 26 })).stdout.trim();

const installInEmptyFolder = async (source, ...flags) => {
  const cwd = await places.folder();
  await writeFile(join(cwd, 'package.json'), '{}');
  await npm(cwd, 'install', '--no-audit', '--no-fund', '--prefer-offline', ...flags, source);
  return { cwd, bin: join(cwd, 'node_modules/.bin/interpreter-scheduling') };
};

const expectWebApp = async ({ url }) => {
  const page = await fetch(url);
  expect(page.url).toBe(`${url}/app/`);
  const script = await fetch(
    new URL((await page.text()).match(/src="([^"]*_expo[^"]+\.js)"/)[1], page.url),
  );
  expect(script.status).toBe(200);
  expect(script.headers.get('content-encoding')).toMatch(/br|gzip/);
  expect(script.headers.get('cache-control')).toContain('immutable');
  await script.arrayBuffer();
};

const expectItWorks = async (installed) => {
  expect(await readdir(join(installed.cwd, 'node_modules'))).not.toContain('expo');
  expect((await runCommand(['--version'], {}, installed)).stdout.trim()).toBe(version);

  const server = await serve({}, installed);
  await expectWebApp(server);
  // The gazetteer and the document worker each find files of their own inside the install.
  const admin = await newAgency(server);
  expect((await newJob(admin)).state).toBe('MD');
  const provider = await newProvider(admin);
  const { id } = await addCredential(provider);
  const { fileUrl } = await provider.put(`/credentials/${id}/file`, asUpload(await samplePdf()));
  expect((await admin.get(`${fileUrl}/thumbnail`)).length).toBeGreaterThan(100);

  for (const command of [['nightly'], ['backup', 'all.backup']])
    expect(await runCommand(command, {}, installed)).toMatchObject({ status: 0, stderr: '' });
  expect(await server.stop()).toMatchObject({ status: 0, stderr: '' });
  expect(await readdir(join(installed.cwd, 'data'))).toContain('scheduling.sqlite');
};

test('the archive from npm pack installs and serves', async () => {
  const packed = await places.folder();
  const archive = join(packed, await npm(ROOT, 'pack', '--silent', '--pack-destination', packed));
  // The short run borrows the SQLite binary, which takes minutes to compile.
  const installed = await installInEmptyFolder(archive, ...(isLong ? [] : ['--ignore-scripts']));
  if (!isLong) await cp(join(ROOT, SQLITE_BINARY), join(installed.cwd, SQLITE_BINARY));
  await expectItWorks(installed);
});

(isLong ? test : test.skip)('the last commit installs from a git URL and serves', async () => {
  await expectItWorks(await installInEmptyFolder(`git+${pathToFileURL(ROOT)}`));
});
