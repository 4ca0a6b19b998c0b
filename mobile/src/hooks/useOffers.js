// Matching a job, and the offers on both sides of it.
import { useEffect } from 'react';
import { MAX_PAGE_SIZE } from '#domain/fields.js';
import { api } from '../services/api';
import { useList } from './useServerData';

const MATCH_FACTS = [
  'assignment',
  'provider',
  'credential',
  'availability',
  'client',
  'list-entry',
  'agency',
];

export const useMatches = (id, params) =>
  useList(`/assignments/${id}/matches`, {
    params: { limit: 20, ...params },
    live: MATCH_FACTS,
    gcTime: 0,
  });

export const useJobOffers = (id) =>
  useList(`/assignments/${id}/offers`, { live: [`assignment:${id}`] });

/** All of the provider's pending and lately lost offers, since a series is answered as a whole. */
export const useOwnOffers = () => {
  const list = useList('/offers', {
    params: { current: true, limit: MAX_PAGE_SIZE },
    live: ['assignment', 'availability'],
    saved: true,
  });
  const { hasNextPage, isFetchingNextPage, error, loadMore } = list;
  useEffect(() => {
    if (hasNextPage && !isFetchingNextPage && !error) loadMore();
  });
  return list;
};

/** Tells the agency which of these offers have been on screen. A failure is tried again next time. */
export const useMarkSeen = (offers) => {
  const unseen = offers
    .filter(({ status, seenAt }) => status === 'pending' && !seenAt)
    .slice(0, MAX_PAGE_SIZE)
    .map(({ id }) => id)
    .join();
  useEffect(() => {
    if (unseen) api.post('/offers/seen', { offerIds: unseen.split(',') }).catch(() => {});
  }, [unseen]);
};
