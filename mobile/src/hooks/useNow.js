import { useEffect, useReducer } from 'react';
import { localDate } from '#domain/time/calendar.js';
import { currentInstant, useSessionStore } from '../store/sessionStore';
import { useSession } from './useSession';

const TICK_MS = 15_000;

/** The current instant, kept fresh. */
export const useNow = () => {
  const [now, tick] = useReducer(currentInstant, null, currentInstant);
  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    const unsubscribe = useSessionStore.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
  return now;
};

/** Today's date in the agency's zone. */
export const useToday = () => localDate(useNow(), useSession().timeZone);
