// Valhalla is an optional package that the operator installs.
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { StartupError } from '../../config/settings.js';

const PACKAGE = '@valhallajs/valhallajs';
const require = createRequire(import.meta.url);

export const valhallaEntry = () => {
  try {
    return require.resolve(PACKAGE);
  } catch {
    throw new StartupError(`Road routes need Valhalla: npm install --no-save ${PACKAGE}@3.9`);
  }
};

export const loadValhalla = () => require(valhallaEntry());

/** What `build-tiles` leaves in its folder. */
export const filesIn = (folder) => ({
  config: join(folder, 'valhalla.json'),
  tiles: join(folder, 'tiles'),
  regions: join(folder, 'regions.sqlite'),
});
