import { useState } from 'react';
import { download } from '../services/download';
import { toastFailure } from '../services/toast';
import { useOnline } from './useOnline';

/** `run({url, params, fileName})` saves a file from the API. Hand the result to a Button as `write`. */
export const useDownload = () => {
  const [busy, setBusy] = useState(false);
  const run = async (file) => {
    setBusy(true);
    await download(file).catch(toastFailure);
    setBusy(false);
  };
  return { run, busy, offline: !useOnline() };
};
