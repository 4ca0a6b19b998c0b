// Text in one of the theme's variants. `heading` is its level for screen readers.
import { StyleSheet, Text as NativeText } from 'react-native';
import { fontSizeOf } from '../../utils/textSize';
import theme from '../../utils/theme';

// A browser would otherwise let one long word push the text out of its box.
const FITS = { flexShrink: 1, minWidth: 0, maxWidth: '100%' };

const typeStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(theme.type).map(([variant, { fontSize, fontWeight, growsTo }]) => [
      variant,
      { fontSize: fontSizeOf(fontSize, growsTo), fontWeight, ...FITS },
    ]),
  ),
);

/** `growsTo` is how many times larger it may get, where it has no room for more. */
const Text = ({ variant = 'body', tone, muted, center, heading, growsTo, style, ...props }) => (
  <NativeText
    {...(heading && { role: 'heading', 'aria-level': heading })}
    maxFontSizeMultiplier={growsTo ?? theme.type[variant].growsTo}
    style={[
      typeStyles[variant],
      growsTo && { fontSize: fontSizeOf(theme.type[variant].fontSize, growsTo) },
      { color: tone ? theme.tones[tone].solid : theme.colors[muted ? 'muted' : 'text'] },
      center && { textAlign: 'center' },
      style,
    ]}
    {...props}
  />
);

export default Text;
