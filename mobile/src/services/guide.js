// Follows a traveller along a route, and asks for a new one when they leave it.
import { distanceMeters } from '#domain/geo/distance.js';
import { followRoute, hasStrayed, REROUTE_PAUSE_MS } from '#domain/geo/progress.js';
import { directRoute } from '#domain/geo/routes.js';

// Walking from the car to the door is not straying.
const ON_FOOT_METERS = 300;

/** `move(position)` leads to `show({route, progress, offRoute, unanswered})`. */
export const createGuide = (site, fetchRoute, show) => {
  let position;
  let plan = null;
  let unanswered = false;
  let waiting = false;
  let stopped = false;
  let timer;

  const ask = async () => {
    waiting = true;
    const askedFrom = position;
    const route = await fetchRoute(askedFrom).catch(() => null);
    if (stopped) return;
    unanswered = !route;
    if (route) plan = { route, askedFrom, follow: followRoute(route), progress: null };
    timer = setTimeout(() => {
      waiting = false;
      update();
    }, REROUTE_PAUSE_MS);
    update();
  };

  const advance = () => {
    const { route, progress, follow, askedFrom } = plan;
    if (progress?.arrived && distanceMeters(position, route.polyline.at(-1)) <= ON_FOOT_METERS)
      return false;
    plan.progress = follow(position, progress?.metersAlong);
    return hasStrayed(plan.progress, position, askedFrom);
  };

  const update = () => {
    const strayed = Boolean(plan) && advance();
    if ((strayed || !plan) && !waiting) ask();
    if (plan && !plan.route.approximate) {
      show({ route: plan.route, progress: plan.progress, offRoute: strayed, unanswered });
    } else if (plan || unanswered) {
      // Nobody can keep to a direct line, so it is redrawn from each position without a fuss.
      const route = directRoute(position, site);
      show({ route, progress: followRoute(route)(position), offRoute: false, unanswered });
    }
  };

  return {
    move: (to) => {
      position = to;
      update();
    },
    stop: () => {
      stopped = true;
      clearTimeout(timer);
    },
  };
};
