import { createBackup } from '../backup/createBackup.js';
import { asStartupError } from '../config/settings.js';
import { describeDatabase } from '../db/openDatabase.js';

const backUp = async (settings, file) => {
  try {
    await createBackup(settings, file);
  } catch (error) {
    throw asStartupError(`Cannot back up ${describeDatabase(settings)} to ${file}`, error);
  }
  console.log(`Backed up ${describeDatabase(settings)} to ${file}`);
};

export const addCommand = (program, settings) =>
  program
    .command('backup')
    .description('write all data and documents to one file; safe beside a running server')
    .argument('<file>')
    .action((file) => backUp(settings(), file));
