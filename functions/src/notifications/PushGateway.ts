import type { AppNotification } from '../../../src/domain/notifications/appNotification';
import type { PushDevice } from '../../../src/domain/notifications/pushDevice';

export interface PushResult {
  token: string;
  /** A `failed` push can be retried; an `invalidToken` never works again. */
  status: 'sent' | 'failed' | 'invalidToken';
}

export interface PushGateway {
  /** Returns one result for each of `devices`. Rejects when the gateway does not answer. */
  sendPush(notification: AppNotification, devices: PushDevice[]): Promise<PushResult[]>;
}
