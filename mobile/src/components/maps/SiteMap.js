// A job's place: on a street map where there is one, or else a sketch of the way there.
import RouteSketch from './RouteSketch';
import StreetMap from './StreetMap';

/** `ahead` is the stretch of the route to keep in view; by default, the whole way. */
const SiteMap = ({ site, route, position, ahead = [site], tiles, height }) => {
  const scene = { site, route, height, position: position && { label: 'You', ...position } };
  return (
    <StreetMap
      {...scene}
      tiles={tiles}
      inView={position ? [position, ...ahead] : [site]}
      fallback={route && position ? <RouteSketch {...scene} /> : null}
    />
  );
};

export default SiteMap;
