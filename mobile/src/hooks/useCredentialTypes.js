// The agency's catalogue of credential types.
import { useMemo } from 'react';
import { catalogueOver } from '#domain/credentials/catalogue.js';
import { useRecord } from './useServerData';
import { useWrite } from './useWrite';

const changes = ['credential-type', 'credential'];

export const useCredentialTypes = () =>
  useRecord('/credential-types', { live: ['credential-type'], saved: true });

/** Look-ups over the types. It is empty until they load. */
export const useCatalogue = () => {
  const types = useCredentialTypes().data?.items;
  return useMemo(() => catalogueOver(types ?? []), [types]);
};

export const useSaveType = (id) =>
  useWrite(
    (data) =>
      id
        ? { method: 'patch', url: `/credential-types/${id}`, data }
        : { url: '/credential-types', data },
    { changes, success: 'Type saved' },
  );

export const useRemoveType = (id, onSuccess) =>
  useWrite(() => ({ method: 'delete', url: `/credential-types/${id}` }), {
    changes,
    success: 'Type removed',
    onSuccess,
  });
