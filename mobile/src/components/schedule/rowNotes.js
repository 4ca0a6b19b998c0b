// The few words beside a provider's name on the board, as `{note, tone}`.
import { bookingsOf } from '#domain/schedule/days.js';
import { STANDING_LABELS, standingDuring, thisMinute } from '#domain/schedule/standing.js';

const STANDING_TONES = { working: 'info', elsewhere: 'admin', free: 'success' };

const TAKERS = {
  covered: { note: '✓ Can take it', tone: 'success' },
  unstated: { note: '✓ Can take it; no hours stated', tone: 'info' },
  unavailable: { note: 'Eligible, but marked unavailable', tone: 'warning' },
};

/** A row's fit for `job`, once the server has judged it. */
export const fitIn = ({ fit }, job) => (job && fit?.assignmentId === job.id ? fit : null);

export const fitNote = ({ eligible, availability, reasons }) =>
  eligible ? TAKERS[availability] : { note: reasons[0] };

/** `calendar` is in milliseconds, and must include `now`. */
export const standingNote = (calendar, now) => {
  const standing = standingDuring(thisMinute(now), calendar, bookingsOf(calendar));
  const note = standing === 'unstated' ? 'No hours now' : `${STANDING_LABELS[standing]} now`;
  return { note, tone: STANDING_TONES[standing] };
};
