import { getFirestore } from 'firebase-admin/firestore';
import { type CallableFunction, HttpsError, onCall } from 'firebase-functions/https';
import {
  onSchedule,
  type ScheduleFunction,
  type ScheduleOptions,
} from 'firebase-functions/scheduler';
import { pushDeviceSchema } from '../../../src/domain/notifications/pushDevice';
import { requireActiveUser } from '../account/requireActiveUser';
import { parseRequestData } from '../parseRequestData';
import { createFirestoreRepository } from './createFirestoreRepository';
import type { PushGateway } from './PushGateway';
import { deletePushRegistration, savePushRegistration } from './pushRegistrations';
import { runHourlyJob } from './runHourlyJob';

const JOB_TIMEOUT_SECONDS = 1800;

export interface NotificationDependencies {
  secrets: ScheduleOptions['secrets'];
  /** Called per invocation, because secrets are readable only then. Null when none is configured. */
  getGateway(): PushGateway | null;
}

interface NotificationFunctions {
  registerPushDevice: CallableFunction<unknown, Promise<void>>;
  unregisterPushDevice: CallableFunction<unknown, Promise<void>>;
  sendMorningNotifications: ScheduleFunction;
}

export function createNotificationFunctions({
  secrets,
  getGateway,
}: NotificationDependencies): NotificationFunctions {
  return {
    registerPushDevice: onCall({ secrets }, async request => {
      const userId = await requireActiveUser(request);
      const device = parseRequestData(pushDeviceSchema, request);
      if (!getGateway()) {
        // The phone now uses local triggers, so an older registration must not come back into use.
        await deletePushRegistration(getFirestore(), userId, device.token);
        throw new HttpsError(
          'failed-precondition',
          'PUSH_GATEWAY_URL and PUSH_GATEWAY_TOKEN must be set',
        );
      }
      await savePushRegistration(getFirestore(), userId, device);
    }),

    unregisterPushDevice: onCall(async request => {
      const userId = await requireActiveUser(request);
      const { token } = parseRequestData(pushDeviceSchema, request);
      await deletePushRegistration(getFirestore(), userId, token);
    }),

    sendMorningNotifications: onSchedule(
      { schedule: '0 * * * *', timeZone: 'Etc/UTC', timeoutSeconds: JOB_TIMEOUT_SECONDS, secrets },
      async ({ scheduleTime }) => {
        const gateway = getGateway();
        if (gateway) {
          const repository = createFirestoreRepository(getFirestore());
          await runHourlyJob({ repository, gateway, now: Date.parse(scheduleTime) });
        }
      },
    ),
  };
}
