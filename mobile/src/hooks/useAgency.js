// The agency's settings, admins and invites, and the person's other agencies.
import { refreshMe } from '../store/sessionStore';
import { useList, useRecord } from './useServerData';
import { useWrite } from './useWrite';

// A socket hears one agency, so the others are asked about now and then.
const OTHER_AGENCIES_MS = 60_000;

export const useSaveSettings = () =>
  useWrite((data) => ({ method: 'patch', url: '/agency', data }), {
    success: 'Settings saved',
    onSuccess: refreshMe,
  });

export const useAdmins = () => useList('/admins', { live: ['user'] });

export const useSetAdminActive = (id) =>
  useWrite((active) => ({ url: `/admins/${id}/${active ? 'reactivate' : 'deactivate'}` }), {
    changes: ['user', 'invite'],
    success: ({ active }) => (active ? 'Admin restored' : 'Admin removed'),
  });

export const useInvites = () => useList('/invites', { live: ['invite'] });

export const useCreateInvites = () =>
  useWrite((data) => ({ url: '/invites/batch', data }), { changes: ['invite'] });

export const useRevokeInvite = (code) =>
  useWrite(() => ({ url: `/invites/${code}/revoke` }), {
    changes: ['invite'],
    success: 'Invite revoked',
  });

export const useOwnAgencies = () =>
  useRecord('/me/agencies', {
    live: ['agency'],
    saved: true,
    refetchInterval: ({ state }) => state.data?.items.length > 1 && OTHER_AGENCIES_MS,
  });

export const useSwitchAgency = (agencyId) =>
  useWrite(() => ({ url: '/me/switch', data: { agencyId } }), {
    success: ({ agency }) => `Now in ${agency.name}`,
    onSuccess: refreshMe,
  });
