import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import * as people from '../../../testing/people.js';
import { startTestServer, TEST_NOW } from '../../../testing/testServer.js';
import { emailUnseen } from './emailDelivery.js';

const { at, bookedJob, newAgency, newJob, newProviders, offer } = people;

const post = { received: [], isDown: false, unknownAddress: null };
const refusal = (responseCode) => Object.assign(new Error('Refused'), { responseCode });
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onConnect: (_session, done) => done(post.isDown ? refusal(421) : null),
  onRcptTo: ({ address }, _session, done) =>
    done(address === post.unknownAddress ? refusal(550) : null),
  onData: async (stream, { envelope }, done) => {
    const body = (await text(stream)).replaceAll('=\r\n', '');
    post.received.push({ to: envelope.rcptTo[0].address, body });
    done();
  },
});

let server;
beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  server = await startTestServer({
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'dispatch@example.org',
      PUBLIC_URL: 'https://dispatch.example.org',
    },
  });
});
afterAll(async () => {
  await server.stop();
  await new Promise((resolve) => smtp.close(resolve));
});

const setUp = async (count) => {
  server.clock.set(TEST_NOW);
  Object.assign(post, { isDown: false, unknownAddress: null });
  const admin = await newAgency(server);
  return { admin, providers: await newProviders(admin, count) };
};
const mailTo = ({ email }) =>
  post.received
    .filter(({ to, body }) => to === email && body.includes('not seen'))
    .map(({ body }) => body);
const wait = (minutes) => {
  server.clock.advance(minutes);
  return server.sweep();
};

test('an offer is e-mailed once, after two minutes, unless seen or gone by then', async () => {
  const { admin, providers } = await setUp(4);
  const [unaware, aware, withdrawn, deactivated] = providers;
  const job = await newJob(admin, { consumerName: 'Sample Patient' });
  await offer(admin, job, ...providers);
  await aware.post('/notifications/seen', { recordId: job.id });
  await admin.post(`/assignments/${job.id}/withdraw-offer`, { providerId: withdrawn.id });
  await admin.post(`/providers/${deactivated.id}/deactivate`, {});

  await wait(1.9);
  expect(mailTo(unaware)).toEqual([]);
  server.clock.advance(0.1);
  // As two nodes would.
  await Promise.all([emailUnseen(server.runtime), emailUnseen(server.runtime)]);
  await wait(30);
  expect(providers.map((provider) => mailTo(provider).length)).toEqual([1, 0, 0, 0]);
  const [body] = mailTo(unaware);
  expect(body).toContain(`Subject: New offer: ${job.reference}, Wed 13 Jan, 09:00 EST`);
  expect(body).toContain('https://dispatch.example.org/app/');
  expect(body).not.toMatch(/Cardiology|Hospital|Patient|Caton/);
});

test('a change and a cancellation outlast a mail outage and a restart, as one e-mail', async () => {
  const { admin, providers } = await setUp(1);
  const job = await bookedJob(admin, providers[0]);
  await providers[0].post('/notifications/seen', { recordId: job.id });
  await admin.patch(`/assignments/${job.id}`, { version: job.version, end: at('01-13 12:00') });
  await admin.post(`/assignments/${job.id}/cancel`, { reason: 'Patient is unwell' });

  post.isDown = true;
  for (const minutes of [2, 1, 60]) await wait(minutes);
  await server.restart();
  expect(mailTo(providers[0])).toEqual([]);
  post.isDown = false;
  for (const minutes of [10, 10]) await wait(minutes);
  expect(mailTo(providers[0])).toEqual([expect.stringMatching(/- Changed.*\r\n- Cancelled/)]);
  expect(mailTo(providers[0])[0]).not.toContain('unwell');
});

test('a refused address holds up nobody else, and a job that is over is dropped', async () => {
  const { admin, providers } = await setUp(2);
  for (const provider of providers) await bookedJob(admin, provider);
  post.unknownAddress = providers[0].email;
  await wait(2);
  expect(providers.map((provider) => mailTo(provider).length)).toEqual([0, 1]);

  post.unknownAddress = null;
  server.clock.set(at('01-13 11:00'));
  await wait(0);
  expect(mailTo(providers[0])).toEqual([]);
});

test('an offer of a series is e-mailed while any of its dates is open', async () => {
  const { admin, providers } = await setUp(2);
  const job = await newJob(admin, { repeat: { weekdays: [3], until: '2027-01-27' } });
  await admin.post(`/assignments/${job.id}/offers`, {
    providerIds: [providers[0].id],
    dates: 'later',
  });
  await people.assign(admin, job, providers[1]);
  await wait(2);
  expect(mailTo(providers[0])).toEqual([expect.stringContaining('and 2 more')]);
});
