// Chromium, with a separate context for each person's device.
import { execFileSync } from 'node:child_process';
import { chromium } from 'playwright-core';
import { deviceOf } from './device.js';

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1440, height: 900 };

export const launchChromium = () =>
  chromium.launch({
    args: ['--disable-gpu'],
    executablePath:
      process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  });

/**
 * Opens the app, signed in when `person` has a token. `path` follows /app/; other options are
 * Playwright's for a context. The browser's zone differs from the test agency's on purpose.
 */
export const openApp = async (browser, { url, token }, { path = '', ...options } = {}) => {
  const context = await browser.newContext({
    viewport: PHONE,
    timezoneId: 'America/Los_Angeles',
    serviceWorkers: 'block',
    ...options,
    storageState: {
      cookies: [],
      origins: token
        ? [{ origin: url, localStorage: [{ name: 'sign-in', value: JSON.stringify({ token }) }] }]
        : [],
    },
  });
  context.setDefaultTimeout(20_000);
  const device = deviceOf(await context.newPage(), url);
  await device.go(path);
  return device;
};

/** One browser for a test file. Gives `open(person or server, options)`; an error in a page fails the test. */
export const browserForTests = () => {
  let browser;
  let devices = [];
  beforeAll(async () => (browser = await launchChromium()));
  afterEach(async () => {
    const errors = devices.flatMap((device) => device.errors);
    await Promise.all(devices.map(({ page }) => page.context().close()));
    devices = [];
    expect(errors).toEqual([]);
  });
  afterAll(() => browser.close());
  return async (person, options) => {
    const device = await openApp(browser, person, options);
    devices.push(device);
    return device;
  };
};
