import type { AppNotification } from '../../src/domain/notifications/appNotification';
import type { PushListener, PushService } from '../../src/types/notifications';

interface FakePush extends PushService {
  /** While false, registration is refused, as by a server without a gateway. */
  isAvailable: boolean;
  isRegistered: boolean;
  emitMessage(notification: AppNotification): Promise<void>;
}

export function createFakePush({ isAvailable = false } = {}): FakePush {
  const listeners = new Set<PushListener>();
  const push: FakePush = {
    isAvailable,
    isRegistered: false,
    async register() {
      push.isRegistered = push.isAvailable;
      return push.isRegistered;
    },
    async unregister() {
      push.isRegistered = false;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async emitMessage(notification) {
      await Promise.all([...listeners].map(listener => listener(notification)));
    },
  };
  return push;
}
