// A small picture of a document, or an emoji in its place.
import { Image, StyleSheet, View } from 'react-native';
import theme from '../../utils/theme';
import Emoji from '../common/Emoji';

const SIDE = 64;

const ThumbnailFrame = ({ source, emoji = '📄' }) => (
  <View aria-hidden style={styles.frame}>
    <Emoji size={28}>{emoji}</Emoji>
    {source && <Image source={source} alt="" style={StyleSheet.absoluteFill} />}
  </View>
);

const styles = StyleSheet.create({
  frame: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: theme.colors.divider,
    borderRadius: theme.radius.row,
    backgroundColor: theme.colors.page,
  },
});

export default ThumbnailFrame;
