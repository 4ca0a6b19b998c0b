// The real server on a throwaway database, with a clock that a test can set.
import { addMinutes } from '#domain/time/instants.js';
import { readSettings } from '../src/config/settings.js';
import { runSweeps } from '../src/jobs/sweeps.js';
import { openRuntime } from '../src/runtime/openRuntime.js';
import { startServer } from '../src/startServer.js';
import { FIXED_CODE } from '../src/demo/apiClient.js';
import { createTestDatabase } from './testDatabase.js';

/** Monday 11 January 2027, 08:00 in New York. */
export const TEST_NOW = '2027-01-11T13:00:00.000Z';

const settableClock = (start) => {
  let fixed = start;
  const clock = {
    now: () => fixed ?? new Date().toISOString(),
    set: (instant) => (fixed = new Date(instant).toISOString()),
    advance: (minutes) => (fixed = addMinutes(clock.now(), minutes)),
  };
  return clock;
};

/** With `now: null` the clock is the real one. Timed work runs only through `sweep`. */
export const startTestServer = async ({ now = TEST_NOW, environment, logDestination } = {}) => {
  const database = await createTestDatabase();
  const clock = settableClock(now);
  const start = async (port) => {
    const settings = readSettings({
      PORT: String(port),
      SIGN_IN_FIXED_CODE: FIXED_CODE,
      LOG_LEVEL: 'error',
      BACKUPS_KEPT: '0',
      ...database.environment,
      ...environment,
    });
    const runtime = await openRuntime(settings, { clock, logDestination });
    return { runtime, ...(await startServer(runtime, { timedWork: false })) };
  };
  let running = await start(0);
  return {
    url: `http://127.0.0.1:${running.port}`,
    clock,
    environment: database.environment,
    get runtime() {
      return running.runtime;
    },
    sweep: () => runSweeps(running.runtime),
    pushesTo: ({ id }) =>
      running.runtime.gateways.push.sent
        .filter(({ userId }) => userId === id)
        .map(({ payload }) => payload),
    restart: async () => {
      await running.stop();
      running = await start(running.port);
    },
    stop: async () => {
      await running.stop();
      await database.remove();
    },
  };
};

/** One server for a test file, its clock put back before each test. Its fields exist once tests run. */
export const serverForTests = (options = {}) => {
  const server = {};
  beforeAll(async () => Object.setPrototypeOf(server, await startTestServer(options)));
  if (options.now !== null) beforeEach(() => void server.clock.set(options.now ?? TEST_NOW));
  afterAll(() => server.stop());
  return server;
};
