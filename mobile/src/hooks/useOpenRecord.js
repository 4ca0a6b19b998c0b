import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { useFeatures } from './useFeatures';

/** A function that opens `{kind, id}`, as a notification names it, on the screen for that kind. */
export const useOpenRecord = () => {
  const navigation = useContext(NavigationContainerRefContext);
  const { recordScreens } = useFeatures();
  return useCallback(
    ({ kind, id }) => recordScreens[kind] && navigation.navigate(recordScreens[kind], { id }),
    [navigation, recordScreens],
  );
};
