// A picture fitted to a frame, then enlarged by `zoom` and turned by quarter `turns`.
import { useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import theme from '../../utils/theme';

const ZoomFrame = ({ source, label, height, zoom, turns }) => {
  const [width, setWidth] = useState(0);
  const canvas = { width: width * zoom, height: height * zoom };
  const picture = turns % 2 ? { width: canvas.height, height: canvas.width } : canvas;
  const image = (
    <View style={[styles.canvas, canvas]}>
      <Image
        source={source}
        accessibilityLabel={label}
        resizeMode="contain"
        style={[picture, { transform: [{ rotate: `${turns * 90}deg` }] }]}
      />
    </View>
  );
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.frame, { height }]}
    >
      {zoom === 1 ? (
        image
      ) : process.env.EXPO_OS === 'web' ? (
        <View tabIndex={0} style={styles.bothWays}>
          {image}
        </View>
      ) : (
        <ScrollView nestedScrollEnabled>
          <ScrollView horizontal>{image}</ScrollView>
        </ScrollView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: theme.radius.row,
    backgroundColor: theme.colors.divider,
  },
  bothWays: { flex: 1, overflow: 'scroll' },
  canvas: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

export default ZoomFrame;
