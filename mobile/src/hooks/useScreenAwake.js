import { useIsFocused } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { useAppActive } from './useAppActive';

/** Stops the screen from dimming while `wanted` and in view, on devices that allow it. */
export const useScreenAwake = (wanted) => {
  const tag = useId();
  const [focused, active] = [useIsFocused(), useAppActive()];
  useEffect(() => {
    if (!wanted || !focused || !active) return undefined;
    const awake = activateKeepAwakeAsync(tag);
    awake.catch(() => {});
    return () => void awake.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }, [tag, wanted, focused, active]);
};
