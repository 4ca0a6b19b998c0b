import { useNavigation, useRoute } from '@react-navigation/native';
import { useWide } from '../utils/useWide';

/** For SplitView. `open(id)` shows a record beside its list where there is room, or else on `screen`. */
export const useSelection = (screen) => {
  const navigation = useNavigation();
  const { selected } = useRoute().params ?? {};
  const beside = useWide();
  return {
    beside,
    selectedId: beside ? selected : undefined,
    open: (id) =>
      beside ? navigation.setParams({ selected: id }) : navigation.navigate(screen, { id }),
  };
};
