// A job on the timeline.
import { StyleSheet } from 'react-native';
import { localTime } from '#domain/time/calendar.js';
import theme from '../../utils/theme';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { BLOCK_HEIGHT } from './geometry';
import { lookOf, spokenJob } from './jobLook';

const JobBlock = ({ job, timeZone, selected, onPress, ...props }) => {
  const { mark, color, box } = lookOf(job);
  const words = {
    variant: 'caption',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.3,
    selectable: false,
  };
  return (
    <Touchable
      aria-label={spokenJob(job, timeZone)}
      aria-pressed={selected}
      onPress={() => onPress(job)}
      style={[styles.block, box, selected && styles.selected]}
      {...props}
    >
      <Text {...words} style={{ color }}>
        {mark} {localTime(job.start, timeZone)}–{localTime(job.end, timeZone)}
      </Text>
      <Text {...words} style={[styles.title, { color }]}>
        {job.urgent && 'Urgent: '}
        {job.title}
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
