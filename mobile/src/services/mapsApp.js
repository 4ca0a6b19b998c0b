// Hands an address to the device's own maps app. No web map service is linked to.
import { Linking, Platform } from 'react-native';
import { toast } from './toast';

const agent = Platform.OS === 'web' ? navigator.userAgent : '';
const isApple = Platform.OS === 'ios' || /iPhone|iPad|Macintosh/.test(agent);

/** Other computers have no such app. */
export const hasMapsApp = isApple || Platform.OS === 'android' || /Android/.test(agent);

export const openInMapsApp = ({ address, lat, lng }) => {
  const words = encodeURIComponent(address);
  return Linking.openURL(isApple ? `maps://?daddr=${words}` : `geo:${lat},${lng}?q=${words}`).catch(
    () => toast('No maps app took the address. Copy it instead.', { tone: 'warning' }),
  );
};
