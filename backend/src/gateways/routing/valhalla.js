// Routes along real roads, computed in this process.
import { existsSync, readFileSync } from 'node:fs';
import { distanceMeters } from '#domain/geo/distance.js';
import { isRough } from '#domain/geo/precision.js';
import { arrivalStep, headingStep } from '#domain/geo/routes.js';
import { StartupError } from '../../config/settings.js';
import { filesIn, loadValhalla } from './valhallaPackage.js';

// Left alone, Valhalla starts from any road within 35 km, even for someone far off the map.
const ROAD_REACH_METERS = 500;
// The centre of a postcode can be a field.
const ROUGH_ROAD_REACH_METERS = 2000;
const ON_THE_ROAD_METERS = 30;
const METERS_PER_SECOND_OFF_ROAD = 3;

const openActor = (folder) => {
  const { Actor } = loadValhalla();
  const files = filesIn(folder);
  if (!existsSync(files.config))
    throw new StartupError(
      `Setting ROUTING_TILES: ${folder} has no tiles. Make them with: interpreter-scheduling build-tiles`,
    );
  const config = JSON.parse(readFileSync(files.config, 'utf8'));
  // The folder may have moved since it was built. Valhalla's log would hold positions.
  return new Actor({
    ...config,
    mjolnir: { ...config.mjolnir, tile_dir: files.tiles },
    logging: { type: '' },
  });
};

const pointOf = ([lng, lat]) => ({ lat, lng });
const stopAt = ({ lat, lng }, reach) => ({ lat, lon: lng, search_cutoff: reach });
const total = (steps, name) => Math.round(steps.reduce((sum, step) => sum + step[name], 0));

const routeOf = (roadSteps, from, site) => {
  const polyline = [pointOf(roadSteps[0].geometry.coordinates[0])];
  const steps = [];
  // Someone in a car park would otherwise be off the route that they have just been given.
  const toRoad = distanceMeters(from, polyline[0]);
  if (toRoad > ON_THE_ROAD_METERS) {
    const step = headingStep(from, polyline[0], Math.round(toRoad / METERS_PER_SECOND_OFF_ROAD));
    steps.push({ ...step, instruction: `${step.instruction} to the road` });
    polyline.unshift(from);
  }
  for (const { maneuver, distance, duration, geometry } of roadSteps.slice(0, -1)) {
    steps.push({
      instruction: maneuver.instruction.replace(/\.$/, ''),
      turn: maneuver.modifier ?? 'straight',
      distanceMeters: Math.round(distance),
      durationSeconds: Math.round(duration),
      startIndex: polyline.length - 1,
    });
    polyline.push(...geometry.coordinates.slice(1).map(pointOf));
  }
  return {
    polyline,
    steps: [...steps, arrivalStep(site, polyline.length - 1)],
    distanceMeters: total(steps, 'distanceMeters'),
    durationSeconds: total(steps, 'durationSeconds'),
    approximate: false,
  };
};

/** Uses `fallback` off the map, or where no road joins the two points. */
export const createValhallaRouting = (folder, fallback, logger) => {
  const actor = openActor(folder);
  return {
    route: async (from, site) => {
      const reach = isRough(site.locationPrecision) ? ROUGH_ROAD_REACH_METERS : ROAD_REACH_METERS;
      try {
        const { routes } = await actor.route({
          locations: [stopAt(from, ROAD_REACH_METERS), stopAt(site, reach)],
          costing: 'auto',
          format: 'osrm',
          shape_format: 'geojson',
        });
        return routeOf(routes[0].legs[0].steps, from, site);
      } catch (error) {
        if (error.httpCode !== 400) logger.error({ err: error }, 'a road route failed');
        return fallback.route(from, site);
      }
    },
  };
};
