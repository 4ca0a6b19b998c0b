// Saves a file from the server to the browser's downloads.
import { api } from './api';

export const download = async ({ url, params, fileName }) => {
  const href = URL.createObjectURL(
    await api.get(url, { params, responseType: 'blob', timeout: 0 }),
  );
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
};
