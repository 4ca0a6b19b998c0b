import { agencyRequirementsSchema, credentialTypeSchema } from '#domain/credentials/schemas.js';
import { ADMINS, MEMBERS } from '../../middleware/authenticate.js';
import {
  addType,
  agencyRequirements,
  editType,
  listTypes,
  removeType,
  setAgencyRequirements,
} from './catalogueService.js';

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
  {
    method: 'get',
    path: '/credential-requirements',
    summary: 'The credentials that the agency requires for every job',
    access: MEMBERS,
    handle: agencyRequirements,
  },
  {
    method: 'put',
    path: '/credential-requirements',
    summary: 'Set the credentials required for every job, and check booked jobs again',
    access: ADMINS,
    body: agencyRequirementsSchema,
    handle: (ctx, { body }) => setAgencyRequirements(ctx, body),
  },
];
