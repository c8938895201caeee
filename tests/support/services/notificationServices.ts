import { createFakeLocalNotifications } from '../../../dev/fakes/localNotifications';
import { createFakePush } from '../../../dev/fakes/push';

export function createTestNotificationServices() {
  return { localNotifications: createFakeLocalNotifications(), push: createFakePush() };
}
