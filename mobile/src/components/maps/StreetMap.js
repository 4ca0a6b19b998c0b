// The phone's street map: the `site`, and any `route` and `position`. Without one, `fallback`.
import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import theme from '../../utils/theme';
import MapFrame from './MapFrame';

// Google's map crashes the app when the build has no key.
const hasMap = () => Platform.OS === 'ios' || Boolean(Constants.expoConfig?.extra?.hasAndroidMap);

const EDGE = { top: 48, right: 32, bottom: 32, left: 32 };
const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const PhoneMap = ({ site, route, position, inView }) => {
  const map = useRef(null);
  const [ready, setReady] = useState(false);
  const [movedByHand, setMovedByHand] = useState(false);
  useEffect(() => {
    if (ready && !movedByHand && inView.length > 1)
      map.current.fitToCoordinates(inView.map(coordinateOf), { edgePadding: EDGE });
  }, [ready, movedByHand, inView]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={{ ...coordinateOf(site), latitudeDelta: 0.03, longitudeDelta: 0.03 }}
      toolbarEnabled={false}
      onMapLoaded={() => setReady(true)}
      onMapReady={() => Platform.OS === 'ios' && setReady(true)}
      onPanDrag={() => setMovedByHand(true)}
    >
      {route && (
        <Polyline
          coordinates={route.polyline.map(coordinateOf)}
          strokeColor={theme.tones.info.solid}
          strokeWidth={5}
          lineDashPattern={route.approximate ? [8, 10] : undefined}
        />
      )}
      <Marker coordinate={coordinateOf(site)} title="Job" />
      {position && (
        <Marker
          coordinate={coordinateOf(position)}
          title={position.label}
          pinColor={theme.tones.info.solid}
        />
      )}
    </MapView>
  );
};

const StreetMap = ({ tiles, fallback, height, ...props }) =>
  hasMap() && tiles.online ? (
    <MapFrame height={height}>
      <PhoneMap key={`${props.site.lat},${props.site.lng}`} {...props} />
    </MapFrame>
  ) : (
    fallback
  );

export default StreetMap;
