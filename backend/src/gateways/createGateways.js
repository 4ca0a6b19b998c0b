import { directRoute } from '#domain/geo/routes.js';
import { createGazetteer } from './geocoder/gazetteer.js';
import { createNominatim } from './geocoder/nominatim.js';
import { createMail } from './mail.js';
import { createLocalPush } from './push.js';
import { createValhallaRouting } from './routing/valhalla.js';

const localRouting = { route: async (from, site) => directRoute(from, site) };

export const createGateways = (settings, logger) => {
  const { nominatimUrl, routingTiles } = settings;
  const gazetteer = createGazetteer();
  return {
    geocoder: nominatimUrl ? createNominatim(nominatimUrl, gazetteer, logger) : gazetteer,
    mail: createMail(settings),
    push: createLocalPush(),
    routing: routingTiles
      ? createValhallaRouting(routingTiles, localRouting, logger)
      : localRouting,
  };
};
