// How far what is on screen can be trusted.
import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useLiveStore } from '../store/liveStore';
import { useSessionStore } from '../store/sessionStore';
import { useOnline } from './useOnline';

const shownBy = (cache) =>
  cache
    .findAll({ type: 'active' })
    .map(({ state }) => state)
    .filter(({ data }) => data !== undefined);

// A refusal is the server's answer, and has its own message.
const hasFailed = ({ error, fetchStatus }) =>
  Boolean(error) && fetchStatus === 'idle' && ![400, 401, 403, 404, 409].includes(error.status);

/** What was loaded, and heard of no change, was still true when the socket dropped. */
const trueUntil = ({ dataUpdatedAt, isInvalidated }, heardUntil) =>
  isInvalidated ? dataUpdatedAt : Math.max(dataUpdatedAt, heardUntil);

/** `trouble` is "offline", "failed", "paused" or null. `updatedAt` is that of the oldest thing shown. */
export const useFreshness = () => {
  const client = useQueryClient();
  const cache = client.getQueryCache();
  const online = useOnline();
  const { paused, heardUntil } = useLiveStore();
  const offsetMs = useSessionStore(({ me }) => me?.clockOffsetMs ?? 0);
  const subscribe = useCallback(
    (listen) => cache.subscribe(notifyManager.batchCalls(listen)),
    [cache],
  );

  const failed = useSyncExternalStore(subscribe, () => shownBy(cache).some(hasFailed));
  const trouble = (!online && 'offline') || (failed && 'failed') || (paused && 'paused') || null;
  const oldest = useSyncExternalStore(subscribe, () => {
    if (!trouble) return Infinity;
    const stale = shownBy(cache).filter((state) => trouble !== 'failed' || hasFailed(state));
    return Math.min(...stale.map((state) => trueUntil(state, heardUntil)));
  });

  return {
    trouble,
    updatedAt: Number.isFinite(oldest) ? oldest + offsetMs : null,
    refresh: () => client.invalidateQueries(),
  };
};
