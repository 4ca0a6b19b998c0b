// The centred frame of the screens that come before the tabs.
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import theme from '../../utils/theme';
import AboveKeyboard from './AboveKeyboard';
import Emoji from './Emoji';
import Stack from './Stack';
import Text from './Text';

const Doorway = ({ emoji, title, message, children }) => (
  <SafeAreaView role="main" style={styles.screen}>
    <AboveKeyboard>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        <Stack gap="sm" style={styles.head}>
          <Emoji size={64}>{emoji}</Emoji>
          <Text variant="hero" tone="info" heading={1} center>
            {title}
          </Text>
          <Text muted center>
            {message}
          </Text>
        </Stack>
        {children}
      </ScrollView>
    </AboveKeyboard>
  </SafeAreaView>
);

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: theme.colors.page },
  body: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 460,
    padding: theme.space.lg,
    gap: theme.space.md,
  },
  head: { alignItems: 'center', marginBottom: theme.space.sm },
});

export default Doorway;
