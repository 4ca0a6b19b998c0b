import { QueryClientContext } from '@tanstack/react-query';
import { useContext, useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { api, isUnreachable } from '../services/api';
import { recheckConnection } from '../services/connectivity';
import { refreshKinds } from '../services/liveChanges';
import { toast, toastFailure } from '../services/toast';
import { useOnline } from './useOnline';

/**
 * A write to the API. `requestOf(input)` gives axios's `{url, data, method = 'post'}`.
 *   changes   the kinds of record whose queries it refreshes
 *   success   the toast, or a function of the reply that gives it
 * `run(input)` toasts a failure and resolves to the reply or undefined; `send(input)` throws instead.
 * Hand the result to a Button as `write`, or to useSchemaForm.
 */
export const useWrite = (requestOf, { changes = [], success, onSuccess } = {}) => {
  // There is no cache before joining an agency.
  const client = useContext(QueryClientContext);
  const [busy, setBusy] = useState(false);
  const unanswered = useRef(null);

  const send = async (input) => {
    const request = { method: 'post', ...requestOf(input) };
    // The same request keeps its key until the server answers, so a retry makes no second record.
    const content = JSON.stringify(request);
    if (unanswered.current?.content !== content) unanswered.current = { content, key: uuid() };
    const headers = { ...request.headers, 'Idempotency-Key': unanswered.current.key };
    setBusy(true);
    try {
      const reply = await api.request({ ...request, headers });
      unanswered.current = null;
      const words = typeof success === 'function' ? success(reply, input) : success;
      if (words) toast(words);
      await onSuccess?.(reply, input);
      return reply;
    } catch (error) {
      if (isUnreachable(error)) recheckConnection();
      else unanswered.current = null;
      throw error;
    } finally {
      setBusy(false);
      // Also after a refusal, which often means that the screen was out of date.
      if (client) refreshKinds(client, changes);
    }
  };

  const run = (input) =>
    send(input).catch((error) => {
      if (![401, 403].includes(error.status)) toastFailure(error);
    });
  return { run, send, busy, offline: !useOnline() };
};
