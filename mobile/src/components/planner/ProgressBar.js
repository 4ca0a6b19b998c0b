// How far along something is; `share` runs from 0 to 1.
import { StyleSheet, View } from 'react-native';
import theme from '../../utils/theme';

const ProgressBar = ({ label, share }) => {
  const percent = Math.round(100 * share);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    height: theme.space.sm,
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.divider,
    overflow: 'hidden',
  },
  fill: { height: '100%', backgroundColor: theme.tones.info.solid },
});

export default ProgressBar;
