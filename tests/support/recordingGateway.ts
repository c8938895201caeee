import type { PushGateway, PushResult } from '../../functions/src/notifications/PushGateway';
import type { AppNotification } from '../../src/domain/notifications/appNotification';

interface RecordingGateway extends PushGateway {
  isReachable: boolean;
  /** A token without an entry is `sent`. */
  statusByToken: Record<string, PushResult['status']>;
  /** One entry for each device that received a notification. */
  sentNotifications: AppNotification[];
}

export function createRecordingGateway(): RecordingGateway {
  const gateway: RecordingGateway = {
    isReachable: true,
    statusByToken: {},
    sentNotifications: [],
    async sendPush(notification, devices) {
      if (!gateway.isReachable) {
        throw new Error('the gateway is unreachable');
      }
      return devices.map(({ token }) => {
        const status = gateway.statusByToken[token] ?? 'sent';
        if (status === 'sent') {
          gateway.sentNotifications.push(notification);
        }
        return { token, status };
      });
    },
  };
  return gateway;
}
