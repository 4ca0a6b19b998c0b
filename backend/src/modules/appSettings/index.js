// The operator's settings that the app needs, so that one build serves any server.
import { MEMBERS, PUBLIC } from '../../middleware/authenticate.js';

export const routes = [
  {
    method: 'get',
    path: '/app-settings/crash-reports',
    summary: 'Where the app sends crash reports, if anywhere',
    // The app can crash before sign-in, and a DSN lets its holder send reports, not read them.
    access: PUBLIC,
    handle: ({ settings }) => ({ dsn: settings.sentryDsn ?? null }),
  },
  {
    method: 'get',
    path: '/app-settings/map',
    summary: "The browser's map tiles, if any, and the credit to show with them",
    access: MEMBERS,
    handle: ({ settings }) => ({
      tileUrl: settings.mapTileUrl ?? null,
      tileCredit: settings.mapTileCredit ?? null,
    }),
  },
];
