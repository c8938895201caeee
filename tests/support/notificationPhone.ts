import sortBy from 'lodash/sortBy';
import { reconcileNotifications } from '../../src/store/notifications/reconcileNotifications';
import { formatLocalTime, getEventKind, parseLocalTime } from './notificationFixtures';
import type { TestPhone } from './testPhones';

/** Reconciles, and returns the triggers soonest first. */
export async function getReconciledTriggers({ store, services }: TestPhone) {
  await store.dispatch(reconcileNotifications());
  return sortBy(await services.localNotifications.getTriggers(), 'fireAt');
}

/** Reconciles, and returns each trigger as `YYYY-MM-DD HH:mm kind`. */
export async function getSchedule(phone: TestPhone) {
  const triggers = await getReconciledTriggers(phone);
  return triggers.map(
    ({ fireAt, notification }) => `${formatLocalTime(fireAt)} ${getEventKind(notification)}`,
  );
}

/** Reconciles, moves the clock to `localTime`, and returns the notifications that fired meanwhile. */
export async function advanceClock(phone: TestPhone, localTime: string) {
  await phone.store.dispatch(reconcileNotifications());
  phone.services.device.now = parseLocalTime(localTime);
  return phone.services.localNotifications.fireTriggers(phone.services.device.now);
}
