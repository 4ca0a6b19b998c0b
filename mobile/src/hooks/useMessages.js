// A thread's messages: those that the server has, then those still in the outbox.
import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { v7 as timeOrderedId } from 'uuid';
import { api } from '../services/api';
import { createChangeMerger } from '../services/liveChanges';
import { onSocket } from '../services/socket';
import { openOutbox, useChatStore } from '../store/chatStore';
import { currentInstant, useSessionStore } from '../store/sessionStore';
import { useOnline } from './useOnline';
import { useList } from './useServerData';
import { useSession } from './useSession';

const urlOf = (threadId) => `/threads/${threadId}/messages`;
const cachedList = (client, threadId) =>
  client.getQueryCache().find({ queryKey: [urlOf(threadId)], exact: false });

// A request under way may have been answered before the message existed.
const reload = async (client, threadId) => {
  const filter = { queryKey: [urlOf(threadId)] };
  await client.cancelQueries(filter);
  await client.invalidateQueries(filter);
};

/** The very next message is added as it is. After a gap, the server is asked again. */
const takeMessage = (client, message) => {
  const query = cachedList(client, message.threadId);
  const { data, fetchStatus, isInvalidated } = query?.state ?? {};
  const [newest, ...older] = data?.pages ?? [];
  const isNext = newest && message.sequence === (newest.items[0]?.sequence ?? 0) + 1;
  if (!isNext || fetchStatus !== 'idle' || isInvalidated) return reload(client, message.threadId);
  const pages = [{ ...newest, items: [message, ...newest.items] }, ...older];
  return client.setQueryData(query.queryKey, { ...data, pages });
};

/** Mounted once: opens the outbox, and keeps threads and messages in step with the socket. */
export const useChatConnection = () => {
  const client = useQueryClient();
  useEffect(() => {
    const threads = createChangeMerger(client);
    const noteThread = ({ threadId }) => threads.note({ kind: 'thread', id: threadId });
    const stops = [
      threads.stop,
      onSocket('thread:unread', noteThread),
      onSocket('message:new', noteThread),
      onSocket('message:new', (message) => takeMessage(client, message)),
      openOutbox(useSessionStore.getState().me.user, ({ threadId }, id) => {
        const shown = cachedList(client, threadId)?.state.data?.pages[0].items;
        if (!shown?.some((message) => message.id === id)) reload(client, threadId);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [client]);
};

// Older pages would otherwise be kept on the device, and read again at every reconnection.
const keepNewestPage = (client, threadId) => {
  const query = cachedList(client, threadId);
  const { pages, pageParams } = query?.state.data ?? {};
  if (pages?.length > 1 && !query.state.isInvalidated)
    client.setQueryData(query.queryKey, { pages: [pages[0]], pageParams: [pageParams[0]] });
};

export const useMessages = (threadId) => {
  const client = useQueryClient();
  const senderId = useSession().user?.id;
  const list = useList(urlOf(threadId), { saved: true, placeholderData: undefined });
  const outbox = useChatStore((state) => state.outbox);
  const entries = useChatStore((state) => state.entries);
  useEffect(() => () => keepNewestPage(client, threadId), [client, threadId]);

  // A message whose acknowledgement was lost is in both.
  const { messages, arrived } = useMemo(() => {
    const own = list.items.filter((message) => message.senderId === senderId);
    const hasArrived = (entry) => own.some(({ clientId }) => clientId === entry.clientId);
    const here = entries.filter((entry) => entry.threadId === threadId);
    return {
      messages: [...[...list.items].reverse(), ...here.filter((entry) => !hasArrived(entry))],
      arrived: here.filter((entry) => entry.state === 'queued' && hasArrived(entry)),
    };
  }, [list.items, entries, senderId, threadId]);
  useEffect(() => arrived.forEach(({ clientId }) => outbox.discard(clientId)), [arrived, outbox]);

  const send = (fields) =>
    outbox.send({
      ...fields,
      threadId,
      senderId,
      clientId: timeOrderedId(),
      sentAt: currentInstant(),
    });
  return { list, messages, outbox, send };
};

/** Marks the thread read up to `sequence`, while the person is looking at it. */
export const useMarkRead = (thread, sequence) => {
  const isAppInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const [isOnScreen, online] = [useIsFocused(), useOnline()];
  const { id, unread } = thread ?? {};
  const isDue = isAppInFront && isOnScreen && online && unread > 0;
  useEffect(() => {
    // After a failure the thread stays unread, which is true enough.
    if (isDue && sequence) api.post(`/threads/${id}/read`, { sequence }).catch(() => {});
  }, [id, isDue, sequence]);
};

export const useUnsentThreadIds = () => {
  const entries = useChatStore((state) => state.entries);
  return entries.filter(({ state }) => state !== 'sending').map(({ threadId }) => threadId);
};
