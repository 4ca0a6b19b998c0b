#!/usr/bin/env node
import { readdir } from 'node:fs/promises';
import { program } from 'commander';
import dotenv from 'dotenv';
import { readSettings, StartupError } from '../src/config/settings.js';
import { version } from '../src/config/version.js';

dotenv.config({ quiet: true });

program
  .name('interpreter-scheduling')
  .description('Scheduling and dispatch for interpreting agencies')
  .version(version);

// Each file of commands/ exports `addCommand(program, settings)`. `settings()` reads them when it runs.
const COMMANDS = new URL('../src/commands/', import.meta.url);
for (const file of (await readdir(COMMANDS)).filter((name) => !name.endsWith('.test.js')).sort()) {
  const { addCommand } = await import(new URL(file, COMMANDS).href);
  addCommand(program, (overrides) => readSettings({ ...process.env, ...overrides }));
}

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  program.error(error.message);
}
