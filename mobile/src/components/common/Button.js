// A button: `solid`, `outline` or `plain`. Given a `write` from useWrite, it spins while that runs
// and is disabled while offline. `main` marks the screen's main action; `grow` shares a row equally.
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import theme from '../../utils/theme';
import Emoji from './Emoji';
import Text from './Text';
import Touchable from './Touchable';

const paletteOf = (variant, tone) => {
  const { solid } = theme.tones[tone];
  if (variant === 'solid') return { color: theme.colors.onSolid, fill: solid, border: solid };
  if (variant === 'outline') return { color: solid, fill: theme.colors.surface, border: solid };
  return { color: solid, fill: 'transparent', border: 'transparent' };
};

const Button = ({
  label,
  emoji,
  tone = 'info',
  variant = 'solid',
  main,
  small,
  grow,
  write,
  busy = write?.busy,
  disabled,
  style,
  ...props
}) => {
  const off = Boolean(disabled || write?.offline);
  const { color, fill, border } = paletteOf(variant, off ? 'neutral' : tone);
  return (
    <Touchable
      singleTap={Boolean(write)}
      disabled={off || busy}
      aria-busy={Boolean(busy)}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: border },
        main && styles.main,
        (small || variant === 'plain') && styles.small,
        grow && styles.grow,
        off && styles.off,
        style,
      ]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {emoji && !busy && (
        <Emoji size={small ? 16 : 18} color={color}>
          {emoji}
        </Emoji>
      )}
      <View style={styles.words}>
        <Text variant={small ? 'label' : 'strong'} center style={{ color }}>
          {label}
        </Text>
        {write?.offline && (
          <Text variant="caption" center style={{ color }}>
            {"You're offline"}
          </Text>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: theme.size.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.sm,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.card,
    borderWidth: 2,
  },
  main: { minHeight: theme.size.mainAction },
  small: { minHeight: theme.size.target, paddingHorizontal: theme.space.sm + theme.space.xs },
  grow: { flexGrow: 1 },
  off: { opacity: 0.75 },
  words: { flexShrink: 1 },
});

export default Button;
