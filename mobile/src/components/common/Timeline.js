// Events down a line, from `{id, title, line}`.
import { StyleSheet, View } from 'react-native';
import theme from '../../utils/theme';
import Text from './Text';

const Timeline = ({ events }) => (
  <View role="list">
    {events.map(({ id, title, line }) => (
      <View key={id} role="listitem" style={styles.event}>
        <View style={styles.dot} />
        <Text variant="label">{title}</Text>
        <Text variant="small" muted>
          {line}
        </Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  event: {
    marginLeft: theme.space.xs,
    paddingLeft: theme.space.md,
    paddingBottom: theme.space.sm + theme.space.xs,
    borderLeftWidth: 2,
    borderLeftColor: theme.colors.divider,
  },
  dot: {
    position: 'absolute',
    left: -6,
    top: theme.space.xs,
    width: 10,
    height: 10,
    borderRadius: theme.radius.round,
    backgroundColor: theme.tones.info.solid,
  },
});

export default Timeline;
