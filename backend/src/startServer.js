import { once } from 'node:events';
import { createServer } from 'node:http';
import { StartupError } from './config/settings.js';
import { createApp } from './createApp.js';
import { startSweeps } from './jobs/sweeps.js';
import { attachSockets } from './realtime/attachSockets.js';

const SHUTDOWN_GRACE_MS = 3000;
// Longer than a proxy's usual 60 s, or it would send requests down connections that are closing.
const KEEP_ALIVE_MS = 65_000;

/** Serves the API, the sockets and the web app on one port. `stop` also closes the database. */
export const startServer = async (runtime, { timedWork = true } = {}) => {
  const { host, port } = runtime.settings;
  const server = createServer(createApp(runtime));
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  const sockets = await attachSockets(server, runtime);
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    await sockets.close();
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
    // A connection that was busy at the start would otherwise stay open until the deadline.
    const idle = setInterval(() => server.closeIdleConnections(), 20);
    await Promise.all([sockets.close(), stopSweeps?.()]);
    clearTimeout(deadline);
    clearInterval(idle);
    await runtime.db.destroy();
  };
  return { port: server.address().port, stop };
};
