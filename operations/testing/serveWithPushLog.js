#!/usr/bin/env node
// The real server, which also writes the id of each push to PUSH_LOG, as a push service would get it.
import { appendFileSync } from 'node:fs';
import { serveUntilStopped } from '#backend/commands/serve.js';
import { readSettings } from '#backend/config/settings.js';
import { openRuntime } from '#backend/runtime/openRuntime.js';

const runtime = await openRuntime(readSettings(process.env));
runtime.gateways.push.onSend((_userId, { id }) => appendFileSync(process.env.PUSH_LOG, `${id}\n`));
await serveUntilStopped(runtime);
