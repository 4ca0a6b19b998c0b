// Label and value rows, from `[label, value]` pairs. Pairs with no value are left out.
import { StyleSheet, View } from 'react-native';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

const Facts = ({ rows }) => (
  <Stack gap="sm">
    {rows
      .filter(([, value]) => value || value === 0)
      .map(([label, value]) => (
        <Row key={label} align="flex-start">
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
  label: { width: '32%', maxWidth: 160, flexShrink: 0, paddingTop: 2 },
  value: { flex: 1, minWidth: 0 },
});

export default Facts;
