// A white card, with an optional heading and something at the heading's right.
import { StyleSheet, View } from 'react-native';
import theme from '../../utils/theme';
import Emoji from './Emoji';
import Row from './Row';
import Text from './Text';

const Card = ({ title, emoji, aside, style, children, ...props }) => (
  <View style={[styles.card, style]} {...props}>
    {title && (
      <Row spread wrap>
        <Row style={styles.title}>
          {emoji && <Emoji>{emoji}</Emoji>}
          <Text variant="heading" heading={2}>
            {title}
          </Text>
        </Row>
        {aside}
      </Row>
    )}
    {children}
  </View>
);

export const cardSurface = {
  backgroundColor: theme.colors.surface,
  borderRadius: theme.radius.card,
  padding: theme.space.md,
  ...theme.shadow,
};

const styles = StyleSheet.create({
  card: { ...cardSurface, gap: theme.space.md },
  title: { flexShrink: 1 },
});

export default Card;
