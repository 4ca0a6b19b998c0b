import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { apiClient, FIXED_CODE } from '../../demo/apiClient.js';
import { newEmail, signIn } from '../../../testing/people.js';
import { serverForTests, startTestServer } from '../../../testing/testServer.js';

describe('codes and tokens', () => {
  const server = serverForTests();
  let email;
  beforeEach(() => {
    email = newEmail();
  });
  const post = (path, body) => apiClient(server.url).attempt.post(path, { email, ...body });
  const ask = () => post('/auth/code');
  const verify = async (code = FIXED_CODE) => (await post('/auth/verify', { code })).status;
  const guess = (times) => Promise.all(Array.from({ length: times }, () => verify('000000')));

  test('an address is trimmed and lower-cased, and a known one gets the same answer', async () => {
    const unknown = await ask();
    const first = await signIn(server, ` ${email.toUpperCase()} `);
    await first.post('/agencies', { name: 'North', timeZone: 'UTC', currency: 'usd' });
    expect((await ask()).body).toEqual(unknown.body);
    expect((await (await signIn(server, email)).get('/me')).user.email).toBe(email);
    expect((await post('/auth/code', { email: `${email},b@example.org` })).status).toBe(400);
  });

  test('a code works once, even for two at the same moment, and for ten minutes', async () => {
    await ask();
    expect((await Promise.all([verify(), verify()])).sort()).toEqual([200, 401]);
    await ask();
    server.clock.advance(10);
    expect(await verify()).toBe(401);
  });

  test('a code allows five tries, however fast they come', async () => {
    await ask();
    await guess(4);
    expect(await verify()).toBe(200);
    await ask();
    await guess(5);
    expect(await verify()).toBe(401);
  });

  test("asking again does not reset the day's twenty failures", async () => {
    await ask();
    expect((await guess(25)).filter((status) => status === 401)).toHaveLength(20);
    await ask();
    expect(await verify()).toBe(429);
    server.clock.advance(24 * 60);
    await ask();
    expect(await verify()).toBe(200);
  });

  test('an office of 200 can sign in within the hour', async () => {
    const office = await Promise.all(Array.from({ length: 200 }, () => signIn(server)));
    expect(new Set(office.map(({ token }) => token)).size).toBe(200);
  });

  test('a token is stored hashed, and ends at sign-out or after 60 days', async () => {
    const [leaving, staying] = [await signIn(server, email), await signIn(server, email)];
    await ask();
    const stored = ['sessions', 'signInCodes'].map((table) =>
      server.runtime.db.selectFrom(table).selectAll().execute(),
    );
    expect(JSON.stringify(await Promise.all(stored))).not.toMatch(
      new RegExp(`${staying.token}|"${FIXED_CODE}"`),
    );
    await leaving.post('/auth/sign-out');
    expect((await leaving.attempt.get('/me')).status).toBe(401);
    expect(await staying.get('/me')).toMatchObject({ user: null, agency: null });
    server.clock.advance(60 * 24 * 60);
    expect((await staying.attempt.get('/me')).status).toBe(401);
  });
});

test('a code goes out over SMTP, and a mail server that is down is said to be', async () => {
  const inbox = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData: async (stream, { envelope }, done) => {
      inbox.push({ to: envelope.rcptTo, text: Buffer.concat(await stream.toArray()).toString() });
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const server = await startTestServer({
    environment: {
      SIGN_IN_FIXED_CODE: '',
      SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
      MAIL_FROM: 'dispatch@example.org',
      LOG_LEVEL: 'silent',
    },
  });
  const [visitor, email] = [apiClient(server.url), newEmail()];
  try {
    expect(await visitor.post('/auth/code', { email })).toEqual({ delivery: 'email' });
    expect(inbox).toMatchObject([{ to: [{ address: email }] }]);
    const [, code] = inbox[0].text.match(/code is (\d{6})/);
    expect(await visitor.post('/auth/verify', { email, code })).toHaveProperty('token');
  } finally {
    await new Promise((resolve) => smtp.close(resolve));
    const { body } = await visitor.attempt.post('/auth/code', { email });
    await server.stop();
    expect(body.code).toBe('mail_unavailable');
  }
});
