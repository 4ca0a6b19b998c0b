// Builds the web app into backend/web, unless it was built from these very sources.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';

const OUTPUT = resolve('backend/web');
const STAMP = join(OUTPUT, '.sources');

const filesUnder = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.name.endsWith('.test.js'))
    .map((entry) => join(entry.parentPath, entry.name));

const sources = [
  ...['domain', 'mobile/src', 'mobile/public', 'mobile/assets'].flatMap(filesUnder),
  ...['index.js', 'app.config.js', 'metro.config.js'].map((name) => join('mobile', name)),
  'package-lock.json',
  'scripts/serviceWorker.js',
].sort();
const fingerprint = sources
  .reduce((hash, file) => hash.update(file).update(readFileSync(file)), createHash('sha256'))
  .digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== fingerprint) {
  console.log('Building the web app…');
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', OUTPUT], {
    cwd: 'mobile',
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });
  const { writeServiceWorker } = await import('./serviceWorker.js');
  await writeServiceWorker(OUTPUT);
  writeFileSync(STAMP, fingerprint);
}
