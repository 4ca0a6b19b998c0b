// Reading from the API. Both hooks take these options, and any of React Query's:
//   params   the query string; empty values are left out
//   live     the kinds, or "kind:id" records, whose changes refresh it
//   saved    whether it is kept on the device, to be read offline after a restart
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '../services/api';

const filled = (params = {}) =>
  Object.fromEntries(Object.entries(params).filter(([, value]) => value != null && value !== ''));

const recordQuery = (url, { params, live, saved, ...options } = {}) => ({
  queryKey: [url, filled(params)],
  queryFn: ({ signal }) => api.get(url, { params: filled(params), signal }),
  meta: { live, saved },
  ...options,
});

// `retry` gives up on a request that hangs, which `refetch` would wait for.
const useRetry = (query, queryKey) => {
  const client = useQueryClient();
  const retry = async () => {
    await client.cancelQueries({ queryKey, exact: true });
    return query.refetch();
  };
  const { data, error, isPaused, isPending, isPlaceholderData, dataUpdatedAt, refetch } = query;
  return { data, error, isPaused, isPending, isPlaceholderData, dataUpdatedAt, refetch, retry };
};

/** One reply. Show it through the Loaded component. */
export const useRecord = (url, options) => {
  const query = recordQuery(url, options);
  return useRetry(useQuery(query), query.queryKey);
};

/** A paged `{items, nextCursor}` list, for PagedList. The old items stay while a new filter loads. */
export const useList = (url, { params, live, saved, ...options } = {}) => {
  const queryKey = [url, filled(params), 'pages'];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get(url, { params: filled({ ...params, cursor }), signal }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    placeholderData: keepPreviousData,
    meta: { live, saved },
    ...options,
  });
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  // Offline, another filter's items would stand in for ever.
  const data = query.isPlaceholderData && query.isPaused ? undefined : query.data;
  return {
    ...useRetry(query, queryKey),
    data,
    items: useMemo(() => data?.pages.flatMap(({ items }) => items) ?? [], [data]),
    hasNextPage,
    isFetchingNextPage,
    loadMore: () => hasNextPage && fetchNextPage({ cancelRefetch: false }),
  };
};
