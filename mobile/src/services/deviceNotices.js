// The phone's own notifications. This is the only file that knows notifee.
import { Linking, NativeModules } from 'react-native';
import theme from '../utils/theme';

const CHANNEL = { id: 'jobs', name: 'Jobs and messages' };

// Importing it throws in a build without its native half, such as Expo Go.
const load = () => (NativeModules.NotifeeApiModule ? require('@notifee/react-native') : null);

/** Runs `work(notifee, its constants)`, or gives `otherwise` where there is no notifee. */
const withNotifee = async (work, otherwise) => {
  const library = load();
  return library ? work(library.default, library) : otherwise;
};

const noticeOf = ({ id, message, record }) => ({
  id,
  title: message,
  data: { ...record },
  android: {
    channelId: CHANNEL.id,
    // Android shows only an icon's outline, and the launcher's own would be a blank square.
    smallIcon: 'ic_launcher_foreground',
    color: theme.tones.info.solid,
    pressAction: { id: 'default' },
  },
});

/** "granted", "denied", "undecided" or "unsupported". */
export const noticePermission = () =>
  withNotifee(async (notifee, { AuthorizationStatus }) => {
    const { authorizationStatus: status } = await notifee.getNotificationSettings();
    if (status === AuthorizationStatus.NOT_DETERMINED) return 'undecided';
    return status === AuthorizationStatus.DENIED ? 'denied' : 'granted';
  }, 'unsupported');

export const prepareNotices = () =>
  withNotifee(async (notifee, { AndroidImportance }) => {
    await notifee.createChannel({ ...CHANNEL, importance: AndroidImportance.HIGH });
    await notifee.requestPermission();
  });

/** After a refusal, only the phone's settings can allow them. */
export const askForNotices = async () =>
  (await noticePermission()) === 'denied' ? Linking.openSettings() : prepareNotices();

export const NOTICES_OFF = {
  message: 'You will get no reminders before jobs, and no banners.',
  canAskAgain: true,
};

/** Resolves to whether the device showed it. */
export const showNotice = async (notice) =>
  (await noticePermission()) === 'granted' &&
  withNotifee(async (notifee) => Boolean(await notifee.displayNotification(noticeOf(notice))));

/** Replaces those set before. Each has a `timestamp` by the device's clock. */
export const setReminders = (reminders) =>
  withNotifee(async (notifee, { TriggerType }) => {
    const wanted = new Set(reminders.map(({ id }) => id));
    const stale = (await notifee.getTriggerNotificationIds()).filter((id) => !wanted.has(id));
    for (const id of stale) await notifee.cancelTriggerNotification(id);
    for (const { timestamp, ...reminder } of reminders) {
      // notifee refuses a time that has passed.
      if (timestamp > Date.now() + 1000)
        await notifee.createTriggerNotification(noticeOf(reminder), {
          type: TriggerType.TIMESTAMP,
          timestamp,
        });
    }
  });

export const clearNotices = () => withNotifee((notifee) => notifee.cancelAllNotifications());

/** Calls `open(record)` on a tap, also the one that started the app. Returns a function that stops. */
export const onNoticeOpened = (open) => {
  const library = load();
  if (!library) return () => {};
  const { default: notifee, EventType } = library;
  let listening = true;
  const opened = (detail) => {
    const record = detail?.notification?.data;
    if (listening && record?.kind) open(record);
  };
  const heard = async ({ type, detail }) => type === EventType.PRESS && opened(detail);
  notifee.onBackgroundEvent(heard);
  notifee.getInitialNotification().then(opened);
  const stop = notifee.onForegroundEvent(heard);
  return () => {
    listening = false;
    stop();
  };
};
