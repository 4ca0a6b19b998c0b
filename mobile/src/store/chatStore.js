// The signed-in person's unsent messages, and what they have typed in each thread.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { createOutbox } from '#domain/chat/outbox.js';
import { personalKey } from '../services/personalStorage';
import { connectedSocket } from '../services/socket';
import { toast } from '../services/toast';

const ACKNOWLEDGE_WITHIN_MS = 10_000;
const CONNECT_WITHIN_MS = 3000;
const CHECK_EVERY_MS = 100;

export const useChatStore = create(() => ({ outbox: null, entries: [], drafts: {} }));

export const setDraft = (threadId, text) =>
  useChatStore.setState(({ drafts }) => ({ drafts: { ...drafts, [threadId]: text } }));

const usableSocket = () => onlineManager.isOnline() && connectedSocket();

// Retry is tapped the moment the signal is back, when the socket is still finding its way.
const awaitSocket = async () => {
  for (let waited = 0; waited < CONNECT_WITHIN_MS && !usableSocket(); waited += CHECK_EVERY_MS)
    await new Promise((resolve) => setTimeout(resolve, CHECK_EVERY_MS));
};

const deliver = async (payload, { isRetry }, isOpen) => {
  if (isRetry || onlineManager.isOnline()) await awaitSocket();
  const socket = isOpen() && usableSocket();
  if (!socket) throw new Error('Not connected');
  return socket.timeout(ACKNOWLEDGE_WITHIN_MS).emitWithAck('message:send', payload);
};

// Each message has its own key, so that two tabs cannot overwrite each other's. Ids sort by time.
const readStored = async (prefix) => {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
  return Promise.all(keys.map(async (key) => JSON.parse(await AsyncStorage.getItem(key))));
};

const storeDifference = (prefix, before, after) =>
  Promise.all([
    ...after
      .filter((entry) => !before.includes(entry))
      .map((entry) => AsyncStorage.setItem(prefix + entry.clientId, JSON.stringify(entry))),
    ...before
      .filter(({ clientId }) => !after.some((entry) => entry.clientId === clientId))
      .map(({ clientId }) => AsyncStorage.removeItem(prefix + clientId)),
  ]).catch(() => toast('This device could not keep your unsent messages', { tone: 'danger' }));

/** Loads `user`'s outbox into the store. Returns a function that closes it. */
export const openOutbox = (user, onSent) => {
  const prefix = personalKey(user, 'outbox:');
  let isOpen = true;

  readStored(prefix).then((stored) => {
    // Once closed, it must neither use the next person's socket nor refill wiped storage.
    const outbox = createOutbox({
      stored,
      onSent,
      deliver: (payload, entry) => deliver(payload, entry, () => isOpen),
      save: (entries) => {
        if (!isOpen) return undefined;
        const before = useChatStore.getState().entries;
        useChatStore.setState({ entries });
        return storeDifference(prefix, before, entries);
      },
    });
    if (isOpen) useChatStore.setState({ outbox, entries: outbox.entries() });
  });

  return () => {
    isOpen = false;
    useChatStore.setState(useChatStore.getInitialState());
  };
};
