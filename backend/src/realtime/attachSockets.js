// Socket.IO: signs sockets in, puts each in the rooms that it may hear, and carries events to them.
import { Server } from 'socket.io';
import { parseFields } from '#domain/fields.js';
import { isAdmin, MEMBERS } from '../middleware/authenticate.js';
import { asProblem } from '../middleware/problems.js';
import { admit } from '../middleware/requestRate.js';
import { adminsRoom, sessionRoom, userRoom } from '../runtime/createRuntime.js';
import { joinNodes } from './joinNodes.js';

const MAX_MESSAGE_BYTES = 64 * 1024;

const callerOf = (runtime, { handshake }) =>
  admit(runtime, MEMBERS, handshake.auth.token, handshake.address);

// A client that is refused stays away, but one whose connection drops keeps trying.
const isWorthRetrying = ({ status }) => status >= 429;

const listen = (runtime, socket, [name, { payload, holds, handle }]) =>
  socket.on(name, async (...received) => {
    const acknowledge = typeof received.at(-1) === 'function' ? received.pop() : () => {};
    try {
      const caller = await callerOf(runtime, socket);
      const input = parseFields(payload, received[0] ?? {});
      acknowledge(await runtime.write(caller, (ctx) => handle(ctx, input), holds?.(input)));
    } catch (error) {
      const { code, message } = asProblem(error, runtime.logger);
      acknowledge({ state: 'failed', code, message });
    }
  });

export const attachSockets = async (httpServer, runtime) => {
  const io = new Server(httpServer, {
    serveClient: false,
    cors: { origin: '*' },
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });
  const leaveNodes = runtime.settings.databaseUrl ? await joinNodes(io, runtime) : null;
  const events = runtime.features.flatMap(({ socketEvents = {} }) => Object.entries(socketEvents));

  io.use(async (socket, next) => {
    try {
      const caller = await callerOf(runtime, socket);
      socket.join([userRoom(caller.user.id), sessionRoom(caller.session.tokenHash)]);
      if (isAdmin(caller)) socket.join(adminsRoom(caller.agency.id));
      for (const { onConnect } of runtime.features) await onConnect?.(runtime.read(caller), socket);
      next();
    } catch (error) {
      const refusal = asProblem(error, runtime.logger);
      if (isWorthRetrying(refusal)) socket.conn.close();
      else next(Object.assign(new Error(refusal.message), { data: refusal.toJSON() }));
    }
  });

  io.on('connection', (socket) => {
    events.forEach((event) => listen(runtime, socket, event));
    // A deactivation during the handshake found no socket to close.
    callerOf(runtime, socket).catch((error) =>
      isWorthRetrying(asProblem(error, runtime.logger))
        ? socket.conn.close()
        : socket.disconnect(true),
    );
  });

  runtime.live.on('emit', (rooms, event, payload) => io.to(rooms).emit(event, payload));
  runtime.live.on('join', (rooms, room) => io.in(rooms).socketsJoin(room));
  runtime.live.on('disconnect', (room) => io.in(room).disconnectSockets(true));
  runtime.gateways.push.onSend((userId, payload) => io.to(userRoom(userId)).emit('push', payload));
  return {
    /** Also closes the HTTP server, once its requests in hand have finished. */
    close: async () => {
      await io.close();
      await leaveNodes?.();
    },
  };
};
