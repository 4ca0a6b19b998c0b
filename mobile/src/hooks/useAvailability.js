// A provider's availability and calendar. Without `providerId` they are the caller's own.
import { addDays, startOfWeek } from '#domain/time/calendar.js';
import { MINUTE_MS } from '#domain/time/instants.js';
import { useToday } from './useNow';
import { useRecord } from './useServerData';
import { useWrite } from './useWrite';

const under = (providerId) => (providerId ? `/providers/${providerId}` : '');
const blocksOf = (providerId) => (providerId ? `availability:${providerId}` : 'availability');

export const useAvailability = (providerId) =>
  useRecord(`${under(providerId)}/availability`, {
    params: { current: true },
    live: [blocksOf(providerId), 'assignment'],
    saved: !providerId,
  });

/** The first days of the weeks of one's own calendar that are kept fresh on the device. */
export const useSavedWeeks = () => {
  const sunday = startOfWeek(useToday());
  return [sunday, addDays(sunday, 7)];
};

/** The week that begins on `from`. Other weeks are soon forgotten, so none shows a job since lost. */
export const useCalendar = (providerId, from) => {
  const saved = useSavedWeeks().includes(from) && !providerId;
  return useRecord(`${under(providerId)}/calendar`, {
    params: { from },
    live: [blocksOf(providerId), 'assignment', 'provider', 'agency'],
    ...(saved ? { saved } : { gcTime: MINUTE_MS }),
  });
};

const changes = ['availability', 'assignment'];

/** `edit` is weekly, copy-day, days-off, free-today, busy or remove. */
export const useAvailabilityEdit = (providerId, edit, success) =>
  useWrite((data) => ({ url: `${under(providerId)}/availability/${edit}`, data }), {
    changes,
    success,
  });

/** Adds a block, or changes the one with `id`. */
export const useSaveBlock = (providerId, id) =>
  useWrite(
    (data) => ({
      method: id ? 'put' : 'post',
      url: `${under(providerId)}/availability${id ? `/${id}` : ''}`,
      data,
    }),
    { changes, success: 'Saved' },
  );
