import { useState } from 'react';
import { toastFailure } from '../services/toast';

/** `run()` hands the page that `build` gives, or promises, to `use`. Give the result to a Button as `write`. */
export const usePrintable = (build, use) => {
  const [busy, setBusy] = useState(false);
  const run = async () => {
    setBusy(true);
    await Promise.resolve().then(build).then(use).catch(toastFailure);
    setBusy(false);
  };
  return { run, busy };
};
