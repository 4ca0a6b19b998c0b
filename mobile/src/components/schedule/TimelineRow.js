// A row of the timeline: `label` at the left, then a calendar along `axis`.
// `slot` outlines a range of the day, where a job would go.
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { inMilliseconds } from '#domain/schedule/days.js';
import theme from '../../utils/theme';
import DayTrack from './DayTrack';
import { LABEL_WIDTH } from './geometry';
import WeekTrack from './WeekTrack';

const TimelineRow = ({
  row,
  label,
  axis: { days, hours, now, timeZone, width },
  renderJob,
  slot,
  style,
  ...props
}) => {
  const calendar = useMemo(() => inMilliseconds(row), [row]);
  return (
    <View role="group" aria-label={row.name} style={[styles.row, { width }, style]} {...props}>
      <View style={styles.label}>{label}</View>
      {hours ? (
        <DayTrack {...{ calendar, now, slot, renderJob }} span={hours} />
      ) : (
        <WeekTrack {...{ calendar, days, now, timeZone, renderJob }} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: theme.colors.divider },
  label: { width: LABEL_WIDTH },
});

export default TimelineRow;
