import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { apiClient } from '../demo/apiClient.js';
import { threadOf } from '../../testing/billing.js';
import { asUpload } from '../../testing/documents.js';
import { newCast, reload } from '../../testing/jobs.js';
import { addCredential, jobFields, newAgency, newJob } from '../../testing/people.js';
import { connectAs, eventually } from '../../testing/sockets.js';
import { serverForTests } from '../../testing/testServer.js';

const refusal = (status, code, words) => ({
  status,
  body: { code, message: expect.stringContaining(words) },
});

describe('limits and headers', () => {
  const server = serverForTests({
    environment: {
      REQUESTS_PER_MINUTE: '60',
      MAP_TILE_URL: 'https://{s}.tiles.example.org/{z}/{x}/{y}.png',
    },
  });

  const patchRaw = async ({ token }, job, body, headers) => {
    const options = {
      method: 'PATCH',
      body,
      headers: { Authorization: `Bearer ${token}`, ...headers },
    };
    const response = await fetch(`${server.url}/assignments/${job.id}`, options);
    return { status: response.status, body: await response.json() };
  };

  test('a body, an upload, a page or a date range past its limit is refused by name', async () => {
    const [admin, provider] = await newCast(server, 1);
    const job = await newJob(admin);
    const huge = JSON.stringify({ notes: 'x'.repeat(600_000) });
    expect(await patchRaw(admin, job, huge)).toMatchObject(refusal(413, 'too_large', '512 KB'));
    const packed = await patchRaw(admin, job, gzipSync(huge), { 'Content-Encoding': 'gzip' });
    expect(packed).toMatchObject(refusal(413, 'too_large', '512 KB'));

    const path = `/credentials/${(await addCredential(provider)).id}/file`;
    const upload = await provider.attempt.put(path, asUpload(Buffer.alloc(16 * 2 ** 20)));
    expect(upload).toMatchObject(refusal(413, 'too_large', '15 MB'));
    expect(await admin.attempt.get('/assignments?limit=201')).toMatchObject(
      refusal(400, 'invalid_input', '200'),
    );
    expect(await admin.attempt.get('/schedule?days=400')).toMatchObject(
      refusal(400, 'invalid_input', 'from 1 to'),
    );
  });

  test('an edit sent without a JSON content type is applied or refused, never dropped', async () => {
    const admin = await newAgency(server);
    const job = await newJob(admin);
    await patchRaw(admin, job, JSON.stringify({ version: 1, title: 'Hearing' }));
    expect((await reload(admin, job)).title).toBe('Hearing');
    expect(await patchRaw(admin, job, 'title=Trial')).toMatchObject(
      refusal(400, 'unreadable_request', 'JSON'),
    );
  });

  test('one person past the request rate waits, on sockets too, and nobody else does', async () => {
    const [admin, provider] = await newCast(server, 1);
    const [thread, socket] = [await threadOf(provider), await connectAs(provider)];
    const replies = await Promise.all(
      Array.from({ length: 61 }, () => provider.attempt.get('/me')),
    );
    const refused = replies.find(({ status }) => status !== 200);
    expect(refused).toMatchObject(refusal(429, 'too_many_requests', '60 requests in a minute'));
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    const message = { threadId: thread.id, clientId: 'a', body: 'Hello' };
    expect(await socket.emitWithAck('message:send', message)).toMatchObject({
      code: 'too_many_requests',
    });
    socket.close();
    expect((await admin.attempt.get('/me')).status).toBe(200);
  });

  test('a socket message past its limit closes that socket alone', async () => {
    const admin = await newAgency(server);
    const [loud, quiet] = [await connectAs(admin), await connectAs(admin)];
    loud.emit('message:send', { body: 'x'.repeat(70_000) });
    await eventually(() => expect(loud.connected).toBe(false));
    expect(quiet.connected).toBe(true);
    quiet.close();
  });

  test('the web app may load from this server and the tile hosts alone', async () => {
    const { headers } = await fetch(`${server.url}/app/`);
    const policy = headers.get('content-security-policy').split(';');
    expect(policy).toEqual(
      expect.arrayContaining([
        "script-src 'self'",
        "frame-ancestors 'self'",
        "img-src 'self' data: blob: https://*.tiles.example.org",
        "connect-src 'self' blob: data:",
      ]),
    );
    expect(policy).not.toContain('upgrade-insecure-requests');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
  });

  test('the request rate of strangers is counted by address, whatever they claim', async () => {
    const ask = (_, index) =>
      apiClient(server.url, `guess${index}`).attempt.get('/me', undefined, {
        'X-Forwarded-For': `192.0.2.${index}`,
      });
    const replies = await Promise.all(Array.from({ length: 61 }, ask));
    expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([401, 429]));
  });
});

describe('a full SQLite database', () => {
  const server = serverForTests({ environment: { DATABASE_URL: '', LOG_LEVEL: 'silent' } });
  const allowPages = (count) =>
    sql`pragma max_page_count = ${sql.lit(count)}`.execute(server.runtime.db);

  test('refuses writes clearly, keeps reading, loses nothing and recovers', async () => {
    const [admin, provider] = await newCast(server, 1);
    const [thread, socket] = [await threadOf(provider), await connectAs(provider)];
    // SQLite takes a number below its size to mean its size.
    await allowPages(1);

    const booking = jobFields({ notes: 'x'.repeat(1500) });
    const book = (key) =>
      admin.attempt.post('/assignments', booking, { 'Idempotency-Key': `${key}` });
    const saved = [];
    let reply;
    while ((reply = await book(saved.length)).status === 201 && saved.length < 200)
      saved.push(reply.body.id);
    expect(reply).toMatchObject(refusal(507, 'storage_full', 'nothing was saved'));
    const message = { threadId: thread.id, clientId: 'a', body: '通'.repeat(2000) };
    let ack;
    for (let tries = 0; tries < 50 && ack?.state !== 'failed'; tries += 1)
      ack = await socket.emitWithAck(
        'message:send',
        Object.assign(message, { clientId: `m${tries}` }),
      );
    expect(ack).toMatchObject({ state: 'failed', code: 'storage_full' });
    await server.sweep();
    expect((await admin.get('/assignments?limit=200')).items.map(({ id }) => id)).toEqual(saved);

    await allowPages(1_000_000);
    expect((await book(saved.length)).body.reference).toBe(`J-${1001 + saved.length}`);
    expect(await socket.emitWithAck('message:send', message)).toMatchObject({ state: 'sent' });
    socket.close();
    const { rows } = await sql`pragma integrity_check`.execute(server.runtime.db);
    expect(rows).toEqual([{ integrity_check: 'ok' }]);
  });
});
