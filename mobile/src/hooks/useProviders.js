// The agency's providers.
import { useList, useRecord } from './useServerData';
import { useWrite } from './useWrite';

export const useProviders = (params) =>
  useList('/providers', { params, live: ['provider', 'user', 'credential'] });

export const useProvider = (id) =>
  useRecord(`/providers/${id}`, { live: [`provider:${id}`, `user:${id}`] });

export const useEditProvider = (id) =>
  useWrite((data) => ({ method: 'patch', url: `/providers/${id}`, data }), {
    changes: ['provider'],
    success: 'Profile saved',
  });

export const useSetProviderActive = (id) =>
  useWrite(
    (active) => ({ url: `/providers/${id}/${active ? 'reactivate' : 'deactivate'}`, data: {} }),
    {
      changes: ['provider', 'assignment'],
      success: ({ name, active }) => `${name} is ${active ? 'active again' : 'deactivated'}`,
    },
  );

export const useInviteProvider = () =>
  useWrite(() => ({ url: '/invites', data: {} }), { changes: ['invite'] });
