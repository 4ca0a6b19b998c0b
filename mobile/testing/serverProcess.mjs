// The real server, in its own process because the phone presets replace Node's globals.
import { startTestServer, TEST_NOW } from '../../backend/testing/testServer.js';

const server = await startTestServer();
const calls = {
  setClock: (instant = TEST_NOW) => server.clock.set(instant),
  sweep: server.sweep,
  restart: server.restart,
  pushesTo: server.pushesTo,
};

process.on('message', async ({ name, input }) =>
  process.send({ result: await calls[name](input) }),
);
process.on('disconnect', server.stop);
process.send({ url: server.url, environment: server.environment });
