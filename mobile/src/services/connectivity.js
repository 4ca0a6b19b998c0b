// Tells React Query whether the server is within reach, and whether the app is in front.
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

export const recheckConnection = () => void NetInfo.refresh();

/** Returns a function that stops watching. */
export const watchConnectivity = (serverUrl) => {
  // Left to itself, NetInfo would ask a third party.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ ok }) => ok,
    reachabilityShortTimeout: 2000,
    useNativeReachability: false,
  });
  onlineManager.setEventListener(() => () => {});
  const stopNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Null means that a check is under way.
    if (isConnected === false) onlineManager.setOnline(false);
    else if (isInternetReachable != null) onlineManager.setOnline(isInternetReachable);
  });
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  // NetInfo misses these where the browser also has the Network Information API.
  const events = ['online', 'offline'];
  events.forEach((name) => globalThis.addEventListener?.(name, recheckConnection));

  return () => {
    stopNetInfo();
    appState.remove();
    events.forEach((name) => globalThis.removeEventListener?.(name, recheckConnection));
  };
};
