import { useRef } from 'react';
import { MAX_CREDENTIALS_EACH } from '#domain/credentials/schemas.js';
import { fieldProblem } from '#domain/problems.js';
import { uploadRequest } from '../services/documentPicker';
import { useList, useRecord } from './useServerData';
import { useSession } from './useSession';
import { useWrite } from './useWrite';

const live = ['credential', 'credential-type'];
const changes = ['credential', 'provider', 'assignment'];

export const useCredentials = (params, options) =>
  useList('/credentials', { params, live, ...options });

/** All that one provider holds: the caller, unless an admin names another. */
export const useWallet = (providerId, options) =>
  useRecord('/credentials', {
    params: { providerId, limit: MAX_CREDENTIALS_EACH },
    live,
    saved: !providerId,
    ...options,
  });

/** Offline, a provider's own credential is read from their saved wallet. */
export const useCredential = (id) => {
  const { isAdmin } = useSession();
  const own = useWallet(undefined, { enabled: !isAdmin }).data?.items.find(
    (credential) => credential.id === id,
  );
  // An admin never starts from a cached copy, since a verdict names the version first shown.
  return useRecord(`/credentials/${id}`, {
    live,
    ...(isAdmin ? { gcTime: 0 } : { placeholderData: own }),
  });
};

export const useReviews = (id) =>
  useList(`/credentials/${id}/reviews`, { live: [`credential:${id}`] });

export const useVerify = ({ id, version }, onSuccess) =>
  useWrite((review) => ({ url: `/credentials/${id}/verify`, data: { ...review, version } }), {
    changes,
    success: ({ typeName, providerName }) => `${typeName} of ${providerName} verified`,
    onSuccess,
  });

export const useReject = ({ id, version }) =>
  useWrite((review) => ({ url: `/credentials/${id}/reject`, data: { ...review, version } }), {
    changes,
    success: ({ typeName, providerName, revoked }) =>
      `${typeName} of ${providerName} ${revoked ? 'revoked' : 'rejected'}`,
  });

export const useDeleteCredential = (id, onSuccess) =>
  useWrite(() => ({ method: 'delete', url: `/credentials/${id}` }), {
    changes,
    success: 'Credential deleted',
    onSuccess,
  });

/**
 * `send({document, ...fields})` edits `existing`, renews `renewsId`, or adds. The document travels
 * separately, so a second try after its refusal edits the record that the first try made.
 */
export const useSaveCredential = ({ existing, renewsId }) => {
  const savedId = useRef(existing?.id);
  const details = useWrite(
    (data) =>
      savedId.current
        ? { method: 'patch', url: `/credentials/${savedId.current}`, data }
        : { url: renewsId ? `/credentials/${renewsId}/renew` : '/credentials', data },
    { changes },
  );
  const upload = useWrite(
    (picked) => uploadRequest(`/credentials/${savedId.current}/file`, picked),
    { changes },
  );

  const send = async ({ document, ...fields }) => {
    if (existing) {
      // The document goes first, so that its refusal leaves a verified credential as it was.
      if (document) await upload.send(document);
      return details.send(fields);
    }
    const credential = await details.send(fields);
    savedId.current = credential.id;
    if (!document) return credential;
    return upload.send(document).catch(({ message }) => {
      throw fieldProblem({ file: `${message.replace(/\.$/, '')}. The other details are saved.` });
    });
  };
  return { send, busy: details.busy || upload.busy, offline: details.offline };
};
