// Moves a simulated traveller, and counts the routes that the app asks for.

export const START = { lat: 39.28196, lng: -76.57663 };
export const CLINIC = {
  address: '601 North Caroline Street, Baltimore, MD 21287',
  lat: 39.29711,
  lng: -76.59529,
};

const METERS_PER_DEGREE = 111_195;
export const northOf = ({ lat, lng }, meters) => ({ lat: lat + meters / METERS_PER_DEGREE, lng });

const geolocationOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng, accuracy: 5 });

/** Opens a job's Directions with location allowed, at START. */
export const setOut = async (open, provider, job, options) => {
  const device = await open(provider, {
    path: 'more',
    permissions: ['geolocation'],
    geolocation: geolocationOf(START),
    ...options,
  });
  const asked = [];
  device.page.on('request', (request) => request.url().includes('/route?') && asked.push(request));
  await device.go(`more/directions/${job.id}`);
  const moveTo = (point) => device.page.context().setGeolocation(geolocationOf(point));
  return { ...device, asked, moveTo };
};
