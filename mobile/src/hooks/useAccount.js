// Signing in, joining an agency, and the person's own profile.
import { refreshMe, signIn } from '../store/sessionStore';
import { useWrite } from './useWrite';

export const useRequestCode = () =>
  useWrite(({ email }) => ({ url: '/auth/code', data: { email } }));

export const useCheckCode = () =>
  useWrite((data) => ({ url: '/auth/verify', data }), { onSuccess: ({ token }) => signIn(token) });

export const useCreateAgency = () =>
  useWrite((data) => ({ url: '/agencies', data }), { onSuccess: refreshMe });

export const useJoinAgency = () =>
  useWrite((data) => ({ url: '/invites/redeem', data }), { onSuccess: refreshMe });

export const useSaveProfile = () =>
  useWrite((data) => ({ method: 'put', url: '/me/profile', data }), {
    success: 'Profile saved',
    onSuccess: refreshMe,
  });
