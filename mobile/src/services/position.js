// The phone's position. Nothing here, or above it, keeps one.
import * as Location from 'expo-location';
import { Linking } from 'react-native';

export const HOW_TO_ALLOW = 'Allow location for this app to get directions.';

/**
 * Calls `report` with `{position}`, or `{trouble}`: "denied" or "unavailable". It never asks for
 * permission. Resolves to a function that stops.
 */
export const watchPosition = async (report, { precise }) => {
  const unavailable = () => report({ trouble: 'unavailable' });
  try {
    if (!(await Location.getForegroundPermissionsAsync()).granted) {
      report({ trouble: 'denied' });
      return () => {};
    }
    if (!(await Location.hasServicesEnabledAsync())) unavailable();
    const watch = await Location.watchPositionAsync(
      precise
        ? { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 5 }
        : {
            accuracy: Location.Accuracy.Balanced,
            distanceInterval: 100,
            mayShowUserSettingsDialog: false,
          },
      ({ coords: { latitude, longitude, accuracy } }) =>
        report({ position: { lat: latitude, lng: longitude, accuracy } }),
      unavailable,
    );
    return () => watch.remove();
  } catch {
    unavailable();
    return () => {};
  }
};

/** Shows the system's question. Once it will no longer ask, `insist` opens the settings instead. */
export const askForPosition = async ({ insist }) => {
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (granted) return;
  if (canAskAgain) await Location.requestForegroundPermissionsAsync();
  else if (insist) await Linking.openSettings();
};
