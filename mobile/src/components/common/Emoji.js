// An icon. It is decoration, so screen readers skip it.
import { Text } from 'react-native';
import { fontSizeOf } from '../../utils/textSize';
import theme from '../../utils/theme';

const LARGEST_MARK = 18;

/** A small mark, such as a tick, grows a little with large text. Pictures leave the room to the words. */
const Emoji = ({
  children,
  size = 20,
  color = theme.colors.text,
  growsTo = size > LARGEST_MARK ? 1 : 1.5,
}) => (
  <Text
    aria-hidden
    maxFontSizeMultiplier={growsTo}
    style={{ fontSize: fontSizeOf(size, growsTo), color, flexShrink: 0 }}
  >
    {children}
  </Text>
);

export default Emoji;
