// Serves the app's web build.
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import compression from 'compression';
import express from 'express';

const WEB_BUILD = fileURLToPath(new URL('../../web/', import.meta.url));

export const webApp = () =>
  express
    .Router()
    .use(compression())
    // These files have their content's hash in their name.
    .use(
      '/_expo',
      express.static(`${WEB_BUILD}_expo`, { immutable: true, maxAge: '1y', fallthrough: false }),
    )
    .use(express.static(WEB_BUILD))
    .get('/{*screen}', (_request, response) =>
      existsSync(`${WEB_BUILD}index.html`)
        ? response.sendFile('index.html', { root: WEB_BUILD })
        : response.status(404).type('text').send('The web app is not built. Run: npm run build'),
    );
