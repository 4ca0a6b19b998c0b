// Whether changes are being heard. `paused` turns true once the socket has been down for a while,
// and `heardUntil` is when it last dropped, by the device's clock.
import { create } from 'zustand';

export const useLiveStore = create(() => ({ paused: false, heardUntil: 0 }));
