// The browser's notifications, for a tab that is hidden. They last only as long as the page.
import { DAY_MS } from '#domain/time/instants.js';
import { toast } from './toast';

// Timers cannot wait longer than 24 days.
const LONGEST_WAIT_MS = 21 * DAY_MS;

const openers = new Set();
let timers = [];

const open = (record) => record && openers.forEach((opener) => opener(record));

export const noticePermission = async () =>
  isSecureContext && 'Notification' in window
    ? Notification.permission.replace('default', 'undecided')
    : 'unsupported';

// A browser lets a page ask only in answer to a click.
export const prepareNotices = async () => {};
export const askForNotices = () => Notification.requestPermission();

export const NOTICES_OFF = {
  message: 'Nothing will alert you while this tab is hidden.',
  canAskAgain: false,
};

export const showNotice = async ({ id, message, record }) => {
  if (!document.hidden || (await noticePermission()) !== 'granted') return false;
  const notice = new Notification(message, { tag: id });
  notice.onclick = () => {
    window.focus();
    notice.close();
    open(record);
  };
  return true;
};

const remind = async (reminder) => {
  if (await showNotice(reminder).catch(() => false)) return;
  const action = reminder.record && { label: 'Open', onPress: () => open(reminder.record) };
  toast(reminder.message, { tone: 'info', action });
};

export const setReminders = async (reminders) => {
  timers.forEach(clearTimeout);
  timers = reminders.flatMap((reminder) => {
    const wait = reminder.timestamp - Date.now();
    return wait > 0 && wait < LONGEST_WAIT_MS ? [setTimeout(remind, wait, reminder)] : [];
  });
};

export const clearNotices = () => setReminders([]);

export const onNoticeOpened = (opener) => {
  openers.add(opener);
  return () => void openers.delete(opener);
};
