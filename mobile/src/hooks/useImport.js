// Previewing and saving a spreadsheet. `kind` is "assignments" or "providers".
import { useEffect, useState } from 'react';
import { api } from '../services/api';
import { uploadRequest } from '../services/documentPicker';
import { onSocket } from '../services/socket';
import { useWrite } from './useWrite';

const importRequest = (kind, file, { mapping, fill, ...options }) => ({
  ...uploadRequest(`/imports/${kind}`, file, 'post'),
  params: { ...options, mapping: JSON.stringify(mapping), fill: JSON.stringify(fill) },
});

/**
 * The last preview stays as `data` while the next is `checking`. It is kept out of the query cache,
 * which would send the file again at every reconnection.
 */
export const useImportPreview = (kind, file, options) => {
  const [answer, setAnswer] = useState({});
  const [tries, setTries] = useState(0);
  useEffect(() => {
    const stop = new AbortController();
    const settle = (outcome) =>
      stop.signal.aborted || setAnswer(({ data }) => ({ data, file, options, tries, ...outcome }));
    api.request({ ...importRequest(kind, file, options), signal: stop.signal }).then(
      (data) => settle({ data }),
      (error) => settle({ error }),
    );
    return () => stop.abort();
  }, [kind, file, options, tries]);

  const checking = answer.file !== file || answer.options !== options || answer.tries !== tries;
  return {
    data: answer.data,
    error: checking ? undefined : answer.error,
    checking,
    retry: () => setTries(tries + 1),
  };
};

export const useSaveImport = (kind, file, onSuccess) =>
  useWrite((options) => importRequest(kind, file, { ...options, commit: true }), {
    changes: ['assignment', 'client', 'invite'],
    onSuccess,
  });

/** The server's latest `{step, done, total}` since this was mounted. A short import sends none. */
export const useImportProgress = () => {
  const [progress, setProgress] = useState(null);
  useEffect(() => onSocket('import:progress', setProgress), []);
  return progress;
};
