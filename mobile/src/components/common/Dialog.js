// The centred dialog. Render it only while it is open. `footer` stays in view, and
// `scrolls={false}` is for content that scrolls by itself.
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import theme from '../../utils/theme';
import AboveKeyboard from './AboveKeyboard';
import Emoji from './Emoji';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

const Dialog = ({
  title,
  onClose,
  footer,
  scrolls = true,
  width = theme.width.dialog,
  children,
}) => {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <AboveKeyboard style={styles.scrim}>
        <View style={[styles.stage, { marginTop: top, marginBottom: bottom }]}>
          <View style={[styles.dialog, { maxWidth: width }]}>
            <Row spread style={styles.head}>
              <Text variant="heading" heading={2}>
                {title}
              </Text>
              <Touchable aria-label="Close" onPress={onClose} style={styles.close}>
                <Emoji color={theme.colors.muted}>✕</Emoji>
              </Touchable>
            </Row>
            {scrolls ? (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.body}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.body, styles.shrink]}>{children}</View>
            )}
            {footer && <View style={[styles.body, styles.footer]}>{footer}</View>}
          </View>
        </View>
      </AboveKeyboard>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { backgroundColor: theme.colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: theme.space.md },
  dialog: {
    width: '100%',
    maxHeight: '100%',
    backgroundColor: theme.colors.surface,
    borderRadius: theme.radius.dialog,
  },
  head: { padding: theme.space.sm, paddingLeft: theme.space.md },
  close: {
    width: theme.size.target,
    height: theme.size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: { gap: theme.space.md, paddingHorizontal: theme.space.md, paddingBottom: theme.space.md },
  footer: { paddingTop: theme.space.sm },
  shrink: { flexShrink: 1 },
});

export default Dialog;
