// What the timeline's shades and marks mean. Each block says its own status to a screen reader.
import { StyleSheet, View } from 'react-native';
import { labelOf } from '../../utils/options';
import Row from '../common/Row';
import Text from '../common/Text';
import { LEGEND_STATUSES, lookOf } from './jobLook';
import { SHADES, shadeStyle } from './Shading';

const Entry = ({ label, box, mark, color }) => (
  <Row gap="xs">
    <View style={[styles.swatch, mark && styles.outlined, box]}>
      <Text variant="caption" style={{ color }}>
        {mark}
      </Text>
    </View>
    <Text variant="caption" muted>
      {label}
    </Text>
  </Row>
);

const Legend = () => (
  <Row wrap gap="md" aria-hidden>
    {Object.entries(SHADES).map(([kind, { label }]) => (
      <Entry key={kind} label={label} box={shadeStyle(kind)} />
    ))}
    {LEGEND_STATUSES.map((status) => (
      <Entry key={status} label={labelOf(status)} {...lookOf({ status })} />
    ))}
    <Entry label="Needs attention" {...lookOf({ status: 'accepted', duringTimeOff: true })} />
  </Row>
);

const styles = StyleSheet.create({
  swatch: { minWidth: 20, minHeight: 18, alignItems: 'center', borderRadius: 3 },
  outlined: { borderWidth: 1 },
});

export default Legend;
