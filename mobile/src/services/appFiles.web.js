// Has the browser keep the app's files, so that it opens with no network. The worker is made by
// scripts/buildWebIfStale.js. Browsers allow one only over HTTPS or on localhost.
export const keepAppFiles = () => {
  if (!__DEV__) navigator.serviceWorker?.register('/app/sw.js').catch(() => {});
};
