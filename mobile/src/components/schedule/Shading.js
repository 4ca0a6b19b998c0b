// Availability as bands of colour across its parent, which stands for `span`. Words say the same elsewhere.
import { StyleSheet, View } from 'react-native';
import { overlaps } from '#domain/time/ranges.js';
import theme from '../../utils/theme';
import { placeWithin } from './geometry';

const { tones, colors } = theme;

export const SHADES = {
  available: { label: 'Available', tint: tones.success.tint, edge: tones.success.solid },
  unavailable: { label: 'Off', tint: colors.divider, edge: tones.neutral.solid },
  elsewhere: { label: 'Busy elsewhere', tint: tones.admin.tint, edge: tones.admin.solid },
};

export const shadeStyle = (kind) => ({
  backgroundColor: SHADES[kind].tint,
  borderBottomWidth: 2,
  borderColor: SHADES[kind].edge,
  borderStyle: kind === 'available' ? 'solid' : 'dotted',
});

const Shading = ({ calendar, span, strong }) =>
  Object.keys(SHADES).map((kind) =>
    calendar[kind]
      .filter((range) => overlaps(range, span))
      .map((range, index) => (
        <View
          key={index}
          style={[
            styles.band,
            styles[kind],
            strong && { backgroundColor: SHADES[kind].edge, opacity: 0.35 },
            placeWithin(span, range),
          ]}
        />
      )),
  );

const styles = StyleSheet.create({
  band: { top: 0, bottom: 0 },
  ...Object.fromEntries(Object.keys(SHADES).map((kind) => [kind, shadeStyle(kind)])),
});

export default Shading;
