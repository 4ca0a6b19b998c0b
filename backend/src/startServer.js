import { once } from 'node:events';
import { createServer } from 'node:http';
import { StartupError } from './config/settings.js';
import { createApp } from './createApp.js';
import { startSweeps } from './jobs/sweeps.js';
import { attachSockets } from './realtime/attachSockets.js';

const SHUTDOWN_GRACE_MS = 3000;

/** Serves the API, the sockets and the web app on one port. `stop` also closes the database. */
export const startServer = async (runtime, { timedWork = true } = {}) => {
  const { host, port } = runtime.settings;
  const server = createServer(createApp(runtime));
  const io = attachSockets(server, runtime);
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    await runtime.db.destroy();
    throw new StartupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Set PORT to another.`
        : `Cannot listen on ${host}:${port}: ${error.message}`,
    );
  }
  const stopSweeps = timedWork ? startSweeps(runtime) : null;

  const stop = async () => {
    const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await Promise.all([io.close(), stopSweeps?.()]);
    clearTimeout(deadline);
    await runtime.db.destroy();
  };
  return { port: server.address().port, stop };
};
