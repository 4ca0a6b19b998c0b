// A tick box with its label. With `role="radio"` it is round.
import { StyleSheet, View } from 'react-native';
import theme from '../../utils/theme';
import Emoji from '../common/Emoji';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const Toggle = ({ label, hint, error, value, onChange, role = 'checkbox', variant, ...props }) => (
  <Touchable
    role={role}
    aria-label={label}
    aria-checked={Boolean(value)}
    onPress={() => onChange(!value)}
    style={styles.row}
    {...props}
  >
    <View style={[styles.box, role === 'radio' && styles.round, value && styles.ticked]}>
      {Boolean(value) && (
        <Emoji size={16} growsTo={1} color={theme.colors.onSolid}>
          ✓
        </Emoji>
      )}
    </View>
    <Stack gap="xs" grow>
      <Text variant={variant}>{label}</Text>
      {Boolean(error || hint) && (
        <Text variant="small" muted tone={error ? 'danger' : undefined}>
          {error || hint}
        </Text>
      )}
    </Stack>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: theme.size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm + theme.space.xs,
    paddingVertical: theme.space.xs,
  },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: theme.space.xs,
    borderColor: theme.tones.neutral.solid,
    backgroundColor: theme.colors.surface,
  },
  round: { borderRadius: theme.radius.round },
  ticked: { borderColor: theme.tones.info.solid, backgroundColor: theme.tones.info.solid },
});

export default Toggle;
