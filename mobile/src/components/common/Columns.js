// Equal columns that wrap when each would be narrower than `min`. A child that draws nothing leaves a hole.
import { Children } from 'react';
import { View } from 'react-native';
import { roomFor } from '../../utils/textSize';
import Row from './Row';

const Columns = ({ min = 220, gap = 'md', children }) => (
  <Row wrap gap={gap} align="flex-start">
    {Children.toArray(children).map((child) => (
      <View key={child.key} style={{ flexGrow: 1, flexShrink: 1, flexBasis: roomFor(min) }}>
        {child}
      </View>
    ))}
  </Row>
);

export default Columns;
