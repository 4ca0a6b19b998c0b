// A provider's standing against each requirement. The cells of all rows line up as columns.
import { StyleSheet } from 'react-native';
import { STANDINGS } from '../../utils/credentialLook';
import { roomFor } from '../../utils/textSize';
import theme from '../../utils/theme';
import { cardSurface } from '../common/Card';
import Pill from '../common/Pill';
import Row from '../common/Row';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const ComplianceRow = ({ row, columns, onProvider, onCredential }) => (
  <Row wrap align="flex-start" role="group" aria-label={row.name} style={styles.row}>
    <Touchable onPress={onProvider} style={[styles.cell, styles.name]}>
      <Text variant="strong" tone="info">
        {row.name}
      </Text>
      <Text variant="small" tone={row.cleared ? 'success' : 'danger'}>
        {row.cleared ? 'Cleared' : 'Not cleared'}
      </Text>
    </Touchable>
    {row.cells.map(({ standing, words, credentialId }, index) => (
      <Touchable
        key={index}
        onPress={credentialId ? () => onCredential(credentialId) : onProvider}
        style={styles.cell}
      >
        <Row wrap gap="xs">
          <Text variant="label">{columns[index].label}</Text>
          <Pill {...STANDINGS[standing]} />
        </Row>
        <Text variant="small" muted>
          {words}
        </Text>
      </Touchable>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  row: { ...cardSurface, paddingVertical: theme.space.sm },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: roomFor(220),
    minHeight: theme.size.target,
    gap: theme.space.xs,
    justifyContent: 'center',
  },
  name: { flexGrow: 0, flexBasis: roomFor(180) },
});

export default ComplianceRow;
