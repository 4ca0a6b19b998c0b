import { join, resolve } from 'node:path';
import { buildTiles } from '../gateways/routing/buildTiles.js';

export const addCommand = (program, settings) =>
  program
    .command('build-tiles')
    .description('build road-routing tiles from an OpenStreetMap extract')
    .argument('<extract>', 'an .osm.pbf file')
    .argument('[folder]', 'where to put them (default: ROUTING_TILES, or routing in DATA_DIR)')
    .action((extract, chosen) => {
      const { routingTiles, dataDir } = settings();
      const folder = resolve(chosen ?? routingTiles ?? join(dataDir, 'routing'));
      buildTiles(resolve(extract), folder);
      console.log(`Tiles built. Start the server with ROUTING_TILES=${folder}`);
    });
