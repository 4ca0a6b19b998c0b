// The network between one device and the server, which a test can break while the browser still
// believes that it is online, as in a basement.
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** `condition` is "up", "cut", "hanging", or "no-websockets" for a proxy that refuses them. */
export const openLink = async (server) => {
  const sockets = new Set();
  let condition = 'up';
  const track = (socket) => {
    sockets.add(socket);
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  };
  const relay = createServer((device) => {
    track(device).once('data', (request) => {
      if (condition === 'hanging') return;
      if (
        condition === 'cut' ||
        (condition === 'no-websockets' && request.includes('/socket.io/'))
      ) {
        device.destroy();
        return;
      }
      const upstream = track(connect(new URL(server.url).port, '127.0.0.1'));
      upstream.write(request);
      device.pipe(upstream).pipe(device);
    });
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  const set = (next) => {
    condition = next;
    sockets.forEach((socket) => socket.destroy());
  };
  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    set,
    close: () => {
      set('cut');
      relay.close();
    },
  };
};
