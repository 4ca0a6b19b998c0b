import { availabilityBlockSchema } from '#domain/availability/schemas.js';
import { PROVIDERS } from '../../middleware/authenticate.js';
import { addBlock, listBlocks, removeBlock } from './availabilityService.js';

export const routes = [
  {
    method: 'get',
    path: '/availability',
    summary: "The caller's blocks",
    access: PROVIDERS,
    handle: async (ctx) => ({ items: await listBlocks(ctx, ctx.user.id), nextCursor: null }),
  },
  {
    method: 'post',
    path: '/availability',
    summary: 'Add a weekly block or a dated exception',
    access: PROVIDERS,
    status: 201,
    body: availabilityBlockSchema,
    handle: (ctx, { body }) => addBlock(ctx, ctx.user.id, body),
  },
  {
    method: 'delete',
    path: '/availability/:id',
    summary: 'Remove a block',
    access: PROVIDERS,
    handle: (ctx, { params }) => removeBlock(ctx, ctx.user.id, params.id),
  },
];
