// notifee: a tray of what was shown and what is set. It starts with permission refused, so pushes are toasts.
import { NativeModules } from 'react-native';

const { AndroidImportance, AuthorizationStatus, EventType, TriggerType } = {
  ...require('@notifee/react-native/dist/types/Notification'),
  ...require('@notifee/react-native/dist/types/NotificationAndroid'),
  ...require('@notifee/react-native/dist/types/Trigger'),
};
// The library's own checks, so that what it would refuse on a phone is refused here.
const validateNotification = require('@notifee/react-native/dist/validators/validateNotification');
const validateTrigger = require('@notifee/react-native/dist/validators/validateTrigger');

const listeners = new Set();

export const tray = {
  tap: (notification) =>
    listeners.forEach((listen) => listen({ type: EventType.PRESS, detail: { notification } })),
};
beforeEach(
  () => void Object.assign(tray, { allowed: false, shown: [], set: new Map(), opener: null }),
);

const settings = async () => ({
  authorizationStatus: AuthorizationStatus[tray.allowed ? 'AUTHORIZED' : 'DENIED'],
});

const mockNotifee = {
  __esModule: true,
  ...{ AndroidImportance, AuthorizationStatus, EventType, TriggerType },
  default: {
    createChannel: async ({ id }) => id,
    requestPermission: settings,
    getNotificationSettings: settings,
    displayNotification: async (notification) => {
      tray.shown.push(validateNotification.default(notification));
      return notification.id;
    },
    createTriggerNotification: async (notification, trigger) =>
      tray.set.set(notification.id, {
        ...validateNotification.default(notification),
        ...validateTrigger.default(trigger),
      }),
    getTriggerNotificationIds: async () => [...tray.set.keys()],
    cancelTriggerNotification: async (id) => tray.set.delete(id),
    cancelAllNotifications: async () => Object.assign(tray, { shown: [], set: new Map() }),
    getInitialNotification: async () => tray.opener && { notification: tray.opener },
    onBackgroundEvent: () => {},
    onForegroundEvent: (listen) => {
      listeners.add(listen);
      return () => listeners.delete(listen);
    },
  },
};
jest.mock('@notifee/react-native', () => mockNotifee);
NativeModules.NotifeeApiModule = {};
