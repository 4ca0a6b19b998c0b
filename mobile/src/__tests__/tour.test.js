// The browser's tour checks each screen that it reaches, so it must reach them all.
import { TOUR } from '../../../e2e/support/tour';
import { featuresFor } from '../navigation/featuresFor';

test.each(['admin', 'provider'])('the tour stops at every screen of the %s', (role) => {
  const paths = TOUR.filter((stop) => stop.role === role).map(({ path }) => path.split('?')[0]);
  const hasStop = ({ path }) => {
    const address = new RegExp(`^([^/]+/)?${path.replace(/:\w+/g, '[^/]+')}$`);
    return paths.some((visited) => address.test(visited));
  };
  const missed = featuresFor(role).screens.filter((screen) => !hasStop(screen));
  expect(missed.map(({ name }) => name)).toEqual([]);
});
