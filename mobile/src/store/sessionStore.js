// Who is signed in, and to which server. `me` is the reply of GET /me, and is kept for offline starts.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { toMs } from '#domain/time/instants.js';
import { api, connectApi } from '../services/api';
import { personalKey, wipePersonalStorage } from '../services/personalStorage';
import { forgetSecret, readSecret, saveSecret } from '../services/secrets';
import { readServerAddress, saveServerAddress } from '../services/serverAddress';
import { toastFailure } from '../services/toast';

const SIGNED_OUT = { token: null, me: null, expired: false, earlierMe: null };

export const useSessionStore = create(() => ({ ready: false, serverUrl: '', ...SIGNED_OUT }));

const { getState, setState } = useSessionStore;

const change = (changes) => {
  connectApi({ ...getState(), ...changes, onRefused });
  setState(changes);
};

/** Back to the sign-in screen, keeping what is stored, unsent messages included. */
export const signInAgain = async () => {
  change(SIGNED_OUT);
  await forgetSecret();
};

const forgetPerson = async () => {
  const user = getState().me?.user;
  await signInAgain();
  if (user) await wipePersonalStorage(user);
};

export const signOut = async () => {
  // Offline, the token is forgotten here and expires on the server by itself.
  await api.post('/auth/sign-out', {}, { timeout: 3000 }).catch(() => {});
  await forgetPerson();
};

function onRefused(problem) {
  if (!getState().expired) toastFailure(problem);
  if (problem.code === 'account_deactivated') forgetPerson();
  else if (problem.status === 401) setState({ expired: true });
}

export const refreshMe = async () => {
  const { token } = getState();
  const reply = await api.get('/me');
  if (token !== getState().token) return;
  const me = { ...reply, clockOffsetMs: toMs(reply.now) - Date.now() };
  // `earlierMe` is who they were at the agency before this one.
  setState(({ me: before }) => ({
    me,
    ...(before?.user?.id !== me.user?.id && { earlierMe: before }),
  }));
  const meKey = me.user && personalKey(me.user, 'me');
  if (meKey) await AsyncStorage.setItem(meKey, JSON.stringify(me));
  await saveSecret(JSON.stringify({ token, meKey }));
};

export const signIn = async (token) => {
  change({ ...SIGNED_OUT, token });
  await refreshMe();
};

export const chooseServer = async (serverUrl) => {
  change({ serverUrl });
  await saveServerAddress(serverUrl);
};

export const restoreSession = async () => {
  const [serverUrl, secret] = await Promise.all([readServerAddress(), readSecret()]);
  const { token = null, meKey } = JSON.parse(secret || '{}');
  const me = meKey ? JSON.parse(await AsyncStorage.getItem(meKey)) : null;
  change({ ...SIGNED_OUT, serverUrl, token, me, ready: Boolean(me) || !token });
  // Offline, the saved copy serves.
  if (token) await refreshMe().catch(() => {});
  setState({ ready: true });
};

export const isSignedInAs = ({ id }) => getState().me?.user?.id === id && !getState().expired;

/** The time by the server's clock, since a device's own may be wrong. */
export const currentInstant = () =>
  new Date(Date.now() + (getState().me?.clockOffsetMs || 0)).toISOString();
