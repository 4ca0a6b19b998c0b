// Push with no vendor: sends are recorded, and replayed to whoever listens.

const REMEMBERED_SENDS = 1000;

export const createLocalPush = () => {
  const sent = [];
  const handlers = [];
  return {
    sent,
    send: (userId, payload) => {
      sent.push({ userId, payload });
      if (sent.length > REMEMBERED_SENDS) sent.shift();
      for (const handler of handlers) handler(userId, payload);
    },
    onSend: (handler) => handlers.push(handler),
  };
};
