// Notifications for the running app. With no vendor, they arrive over the socket.
import { currentInstant } from '../store/sessionStore';
import { api } from './api';
import { onNoticeOpened, prepareNotices, showNotice } from './deviceNotices';
import { onSocket } from './socket';

const REMEMBERED_IDS = 500;
const MOST_CAUGHT_UP = 5;

// Oldest first. If this fails, the inbox's badge still tells.
const latestUnread = () =>
  api.get('/notifications', { params: { unread: true, limit: MOST_CAUGHT_UP } }).then(
    ({ items }) => items.reverse(),
    () => [],
  );

const PushGateway = {
  /** Gets the device ready to show notifications, asking for permission where it can. */
  register: prepareNotices,

  /**
   * Hears each push once, though a server may repeat one after a crash. Those sent while the socket
   * was down come from the inbox on reconnecting. Returns a function that stops listening.
   */
  onReceive: (handler) => {
    const since = currentInstant();
    let heard = [];
    let listening = true;
    const hear = (push) => {
      if (!listening || heard.includes(push.id)) return;
      heard = [push.id, ...heard.slice(0, REMEMBERED_IDS)];
      handler(push);
    };
    const catchUp = async () => {
      const missed = await latestUnread();
      missed.filter(({ createdAt }) => createdAt > since).forEach(hear);
    };
    const stops = [onSocket('push', hear), onSocket('connect', catchUp), () => (listening = false)];
    return () => stops.forEach((stop) => stop());
  },

  /** Resolves to whether the device showed it. */
  display: (push) => showNotice(push).catch(() => false),

  onOpen: onNoticeOpened,
};

export default PushGateway;
