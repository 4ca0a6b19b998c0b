// A file of its own in the web build, fetched only when there is a DSN.
export const loadSentry = () => import('@sentry/react-native');
