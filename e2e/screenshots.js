// Draws the README's pictures in docs/images/, or with --all every stop of the tour in screenshots/.
// After --all, a pattern picks stops by name: npm run screenshots -- --all 'admin match'
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { startTestServer } from '../backend/testing/testServer.js';
import { DESKTOP, launchChromium, PHONE } from './support/browser.js';
import { CONDITIONS, visitUnder } from './support/layout.js';
import { TOUR } from './support/tour.js';
import { TOUR_NOW } from './support/tourAgency.js';
import { prepareTour } from './support/tourVisits.js';

const PHONE_STOPS = ['provider offers', 'provider job', 'provider availability'];
const GAP = 24;
const SHARPNESS = 1.5;

const { values, positionals } = parseArgs({
  options: { all: { type: 'boolean' } },
  allowPositionals: true,
});
const server = await startTestServer({ now: TOUR_NOW });
const browser = await launchChromium();
const visit = await prepareTour(server, browser, { deviceScaleFactor: values.all ? 1 : SHARPNESS });

const pictureOf = (name, viewport) =>
  visit(
    TOUR.find((stop) => stop.name === name),
    viewport,
    ({ page }) => page.screenshot(),
  );

const save = (image, name) => image.png({ palette: true }).toFile(`docs/images/${name}.png`);

const drawForReadme = async () => {
  await save(sharp(await pictureOf('admin day timeline', DESKTOP)), 'desktop');
  const phones = await Promise.all(PHONE_STOPS.map((name) => pictureOf(name, PHONE)));
  const join = { across: phones.length, shim: GAP * SHARPNESS, background: 'white' };
  await save(sharp(phones, { join }), 'phone');
};

const drawStop = (stop) =>
  visitUnder(CONDITIONS.all, visit, stop, (device, condition) =>
    device.screenshot(`${condition}/${stop.name}`.replaceAll(' ', '-')),
  );

try {
  if (values.all) {
    for (const stop of TOUR.filter(({ name }) => name.match(positionals[0]))) await drawStop(stop);
  } else await drawForReadme();
} finally {
  await browser.close();
  await server.stop();
}
