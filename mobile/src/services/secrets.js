// Where the sign-in is kept: the phone's keychain.
import * as SecureStore from 'expo-secure-store';

const KEY = 'sign-in';

export const readSecret = () => SecureStore.getItemAsync(KEY);
export const saveSecret = (value) => SecureStore.setItemAsync(KEY, value);
export const forgetSecret = () => SecureStore.deleteItemAsync(KEY);
