// A small tinted label for a fact, such as a language.
import { StyleSheet } from 'react-native';
import theme from '../../utils/theme';
import Emoji from './Emoji';
import Row from './Row';
import Text from './Text';

const Tag = ({ label, emoji, tone = 'neutral' }) => (
  <Row gap="xs" style={[styles.tag, { backgroundColor: theme.tones[tone].tint }]}>
    {emoji && <Emoji size={12}>{emoji}</Emoji>}
    <Text variant="caption" tone={tone}>
      {label}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    borderRadius: theme.radius.row,
    paddingHorizontal: theme.space.sm,
    paddingVertical: theme.space.xs,
  },
});

export default Tag;
