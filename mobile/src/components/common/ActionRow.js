// A row inside a card: a title and muted lines, with its buttons (the children) beside them.
import { StyleSheet } from 'react-native';
import { roomFor } from '../../utils/textSize';
import theme from '../../utils/theme';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

const ActionRow = ({ title, lines = [], tag, divided = true, children, ...props }) => (
  <Row wrap gap="xs" style={divided && styles.divided} {...props}>
    <Stack gap="xs" style={styles.words}>
      <Row wrap>
        <Text variant="strong">{title}</Text>
        {tag}
      </Row>
      {lines.filter(Boolean).map((line, index) => (
        <Text key={index} variant="small" muted>
          {line}
        </Text>
      ))}
    </Stack>
    <Row gap="xs">{children}</Row>
  </Row>
);

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1, borderTopColor: theme.colors.divider, paddingTop: theme.space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: roomFor(170) },
});

export default ActionRow;
