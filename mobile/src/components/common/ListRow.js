// A row of a list: emoji, title, muted lines, something at the right and a chevron.
// It is a card of its own unless `flat`, for use inside a card. Children go under the lines.
import { StyleSheet, View } from 'react-native';
import { roomFor } from '../../utils/textSize';
import theme from '../../utils/theme';
import { cardSurface } from './Card';
import Emoji from './Emoji';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

const ListRow = ({ emoji, title, lines = [], aside, flat, selected, children, ...props }) => {
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame
      aria-current={selected || undefined}
      style={[styles.row, flat ? styles.flat : styles.card, selected && styles.selected]}
      {...props}
    >
      {emoji && <Emoji size={24}>{emoji}</Emoji>}
      <Stack gap="xs" grow>
        <Row spread wrap align="flex-start" gap="xs">
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
          {aside}
        </Row>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} variant="small" muted>
            {line}
          </Text>
        ))}
        {children}
      </Stack>
      {props.onPress && (
        <Emoji size={24} color={theme.colors.muted}>
          ›
        </Emoji>
      )}
    </Frame>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: theme.size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm + theme.space.xs,
  },
  card: { ...cardSurface, borderWidth: 2, borderColor: 'transparent' },
  flat: { paddingVertical: theme.space.xs },
  selected: { borderColor: theme.tones.info.solid },
  title: { flexGrow: 1, flexBasis: roomFor(130) },
});

export default ListRow;
