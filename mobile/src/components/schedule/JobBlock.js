// A job on the timeline. Where its place shows its time (`placed`), `detail` takes that room.
import { StyleSheet } from 'react-native';
import { localTime } from '#domain/time/calendar.js';
import theme from '../../utils/theme';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { BLOCK_HEIGHT, GRID_TEXT_GROWTH } from './geometry';
import { lookOf, spokenJob } from './jobLook';

const JobBlock = ({
  job,
  timeZone,
  selected,
  placed,
  detail = job.languagePair,
  onPress,
  ...props
}) => {
  const { mark, color, box } = lookOf(job);
  const spoken = spokenJob(job, timeZone);
  const title = `${job.urgent ? 'Urgent: ' : ''}${job.title}`;
  const [first, second] = placed
    ? [title, detail || job.clientName]
    : [`${localTime(job.start, timeZone)}–${localTime(job.end, timeZone)}`, title];
  const words = {
    variant: 'caption',
    numberOfLines: 1,
    growsTo: GRID_TEXT_GROWTH,
    selectable: false,
  };
  return (
    <Touchable
      // A browser shows on hover what a narrow block cuts off.
      ref={(node) => void node?.setAttribute?.('title', spoken)}
      aria-label={spoken}
      aria-pressed={selected}
      onPress={() => onPress(job)}
      style={[styles.block, box, selected && styles.selected]}
      {...props}
    >
      <Text {...words} style={{ color }}>
        {mark} {first}
      </Text>
      <Text {...words} style={[styles.title, { color }]}>
        {second}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  block: {
    height: BLOCK_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: theme.space.xs,
    borderWidth: 1,
    borderRadius: theme.radius.row,
    overflow: 'hidden',
  },
  selected: { borderWidth: 3, borderStyle: 'solid', borderColor: theme.colors.text },
  title: { fontWeight: '400' },
});

export default JobBlock;
