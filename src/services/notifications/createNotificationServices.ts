import { createPushApi } from '../../api/createPushApi';
import type { FirebaseClient } from '../../api/firebaseClient';
import type { NotificationServices } from '../../types/notifications';
import { createPushService } from './createPushService';
import { localNotifications } from './localNotifications';

export function createNotificationServices(firebaseClient: FirebaseClient): NotificationServices {
  return { localNotifications, push: createPushService(createPushApi(firebaseClient)) };
}
