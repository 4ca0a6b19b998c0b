// A screen's main action, kept in view below what scrolls.
import { StyleSheet, View } from 'react-native';
import theme from '../../utils/theme';

/** The centred column that a screen's content keeps to. */
export const columnOf = (width) => ({
  width: '100%',
  maxWidth: theme.width[width],
  alignSelf: 'center',
  paddingHorizontal: theme.space.md,
});

const Footer = ({ width, children }) => (
  <View style={styles.footer}>
    <View style={[columnOf(width), styles.body]}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  footer: {
    backgroundColor: theme.colors.surface,
    borderTopWidth: 1,
    borderTopColor: theme.colors.divider,
  },
  body: { gap: theme.space.sm, paddingVertical: theme.space.sm },
});

export default Footer;
