import pMap from 'p-map';
import { summarizeItem } from '../../../src/domain/items/status';
import type { Morning } from '../../../src/domain/notifications/morning';
import {
  getMorningEvents,
  type NotificationEvent,
} from '../../../src/domain/notifications/notificationEvent';
import type { PushDevice } from '../../../src/domain/notifications/pushDevice';
import type { NotificationContext } from '../../../src/domain/notifications/stage';
import { formatNotification } from '../../../src/i18n/formatNotification';
import type { NotificationRepository } from './NotificationRepository';
import type { PushGateway, PushResult } from './PushGateway';

const EVENT_CONCURRENCY = 4;

export interface JobContext {
  repository: NotificationRepository;
  gateway: PushGateway;
  /** The scheduled time of the run, in epoch milliseconds. */
  now: number;
}

interface UserContext extends NotificationContext {
  userId: string;
}

/** Sends `event` unless it is in the log. It stays in the log once any device has received it. */
async function sendEventOnce(
  event: NotificationEvent,
  devices: PushDevice[],
  { userId, settings, timeZone }: UserContext,
  { repository, gateway, now }: JobContext,
): Promise<void> {
  if (!(await repository.claimEvent(userId, event, now))) {
    return;
  }
  let results: PushResult[] = [];
  const hasStatus = (status: PushResult['status']): boolean =>
    results.some(result => result.status === status);
  try {
    const notification = formatNotification(event, {
      userId,
      language: settings.language,
      timeZone,
    });
    results = await gateway.sendPush(notification, devices);
  } finally {
    if (!hasStatus('sent')) {
      await repository.releaseEvent(userId, event.id);
    }
  }
  const invalidResults = results.filter(({ status }) => status === 'invalidToken');
  await Promise.all(invalidResults.map(({ token }) => repository.deleteDevice(userId, token)));
  if (hasStatus('failed') && !hasStatus('sent')) {
    throw new Error(`no device received event ${event.id}`);
  }
}

/** Sends the unsent events of `morning` to the user's devices. Rejects when one needs a retry. */
export async function sendMorningPushes(
  morning: Morning,
  user: UserContext,
  job: JobContext,
): Promise<void> {
  const { userId, settings, timeZone } = user;
  const devices = settings.notifyAll ? await job.repository.findDevices(userId) : [];
  if (devices.length === 0) {
    return;
  }
  const items = await job.repository.findNearItems(userId, morning.date, settings);
  const statusContext = { today: morning.date, timeZone, urgentDays: settings.urgentDays };
  const summaries = items.map(item => summarizeItem(item, statusContext));
  await pMap(
    getMorningEvents(summaries, morning, user),
    event => sendEventOnce(event, devices, user, job),
    { concurrency: EVENT_CONCURRENCY, stopOnError: false },
  );
}
