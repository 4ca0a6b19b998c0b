// Parts one under another, with a gap from the theme. `grow` takes the room left in its parent.
import { View } from 'react-native';
import theme from '../../utils/theme';

const Stack = ({ gap = 'md', grow, style, ...props }) => (
  <View
    style={[{ gap: theme.space[gap], maxWidth: '100%' }, grow && { flex: 1, minWidth: 0 }, style]}
    {...props}
  />
);

export default Stack;
