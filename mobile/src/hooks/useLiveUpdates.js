import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { recheckConnection } from '../services/connectivity';
import { createChangeMerger } from '../services/liveChanges';
import { onSocket, openSocket, reconnectSocket } from '../services/socket';
import { refreshMe, useSessionStore } from '../store/sessionStore';

// A refusal is handled by the API client, and being offline by the next reconnection.
const checkAccount = () => refreshMe().catch(() => {});

/** Keeps the socket open, and the queries and the account up to date with what it hears. */
export const useLiveUpdates = () => {
  const client = useQueryClient();
  const { serverUrl, token } = useSessionStore();

  useEffect(() => {
    const changes = createChangeMerger(client);
    const stops = [
      changes.stop,
      onSocket('record:changed', (change) => {
        changes.note(change);
        const { user, agency } = useSessionStore.getState().me;
        if ([user.id, agency.id].includes(change.id)) checkAccount();
      }),
      // Whatever happened while the socket was down went unheard.
      onSocket('connect', () => {
        recheckConnection();
        checkAccount();
        client.invalidateQueries();
      }),
      onSocket('disconnect', (reason) => {
        recheckConnection();
        if (reason === 'io server disconnect') reconnectSocket();
      }),
      onSocket('connect_error', ({ data: refusal }) => refusal && checkAccount()),
      onlineManager.subscribe((online) => online && reconnectSocket()),
      openSocket(serverUrl, token),
    ];
    return () => stops.forEach((stop) => stop());
  }, [client, serverUrl, token]);
};
