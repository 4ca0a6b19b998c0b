import { api } from '../services/api';

/** An Image's source for a picture that needs the token. */
export const pictureSource = (path) => ({
  uri: api.defaults.baseURL + path,
  headers: { Authorization: api.defaults.headers.common.Authorization },
});

/** `{source, failed, retry}`. A phone's Image fetches for itself, and reports failure through `onError`. */
export const usePicture = (path) => ({ source: path ? pictureSource(path) : undefined });
