// Runs in a worker thread. `progress` is shared memory, so reporting costs the search nothing.
import { makePlan } from '#domain/planner/makePlan.js';

export default ({ input, progress }) =>
  makePlan(input, { onProgress: (share) => void (progress[0] = share) });
