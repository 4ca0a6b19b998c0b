import { restoreBackup } from '../backup/restoreBackup.js';
import { asStartupError } from '../config/settings.js';
import { describeDatabase } from '../db/openDatabase.js';

const restore = async (settings, file, options) => {
  const { replaced } = await restoreBackup(settings, file, options).catch((error) => {
    throw asStartupError(`Cannot restore into ${describeDatabase(settings)}`, error);
  });
  console.log(`Restored ${file} into ${describeDatabase(settings)}`);
  if (replaced) console.log(`What was there before is now ${replaced}`);
};

export const addCommand = (program, settings) =>
  program
    .command('restore')
    .description('load a backup into SQLite or PostgreSQL; stop the server first')
    .argument('<file>')
    .option('--force', 'replace the data that is already there')
    .action((file, options) => restore(settings(), file, options));
