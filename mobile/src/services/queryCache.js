// One person's cache of server data, kept on the device so that it can be read offline.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { DAY_MS } from '#domain/time/instants.js';
import { isUnreachable } from './api';
import { recheckConnection } from './connectivity';
import { personalKey } from './personalStorage';
import { toastFailure } from './toast';

// Timers cannot wait longer than 24 days.
const KEPT_MS = 21 * DAY_MS;

// Android reads at most 2 MB a key, and a browser gives a site 5 MB.
const MOST_SAVED_CHARACTERS = 900_000;

/** The most lately loaded queries that fit, as JSON. A full store would otherwise save nothing. */
const serialize = ({ clientState: { queries }, ...rest }) => {
  let room = MOST_SAVED_CHARACTERS;
  const fitting = [...queries]
    .filter(({ state }) => state.dataUpdatedAt > Date.now() - KEPT_MS)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...rest, clientState: { queries: fitting, mutations: [] } });
};

/** `isOpen` turns false at sign-out, so that a late save does not bring the wiped cache back. */
export const createQueryCache = (user, isOpen) => ({
  client: new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { state }) => {
        if (!isUnreachable(error)) return;
        recheckConnection();
        if (state.data !== undefined) toastFailure(error);
      },
    }),
    defaultOptions: {
      queries: {
        gcTime: KEPT_MS,
        staleTime: 30_000,
        // useLiveUpdates catches up on everything instead.
        refetchOnWindowFocus: false,
        retry: (failures, error) => isUnreachable(error) && failures < 1,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  }),
  persistOptions: {
    maxAge: KEPT_MS,
    persister: createAsyncStoragePersister({
      key: personalKey(user, 'queries'),
      serialize,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        setItem: async (key, value) => isOpen() && AsyncStorage.setItem(key, value),
      },
    }),
    // The default drops a query's saved data after one failed refetch.
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => Boolean(meta?.saved) && state.data !== undefined,
    },
  },
});
