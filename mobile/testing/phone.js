// Uses the app as a person would: by the role and name of each control.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../src/App';
import { saveSecret } from '../src/services/secrets';
import { saveServerAddress } from '../src/services/serverAddress';
import { useSessionStore } from '../src/store/sessionStore';
import { useQuestionStore } from '../src/store/questionStore';
import { keychain } from './devices/keychain';
import { setAirplaneMode } from './devices/network';
import { willPick } from './devices/pickers';

const QUIET_MS = 150;

// An open dialog is drawn last.
const lastEnabled = (role, name) =>
  waitFor(() => screen.getAllByRole(role, { name, disabled: false }).at(-1));

// Not the handler's promise, which may be waiting for the answer to a question.
const press = async (name, role = 'button') => void fireEvent.press(await lastEnabled(role, name));

const fill = async (label, value) =>
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), value);

const opener = (label) => new RegExp(`^${label}(:|$)`);

const shownText = () =>
  screen
    .queryAllByText(/./)
    .map(({ props }) => String(props.children))
    .join();

/** Waits until something is drawn, nothing is loading and the words have stopped changing. */
const settle = () => {
  let before;
  const isSettled = () => {
    const earlier = before;
    before = screen.queryAllByLabelText('Loading').length ? '' : shownText();
    expect(Boolean(before) && before === earlier).toBe(true);
  };
  return waitFor(isSettled, { interval: QUIET_MS });
};

/** Starts the app again with whatever the device has kept. */
const restart = () => {
  useSessionStore.setState(useSessionStore.getInitialState());
  render(<App />);
};

const phone = {
  press,
  fill,
  settle,
  upload: (button, content) => {
    willPick(Buffer.from(content), 'sample.csv', 'text/csv');
    return press(button);
  },
  tab: (name) => press(name, 'tab'),
  tick: (name) => press(name, 'checkbox'),
  pick: (name) => press(name, 'radio'),
  select: async (label, option) => {
    await press(opener(label));
    if (screen.queryByLabelText('Search')) await fill('Search', option);
    fireEvent.press(await screen.findByLabelText(option));
    if (screen.queryByRole('button', { name: 'Done' })) await press('Done');
  },
  /** Sets a WhenBox to "2027-01-13" or "09:00". */
  setWhen: async (label, value) => {
    await press(opener(label));
    const picked = new Date(value.includes(':') ? `2027-01-01T${value}Z` : value);
    const picker = screen.UNSAFE_getByType('DateTimePicker');
    act(() => picker.props.onValueChange({}, picked));
    if (screen.UNSAFE_queryByType('DateTimePicker')) await press(opener(label));
  },
  sees: (words) => screen.findAllByText(words),
  seesNo: (words) => waitFor(() => expect(screen.queryAllByText(words).length).toBe(0)),
  setOffline: (offline) => act(() => setAirplaneMode(offline)),
  restart: () => {
    screen.unmount();
    restart();
  },
};

/** Installs the app afresh and opens it, signed in when `person` has a token, by a link to `path` if given. One at a time. */
export const openApp = async ({ url, token }, { path } = {}) => {
  if (!screen.isDetached) screen.unmount();
  setAirplaneMode(false);
  keychain.clear();
  useQuestionStore.setState(useQuestionStore.getInitialState());
  Linking.getInitialURL.mockResolvedValue(path ? `interpreter-scheduling://app/${path}` : null);
  await AsyncStorage.clear();
  await saveServerAddress(url);
  if (token) await saveSecret(JSON.stringify({ token }));
  restart();
  return phone;
};
