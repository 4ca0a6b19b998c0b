import { sql } from 'kysely';
import { backUpDaily } from '../../backup/keptBackups.js';
import { version } from '../../config/version.js';
import { PUBLIC } from '../../middleware/authenticate.js';
import { openApiDocument } from '../../middleware/openApi.js';

let document;

export const sweeps = { backUpDaily };

export const routes = [
  {
    method: 'get',
    path: '/health',
    summary: 'Whether the server and its database answer',
    access: PUBLIC,
    handle: async ({ db }) => {
      await sql`select 1`.execute(db);
      return { status: 'ok', version };
    },
  },
  {
    method: 'get',
    path: '/openapi.json',
    summary: 'This document',
    access: PUBLIC,
    handle: (_ctx, { runtime }) => (document ??= openApiDocument(runtime.features, version)),
  },
];
