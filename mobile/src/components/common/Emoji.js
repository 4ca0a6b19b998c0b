// An icon. It is decoration, so screen readers skip it.
import { Text } from 'react-native';
import theme from '../../utils/theme';

const Emoji = ({ children, size = 20, color = theme.colors.text }) => (
  <Text aria-hidden allowFontScaling={false} style={{ fontSize: size, color, flexShrink: 0 }}>
    {children}
  </Text>
);

export default Emoji;
