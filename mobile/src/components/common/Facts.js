// Label and value rows, from `[label, value]` pairs. Pairs with no value are left out.
import { StyleSheet, View } from 'react-native';
import { roomFor } from '../../utils/textSize';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

const Facts = ({ rows }) => (
  <Stack gap="sm">
    {rows
      .filter(([, value]) => value || value === 0)
      .map(([label, value]) => (
        <Row key={label} wrap align="flex-start" style={styles.row}>
          <Text variant="label" muted style={styles.label}>
            {label}
          </Text>
          <View style={styles.value}>
            {typeof value === 'object' ? value : <Text selectable>{value}</Text>}
          </View>
        </Row>
      ))}
  </Stack>
);

const styles = StyleSheet.create({
  // With large text the value moves under its label.
  row: { rowGap: 0 },
  label: { flexGrow: 1, flexBasis: roomFor(88), maxWidth: roomFor(160), paddingTop: 2 },
  value: { flexGrow: 4, flexShrink: 1, flexBasis: roomFor(150) },
});

export default Facts;
