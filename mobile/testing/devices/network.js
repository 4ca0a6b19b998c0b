// NetInfo, with a switch for airplane mode.
const listeners = new Set();
let connected = true;

const state = () => ({ isConnected: connected, isInternetReachable: connected });

export const setAirplaneMode = (on) => {
  connected = !on;
  listeners.forEach((listen) => listen(state()));
};

export default {
  configure: () => {},
  refresh: async () => state(),
  addEventListener: (listen) => {
    listeners.add(listen);
    listen(state());
    return () => listeners.delete(listen);
  },
};
