// Every stop of the tour draws with the phone's own components, and each control has a role and a name.
import { screen } from '@testing-library/react-native';
import { naming, takeSteps, TOUR } from '../../../e2e/support/tour';
import { openApp } from '../../testing/phone';
import { serverForTests } from '../../testing/phoneServer';

const server = serverForTests();
let tour, errors;
beforeAll(async () => (tour = await server.fillTour()), 300_000);
beforeEach(async () => {
  errors = jest.spyOn(console, 'error').mockImplementation(() => {});
  await server.setClock(tour.now);
});
afterEach(() => errors.mockRestore());

const isText = (child) => typeof child === 'string';
const wordsIn = (node) => (isText(node) ? node : (node.children ?? []).map(wordsIn).join(''));

const faultsOf = (node, inText = false) => {
  // A phone crashes on this; a browser does not.
  if (isText(node)) return inText ? [] : [`"${node}" is outside a Text`];
  const { type, props, children } = node;
  const name = props['aria-label'] ?? props.accessibilityLabel ?? wordsIn(node);
  // The document viewer's picture takes a double tap to zoom, and its library gives no way to name it.
  const isControl = props.onClick && props.accessible && type !== 'Image';
  const hasRole = props.role ?? props.accessibilityRole;
  return [
    ...((isControl || type === 'TextInput') && !name.trim() ? [`A ${type} has no name`] : []),
    ...(isControl && !hasRole ? [`"${name}" has no role`] : []),
    ...(children ?? []).flatMap((child) => faultsOf(child, inText || type === 'Text')),
  ];
};

const stops = TOUR.filter(({ only }) => only !== 'wide').map((stop) => [stop.name, stop]);

test.each(stops)('%s', async (_name, { as, path, steps }) => {
  const person = { url: server.url, token: tour.tokens[as] };
  const phone = await openApp(person, { path: naming(tour.records, path) });
  await takeSteps(phone, steps, tour.records);
  expect(errors.mock.calls.map((call) => call.join(' ').slice(0, 400))).toEqual([]);
  expect([screen.toJSON()].flat().flatMap((root) => faultsOf(root))).toEqual([]);
});
