import { useEffect } from 'react';
import { toMs } from '#domain/time/instants.js';
import { reportCrash } from '../services/crashReports';
import { clearNotices, setReminders } from '../services/deviceNotices';
import { currentInstant, useSessionStore } from '../store/sessionStore';
import { useNoticePermission } from './useNoticePermission';
import { useRecord } from './useServerData';
import { useSession } from './useSession';

// One at a time, so that a slow earlier list cannot overwrite a later one.
let queue = Promise.resolve();
const inTurn = (work) => void (queue = queue.then(work).catch(reportCrash));

/** Keeps the device's reminders in step with the person's accepted jobs, until they sign out. */
export const useReminders = () => {
  // An admin's own jobs can only be at another agency, whose changes are not heard here.
  const live = useSession().isAdmin ? [] : ['assignment'];
  const reminders = useRecord('/reminders', { live }).data?.items;
  const { permission } = useNoticePermission();

  useEffect(() => {
    if (!reminders) return;
    const deviceAheadMs = Date.now() - toMs(currentInstant());
    const timed = reminders.map((one) => ({ ...one, timestamp: toMs(one.at) + deviceAheadMs }));
    inTurn(() => setReminders(timed));
  }, [reminders, permission]);

  useEffect(() => () => void (useSessionStore.getState().token || inTurn(clearNotices)), []);
};
