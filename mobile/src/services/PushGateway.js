// Notifications for the running app. With no vendor, they arrive over the socket.
import { onNoticeOpened, prepareNotices, showNotice } from './deviceNotices';
import { onSocket } from './socket';

const REMEMBERED_IDS = 500;

const PushGateway = {
  /** Gets the device ready to show notifications, asking for permission where it can. */
  register: prepareNotices,

  /** Returns a function that stops listening. A push repeated after a server crash is heard once. */
  onReceive: (handler) => {
    let heard = [];
    return onSocket('push', (push) => {
      if (heard.includes(push.id)) return;
      heard = [push.id, ...heard.slice(0, REMEMBERED_IDS)];
      handler(push);
    });
  },

  /** Resolves to whether the device showed it. */
  display: (push) => showNotice(push).catch(() => false),

  onOpen: onNoticeOpened,
};

export default PushGateway;
