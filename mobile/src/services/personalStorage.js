// What the device keeps for one person in one agency. Signing out wipes it for all their agencies.
import AsyncStorage from '@react-native-async-storage/async-storage';

const prefixOf = ({ authId }) => `person:${authId}:`;

/** The AsyncStorage key under which `user` keeps `name`. */
export const personalKey = (user, name) => `${prefixOf(user)}${user.id}:${name}`;

export const wipePersonalStorage = async (user) =>
  AsyncStorage.multiRemove(
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(user))),
  );
