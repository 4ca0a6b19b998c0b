import { NOTHING } from '../../middleware/mountRoute.js';
import { showAssignment } from './assignmentViews.js';

/** A route that runs `act(ctx, id, body)` on one assignment, and replies with that assignment. */
export const jobAction = (name, access, summary, act, body = NOTHING) => ({
  method: 'post',
  path: `/assignments/:id/${name}`,
  summary,
  access,
  body,
  handle: async (ctx, input) => {
    const outcome = await act(ctx, input.params.id, input.body);
    return { ...(await showAssignment(ctx, input.params.id)), ...(outcome && { outcome }) };
  },
});
