// Holds a screen. A browser keeps covered screens in the page, where the Tab key would reach them.
import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';

const ScreenFrame = ({ children }) => {
  const covered = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.fill, covered && styles.covered]}>{children}</View>;
};

const styles = StyleSheet.create({
  fill: { flex: 1, minHeight: 0 },
  covered: Platform.select({ web: { visibility: 'hidden' } }),
});

export const framed = ({ children }) => <ScreenFrame>{children}</ScreenFrame>;
