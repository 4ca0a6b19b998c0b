// The route's line with north at the top, for when there is no street map. It needs no network.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { offsetFrom } from '#domain/geo/distance.js';
import theme from '../../utils/theme';
import Text from '../common/Text';
import MapFrame from './MapFrame';

const MARGIN = 40;
const LINE = 4;
const DOT = 18;
const SHORTEST_STROKE = 3;
const DASHES = 23;
const SMALLEST_SPAN_METERS = 200;

const spanOf = (values) => {
  const [low, high] = [Math.min, Math.max].map((end) => values.reduce((a, b) => end(a, b)));
  return { middle: (low + high) / 2, size: Math.max(high - low, SMALLEST_SPAN_METERS) };
};

/** A function from a place to its point in a box that holds all of `places`. */
const fitting = (places, width, height) => {
  const offsets = places.map((place) => offsetFrom(places[0], place));
  const [across, up] = ['x', 'y'].map((axis) => spanOf(offsets.map((offset) => offset[axis])));
  const scale = Math.min((width - 2 * MARGIN) / across.size, (height - 2 * MARGIN) / up.size);
  return (place) => {
    const { x, y } = offsetFrom(places[0], place);
    return { x: width / 2 + (x - across.middle) * scale, y: height / 2 - (y - up.middle) * scale };
  };
};

const gap = (a, b) => Math.hypot(b.x - a.x, b.y - a.y);

const solidStrokes = ([first, ...rest]) => {
  const strokes = [];
  let from = first;
  for (const to of rest) {
    if (gap(from, to) < SHORTEST_STROKE) continue;
    strokes.push([from, to]);
    from = to;
  }
  return strokes;
};

const dashedStrokes = ([a, b]) => {
  const at = (share) => ({ x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share });
  const count = Math.min(DASHES, Math.ceil(gap(a, b) / 16));
  return Array.from({ length: count }, (_, dash) => [at(dash / count), at((dash + 0.3) / count)]);
};

const Stroke = ({ from, to }) => {
  const width = gap(from, to) + LINE;
  const place = {
    width,
    left: (from.x + to.x - width) / 2,
    top: (from.y + to.y - LINE) / 2,
    transform: [{ rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` }],
  };
  return <View style={[styles.stroke, place]} />;
};

const Mark = ({ at, tone, label, above }) => (
  <View style={[styles.mark, { left: at.x - MARGIN, top: at.y - DOT / 2 }]}>
    <View style={[styles.dot, { backgroundColor: theme.tones[tone].solid }]} />
    <Text variant="caption" allowFontScaling={false} style={above ? styles.above : styles.below}>
      {label}
    </Text>
  </View>
);

const Drawing = ({ site, route, position, width, height }) => {
  const pointOf = fitting([site, position, ...route.polyline], width, height);
  const strokes = (route.approximate ? dashedStrokes : solidStrokes)(route.polyline.map(pointOf));
  const siteIsNorth = site.lat >= position.lat;
  return (
    <>
      {strokes.map(([from, to], index) => (
        <Stroke key={index} from={from} to={to} />
      ))}
      <Mark at={pointOf(site)} tone="danger" label="Job" above={siteIsNorth} />
      <Mark at={pointOf(position)} tone="info" label={position.label} above={!siteIsNorth} />
    </>
  );
};

const RouteSketch = ({ height, ...scene }) => {
  const [width, setWidth] = useState(0);
  return (
    <MapFrame
      accessible
      role="img"
      aria-label="Sketch of the way to the job"
      height={height}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Text variant="caption" muted style={styles.north}>
        ↑ N
      </Text>
      {width > 0 && <Drawing {...scene} width={width} height={height} />}
    </MapFrame>
  );
};

const styles = StyleSheet.create({
  north: { margin: theme.space.sm },
  stroke: {
    position: 'absolute',
    height: LINE,
    borderRadius: LINE,
    backgroundColor: theme.tones.info.solid,
  },
  mark: { position: 'absolute', width: 2 * MARGIN, alignItems: 'center' },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: DOT,
    borderWidth: 3,
    borderColor: theme.colors.surface,
  },
  above: { position: 'absolute', bottom: DOT },
  below: { position: 'absolute', top: DOT },
});

export default RouteSketch;
