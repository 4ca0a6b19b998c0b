// Parts side by side. `wrap` lets them run on to more lines; `spread` pushes them apart.
import { View } from 'react-native';
import theme from '../../utils/theme';

const Row = ({ gap = 'sm', align = 'center', wrap, spread, style, ...props }) => (
  <View
    style={[
      { flexDirection: 'row', alignItems: align, gap: theme.space[gap] },
      wrap && { flexWrap: 'wrap' },
      spread && { justifyContent: 'space-between' },
      style,
    ]}
    {...props}
  />
);

export default Row;
