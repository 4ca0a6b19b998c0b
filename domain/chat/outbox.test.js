import { createOutbox } from './outbox.js';

test.each([
  ['unauthenticated', 'queued'],
  ['too_many_requests', 'queued'],
  ['internal_error', 'queued'],
  ['database_unavailable', 'queued'],
  ['invalid_input', 'failed'],
  ['thread_closed', 'failed'],
])('a message answered with %s is %s', async (code, state) => {
  const outbox = createOutbox({ save: () => {}, deliver: async () => ({ state: 'failed', code }) });
  await outbox.send({ threadId: 'thread', clientId: 'first', body: 'On my way' });
  expect(outbox.entries()).toMatchObject([{ state }]);
});
