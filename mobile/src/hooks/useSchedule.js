// The schedule board's data.
import { MINUTE_MS } from '#domain/time/instants.js';
import { useList, useRecord } from './useServerData';

const ROWS_A_PAGE = 50;
const JOBS_A_PAGE = 200;

const ROSTER = ['assignment', 'availability', 'provider', 'agency'];
const ELIGIBILITY = ['client', 'list-entry', 'credential-type'];

const isUnfiltered = (filters) => !Object.values(filters).some(Boolean);

const keptIf = (saved) => (saved ? { saved } : { gcTime: MINUTE_MS });

/** `period` is `{from, days}`. `filters` may name a job, by `assignmentId`, to judge each row for. */
export const useBoardRows = (period, filters) =>
  useList('/schedule', {
    params: { ...period, ...filters, limit: ROWS_A_PAGE },
    live: [...ROSTER, ...(isUnfiltered(filters) ? [] : ELIGIBILITY)],
    ...keptIf(isUnfiltered(filters)),
    // Who is free right now changes with the clock alone.
    refetchInterval: filters.rightNow ? MINUTE_MS : false,
  });

export const useUnfilledJobs = (period, { serviceType, language }) =>
  useList('/schedule/unfilled', {
    params: { ...period, serviceType, language, limit: JOBS_A_PAGE },
    live: ['assignment', 'agency'],
    ...keptIf(isUnfiltered({ serviceType, language })),
  });

export const useStandingCounts = () =>
  useRecord('/schedule/now', { live: ROSTER, refetchInterval: MINUTE_MS });

export const useBoardChoices = () => useRecord('/schedule/filters', { live: ['provider'] });
