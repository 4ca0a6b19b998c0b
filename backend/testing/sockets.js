import { io } from 'socket.io-client';

/** A signed-in socket. `heard(name)` lists the payloads of that event so far. */
export const connectAs = ({ url, token }) =>
  new Promise((resolve, reject) => {
    const socket = io(url, {
      auth: { token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    const events = [];
    socket.onAny((name, payload) => events.push({ name, payload }));
    socket.heard = (wanted) =>
      events.filter(({ name }) => name === wanted).map(({ payload }) => payload);
    socket.on('connect', () => resolve(socket));
    socket.on('connect_error', reject);
  });

/** Runs `check` until it stops throwing. */
export const eventually = async (check, triesLeft = 200) => {
  try {
    return await check();
  } catch (error) {
    if (!triesLeft) throw error;
    await new Promise((resolve) => setTimeout(resolve, 25));
    return eventually(check, triesLeft - 1);
  }
};
