import { userRoom } from '../../runtime/createRuntime.js';

/** How many rows are checked or saved before other requests get a turn. */
export const BATCH_ROWS = 250;

/** Tells the dispatcher how far a long import is. `step` is 'checking' or 'saving'. */
export const reportProgress = ({ live, user }, step, done, total) => {
  if (total > BATCH_ROWS)
    live.emit('emit', [userRoom(user.id)], 'import:progress', { step, done, total });
};
