// Which server a phone talks to: the one typed at sign-in, or else the one that the build names.
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'server-address';

export const canChooseServer = true;
export const readServerAddress = async () =>
  (await AsyncStorage.getItem(KEY)) ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '';
export const saveServerAddress = (address) => AsyncStorage.setItem(KEY, address);
