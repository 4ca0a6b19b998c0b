// Chat threads and their unread counts.
import { useList, useRecord } from './useServerData';
import { useSession } from './useSession';

const LIVE = ['thread', 'provider'];

export const useThreads = (params) =>
  useList('/threads', { params, live: LIVE, saved: !params.search });

export const useThread = (id) =>
  useRecord(`/threads/${id}`, { live: [`thread:${id}`, 'provider'], saved: true });

/** The id of a provider's thread. It never changes, so it is read once. */
export const useThreadIdOf = (providerId) =>
  useRecord('/threads', {
    params: { providerId },
    enabled: Boolean(providerId),
    saved: !useSession().isAdmin,
    staleTime: Infinity,
  }).data?.items[0]?.id;

export const useUnreadCount = () =>
  useRecord('/threads/unread', { live: ['thread'], saved: true }).data?.unread ?? 0;

// Time alone changes it, too.
export const useStanding = (id) =>
  useRecord(`/threads/${id}/standing`, {
    live: ['assignment', 'availability', 'provider'],
    refetchInterval: 60_000,
  });
