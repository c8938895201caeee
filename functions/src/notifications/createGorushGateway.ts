import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { APPLICATION_ID } from '../../../src/constants/application';
import type { AppNotification } from '../../../src/domain/notifications/appNotification';
import type { PushDevice } from '../../../src/domain/notifications/pushDevice';
import { hashText } from './hashText';
import type { PushGateway, PushResult } from './PushGateway';

const REQUEST_TIMEOUT_MS = 15_000;
const PLATFORM_CODES = { ios: 1, android: 2 } as const;
/** The errors with which APNs and FCM reject a token permanently. */
const INVALID_TOKEN_PATTERN =
  /BadDeviceToken|Unregistered|ExpiredToken|Requested entity was not found|not a valid FCM registration token/i;

const responseSchema = z.object({
  logs: z.array(z.object({ type: z.string(), notif_id: z.string(), error: z.string() })),
});

interface GorushConfig {
  /** The address of gorush's `POST /api/push`. */
  url: string;
  /** Sent as a bearer token, for the proxy in front of gorush, which has no authentication. */
  accessToken: string;
}

function buildPlatformFields(notification: AppNotification, { platform }: PushDevice): object {
  if (platform === 'android') {
    // With no title or message, the push is data-only and the app displays it.
    return { android: { priority: 'high' } };
  }
  return {
    topic: APPLICATION_ID,
    push_type: 'alert',
    title: notification.title,
    message: notification.body,
    category: notification.category,
    sound: 'default',
    // A retry after a timeout then replaces the first copy. APNs allows 64 bytes.
    collapse_id: hashText(notification.id),
  };
}

function getPushStatus(error: string | undefined): PushResult['status'] {
  if (error === undefined) {
    return 'sent';
  }
  logger.warn('the push gateway reported a failed push', { error });
  return INVALID_TOKEN_PATTERN.test(error) ? 'invalidToken' : 'failed';
}

export function createGorushGateway({ url, accessToken }: GorushConfig): PushGateway {
  return {
    async sendPush(notification, devices) {
      // gorush masks the tokens in its logs, so each token has its own `notif_id`.
      const notifications = devices.map((device, index) => ({
        notif_id: String(index),
        tokens: [device.token],
        platform: PLATFORM_CODES[device.platform],
        data: { payload: JSON.stringify(notification) },
        ...buildPlatformFields(notification, device),
      }));
      const response = await fetch(url, {
        method: 'POST',
        headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ notifications }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok) {
        throw new Error(
          `the push gateway must answer with status 200, received ${response.status}`,
        );
      }
      const { logs } = responseSchema.parse(await response.json());
      return devices.map(({ token }, index) => {
        const failure = logs.find(
          log => log.type === 'failed-push' && log.notif_id === String(index),
        );
        return { token, status: getPushStatus(failure?.error) };
      });
    },
  };
}
