// Each destination is a tab with a stack of every screen, so Back always returns to where one was.
import MoreScreen from '../screens/common/MoreScreen';

const MORE = {
  name: 'More',
  path: 'more',
  title: 'More',
  component: MoreScreen,
  tab: { emoji: '☰', onPhone: true, useBadge: () => 0 },
};

export const tabNameOf = ({ name }) => `${name}Tab`;
export const isMore = ({ name }) => name === MORE.name;
export const tabsOf = ({ destinations }) => [...destinations, MORE];
export const stackOf = (root, { screens }) => [
  root,
  ...screens.filter(({ name }) => name !== root.name),
];

/** Addresses are /app/<tab>/<screen's path>, and a tab's own screen is /app/<tab>. */
export const linkingFor = (features) => ({
  prefixes: ['interpreter-scheduling://'],
  config: {
    path: 'app',
    screens: Object.fromEntries(
      tabsOf(features).map((root) => [
        tabNameOf(root),
        {
          path: root.path,
          initialRouteName: root.name,
          screens: Object.fromEntries(
            stackOf(root, features).map(({ name, path }) => [name, name === root.name ? '' : path]),
          ),
        },
      ]),
    ),
  },
});
