// A provider's availability and calendar. Without `providerId` they are the caller's own.
import { useRecord } from './useServerData';
import { useWrite } from './useWrite';

const under = (providerId) => (providerId ? `/providers/${providerId}` : '');
const blocksOf = (providerId) => (providerId ? `availability:${providerId}` : 'availability');

export const useAvailability = (providerId) =>
  useRecord(`${under(providerId)}/availability`, {
    params: { current: true },
    live: [blocksOf(providerId), 'assignment'],
    saved: true,
  });

/** The week that begins on `from`. */
export const useCalendar = (providerId, from) =>
  useRecord(`${under(providerId)}/calendar`, {
    params: { from },
    live: [blocksOf(providerId), 'assignment', 'provider', 'agency'],
    saved: true,
  });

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
