// Generates both native projects in a copy of the app, and reads what they ask of a phone.
import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

const COPIED = ['app.config.js', 'package.json', 'assets', 'src/utils/theme.js'];
const FILES = {
  manifest: 'android/app/src/main/AndroidManifest.xml',
  gradleProperties: 'android/gradle.properties',
  appGradle: 'android/app/build.gradle',
  plist: 'ios/InterpreterScheduling/Info.plist',
  xcodeProject: 'ios/InterpreterScheduling.xcodeproj/project.pbxproj',
};

let folder;
afterEach(() => rm(folder, { recursive: true }));

const prebuild = async (variables) => {
  folder = await mkdtemp(join(tmpdir(), 'scheduling-prebuild-'));
  for (const name of COPIED)
    await cp(join('mobile', name), join(folder, name), { recursive: true });
  await symlink(resolve('node_modules'), join(folder, 'node_modules'));
  await promisify(execFile)(resolve('node_modules/.bin/expo'), ['prebuild', '--no-install'], {
    cwd: folder,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...variables },
  });
  const read = async ([name, path]) => [name, await readFile(join(folder, path), 'utf8')];
  return Object.fromEntries(await Promise.all(Object.entries(FILES).map(read)));
};

const androidPermissions = (manifest) =>
  manifest
    .match(/<uses-permission [^>]*>/g)
    .filter((tag) => !tag.includes('tools:node="remove"'))
    .map((tag) => tag.match(/permission\.(\w+)"/)[1])
    .sort();

const iosExplanations = (plist) =>
  Object.fromEntries(
    [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g)].map((found) =>
      found.slice(1),
    ),
  );

test('a plain build asks only for what the app uses, and says why', async () => {
  const { manifest, plist, gradleProperties, appGradle, xcodeProject } = await prebuild();
  expect(androidPermissions(manifest)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(iosExplanations(plist)).toEqual({
    Camera: expect.stringContaining('credential'),
    LocalNetwork: expect.stringContaining('server'),
    LocationWhenInUse: expect.stringContaining('directions'),
    PhotoLibrary: expect.stringContaining('credential'),
  });
  expect(plist).not.toContain('UIBackgroundModes');
  expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
  expect(manifest).toContain('android:usesCleartextTraffic="false"');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).not.toContain('geo.API_KEY');
  expect(gradleProperties).toContain('@notifee/react-native/android/libs');
  expect(appGradle + xcodeProject).not.toMatch(/sentry/i);
  // Notifications name it as their small icon.
  await readFile(join(folder, 'android/app/src/main/res/mipmap-hdpi/ic_launcher_foreground.webp'));
});

test("the operator's variables reach both projects", async () => {
  const { manifest, plist, appGradle, xcodeProject } = await prebuild({
    APP_ID: 'org.example.north',
    ALLOW_PLAIN_HTTP: 'true',
    GOOGLE_MAPS_ANDROID_KEY: 'sample-key',
    SENTRY_URL: 'https://sentry.example.org/',
    SENTRY_ORG: 'north',
    SENTRY_PROJECT: 'app',
  });
  for (const project of [appGradle, xcodeProject]) {
    expect(project).toContain('org.example.north');
    expect(project).toMatch(/sentry/i);
  }
  expect(await readFile(join(folder, 'ios/sentry.properties'), 'utf8')).toContain(
    'defaults.url=https://sentry.example.org/',
  );
  expect(manifest).toMatch(/geo\.API_KEY" android:value="sample-key"/);
  expect(manifest).toContain('android:usesCleartextTraffic="true"');
  expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<true/);
});
