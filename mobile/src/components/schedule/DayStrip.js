// A whole day as a thin bar: availability, jobs and the present.
import { StyleSheet, View } from 'react-native';
import theme from '../../utils/theme';
import { placeWithin } from './geometry';
import { lookOf } from './jobLook';
import NowLine from './NowLine';
import Shading from './Shading';

const DayStrip = ({ calendar, day, now, height = 16 }) => (
  <View aria-hidden style={[styles.strip, { height }]}>
    <Shading strong calendar={calendar} span={day} />
    {calendar.jobs.map((range, index) => (
      <View key={index} style={[styles.job, lookOf(range.job).box, placeWithin(day, range)]} />
    ))}
    <NowLine now={now} span={day} />
  </View>
);

const styles = StyleSheet.create({
  strip: { backgroundColor: theme.colors.page, borderRadius: 2, overflow: 'hidden' },
  job: { top: 0, bottom: 0, borderWidth: 1 },
});

export default DayStrip;
