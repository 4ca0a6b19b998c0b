// The hours, or the days, above the timeline. A day can be pressed where there is `onOpenDay`.
import { StyleSheet, View } from 'react-native';
import { localTime } from '#domain/time/calendar.js';
import { formatDay, formatZone } from '#domain/time/format.js';
import theme from '../../utils/theme';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { hoursOf } from './DayTrack';
import { GRID_TEXT_GROWTH, labelWidthIn, placeWithin } from './geometry';
import NowLine from './NowLine';

const HOUR_LABEL_WIDTH = 44;

const TimelineAxis = ({ axis: { days, hours, now, timeZone, width }, onOpenDay }) => {
  const ticks = hours ? hoursOf(hours) : [];
  const step = Math.ceil((ticks.length * HOUR_LABEL_WIDTH) / (width - labelWidthIn(width)));
  return (
    <View style={[styles.axis, { width }]}>
      <Text variant="caption" muted style={[styles.zone, { width: labelWidthIn(width) }]}>
        Times in {formatZone(days[0].end - 1, timeZone)}
      </Text>
      {hours ? (
        <View aria-hidden style={styles.cell}>
          {ticks
            .filter((_, index) => index % step === 0)
            .map(({ start, end }) => (
              <Text
                key={start}
                variant="caption"
                growsTo={GRID_TEXT_GROWTH}
                muted
                style={placeWithin(hours, { start, end: start + step * (end - start) })}
              >
                {localTime(start, timeZone)}
              </Text>
            ))}
          <View style={styles.foot}>
            <NowLine now={now} span={hours} />
          </View>
        </View>
      ) : (
        days.map((day) => {
          const isToday = day.start <= now && now < day.end;
          return (
            <Touchable
              key={day.date}
              disabled={!onOpenDay}
              onPress={() => onOpenDay(day.date)}
              style={styles.cell}
            >
              <Text
                variant="label"
                growsTo={GRID_TEXT_GROWTH}
                center
                tone={isToday ? 'danger' : undefined}
              >
                {isToday ? `Today, ${formatDay(day.date).slice(4)}` : formatDay(day.date)}
              </Text>
            </Touchable>
          );
        })
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  axis: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: theme.colors.divider,
  },
  zone: { paddingHorizontal: theme.space.md },
  cell: { flex: 1, minHeight: theme.size.target, justifyContent: 'center' },
  foot: { position: 'absolute', left: 0, right: 0, bottom: 0, height: theme.space.sm },
});

export default TimelineAxis;
