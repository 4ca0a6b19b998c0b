import { codeCheckSchema, codeRequestSchema } from '#domain/accounts/schemas.js';
import { PUBLIC, SIGNED_IN } from '../../middleware/authenticate.js';
import { NOTHING } from '../../middleware/mountRoute.js';
import { sendCode, signIn, signOut } from './authService.js';

export const routes = [
  {
    method: 'post',
    path: '/auth/code',
    summary: 'Send a one-time code',
    access: PUBLIC,
    body: codeRequestSchema,
    transaction: false,
    handle: (ctx, { body, ip }) => sendCode(ctx, body.email, ip),
  },
  {
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange the code for a token',
    access: PUBLIC,
    body: codeCheckSchema,
    transaction: false,
    handle: (ctx, { body, ip }) => signIn(ctx, body, ip),
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End this token',
    access: SIGNED_IN,
    body: NOTHING,
    handle: signOut,
  },
];
