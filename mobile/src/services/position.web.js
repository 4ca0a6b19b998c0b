// The browser's position. expo-location's web version reports no errors from a watch, and can stop
// the wrong one.
import { toast } from './toast';

export const HOW_TO_ALLOW = isSecureContext
  ? "Allow location in the browser's settings for this site, beside its address, to get directions."
  : 'A browser gives its location only to a site that uses HTTPS. Ask your agency about it.';

let hasAsked = false;

const queryPermission = () => navigator.permissions?.query({ name: 'geolocation' });

export const watchPosition = async (report, { precise }) => {
  const permission = await queryPermission();
  let watchId;
  const start = () => {
    navigator.geolocation.clearWatch(watchId);
    // Watching is also how a browser is asked.
    if (permission?.state !== 'granted' && !(hasAsked && precise))
      return report({ trouble: 'denied' });
    watchId = navigator.geolocation.watchPosition(
      ({ coords: { latitude, longitude, accuracy } }) =>
        report({ position: { lat: latitude, lng: longitude, accuracy } }),
      (error) =>
        report({ trouble: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { enableHighAccuracy: precise },
    );
  };
  start();
  permission?.addEventListener('change', start);
  return () => {
    permission?.removeEventListener('change', start);
    navigator.geolocation.clearWatch(watchId);
  };
};

export const askForPosition = async ({ insist }) => {
  hasAsked = true;
  if (insist && (await queryPermission())?.state === 'denied')
    toast('The browser has blocked location', { message: HOW_TO_ALLOW, tone: 'warning' });
};
