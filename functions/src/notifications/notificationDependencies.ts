import { defineSecret } from 'firebase-functions/params';
import { createGorushGateway } from './createGorushGateway';
import type { NotificationDependencies } from './notificationFunctions';

export function createNotificationDependencies(): NotificationDependencies {
  return {
    secrets: [defineSecret('PUSH_GATEWAY_TOKEN')],
    getGateway() {
      const { PUSH_GATEWAY_URL: url, PUSH_GATEWAY_TOKEN: accessToken } = process.env;
      return url && accessToken ? createGorushGateway({ url, accessToken }) : null;
    },
  };
}
