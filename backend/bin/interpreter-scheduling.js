#!/usr/bin/env node
import { program } from 'commander';
import dotenv from 'dotenv';
import { serve } from '../src/commands/serve.js';
import { readSettings, StartupError } from '../src/config/settings.js';
import { version } from '../src/config/version.js';

dotenv.config({ quiet: true });

program
  .name('interpreter-scheduling')
  .description('Scheduling and dispatch for interpreting agencies')
  .version(version);

program
  .command('serve')
  .description('serve the API')
  .action(() => serve(readSettings(process.env)));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  program.error(error.message);
}
