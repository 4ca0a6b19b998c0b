// Straight-line distance, and the rough travel time that follows from it.

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;
const ROAD_DETOUR = 1.3;
const AVERAGE_SPEED_KMH = 45;
const PARKING_MINUTES = 5;
const COMPASS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

export const distanceKm = (a, b) => {
  const northward = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const eastward = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const haversine =
    northward ** 2 + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * eastward ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

export const travelMinutesForKm = (km) =>
  Math.ceil(PARKING_MINUTES + ((km * ROAD_DETOUR) / AVERAGE_SPEED_KMH) * 60);

export const formatKm = (km) => `${km < 10 ? km.toFixed(1) : Math.round(km)} km`;

export const distanceMeters = (a, b) => distanceKm(a, b) * 1000;

export const formatMeters = (meters) => {
  const rounded = Math.round(meters / 10) * 10;
  return rounded < 1000 ? `${rounded} m` : formatKm(meters / 1000);
};

/** Degrees clockwise from north, on setting out from `a` for `b`. */
const bearing = (a, b) => {
  const [from, to, turn] = [a.lat, b.lat, b.lng - a.lng].map((degrees) => degrees * RADIANS);
  const east = Math.sin(turn) * Math.cos(to);
  const north = Math.cos(from) * Math.sin(to) - Math.sin(from) * Math.cos(to) * Math.cos(turn);
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
};

export const compassWord = (a, b) => COMPASS[Math.round(bearing(a, b) / 45) % COMPASS.length];

/** Metres east and north of `origin`, on a flat map that is true near it. */
export const offsetFrom = (origin, point) => {
  const metersPerDegree = EARTH_RADIUS_KM * 1000 * RADIANS;
  const eastward = ((point.lng - origin.lng + 540) % 360) - 180;
  return {
    x: eastward * metersPerDegree * Math.cos(origin.lat * RADIANS),
    y: (point.lat - origin.lat) * metersPerDegree,
  };
};
