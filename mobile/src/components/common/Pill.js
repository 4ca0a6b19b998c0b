// A solid status pill. `status` picks its words and tone; `label` and `tone` override them.
import { StyleSheet, View } from 'react-native';
import { labelOf } from '../../utils/options';
import theme, { toneOfStatus } from '../../utils/theme';
import Text from './Text';

const Pill = ({ status, label = labelOf(status), tone = toneOfStatus(status), growsTo }) => (
  <View style={[styles.pill, { backgroundColor: theme.tones[tone].solid }]}>
    <Text variant="caption" growsTo={growsTo} style={styles.label}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    borderRadius: theme.radius.card,
    paddingHorizontal: theme.space.sm,
    paddingVertical: theme.space.xs,
  },
  label: { color: theme.colors.onSolid },
});

export default Pill;
