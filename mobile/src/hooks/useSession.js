import { useSessionStore } from '../store/sessionStore';

/** The signed-in `user`, their `agency` and `profile`, with `timeZone`, `currency` and `isAdmin`. */
export const useSession = () => {
  const { user, agency, profile } = useSessionStore(({ me }) => me) ?? {};
  const { timeZone, currency } = agency ?? {};
  return { user, agency, profile, timeZone, currency, isAdmin: user?.role === 'admin' };
};
