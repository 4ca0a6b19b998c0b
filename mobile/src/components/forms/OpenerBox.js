// Looks like an input, shows a value and opens a picker.
import { StyleSheet } from 'react-native';
import theme from '../../utils/theme';
import Emoji from '../common/Emoji';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import { boxStyle } from './Labelled';

const OpenerBox = ({ label, shown, placeholder = 'Choose', error, emoji = '▾', ...props }) => (
  <Touchable
    aria-label={`${label}: ${shown || placeholder}`}
    style={[boxStyle({ error }), styles.box]}
    {...props}
  >
    <Text muted={!shown}>{shown || placeholder}</Text>
    <Emoji size={16}>{emoji}</Emoji>
  </Touchable>
);

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.space.sm,
    paddingVertical: theme.space.xs,
  },
});

export default OpenerBox;
