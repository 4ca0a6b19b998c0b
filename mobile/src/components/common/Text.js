// Text in one of the theme's variants. `heading` is its level for screen readers.
import { Text as NativeText } from 'react-native';
import theme from '../../utils/theme';

const Text = ({ variant = 'body', tone, muted, center, heading, style, ...props }) => (
  <NativeText
    {...(heading && { role: 'heading', 'aria-level': heading })}
    style={[
      theme.type[variant],
      {
        color: tone ? theme.tones[tone].solid : theme.colors[muted ? 'muted' : 'text'],
        flexShrink: 1,
      },
      center && { textAlign: 'center' },
      style,
    ]}
    {...props}
  />
);

export default Text;
