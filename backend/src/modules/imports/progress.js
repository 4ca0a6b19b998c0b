import { userRoom } from '../../runtime/createRuntime.js';
import { BATCH_ROWS } from './pacing.js';

/** Tells the dispatcher how far a long import is. `step` is 'checking' or 'saving'. */
export const reportProgress = ({ live, user }, step, done, total) => {
  if (total > BATCH_ROWS)
    live.emit('emit', [userRoom(user.id)], 'import:progress', { step, done, total });
};
