// Fakes the phone's devices, each in a file of devices/, and nothing else.
import { configure } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

for (const file of readdirSync(join(__dirname, 'devices'))) require(`./devices/${file}`);

// React Navigation's stack reads this deprecated module as it loads.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
  const { default: warnOnce } = jest.requireActual('react-native/Libraries/Utilities/warnOnce');
  return {
    __esModule: true,
    default: (key, message) => message.startsWith('InteractionManager') || warnOnce(key, message),
  };
});

configure({ asyncUtilTimeout: 20_000 });

// Replies and socket events arrive whenever they like, not inside React's act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
