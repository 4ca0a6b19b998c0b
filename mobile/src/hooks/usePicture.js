// A private picture, fetched with the token and held in memory alone. Neither a browser's <img> nor
// Android's Image, given one source, would send the header.
import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { api } from '../services/api';

const KEPT_MS = 60_000;
const TIMEOUT_MS = 60_000;

/** `{source, failed, retry}` for the JPEG at `path`, which may be null. */
export const usePicture = (path) => {
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: [path],
    queryFn: async ({ signal }) => {
      const bytes = await api.get(path, {
        responseType: 'arraybuffer',
        signal,
        timeout: TIMEOUT_MS,
      });
      return { uri: `data:image/jpeg;base64,${fromByteArray(new Uint8Array(bytes))}` };
    },
    enabled: Boolean(path),
    staleTime: Infinity,
    gcTime: KEPT_MS,
  });
  return { source: data, failed: !data && Boolean(error || isPaused), retry: refetch };
};
