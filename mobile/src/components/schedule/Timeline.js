// Calendars side by side over a day or a week. It fills its parent, and draws only the rows in view.
//   rows      [{id, name, jobs, available?, unavailable?, elsewhere?}], as GET /schedule gives them
//   lane      a row that stays on top, such as the unfilled jobs; `between` goes under it
//   renderRow (row, axis), and renderLane likewise: a TimelineRow each
import { useMemo, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { hoursAround } from '#domain/schedule/days.js';
import { thisMinute } from '#domain/schedule/standing.js';
import { localDays } from '#domain/time/calendar.js';
import { rangeOf } from '#domain/time/instants.js';
import theme from '../../utils/theme';
import TimelineAxis from './TimelineAxis';

// Rows have a fixed width, so that they line up whether or not their list has a scroll bar.
const SCROLL_BAR = 16;

const idOf = ({ id }) => id;

const Timeline = ({
  from,
  dayCount = 1,
  timeZone,
  now,
  rows,
  renderRow,
  lane,
  renderLane = renderRow,
  between,
  onOpenDay,
  listRef,
  frameRef,
  ...listProps
}) => {
  const [width, setWidth] = useState(0);
  const minute = thisMinute(now).start;
  const days = useMemo(() => localDays(from, dayCount, timeZone), [from, dayCount, timeZone]);
  const { start, end } = useMemo(() => {
    if (dayCount > 1) return {};
    const jobs = [...rows, ...(lane ? [lane] : [])].flatMap((row) => row.jobs);
    return hoursAround(days[0], [thisMinute(minute), ...jobs.map(rangeOf)], timeZone);
  }, [days, dayCount, rows, lane, minute, timeZone]);
  const axis = useMemo(
    () => ({ days, hours: start && { start, end }, now: minute, timeZone, width }),
    [days, start, end, minute, timeZone, width],
  );

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width && setWidth(layout.width - SCROLL_BAR)
      }
    >
      {width > 0 && (
        <>
          <TimelineAxis {...{ axis, onOpenDay }} />
          {lane && <ScrollView style={styles.lane}>{renderLane(lane, axis)}</ScrollView>}
          {between}
          <View ref={frameRef} style={styles.rows}>
            {/* FlashList reuses rows out of order, and the Tab key would follow that order. */}
            <FlatList
              ref={listRef}
              data={rows}
              keyExtractor={idOf}
              renderItem={({ item }) => renderRow(item, axis)}
              onEndReachedThreshold={2}
              initialNumToRender={dayCount > 1 ? 6 : 10}
              maxToRenderPerBatch={dayCount > 1 ? 2 : 4}
              updateCellsBatchingPeriod={10}
              windowSize={4}
              {...listProps}
            />
          </View>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: 0,
    backgroundColor: theme.colors.surface,
    borderRadius: theme.radius.card,
    overflow: 'hidden',
    ...theme.shadow,
  },
  lane: { flexGrow: 0, maxHeight: '28%' },
  rows: { flex: 1, minHeight: 0 },
});

export default Timeline;
