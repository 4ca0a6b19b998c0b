// A row of the timeline: `label` at the left, then a calendar along `axis`.
// `slot` outlines a range of the day, where a job would go; `ring`, a tone, outlines the row.
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { inMilliseconds } from '#domain/schedule/days.js';
import theme from '../../utils/theme';
import DayTrack from './DayTrack';
import { labelWidthIn } from './geometry';
import WeekTrack from './WeekTrack';

const TimelineRow = ({
  row,
  label,
  axis: { days, hours, now, timeZone, width },
  renderJob,
  slot,
  ring,
  style,
  ...props
}) => {
  const calendar = useMemo(() => inMilliseconds(row), [row]);
  return (
    <View role="group" aria-label={row.name} style={[styles.row, { width }, style]} {...props}>
      <View style={{ width: labelWidthIn(width) }}>{label}</View>
      {hours ? (
        <DayTrack {...{ calendar, now, slot, renderJob }} span={hours} />
      ) : (
        <WeekTrack {...{ calendar, days, now, timeZone, renderJob }} />
      )}
      {ring && <View style={[styles.ring, { borderColor: theme.tones[ring].solid }]} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: theme.colors.divider },
  ring: { position: 'absolute', inset: 0, borderWidth: 3, pointerEvents: 'none' },
});

export default TimelineRow;
