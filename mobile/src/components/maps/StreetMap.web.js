// The browser's street map, on the operator's own tiles. Without them, `fallback`.
import { useEffect, useRef, useState } from 'react';
import Stack from '../common/Stack';
import Text from '../common/Text';
import MapFrame from './MapFrame';

const FILL = { position: 'absolute', inset: 0, background: 'none' };

const TiledMap = ({ tiles: { tileUrl, tileCredit }, fallback, height, ...scene }) => {
  const element = useRef(null);
  const [map, setMap] = useState(null);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (failed) return undefined;
    let current = true;
    let made;
    const fail = () => setFailed(true);
    import('./leafletMap.web')
      .then(({ createLeafletMap }) => {
        if (current) setMap((made = createLeafletMap(element.current, tileUrl, fail)));
      })
      .catch(fail);
    return () => {
      current = false;
      made?.remove();
    };
  }, [tileUrl, failed]);
  useEffect(() => void (failed || map?.draw(scene)));

  if (failed) return fallback;
  return (
    <Stack gap="xs">
      <MapFrame height={height}>
        <div ref={element} role="region" aria-label="Map" style={FILL} />
      </MapFrame>
      {Boolean(tileCredit) && (
        <Text variant="small" muted>
          {tileCredit}
        </Text>
      )}
    </Stack>
  );
};

const StreetMap = (props) =>
  props.tiles.tileUrl && props.tiles.online ? (
    <TiledMap key={props.tiles.tileUrl} {...props} />
  ) : (
    props.fallback
  );

export default StreetMap;
