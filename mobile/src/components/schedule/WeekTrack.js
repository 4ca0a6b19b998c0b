// One row's week. An hour would be a few pixels wide, so each day's jobs are stacked under its bar.
import { StyleSheet, View } from 'react-native';
import { calendarWithin, describeDay, describeRanges } from '#domain/schedule/days.js';
import theme from '../../utils/theme';
import Text from '../common/Text';
import DayStrip from './DayStrip';
import { BLOCK_GAP, GRID_TEXT_GROWTH } from './geometry';
import NowLine from './NowLine';
import { SHADES } from './Shading';

const shadeOf = ({ available, unavailable }) => {
  if (available.length) return 'available';
  return unavailable.length ? 'unavailable' : null;
};

const DayCell = ({ calendar, day, now, timeZone, renderJob }) => {
  const shade = shadeOf(calendar);
  return (
    <View style={[styles.cell, shade && { backgroundColor: SHADES[shade].tint }]}>
      <NowLine faint now={now} span={day} />
      {(shade || calendar.elsewhere.length > 0) && (
        <>
          <DayStrip {...{ calendar, day, now }} height={6} />
          <Text variant="caption" growsTo={GRID_TEXT_GROWTH} numberOfLines={1} style={styles.hours}>
            {shade === 'available'
              ? describeRanges(calendar.available, day, timeZone)
              : describeDay(calendar, day, timeZone)[0]}
          </Text>
        </>
      )}
      {calendar.jobs.map(({ job }) => (
        <View key={job.id} style={styles.job}>
          {renderJob(job)}
        </View>
      ))}
    </View>
  );
};

const WeekTrack = ({ calendar, days, ...props }) =>
  days.map((day, index) => (
    <DayCell key={index} calendar={calendarWithin(calendar, day)} day={day} {...props} />
  ));

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minWidth: 0,
    paddingBottom: BLOCK_GAP,
    borderLeftWidth: 1,
    borderColor: theme.colors.divider,
  },
  hours: { padding: BLOCK_GAP, paddingBottom: 0, fontWeight: '400', color: theme.colors.secondary },
  job: { paddingHorizontal: BLOCK_GAP, paddingTop: BLOCK_GAP },
});

export default WeekTrack;
