// Who runs an agency, and who is asked to join it.
import { inviteBatchSchema, inviteSchema, redeemSchema } from '#domain/accounts/schemas.js';
import { pageQuery } from '#domain/fields.js';
import { ADMINS, SIGNED_IN } from '../../middleware/authenticate.js';
import { NOTHING } from '../../middleware/mountRoute.js';
import { spendAttempt } from '../auth/attemptCounts.js';
import {
  createInvite,
  createInvites,
  listOpenInvites,
  redeemInvite,
  revokeAdminInvites,
  revokeInvite,
} from './inviteService.js';
import { listAdmins, setMemberActive } from './membershipService.js';

export const teamRoutes = [
  {
    method: 'get',
    path: '/admins',
    summary: "The agency's admins, removed ones included",
    access: ADMINS,
    query: pageQuery,
    handle: (ctx, { query }) => listAdmins(ctx, query),
  },
  {
    method: 'post',
    path: '/admins/:id/deactivate',
    summary: 'Remove an admin, and revoke the open admin invites, whose codes they have seen',
    access: ADMINS,
    body: NOTHING,
    handle: async (ctx, { params }) => {
      await revokeAdminInvites(ctx);
      return setMemberActive(ctx, { id: params.id, role: 'admin' }, false);
    },
  },
  {
    method: 'post',
    path: '/admins/:id/reactivate',
    summary: 'Restore an admin',
    access: ADMINS,
    body: NOTHING,
    handle: (ctx, { params }) => setMemberActive(ctx, { id: params.id, role: 'admin' }, true),
  },
  {
    method: 'post',
    path: '/invites/batch',
    summary: 'Create several invite codes',
    access: ADMINS,
    status: 201,
    body: inviteBatchSchema,
    handle: (ctx, { body }) => createInvites(ctx, body),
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
