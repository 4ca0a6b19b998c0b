import { focusManager, onlineManager, useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { recheckConnection } from '../services/connectivity';
import { createChangeMerger } from '../services/liveChanges';
import { connectedSocket, onSocket, openSocket, restartSocket } from '../services/socket';
import { useLiveStore } from '../store/liveStore';
import { refreshMe, useSessionStore } from '../store/sessionStore';

const GRACE_MS = 5000;
const POLL_MS = 20_000;

// A refusal is handled by the API client, and being offline by the next reconnection.
const checkAccount = () => refreshMe().catch(() => {});

/** Notes when the socket is down, and meanwhile calls `poll`: some proxies let only plain requests by. */
const watchForSilence = (poll) => {
  let timer;
  const waitFor = (ms) => {
    clearTimeout(timer);
    timer = setTimeout(() => {
      useLiveStore.setState({ paused: true });
      if (onlineManager.isOnline() && !useSessionStore.getState().expired) poll();
      waitFor(POLL_MS);
    }, ms);
  };
  useLiveStore.setState(useLiveStore.getInitialState());
  waitFor(GRACE_MS);
  return [
    () => clearTimeout(timer),
    onSocket('connect', () => {
      clearTimeout(timer);
      useLiveStore.setState({ paused: false });
    }),
    onSocket('disconnect', () => {
      useLiveStore.setState({ heardUntil: Date.now() });
      waitFor(GRACE_MS);
    }),
  ];
};

/** Keeps the socket open, and the queries and the account up to date with what it hears. */
export const useLiveUpdates = () => {
  const client = useQueryClient();
  const { serverUrl, token } = useSessionStore();
  // Catching up has to wait for the saved queries, or it would miss them.
  const restoring = useIsRestoring();

  useEffect(() => {
    if (restoring || !token) return undefined;
    const changes = createChangeMerger(client);
    const catchUp = () => {
      recheckConnection();
      checkAccount();
      changes.catchUp();
    };
    const stops = [
      changes.stop,
      ...watchForSilence(catchUp),
      onSocket('record:changed', (change) => {
        // The settings, the time zone among them, bear on nearly every screen.
        if (change.kind === 'agency') return catchUp();
        const isOwn = change.id === useSessionStore.getState().me?.user?.id;
        if (isOwn && ['user', 'provider'].includes(change.kind)) checkAccount();
        return changes.note(change);
      }),
      // Whatever happened while the socket was down went unheard.
      onSocket('connect', catchUp),
      onSocket('disconnect', (reason) => {
        recheckConnection();
        if (reason === 'io server disconnect') restartSocket();
      }),
      onSocket('connect_error', ({ data: refusal }) => refusal && checkAccount()),
      // A socket can seem connected for most of a minute after its network has gone.
      onlineManager.subscribe((online) => online !== Boolean(connectedSocket()) && restartSocket()),
      // A phone suspends the app, socket and all.
      focusManager.subscribe((inFront) => {
        if (!inFront) return;
        if (!connectedSocket()) restartSocket();
        catchUp();
      }),
      openSocket(serverUrl, token),
    ];
    return () => stops.forEach((stop) => stop());
  }, [client, serverUrl, token, restoring]);
};
