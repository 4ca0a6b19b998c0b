import {
  adminProfileSchema,
  agencySchema,
  agencySettingsSchema,
  providerProfileSchema,
  switchSchema,
} from '#domain/accounts/schemas.js';
import { ADMINS, MEMBERS, SIGNED_IN } from '../../middleware/authenticate.js';
import { locateHome } from '../providers/providerService.js';
import { editAgency } from './agencyService.js';
import { createAgency, presentAgency } from './membershipService.js';
import { describeMe, listOwnAgencies, saveOwnProfile, switchAgency } from './meService.js';
import { teamRoutes } from './teamRoutes.js';

export const routes = [
  {
    method: 'get',
    path: '/me',
    summary: 'The caller, their agency and their profile',
    access: SIGNED_IN,
    handle: describeMe,
  },
  {
    method: 'put',
    path: '/me/profile',
    summary: "Save the caller's profile. A provider must give serviceTypes, languages and payRate",
    access: MEMBERS,
    body: providerProfileSchema.partial().extend(adminProfileSchema.shape),
    prepare: (ctx, { body }) => locateHome(ctx, body),
    handle: (ctx, { body, prepared }) => saveOwnProfile(ctx, body, prepared),
  },
  {
    method: 'post',
    path: '/agencies',
    summary: 'Create an agency and become its admin',
    access: SIGNED_IN,
    status: 201,
    body: agencySchema,
    handle: (ctx, { body }) => createAgency(ctx, body),
  },
  {
    method: 'get',
    path: '/agency',
    summary: "The caller's agency and its settings",
    access: MEMBERS,
    handle: ({ agency }) => presentAgency(agency),
  },
  {
    method: 'patch',
    path: '/agency',
    summary: "Change the agency's settings. Booked jobs are checked again",
    access: ADMINS,
    body: agencySettingsSchema.partial(),
    handle: (ctx, { body }) => editAgency(ctx, body),
  },
  {
    method: 'get',
    path: '/me/agencies',
    summary: 'The agencies that the caller is active in, with the offers waiting at each',
    access: SIGNED_IN,
    handle: listOwnAgencies,
  },
  {
    method: 'post',
    path: '/me/switch',
    summary: "Make this token act in another of the caller's agencies; the reply is as GET /me",
    access: SIGNED_IN,
    body: switchSchema,
    handle: (ctx, { body }) => switchAgency(ctx, body),
  },
  ...teamRoutes,
];
