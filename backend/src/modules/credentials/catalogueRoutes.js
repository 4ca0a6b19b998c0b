import { credentialTypeSchema } from '#domain/credentials/schemas.js';
import { ADMINS, MEMBERS } from '../../middleware/authenticate.js';
import { addType, editType, listTypes, removeType } from './catalogueService.js';

export const catalogueRoutes = [
  {
    method: 'get',
    path: '/credential-types',
    summary: "The agency's whole catalogue of credential types",
    access: MEMBERS,
    handle: listTypes,
  },
  {
    method: 'post',
    path: '/credential-types',
    summary: 'Add a credential type',
    access: ADMINS,
    status: 201,
    body: credentialTypeSchema,
    handle: (ctx, { body }) => addType(ctx, body),
  },
  {
    method: 'patch',
    path: '/credential-types/:id',
    summary: 'Edit a credential type. A former name stays as an alias',
    access: ADMINS,
    body: credentialTypeSchema.partial(),
    handle: (ctx, { params, body }) => editType(ctx, params.id, body),
  },
  {
    method: 'delete',
    path: '/credential-types/:id',
    summary: 'Remove a credential type that nobody holds',
    access: ADMINS,
    handle: (ctx, { params }) => removeType(ctx, params.id),
  },
];
