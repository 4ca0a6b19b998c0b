// A small HTTP server on loopback that stands in for an operator's own service.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** `answer(request, response)` replies. `requests` lists `{url, headers, body}` as they arrive. */
export const startStandIn = async (answer) => {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const url = new URL(incoming.url, 'http://127.0.0.1');
    const request = { url, headers: incoming.headers, body: await buffer(incoming) };
    requests.push(request);
    response.setHeader('Access-Control-Allow-Origin', '*');
    answer(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  return {
    port,
    url: `http://127.0.0.1:${port}`,
    requests,
    stop: () => {
      server.closeAllConnections();
      return once(server.close(), 'close');
    },
  };
};
