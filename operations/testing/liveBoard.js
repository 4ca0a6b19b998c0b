// A dispatcher's board, kept as the app keeps it: refetched on an event and after a reconnect.
import { io } from 'socket.io-client';

export const holdersOf = async (admin) => {
  const holders = {};
  let cursor;
  do {
    const page = await admin.get(`/assignments?limit=200${cursor ? `&cursor=${cursor}` : ''}`);
    for (const { id, providerId } of page.items) holders[id] = providerId;
    cursor = page.nextCursor;
  } while (cursor);
  return holders;
};

/** An event refetches its own job alone, so a later event cannot make up for one that was lost. */
export const liveBoard = (admin) => {
  const board = { holders: {}, connections: 0 };
  let refetching = Promise.resolve();
  const inTurn = (refetch) => (refetching = refetching.then(refetch));
  const socket = io(admin.url, {
    auth: { token: admin.token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 1000,
  });
  socket.on('connect', () => {
    board.connections += 1;
    inTurn(async () => (board.holders = await holdersOf(admin)));
  });
  socket.on('record:changed', ({ kind, id }) => {
    if (kind === 'assignment')
      inTurn(async () => (board.holders[id] = (await admin.get(`/assignments/${id}`)).providerId));
  });
  return Object.assign(board, { close: () => socket.close() && refetching });
};
