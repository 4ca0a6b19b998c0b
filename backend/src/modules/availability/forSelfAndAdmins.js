import { ADMINS, PROVIDERS } from '../../middleware/authenticate.js';
import { findProvider } from '../providers/providerService.js';

/**
 * Declares a route twice: at `path` for the calling provider, and under /providers/:id for admins.
 * Its `handle` takes the provider's id between the context and the input.
 */
export const forSelfAndAdmins = ({ path, summary, handle, ...route }) => [
  {
    ...route,
    path,
    summary,
    access: PROVIDERS,
    handle: (ctx, input) => handle(ctx, ctx.user.id, input),
  },
  {
    ...route,
    path: `/providers/:id${path}`,
    summary: `For one provider: ${summary}`,
    access: ADMINS,
    handle: async (ctx, input) => handle(ctx, (await findProvider(ctx, input.params.id)).id, input),
  },
];
