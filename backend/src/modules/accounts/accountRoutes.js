import {
  adminProfileSchema,
  agencySchema,
  inviteSchema,
  providerProfileSchema,
  redeemSchema,
} from '#domain/accounts/schemas.js';
import { pageQuery } from '#domain/fields.js';
import { ADMINS, MEMBERS, SIGNED_IN } from '../../middleware/authenticate.js';
import { NOTHING } from '../../middleware/mountRoute.js';
import { spendAttempt } from '../auth/attemptCounts.js';
import { locateHome } from '../providers/providerService.js';
import { createInvite, listOpenInvites, redeemInvite, revokeInvite } from './inviteService.js';
import { createAgency } from './membershipService.js';
import { describeMe, saveOwnProfile } from './meService.js';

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
    method: 'post',
    path: '/invites',
    summary: 'Create an invite code',
    access: ADMINS,
    status: 201,
    body: inviteSchema,
    handle: (ctx, { body }) => createInvite(ctx, body),
  },
  {
    method: 'get',
    path: '/invites',
    summary: 'The invites that can still be used',
    access: ADMINS,
    query: pageQuery,
    handle: (ctx, { query }) => listOpenInvites(ctx, query),
  },
  {
    method: 'post',
    path: '/invites/redeem',
    summary: 'Join an agency with an invite code',
    access: SIGNED_IN,
    body: redeemSchema,
    // Counted before the transaction, which a wrong code rolls back.
    prepare: (ctx) => spendAttempt(ctx, 'inviteFailuresPerPerson', ctx.session.authId),
    handle: (ctx, { body }) => redeemInvite(ctx, body.code),
  },
  {
    method: 'post',
    path: '/invites/:code/revoke',
    summary: 'Revoke an invite',
    access: ADMINS,
    body: NOTHING,
    handle: (ctx, { params }) => revokeInvite(ctx, params.code),
  },
];
