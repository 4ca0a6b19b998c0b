// What a list or screen shows when it has nothing, or has failed. Children are its buttons.
import { StyleSheet } from 'react-native';
import theme from '../../utils/theme';
import Emoji from './Emoji';
import Stack from './Stack';
import Text from './Text';

const EmptyState = ({ emoji, title, message, children }) => (
  <Stack style={styles.frame}>
    <Emoji size={64}>{emoji}</Emoji>
    <Text variant="heading" heading={2} center>
      {title}
    </Text>
    {Boolean(message) && (
      <Text muted center style={styles.message}>
        {message}
      </Text>
    )}
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    paddingVertical: theme.space.xl,
    paddingHorizontal: theme.space.md,
  },
  message: { maxWidth: 420 },
});

export default EmptyState;
