// Notifications for the running app. With no vendor, they arrive over the socket.
import { onSocket } from './socket';

const PushGateway = {
  register: async () => {},
  /** Returns a function that stops listening. */
  onReceive: (handler) => onSocket('push', handler),
};

export default PushGateway;
