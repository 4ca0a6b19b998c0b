// Carries events between the nodes that share one PostgreSQL database.
//
// An event is lost when a node's line to the database breaks, or when a node dies between a commit
// and its announcement. After either, sockets are cut off. They come back by themselves, which
// checks their tokens again and makes the app refetch.
import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { connectionOptions, postgresPool } from '../db/postgres.js';

const CHANNEL_PREFIX = 'socket.io';
const HEARTBEAT = { heartbeatInterval: 1500, heartbeatTimeout: 5000 };
const WATCH_EVERY_MS = 500;
const EVENTS_WERE_LOST = 'events-were-lost';

const listeningClient = async (databaseUrl, report) => {
  const client = new pg.Client(connectionOptions(databaseUrl));
  client.on('error', report);
  await client.connect();
  await client.query(`listen "${CHANNEL_PREFIX}#/"`);
  return client;
};

/** Resolves once this node hears the others, with a function to call after `io.close()`. */
export const joinNodes = async (io, { settings, logger }) => {
  const report = (error) => logger.warn({ err: error }, 'the link to other nodes failed');
  const makeClientsReconnect = () => io.sockets.sockets.forEach((socket) => socket.conn.close());
  // One connection keeps events in the order they were sent.
  const sender = postgresPool(settings.databaseUrl, logger, { max: 1 });
  let listener = await listeningClient(settings.databaseUrl, report);
  let [hasStarted, hasLeft, failedToSend, nodeCount] = [false, false, false, 1];

  // The adapter never gives back a pooled connection that broke, so it gets one that has no pool.
  const connect = async () => {
    if (hasStarted) {
      const client = await listeningClient(settings.databaseUrl, report).catch(async (error) => {
        if (!hasLeft) throw error;
      });
      // Rejecting or resolving would both have the adapter try again.
      if (hasLeft) return new Promise(() => client?.end());
      listener = client;
      makeClientsReconnect();
    }
    hasStarted = true;
    return Object.assign(listener, { release: () => {} });
  };
  // The adapter leaves some of these promises unhandled, so a failure is recorded and not thrown.
  const query = (...statement) =>
    sender.query(...statement).catch((error) => {
      if (!failedToSend && !hasLeft) report(error);
      failedToSend = true;
      return { rows: [{}] };
    });
  io.adapter(
    createAdapter(
      { connect, query },
      { channelPrefix: CHANNEL_PREFIX, errorHandler: report, ...HEARTBEAT },
    ),
  );

  io.on(EVENTS_WERE_LOST, makeClientsReconnect);
  const watch = setInterval(async () => {
    const count = await io.sockets.adapter.serverCount();
    if (count < nodeCount) makeClientsReconnect();
    nodeCount = count;
    if (failedToSend && (await query('select 1')).rowCount) {
      failedToSend = false;
      io.serverSideEmit(EVENTS_WERE_LOST);
    }
  }, WATCH_EVERY_MS);

  return async () => {
    hasLeft = true;
    clearInterval(watch);
    // Requests that finished during the shutdown have started the adapter's heartbeat again.
    io.sockets.adapter.close();
    // The pool drops what is still queued when it ends.
    await query('select 1');
    await Promise.all([listener.removeAllListeners('end').end(), sender.end()]);
  };
};
