import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const subscribe = (changed) => {
  const subscription = AppState.addEventListener('change', changed);
  return () => subscription?.remove();
};

// "inactive" is iOS with a system prompt on top, which must not restart what asked for it.
export const isAppActive = () => AppState.currentState !== 'background';

/** Whether the app, or its browser tab, is on screen. */
export const useAppActive = () => useSyncExternalStore(subscribe, isAppActive);
