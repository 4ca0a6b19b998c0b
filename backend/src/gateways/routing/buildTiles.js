// Turns an OpenStreetMap extract into Valhalla's routing tiles.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { StartupError } from '../../config/settings.js';
import { filesIn, valhallaEntry } from './valhallaPackage.js';

const valhalla = (command, args, output) => {
  const program = join(dirname(valhallaEntry()), 'bin/valhalla-cli.js');
  const { status, stdout } = spawnSync(process.execPath, [program, command, ...args], {
    stdio: ['ignore', output, 'inherit'],
  });
  if (status !== 0) throw new StartupError(`Valhalla's ${command} failed.`);
  return stdout;
};

const buildInto = (folder, extract) => {
  const files = filesIn(folder);
  const config = JSON.parse(
    valhalla(
      'build_config',
      ['--mjolnir-tile-dir', files.tiles, '--mjolnir-admin', files.regions],
      'pipe',
    ),
  );
  // These name archives that Valhalla would prefer to the folder of tiles.
  delete config.mjolnir.tile_extract;
  delete config.mjolnir.traffic_extract;
  mkdirSync(files.tiles, { recursive: true });
  writeFileSync(files.config, JSON.stringify(config));
  // Regions tell it which side of the road people drive on.
  for (const command of ['build_admins', 'build_tiles'])
    valhalla(command, ['-c', files.config, extract], 'inherit');
  // Its launcher reports success for a build that crashed or was killed.
  const built = readdirSync(files.tiles, { recursive: true });
  if (!built.some((name) => name.endsWith('.gph')) || built.some((name) => name.endsWith('.bin')))
    throw new StartupError(`No tiles came of ${extract}. Is it an .osm.pbf file with roads?`);
};

/** A failed build leaves the folder's earlier tiles as they were. */
export const buildTiles = (extract, folder) => {
  if (!existsSync(extract)) throw new StartupError(`There is no file ${extract}.`);
  const workshop = join(folder, 'valhalla-in-progress');
  const clear = (path) => rmSync(path, { recursive: true, force: true });
  const [built, kept] = [filesIn(workshop), filesIn(folder)];
  if (existsSync(kept.tiles) && !existsSync(kept.config))
    throw new StartupError(`${kept.tiles} was not made by this command. Choose another folder.`);
  try {
    buildInto(workshop, extract);
    clear(kept.tiles);
    for (const name of ['config', 'tiles']) renameSync(built[name], kept[name]);
  } finally {
    clear(workshop);
  }
};
