import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import { DAY_MS } from '../../../src/domain/dates/durations';
import { getIanaTimeZone } from '../../../src/domain/dates/ianaTimeZone';
import { recordMetadataSchema } from '../../../src/domain/items/recordMetadata';
import { getNextMorning } from '../../../src/domain/notifications/morning';
import type { NotificationContext } from '../../../src/domain/notifications/stage';
import { settingsSchema } from '../../../src/domain/settings/settings';
import { getDueMorning, RETRY_WINDOW_MS } from './getDueMorning';
import type { DueUser } from './NotificationRepository';
import { type JobContext, sendMorningPushes } from './sendMorningPushes';

const USER_CONCURRENCY = 25;

/** Returns null, with a log entry, for invalid settings or an unknown time zone. */
function parseSettings({
  userId,
  settingsData,
}: DueUser): (NotificationContext & { changedAt: number }) | null {
  try {
    const settings = settingsSchema.parse(settingsData);
    const { fieldUpdatedAt } = recordMetadataSchema.parse(settingsData);
    const changedAt = Math.max(fieldUpdatedAt.notifyHour ?? 0, fieldUpdatedAt.timezone ?? 0);
    return { settings, timeZone: getIanaTimeZone(settings.timezone), changedAt };
  } catch (error) {
    logger.error(`the settings of user ${userId} are invalid`, error);
    return null;
  }
}

async function notifyUser(user: DueUser, job: JobContext): Promise<void> {
  const context = parseSettings(user);
  if (!context) {
    return user.scheduleNextRun(job.now + DAY_MS);
  }
  const { userId, nextNotificationAt } = user;
  const { settings, timeZone, changedAt } = context;
  const { notifyHour } = settings;
  const morning = getDueMorning({ notifyHour, timeZone, changedAt, nextNotificationAt }, job.now);
  if (morning) {
    try {
      await sendMorningPushes(morning, { userId, settings, timeZone }, job);
    } catch (error) {
      logger.error(`pushes to user ${userId} failed`, error);
      if (job.now - Math.max(morning.timestamp, nextNotificationAt) < RETRY_WINDOW_MS) {
        return user.scheduleRetry();
      }
    }
  }
  return user.scheduleNextRun(getNextMorning(job.now, notifyHour, timeZone).timestamp);
}

/** Notifies every user whose `notifyHour` has come. One user's failure never stops the others. */
export async function runHourlyJob(job: JobContext): Promise<void> {
  await pMap(
    job.repository.findDueUsers(job.now),
    user =>
      notifyUser(user, job).catch(error =>
        logger.error(`nextNotificationAt of user ${user.userId} was not saved`, error),
      ),
    { concurrency: USER_CONCURRENCY },
  );
}
