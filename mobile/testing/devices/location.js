// expo-location: a permission that a test answers, and positions that it hands in.
const watchers = new Set();
const FRESH = { granted: false, canAskAgain: true, answer: false };

export const gps = {
  ...FRESH,
  moveTo: ({ lat, lng }) =>
    watchers.forEach((watch) => watch({ coords: { latitude: lat, longitude: lng, accuracy: 5 } })),
  watchers,
};
beforeEach(() => void Object.assign(gps, FRESH));

const mockLocation = {
  Accuracy: { Balanced: 3, BestForNavigation: 6 },
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: async () => ({ ...gps }),
  requestForegroundPermissionsAsync: async () =>
    Object.assign(gps, { granted: gps.answer, canAskAgain: gps.answer }),
  watchPositionAsync: async (_options, watch) => {
    watchers.add(watch);
    return { remove: () => watchers.delete(watch) };
  },
};
jest.mock('expo-location', () => mockLocation);

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));
