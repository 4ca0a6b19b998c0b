// Sends errors to the operator's Sentry. Without a DSN, Sentry's code is never loaded.
import { scrubReport } from '#domain/crashReport.js';
import { loadSentry } from './loadSentry';

// The others collect addresses, taps, console lines and sessions.
const KEPT_INTEGRATIONS = [
  'ReactNativeErrorHandlers',
  'GlobalHandlers',
  'RewriteFrames',
  'ReactNativeInfo',
  'SdkInfo',
  'Dedupe',
];
const MOST_WAITING = 5;

let sentry = null;
let waiting = [];

export const reportCrash = (error) => {
  if (sentry) sentry.captureException(error);
  else waiting = [...waiting, error].slice(-MOST_WAITING);
};

export const startCrashReports = async (dsn, version) => {
  const library = await loadSentry();
  library.init({
    dsn,
    release: version,
    // The native SDKs write their own reports, which would not pass through `beforeSend`.
    enableNative: false,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
    integrations: (all) => all.filter(({ name }) => KEPT_INTEGRATIONS.includes(name)),
    beforeSend: scrubReport,
  });
  sentry = library;
  waiting.splice(0).forEach(reportCrash);
};

export const stopCrashReports = () => {
  sentry?.getClient().close();
  sentry = null;
};
