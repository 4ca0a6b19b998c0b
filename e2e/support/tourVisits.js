// The way to each stop of the tour, in a browser.
import { openApp } from './browser.js';
import { naming, takeSteps } from './tour.js';
import { fillTourAgency } from './tourAgency.js';
import { START } from './travel.js';

const ON_THE_WAY = {
  permissions: ['geolocation', 'notifications'],
  geolocation: { latitude: START.lat, longitude: START.lng, accuracy: 5 },
};

/** Fills the server. Gives `visit(stop, viewport, look)`, which calls `look(device)` at that stop. */
export const prepareTour = async (server, browser, options) => {
  const { people, records } = await fillTourAgency(server);
  // A device is used again, because its browser has the app compiled.
  const idle = Object.fromEntries(Object.keys(people).map((name) => [name, []]));

  const openAt = async (as, path, viewport) => {
    const device = idle[as].pop();
    if (!device) return openApp(browser, people[as], { ...ON_THE_WAY, ...options, path, viewport });
    await device.page.setViewportSize(viewport);
    await device.go(path);
    return device;
  };

  return async ({ as, path, steps }, viewport, look) => {
    const device = await openAt(as, naming(records, path), viewport);
    await takeSteps(device, steps, records);
    const seen = await look(device);
    idle[as].push(device);
    return seen;
  };
};
