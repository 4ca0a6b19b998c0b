import { credentialSchema, verifySchema } from '#domain/credentials/schemas.js';
import { ADMINS, PROVIDERS } from '../../middleware/authenticate.js';
import { addCredential, verifyCredential } from './credentialService.js';

export const routes = [
  {
    method: 'post',
    path: '/credentials',
    summary: 'Add a credential',
    access: PROVIDERS,
    status: 201,
    body: credentialSchema,
    handle: (ctx, { body }) => addCredential(ctx, body),
  },
  {
    method: 'post',
    path: '/credentials/:id/verify',
    summary: 'Verify a credential',
    access: ADMINS,
    body: verifySchema,
    handle: (ctx, { params, body }) => verifyCredential(ctx, params.id, body),
  },
];
