// Clients, their sites, and the preferred and do-not-send lists.
import { LIST_LABELS } from '#domain/clients/schemas.js';
import { useList, useRecord } from './useServerData';
import { useWrite } from './useWrite';

const live = ['client'];
const LISTS_CHANGE = ['list-entry', 'assignment'];

export const useClients = (params) => useList('/clients', { params, live });

export const useClient = (id) => useRecord(`/clients/${id}`, { live: [`client:${id}`] });

const saving = (url, id, method) => (data) =>
  id ? { method, url: `${url}/${id}`, data } : { url, data };

/** Without an `id`, it adds one. */
export const useSaveClient = (id) =>
  useWrite(saving('/clients', id, 'patch'), { changes: live, success: 'Client saved' });

export const useSaveSite = (clientId, id) =>
  useWrite(saving(`/clients/${clientId}/sites`, id, 'put'), {
    changes: live,
    success: 'Site saved',
  });

export const useRemoveSite = (clientId, id) =>
  useWrite(() => ({ method: 'delete', url: `/clients/${clientId}/sites/${id}` }), {
    changes: live,
    success: 'Site removed',
  });

export const useListEntries = (params) =>
  useList('/list-entries', { params, live: ['list-entry', 'client'] });

export const usePutOnList = () =>
  useWrite((data) => ({ url: '/list-entries', data }), {
    changes: LISTS_CHANGE,
    success: ({ list, providerName }) => `${LIST_LABELS[list]}: ${providerName}`,
  });

export const useTakeOffList = (id) =>
  useWrite(() => ({ method: 'delete', url: `/list-entries/${id}` }), {
    changes: LISTS_CHANGE,
    success: 'Taken off the list',
  });
