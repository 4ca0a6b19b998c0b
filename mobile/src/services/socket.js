// The app's one socket. Listeners may be added at any time, and outlast reconnections.
import { io } from 'socket.io-client';

const listeners = new Map();
let socket = null;

const tell = (event, ...payload) => listeners.get(event)?.forEach((listen) => listen(...payload));

/** Also takes "connect", "disconnect" and "connect_error". Returns a function that stops listening. */
export const onSocket = (event, listen) => {
  if (!listeners.has(event)) listeners.set(event, new Set());
  listeners.get(event).add(listen);
  return () => void listeners.get(event).delete(listen);
};

/** The socket while it is connected, or null. Sending only then keeps Socket.IO from buffering. */
export const connectedSocket = () => (socket?.connected ? socket : null);

export const restartSocket = () => void socket?.disconnect().connect();

/** Returns a function that closes it. */
export const openSocket = (serverUrl, token) => {
  const opened = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    reconnectionDelay: 500,
    reconnectionDelayMax: 3000,
    forceNew: true,
  });
  opened.onAny(tell);
  for (const event of ['connect', 'disconnect', 'connect_error'])
    opened.on(event, (...payload) => tell(event, ...payload));
  socket = opened;

  return () => {
    opened.off().offAny().disconnect();
    if (socket === opened) socket = null;
  };
};
