// Every route and socket event gets input generated from its own schema. LONG=1 sends far more, and
// SEED=n sends other input.
import { groupBy } from '#domain/records.js';
import { apiClient } from '../demo/apiClient.js';
import { samplePdf } from '../../testing/documents.js';
import { generatedInputs } from '../../testing/generatedInput.js';
import { aboutRow, addMissingRecords, knownRecords, pathFor } from '../../testing/knownRecords.js';
import { signIn } from '../../testing/people.js';
import { connectAs } from '../../testing/sockets.js';
import { serverForTests } from '../../testing/testServer.js';
import { fillDemo } from '../demo/fillDemo.js';
import { PUBLIC, SIGNED_IN } from './authenticate.js';

const seed = Number(process.env.SEED ?? 1);
const count = process.env.LONG ? 200 : 8;
const TIMEOUT_MS = count * 20_000;
const STACK_TRACE = /\bat .*\.js:\d+|node_modules|SQLITE_/;
const BAD_PATH_PARTS = ['%00', '%', '%ff', '..%2f..', '-1', '9'.repeat(30), 'x'.repeat(3000)];
const BAD_BODIES = [
  '{',
  'null',
  '"text"',
  '[]',
  'a=1',
  `{"a":${'['.repeat(9e4)}${']'.repeat(9e4)}}`,
];

const logged = [];
const server = serverForTests({
  logDestination: {
    write: (line) => logged.push(JSON.parse(line).err?.stack?.slice(0, 500) ?? line),
  },
});
let demo, records;
beforeAll(async () => {
  demo = await fillDemo(server.runtime);
  await addMissingRecords(server, demo);
  records = await knownRecords(server.runtime.db, demo);
});

const declared = (kind) => server.runtime.features.map((feature) => feature[kind] ?? []);

const inputsFor = (schema, offset) =>
  schema
    ? generatedInputs(schema, { known: records.known, seed: seed * 1000 + offset, count })
    : [];

const queryOf = (input) => {
  const pairs = Object.entries(typeof input === 'object' ? { ...input } : {}).map(
    ([name, value]) => [
      name,
      typeof value === 'object' ? JSON.stringify(value).replace(/[[\]"]/g, '') : value,
    ],
  );
  return `?${new URLSearchParams(pairs)}`;
};

const uploads = async () => {
  const pdf = Buffer.from(await samplePdf());
  const cutOff = [
    '%PDF-1.4',
    'PK\x03\x04',
    '\xff\xd8\xff\xe0',
    '\x89PNG\r\n\x1a\n',
    '\xff\xfe"',
    'a,b\n"\0',
    'Title,Name,Email,Date,Start,Pay rate\n=1+1,\0,a@b,31/31/99999,25:61,1e999',
    '',
  ];
  return [...cutOff.map((start) => Buffer.from(start, 'latin1')), pdf.subarray(0, 300), pdf].map(
    (bytes) => {
      const form = new FormData();
      form.append('file', new Blob([bytes]), '../"\u202e.csv');
      return form;
    },
  );
};

const callerFor = async ({ access }, row, turn) => {
  if (access === PUBLIC) return apiClient(server.url);
  // These calls end a sign-in or move it to another agency.
  if (access === SIGNED_IN) return signIn(server);
  const asProvider = access.includes('provider') && (!access.includes('admin') || turn % 8 < 6);
  const owner = demo.providers.find(({ id }) => id === (row.providerId ?? row.ownerId));
  return apiClient(server.url, (asProvider ? (owner ?? demo.provider('Ana')) : demo.admin).token);
};

const sendRaw = async ({ token }, method, path, body) => {
  const headers = { Authorization: `Bearer ${token}`, 'Idempotency-Key': `${Math.random()}` };
  const response = await fetch(server.url + path, { method: method.toUpperCase(), headers, body });
  return { status: response.status, body: await response.json() };
};

/** Sends a route its share of input, and gives each reply with what was sent. */
const tryRoute = async (route, offset) => {
  const { method } = route;
  const [queries, bodies] = [
    inputsFor(route.query, offset),
    route.upload ? await uploads() : inputsFor(route.body, offset),
  ];
  // Taking rows from each status in turn reaches more branches than taking any.
  const groups = [...groupBy(await records.rowsFor(route.path), 'status').values()];
  const replies = [];
  const send = async (turn, call) => {
    const group = groups[(offset + (turn >> 1)) % groups.length];
    const row = group[(seed + offset + turn * 7) % group.length];
    const reply = await call(await callerFor(route, row, turn), pathFor(route.path, row), row);
    replies.push({ ...reply, logged: logged.splice(0) });
    if (route.path.endsWith('/deactivate'))
      await server.runtime.db.updateTable('users').set({ active: true }).execute();
  };
  const attempt = async (caller, path, body) => ({
    path,
    sent: body,
    ...(await caller.attempt[method](path, body)),
  });

  for (let turn = 0; turn < Math.max(count, bodies.length); turn += 1)
    await send(turn, (caller, path, row) =>
      attempt(
        caller,
        path + queryOf(queries[turn]),
        turn % 2 ? aboutRow(bodies[turn], row) : bodies[turn],
      ),
    );
  for (let turn = offset; turn < offset + count / 8; turn += 1) {
    const part = BAD_PATH_PARTS[turn % BAD_PATH_PARTS.length];
    if (route.path.includes(':'))
      await send(turn, (caller) =>
        attempt(caller, route.path.replace(/:\w+(?!.*:)/, part), bodies[1]),
      );
    if (route.body || route.upload)
      await send(turn, (caller, path) =>
        sendRaw(caller, method, path, BAD_BODIES[turn % BAD_BODIES.length]),
      );
  }
  return replies;
};

const isFault = ({ status, body, logged: errors }) =>
  status >= 500 ||
  errors.length > 0 ||
  (status >= 400 && (!body.code || !body.message || STACK_TRACE.test(JSON.stringify(body))));

// Writes that change what everyone is eligible for go last, and reads after all, to meet what was stored.
const turnOf = ({ method, path }) =>
  method === 'get'
    ? 2
    : Number(
        method === 'delete' ||
          /^\/(agency|me\/profile)|\/(deactivate|cancel|review|submit)$/.test(path),
      );

test(
  'no route fails, whatever it is sent',
  async () => {
    const routes = declared('routes')
      .flat()
      .sort((a, b) => turnOf(a) - turnOf(b));
    const [faults, neverSucceeded] = [[], []];
    for (const [offset, route] of routes.entries()) {
      const name = `${route.method} ${route.path}`;
      const replies = await tryRoute(route, offset);
      if (!replies.some(({ status }) => status < 300)) neverSucceeded.push(name);
      for (const { status, path, sent, logged: errors } of replies.filter(isFault).slice(0, 2))
        faults.push({
          name,
          status,
          path: path?.slice(0, 300),
          sent: JSON.stringify(sent)?.slice(0, 400),
          errors,
        });
    }
    await server.sweep();
    expect([...faults, ...logged]).toEqual([]);
    // Input that never got past the schemas would prove little.
    expect(neverSucceeded.length).toBeLessThan(routes.length / 4);
  },
  TIMEOUT_MS,
);

test(
  'no socket event fails or drops the socket, whatever it is sent',
  async () => {
    const socket = await connectAs({ url: server.url, token: demo.admin.token });
    const states = new Set();
    for (const [name, { payload }] of declared('socketEvents').flatMap(Object.entries)) {
      for (const oddArguments of [[], [null], [Buffer.from('a')], [1, 2, 3]])
        socket.emit(name, ...oddArguments);
      for (const input of [1, 2, 3, 4, 5].flatMap((offset) => inputsFor(payload, offset))) {
        const reply = await socket.timeout(10_000).emitWithAck(name, input);
        expect(JSON.stringify(reply)).not.toMatch(STACK_TRACE);
        states.add(reply.state);
      }
    }
    for (const name of ['unknown', 'error', '__proto__', 7]) socket.emit(name, {});
    expect(await socket.timeout(10_000).emitWithAck('message:send', null)).toMatchObject({
      state: 'failed',
    });
    socket.close();
    expect(logged).toEqual([]);
    expect([...states].sort()).toEqual(['failed', 'sent']);

    for (const token of [undefined, null, 7, {}, ['a'], '\0', 'x'.repeat(5000)])
      await expect(connectAs({ url: server.url, token })).rejects.toMatchObject({
        data: { code: 'unauthenticated' },
      });
  },
  TIMEOUT_MS,
);
