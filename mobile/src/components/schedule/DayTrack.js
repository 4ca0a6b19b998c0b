// One row's day: jobs placed by their times, over its availability.
import { StyleSheet, View } from 'react-native';
import { HOUR_MS } from '#domain/time/instants.js';
import { overlaps, packIntoLanes } from '#domain/time/ranges.js';
import theme from '../../utils/theme';
import { BLOCK_GAP, BLOCK_HEIGHT, placeWithin } from './geometry';
import NowLine from './NowLine';
import Shading from './Shading';

// A shorter job is drawn this long, so that it can still be read and pressed.
const SHORTEST_SHARE = 1 / 24;
const LANE_HEIGHT = BLOCK_HEIGHT + BLOCK_GAP;

export const hoursOf = ({ start, end }) =>
  Array.from({ length: Math.ceil((end - start) / HOUR_MS) }, (_, hour) => ({
    start: start + hour * HOUR_MS,
    end: start + (hour + 1) * HOUR_MS,
  }));

const DayTrack = ({ calendar, span, now, slot, renderJob }) => {
  const shortest = (span.end - span.start) * SHORTEST_SHARE;
  const blocks = packIntoLanes(
    calendar.jobs
      .filter((range) => overlaps(range, span))
      .map(({ job, start, end }) => {
        const left = Math.min(Math.max(start, span.start), span.end - shortest);
        return { job, start: left, end: Math.max(end, left + shortest) };
      }),
  );
  const lanes = Math.max(0, ...blocks.map(({ lane }) => lane)) + 1;

  return (
    <View style={[styles.track, { minHeight: lanes * LANE_HEIGHT + 3 * BLOCK_GAP }]}>
      <Shading calendar={calendar} span={span} />
      {hoursOf(span).map((hour, index) => (
        <View key={index} style={[styles.hour, placeWithin(span, hour)]} />
      ))}
      {slot && <View style={[styles.slot, placeWithin(span, slot)]} />}
      <NowLine now={now} span={span} />
      {blocks.map((block) => (
        <View
          key={block.job.id}
          style={[placeWithin(span, block), { top: 2 * BLOCK_GAP + block.lane * LANE_HEIGHT }]}
        >
          {renderJob(block.job)}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flex: 1 },
  slot: {
    top: 2 * BLOCK_GAP,
    height: BLOCK_HEIGHT,
    borderWidth: 2,
    borderStyle: 'dotted',
    borderRadius: theme.radius.row,
    borderColor: theme.tones.neutral.solid,
  },
  hour: { top: 0, bottom: 0, borderLeftWidth: 1, borderColor: theme.colors.divider },
});

export default DayTrack;
