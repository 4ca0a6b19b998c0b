// Straight-line distance, and the rough travel time that follows from it.

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;
const ROAD_DETOUR = 1.3;
const AVERAGE_SPEED_KMH = 45;
const PARKING_MINUTES = 5;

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
