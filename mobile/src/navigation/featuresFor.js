// Gathers what each feature gives a role. A file of features/ exports:
//   screens   [{name, path, title, component, role?, opens?, tab?}]
//             `opens` is the kind of record that it shows, given `{id}`.
//             `tab` makes it a destination: {emoji, order, label?, onPhone?, useBadge?}
//   slots     {slot name: [{component, role?}]}, drawn in the order of the list below
import account from './features/account';
import administration from './features/administration';
import billing from './features/billing';
import chat from './features/chat';
import credentials from './features/credentials';
import directions from './features/directions';
import dispatch from './features/dispatch';
import notifications from './features/notifications';
import planner from './features/planner';
import schedule from './features/schedule';
import spreadsheets from './features/spreadsheets';

const FEATURES = [
  dispatch,
  directions,
  credentials,
  schedule,
  planner,
  chat,
  billing,
  administration,
  notifications,
  spreadsheets,
  account,
];

const noBadge = () => 0;

export const featuresFor = (role) => {
  const isForRole = (entry) => !entry.role || entry.role === role;
  const screens = FEATURES.flatMap((feature) => feature.screens).filter(isForRole);
  const slots = {};
  for (const [name, parts] of FEATURES.flatMap((feature) => Object.entries(feature.slots ?? {})))
    (slots[name] ??= []).push(...parts.filter(isForRole).map(({ component }) => component));

  return {
    screens,
    slots,
    destinations: screens
      .filter(({ tab }) => tab)
      .map((screen) => ({ ...screen, tab: { useBadge: noBadge, ...screen.tab } }))
      .sort((a, b) => a.tab.order - b.tab.order),
    recordScreens: Object.fromEntries(
      screens.filter(({ opens }) => opens).map(({ opens, name }) => [opens, name]),
    ),
  };
};
