// The agency's plan, and rescues.
import { isBusy } from '#domain/planner/states.js';
import { useList, useRecord } from './useServerData';
import { useWrite } from './useWrite';

// Merged live events slow down while they keep coming, and a lost server sends none.
const POLL_MS = 500;

export const useCurrentPlan = () =>
  useRecord('/plans/current', {
    live: ['plan'],
    refetchInterval: ({ state }) => isBusy(state.data?.plan) && POLL_MS,
  });

export const usePlanRows = (id) =>
  useList(`/plans/${id}/rows`, { live: ['assignment', 'availability'], gcTime: 0 });

export const useStartPlan = () =>
  useWrite((data) => ({ url: '/plans', data }), { changes: ['plan'] });

export const useDiscardPlan = (id) =>
  useWrite(() => ({ method: 'delete', url: `/plans/${id}` }), { changes: ['plan'] });

export const useSendPlan = (id) =>
  useWrite((data) => ({ url: `/plans/${id}/send`, data }), { changes: ['plan', 'assignment'] });

export const useRescue = (id) =>
  useRecord(`/assignments/${id}/rescue`, {
    live: ['assignment', 'provider', 'credential', 'availability'],
    gcTime: 0,
  });
