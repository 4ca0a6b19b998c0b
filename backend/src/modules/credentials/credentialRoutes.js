import {
  credentialEditSchema,
  credentialFilters,
  credentialSchema,
  rejectSchema,
  renewalSchema,
  verifySchema,
} from '#domain/credentials/schemas.js';
import { pageQuery } from '#domain/fields.js';
import { ADMINS, MEMBERS, PROVIDERS } from '../../middleware/authenticate.js';
import { DOCUMENT_UPLOAD } from '../files/fileStore.js';
import {
  addCredential,
  deleteCredential,
  editCredential,
  renewCredential,
  replaceDocument,
} from './credentialService.js';
import { findCredential } from './credentialStore.js';
import { listCredentials, presentCredential } from './credentialViews.js';
import { listReviews, rejectCredential, verifyCredential } from './reviewService.js';

const onCredential =
  (action) =>
  async (ctx, { params, body, prepared }) =>
    presentCredential(ctx, await action(ctx, params.id, prepared ?? body));

export const credentialRoutes = [
  {
    method: 'get',
    path: '/credentials',
    summary:
      "A provider's own credentials, or the agency's. With expiring=true, those that run out within 30 days",
    access: MEMBERS,
    query: pageQuery.extend(credentialFilters.shape),
    handle: (ctx, { query }) => listCredentials(ctx, query),
  },
  {
    method: 'post',
    path: '/credentials',
    summary: 'Add a credential',
    access: PROVIDERS,
    status: 201,
    body: credentialSchema,
    handle: async (ctx, { body }) => presentCredential(ctx, await addCredential(ctx, body)),
  },
  {
    method: 'get',
    path: '/credentials/:id',
    summary: 'One credential',
    access: MEMBERS,
    handle: onCredential(findCredential),
  },
  {
    method: 'patch',
    path: '/credentials/:id',
    summary: 'Edit a credential, which returns it to pending',
    access: PROVIDERS,
    body: credentialEditSchema,
    handle: onCredential(editCredential),
  },
  {
    method: 'delete',
    path: '/credentials/:id',
    summary: 'Delete a credential. The proof of completed jobs stays',
    access: PROVIDERS,
    handle: onCredential(deleteCredential),
  },
  {
    method: 'put',
    path: '/credentials/:id/file',
    summary: 'Attach or replace the document, which returns the credential to pending',
    access: PROVIDERS,
    ...DOCUMENT_UPLOAD,
    handle: onCredential(replaceDocument),
  },
  {
    method: 'post',
    path: '/credentials/:id/renew',
    summary: 'Add a pending renewal with the changed fields. The old credential keeps counting',
    access: PROVIDERS,
    status: 201,
    body: renewalSchema,
    handle: onCredential(renewCredential),
  },
  {
    method: 'post',
    path: '/credentials/:id/verify',
    summary: 'Verify the version of a credential that the admin saw',
    access: ADMINS,
    body: verifySchema,
    handle: onCredential(verifyCredential),
  },
  {
    method: 'post',
    path: '/credentials/:id/reject',
    summary: 'Reject a credential, or revoke a verified one',
    access: ADMINS,
    body: rejectSchema,
    handle: onCredential(rejectCredential),
  },
  {
    method: 'get',
    path: '/credentials/:id/reviews',
    summary: 'Who reviewed a credential, when and how, newest first',
    access: ADMINS,
    query: pageQuery,
    handle: (ctx, { params, query }) => listReviews(ctx, params.id, query),
  },
];
