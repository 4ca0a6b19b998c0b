// Draws with Leaflet. It is a file of its own in the web build, fetched only when there are tiles.
import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import theme from '../../utils/theme';

const dot = (point, tone, label) =>
  L.circleMarker(point, {
    radius: 9,
    weight: 3,
    color: theme.colors.surface,
    fillColor: theme.tones[tone].solid,
    fillOpacity: 1,
  }).bindTooltip(label, { permanent: true, direction: 'top', offset: [0, -8] });

/** `onNoTiles` is called when the tile server gives nothing at all. */
export const createLeafletMap = (element, tileUrl, onNoTiles) => {
  // Animations outlive a map that is removed while they run.
  const map = L.map(element, {
    attributionControl: false,
    scrollWheelZoom: false,
    zoomAnimation: false,
    fadeAnimation: false,
  });
  let hasTiles = false;
  L.tileLayer(tileUrl, { maxZoom: 18 })
    .on('tileload', () => (hasTiles = true))
    .on('load', () => hasTiles || onNoTiles())
    .addTo(map);
  const marks = L.layerGroup().addTo(map);

  let movedByHand = false;
  for (const name of ['pointerdown', 'keydown'])
    element.addEventListener(name, () => (movedByHand = true));
  const sizeWatcher = new ResizeObserver(() => map.invalidateSize());
  sizeWatcher.observe(element);

  return {
    draw: ({ site, route, position, inView }) => {
      if (!movedByHand) {
        const maxZoom = inView.length > 1 ? 17 : 14;
        map.fitBounds(L.latLngBounds(inView), { padding: [44, 44], maxZoom, animate: false });
      }
      marks.clearLayers();
      if (route) {
        const dashArray = route.approximate ? '8 10' : null;
        L.polyline(route.polyline, { color: theme.tones.info.solid, weight: 5, dashArray }).addTo(
          marks,
        );
      }
      dot(site, 'danger', 'Job').addTo(marks);
      if (position) dot(position, 'info', position.label).addTo(marks);
    },
    remove: () => {
      sizeWatcher.disconnect();
      map.remove();
    },
  };
};
