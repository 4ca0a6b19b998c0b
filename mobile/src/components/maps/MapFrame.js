// The rounded box that a map or a sketch fills.
import { StyleSheet, View } from 'react-native';
import theme from '../../utils/theme';

const MapFrame = ({ height, ...props }) => <View style={[styles.frame, { height }]} {...props} />;

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: theme.radius.row,
    backgroundColor: theme.tones.info.tint,
  },
});

export default MapFrame;
