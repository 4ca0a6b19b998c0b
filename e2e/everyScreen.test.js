// Every stop of the tour is accessible, and lays out at each width, with large text and long names.
import { startTestServer } from '../backend/testing/testServer.js';
import { launchChromium } from './support/browser.js';
import { CONDITIONS, layoutFaults, visitUnder } from './support/layout.js';
import { TOUR } from './support/tour.js';
import { TOUR_NOW } from './support/tourAgency.js';
import { prepareTour } from './support/tourVisits.js';

// Jest starts concurrent tests without waiting for `beforeAll`.
const server = await startTestServer({ now: TOUR_NOW });
const browser = await launchChromium();
const visit = await prepareTour(server, browser);
afterAll(() => Promise.all([browser.close(), server.stop()]));

test.concurrent.each(TOUR.map((stop) => [stop.name, stop]))('%s', async (_name, stop) => {
  const faults = [];
  let violations;
  await visitUnder(CONDITIONS.tested, visit, stop, async (device, condition) => {
    violations ??= await device.violations();
    const found = [...device.errors.splice(0), ...(await device.page.evaluate(layoutFaults))];
    faults.push(...found.map((fault) => `${condition}: ${fault}`));
  });
  expect([...violations, ...faults]).toEqual([]);
});
