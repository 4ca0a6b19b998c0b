import { setStringAsync } from 'expo-clipboard';
import { toast } from './toast';

/** `what` names it in the toast. */
export const copyText = async (text, what) =>
  (await setStringAsync(text))
    ? toast(`${what} copied`)
    : toast('It could not be copied. Select the text instead.', { tone: 'warning' });
