// A list, with the chosen item's `detail` beside it when `selection` (from useSelection) has room.
import { StyleSheet, View } from 'react-native';
import theme from '../../utils/theme';
import EmptyState from './EmptyState';

const SplitView = ({
  selection: { beside, selectedId },
  detail,
  emoji,
  prompt,
  listWidth = 560,
  children,
}) => (
  <View style={styles.frame}>
    <View style={beside ? [styles.list, { maxWidth: listWidth }] : styles.fill}>{children}</View>
    {beside && (
      <View key={selectedId} style={[styles.fill, !selectedId && styles.centred]}>
        {selectedId ? detail(selectedId) : <EmptyState emoji={emoji} title={prompt} />}
      </View>
    )}
  </View>
);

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
