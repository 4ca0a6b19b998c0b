// A list, with the chosen item's `detail` beside it when `selection` (from useSelection) has room.
import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import theme from '../../utils/theme';
import EmptyState from './EmptyState';

const SetListEmpty = createContext(() => {});

/** Holds a list's empty state, beside which there is nothing to choose. */
export const NothingToChoose = ({ children }) => {
  const setListEmpty = useContext(SetListEmpty);
  useEffect(() => {
    setListEmpty(true);
    return () => setListEmpty(false);
  }, [setListEmpty]);
  return children;
};

const SplitView = ({
  selection: { beside, selectedId },
  detail,
  emoji,
  prompt,
  listWidth = 560,
  children,
}) => {
  const [isListEmpty, setListEmpty] = useState(false);
  return (
    <View style={styles.frame}>
      <View style={beside ? [styles.list, { maxWidth: listWidth }] : styles.fill}>
        <SetListEmpty value={setListEmpty}>{children}</SetListEmpty>
      </View>
      {beside && (
        <View key={selectedId} style={[styles.fill, !selectedId && styles.centred]}>
          {selectedId
            ? detail(selectedId)
            : !isListEmpty && <EmptyState emoji={emoji} title={prompt} />}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', minHeight: 0 },
  list: {
    width: '44%',
    borderRightWidth: 1,
    borderRightColor: theme.colors.divider,
  },
  fill: { flex: 1, minWidth: 0 },
  centred: { justifyContent: 'center' },
});

export default SplitView;
