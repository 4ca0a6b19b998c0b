// The line at the present, across a parent that stands for `span`.
import { StyleSheet, View } from 'react-native';
import theme from '../../utils/theme';
import { placeWithin } from './geometry';

const NowLine = ({ now, span }) =>
  span.start <= now && now < span.end ? (
    <View testID="now" style={[placeWithin(span, { start: now, end: now }), styles.line]} />
  ) : null;

const styles = StyleSheet.create({
  line: {
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: theme.tones.danger.solid,
    pointerEvents: 'none',
  },
});

export default NowLine;
