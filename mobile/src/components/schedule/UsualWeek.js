// The weekly blocks, as a list and a picture in one: a bar for each weekday, and its blocks to press.
import { StyleSheet, View } from 'react-native';
import { describeBlock } from '#domain/availability/blocks.js';
import { usualWeek } from '#domain/availability/expand.js';
import { WEEKDAY_NAMES } from '#domain/time/format.js';
import theme from '../../utils/theme';
import Button from '../common/Button';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import DayStrip from './DayStrip';

const SCALE = ['00:00', '06:00', '12:00', '18:00'];

const UsualWeek = ({ blocks, onAdd, onEdit, onCopy }) => {
  const { days, ...week } = usualWeek(blocks);
  const calendar = { ...week, elsewhere: [], jobs: [] };
  return (
    <Stack>
      <View aria-hidden style={styles.scale}>
        {SCALE.map((time) => (
          <Text key={time} variant="caption" muted style={styles.tick}>
            {time}
          </Text>
        ))}
      </View>
      {WEEKDAY_NAMES.map((name, weekday) => {
        const own = blocks.filter((block) => block.weekday === weekday);
        return (
          <Stack key={name} gap="xs" role="group" aria-label={name}>
            <Row gap="xs" align="flex-start">
              <Text variant="strong" style={styles.name}>
                {name.slice(0, 3)}
              </Text>
              <Row wrap gap="xs" style={styles.blocks}>
                {own.map((block) => (
                  <Button
                    key={block.id}
                    small
                    variant="outline"
                    tone={block.kind === 'available' ? 'success' : 'neutral'}
                    label={describeBlock(block)}
                    aria-label={`${describeBlock(block)}, ${name}. Change`}
                    onPress={() => onEdit(block)}
                  />
                ))}
              </Row>
              {own.length > 0 && (
                <Button
                  variant="plain"
                  small
                  style={styles.action}
                  label="Copy"
                  aria-label={`Copy ${name}`}
                  onPress={() => onCopy(weekday)}
                />
              )}
              <Button
                variant="plain"
                small
                style={styles.action}
                label="Add"
                aria-label={`Add hours on ${name}`}
                onPress={() => onAdd(weekday)}
              />
            </Row>
            <DayStrip calendar={calendar} day={days[weekday]} height={12} />
          </Stack>
        );
      })}
    </Stack>
  );
};

const styles = StyleSheet.create({
  scale: { flexDirection: 'row' },
  tick: {
    flex: 1,
    paddingLeft: theme.space.xs,
    borderLeftWidth: 1,
    borderColor: theme.colors.divider,
  },
  name: { minWidth: theme.size.target, paddingTop: theme.space.sm + 2, flexShrink: 0 },
  action: { paddingHorizontal: 0, minWidth: theme.size.target },
  blocks: { flex: 1 },
});

export default UsualWeek;
