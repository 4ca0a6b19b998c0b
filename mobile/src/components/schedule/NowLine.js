// The line at the present, across a parent that stands for `span`.
import { StyleSheet, View } from 'react-native';
import theme from '../../utils/theme';
import { placeWithin } from './geometry';

const NowLine = ({ now, span, faint }) =>
  span.start <= now && now < span.end ? (
    <View
      testID="now"
      style={[placeWithin(span, { start: now, end: now }), styles.line, faint && styles.faint]}
    />
  ) : null;

const styles = StyleSheet.create({
  faint: { opacity: 0.25 },
  line: {
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: theme.tones.danger.solid,
    pointerEvents: 'none',
  },
});

export default NowLine;
