import { isOnSite } from '#domain/assignments/kinds.js';
import { routeProblem } from '#domain/geo/problems.js';
import { positionSchema } from '#domain/geo/routes.js';
import { found } from '#domain/problems.js';
import { MEMBERS } from '../../middleware/authenticate.js';
import { showAssignment } from '../assignments/assignmentViews.js';

export const routes = [
  {
    method: 'get',
    path: '/assignments/:id/route',
    summary: 'The way from a position to the job. The position is not stored',
    access: MEMBERS,
    query: positionSchema,
    handle: async (ctx, { params, query }) => {
      // The caller's own view has no address once they may no longer see it.
      const job = await showAssignment(ctx, params.id);
      found(job.address);
      if (!isOnSite(job)) throw routeProblem('not_on_site');
      return ctx.gateways.routing.route(query, job);
    },
  },
];
