// Who is cleared, what waits for review, and the proof of past work.
import { useEffect } from 'react';
import { MAX_PAGE_SIZE } from '#domain/fields.js';
import { useToday } from './useNow';
import { useList, useRecord } from './useServerData';
import { useWrite } from './useWrite';

const RULES = ['credential', 'credential-type', 'agency', 'provider'];

// `today` is in the key, so that a screen left open turns with the day.
export const useCredentialSummary = () =>
  useRecord('/compliance/summary', { params: { today: useToday() }, live: RULES });

export const usePendingCount = () => useCredentialSummary().data?.pending ?? 0;

export const useReviewQueue = (options) =>
  useList('/compliance/queue', { live: [...RULES, 'assignment'], ...options });

export const useNeeded = () =>
  useRecord('/compliance/needed', { live: [...RULES, 'assignment'], saved: true });

export const useNeededCount = () =>
  useNeeded().data?.items.filter(({ standing }) => standing !== 'pending').length ?? 0;

export const useCompliance = (params) =>
  useList('/compliance', { params, live: [...RULES, 'client'] });

export const useJobCover = (id) =>
  useRecord(`/assignments/${id}/credentials`, { live: [...RULES, 'client', `assignment:${id}`] });

export const useCredentialReport = (params, enabled) =>
  useRecord('/compliance/report', { params, enabled, live: ['credential', 'assignment'] });

export const useSaveAgencyRequirements = () =>
  useWrite((data) => ({ method: 'patch', url: '/agency', data }), {
    changes: ['agency', 'assignment'],
    success: 'Requirements saved, and booked jobs checked again',
  });

/** Every client, for a Select. */
export const useClientOptions = () => {
  const list = useList('/clients', { params: { limit: MAX_PAGE_SIZE }, live: ['client'] });
  useEffect(() => {
    if (!list.error) list.loadMore();
  });
  return list.items.map(({ id, name }) => ({ value: id, label: name }));
};
