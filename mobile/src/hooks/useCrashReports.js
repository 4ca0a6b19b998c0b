import Constants from 'expo-constants';
import { useEffect, useState } from 'react';
import { api } from '../services/api';
import { startCrashReports, stopCrashReports } from '../services/crashReports';
import { useSessionStore } from '../store/sessionStore';
import { useOnline } from './useOnline';

/** Starts crash reports if the chosen server has a DSN, asking again after being offline. */
export const useCrashReports = () => {
  const serverUrl = useSessionStore((session) => session.serverUrl);
  const online = useOnline();
  const [answer, setAnswer] = useState(null);
  const known = answer?.serverUrl === serverUrl;
  const dsn = known && answer.dsn;

  useEffect(() => {
    if (known || !serverUrl || !online) return;
    api.get('/app-settings/crash-reports').then(
      (reply) => setAnswer({ serverUrl, dsn: reply.dsn }),
      () => {},
    );
  }, [known, serverUrl, online]);

  useEffect(() => {
    if (!dsn) return undefined;
    // Offline, a browser may be unable to fetch Sentry's code.
    startCrashReports(dsn, Constants.expoConfig?.version).catch(() => {});
    return stopCrashReports;
  }, [dsn]);
};
