// A small rounded choice. Its `role` is radio or checkbox where it can be `chosen`.
import { StyleSheet } from 'react-native';
import theme from '../../utils/theme';
import Emoji from '../common/Emoji';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const Chip = ({ label, chosen, emoji = chosen ? '✓' : undefined, ...props }) => (
  <Touchable aria-checked={chosen} style={[styles.chip, chosen && styles.chosen]} {...props}>
    {emoji && (
      <Emoji size={14} color={theme.tones.info.solid}>
        {emoji}
      </Emoji>
    )}
    <Text variant="label" tone={chosen ? 'info' : undefined}>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  chip: {
    minHeight: theme.size.target,
    minWidth: theme.size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.xs,
    paddingHorizontal: theme.space.sm + theme.space.xs,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.tones.neutral.solid,
    backgroundColor: theme.colors.surface,
  },
  chosen: { borderColor: theme.tones.info.solid, backgroundColor: theme.tones.info.tint },
});

export default Chip;
