// The real server, in its own process because the phone presets replace Node's globals.
import { startTestServer, TEST_NOW } from '../../backend/testing/testServer.js';
import { fillTourAgency, TOUR_NOW } from '../../e2e/support/tourAgency.js';

const server = await startTestServer();
const calls = {
  setClock: (instant = TEST_NOW) => server.clock.set(instant),
  sweep: server.sweep,
  restart: server.restart,
  pushesTo: server.pushesTo,
  fillTour: async () => {
    server.clock.set(TOUR_NOW);
    const { people, records } = await fillTourAgency(server);
    const tokens = Object.entries(people).map(([name, { token }]) => [name, token]);
    return { now: TOUR_NOW, tokens: Object.fromEntries(tokens), records };
  },
};

process.on('message', async ({ name, input }) =>
  process.send({ result: await calls[name](input) }),
);
process.on('disconnect', server.stop);
process.send({ url: server.url, environment: server.environment });
