// A row of the timeline: `label` at the left, then a calendar along `axis`.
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
  style,
  ...props
}) => {
  const calendar = useMemo(() => inMilliseconds(row), [row]);
  return (
    <View role="group" aria-label={row.name} style={[styles.row, { width }, style]} {...props}>
      <View style={styles.label}>{label}</View>
      {hours ? (
        <DayTrack {...{ calendar, now, renderJob }} span={hours} />
      ) : (
        <WeekTrack {...{ calendar, days, now, timeZone, renderJob }} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: theme.colors.divider },
  label: { width: LABEL_WIDTH, justifyContent: 'center' },
});

export default TimelineRow;
