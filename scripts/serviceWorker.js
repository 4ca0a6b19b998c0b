// Writes the worker that lets the web app open with no network. It keeps the app's own files alone;
// a person's data is in their query cache, which signing out wipes.
/* global caches */
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

// These are copied into the worker as text, so they can use nothing from this file.
const everyScreenIsTheSavedPage = {
  cacheWillUpdate: async () => null,
  cachedResponseWillBeUsed: () => caches.match('index.html', { ignoreSearch: true }),
};

export const writeServiceWorker = async (folder) => {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,png,ico}'],
    maximumFileSizeToCacheInBytes: 20 * 2 ** 20,
    dontCacheBustURLsMatching: /^_expo\//,
    swDest: join(folder, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    // The server's page comes first, so that a new version shows on the very next load.
    directoryIndex: null,
    runtimeCaching: [
      {
        urlPattern: ({ request }) => request.mode === 'navigate',
        handler: 'NetworkFirst',
        options: { networkTimeoutSeconds: 3, plugins: [everyScreenIsTheSavedPage] },
      },
    ],
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
};
