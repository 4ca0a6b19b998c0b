// An <img> cannot send the token, so the picture is fetched first.
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { api } from '../services/api';

const KEPT_MS = 60_000;

export const usePicture = (path) => {
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: [path],
    queryFn: ({ signal }) => api.get(path, { responseType: 'blob', signal, timeout: 0 }),
    enabled: Boolean(path),
    staleTime: 'static',
    gcTime: KEPT_MS,
  });
  const source = useMemo(() => data && { uri: URL.createObjectURL(data) }, [data]);
  useEffect(() => () => source && URL.revokeObjectURL(source.uri), [source]);
  return { source, failed: !data && Boolean(error || isPaused), retry: refetch };
};
