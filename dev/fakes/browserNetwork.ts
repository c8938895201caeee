import type { Network } from '../../src/types/sync';

/** In Chromium, NetInfo ignores the `online` and `offline` events that offline emulation raises. */
export const browserNetwork: Network = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};
