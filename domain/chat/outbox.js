// Messages that the server has not acknowledged. They leave one at a time, so they arrive in order.
//   sending   on its way, or next in line
//   queued    "Not sent": waits for Retry, and holds back later messages of its thread
//   failed    refused for a reason that time will not mend
import { problem } from '../problems.js';

// An expired sign-in, or a busy or ailing server: nothing was wrong with the message itself.
const willPass = ({ code }) => code === 'unauthenticated' || problem.causes[code]?.[0] >= 429;

const asQueued = (entry) => (entry.state === 'sending' ? { ...entry, state: 'queued' } : entry);

/**
 * `stored` is what `save(entries)` last got. `deliver(payload, entry)` resolves to the
 * acknowledgement, or rejects when none came. `onSent(entry, id)` runs just before an entry leaves.
 */
export const createOutbox = ({ stored = [], save, deliver, onSent = () => {} }) => {
  let entries = stored.map(asQueued);
  let draining = null;

  const change = (next) => {
    entries = next;
    return save(entries);
  };
  const update = (test, edit) =>
    change(entries.map((entry) => (test(entry) ? edit(entry) : entry)));
  const discard = (clientId) => change(entries.filter((entry) => entry.clientId !== clientId));

  const attempt = async (entry) => {
    const { threadId, clientId, body, assignmentId } = entry;
    const reply = await deliver({ threadId, clientId, body, assignmentId }, entry).catch(
      () => null,
    );
    if (reply?.state === 'sent') {
      onSent(entry, reply.id);
      return discard(clientId);
    }
    if (!reply || willPass(reply)) return change(entries.map(asQueued));
    return update(
      (other) => other.clientId === clientId,
      (other) => ({ ...other, state: 'failed', reason: reply.message }),
    );
  };

  const nextToSend = () => entries.find(({ state }) => state === 'sending');

  const drain = () =>
    (draining ??= Promise.resolve().then(async () => {
      try {
        while (nextToSend()) await attempt(nextToSend());
      } finally {
        draining = null;
      }
    }));

  return {
    entries: () => entries,
    discard,

    /** `message` is `{threadId, clientId, body, assignmentId?}`. It is stored before it is sent. */
    send: async (message) => {
      const isHeldBack = entries.some(
        ({ threadId, state }) => threadId === message.threadId && state === 'queued',
      );
      await change([...entries, { ...message, state: isHeldBack ? 'queued' : 'sending' }]);
      await drain();
    },

    /** Sends all that waits in the message's thread, and the message itself even if it was refused. */
    retry: async ({ threadId, clientId }) => {
      await update(
        (entry) =>
          entry.clientId === clientId || (entry.threadId === threadId && entry.state === 'queued'),
        (entry) => ({ ...entry, state: 'sending', reason: undefined, isRetry: true }),
      );
      await drain();
    },
  };
};
