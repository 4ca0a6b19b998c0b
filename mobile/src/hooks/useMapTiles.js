import { useOnline } from './useOnline';
import { useRecord } from './useServerData';

/** The operator's `{tileUrl, tileCredit}`, and whether a street map could be fetched now. */
export const useMapTiles = () => ({
  ...useRecord('/app-settings/map', { staleTime: Infinity }).data,
  online: useOnline(),
});
