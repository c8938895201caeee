import notifee, { EventType } from '@notifee/react-native';
import { buildDueReminder, TODAY } from '../../../tests/support/builders';
import { createTestPhone, createTestStore } from '../../../tests/support/createTestStore';
import { buildNotification } from '../../../tests/support/notificationFixtures';
import { getShownDueDate } from '../../../tests/support/testPhones';
import { localNotifications } from './localNotifications';
import { buildNotifeeNotification } from './notifeeContent';
import { registerNotificationHandlers } from './registerNotificationHandlers';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () => ({}));

const reminder = buildDueReminder(TODAY);

let phone;

// The system starts the process for the event, so no session has been restored.
beforeEach(async () => {
  const { server, services } = await createTestStore({ items: [reminder] });
  phone = createTestPhone(server, { storage: services.storage });
  registerNotificationHandlers(phone.store);
});

function emitEvent(type, actionId, subscribe = notifee.onBackgroundEvent) {
  const [handleEvent] = subscribe.mock.lastCall;
  const notification = buildNotifeeNotification(buildNotification(reminder));
  return handleEvent({ type, detail: { notification, pressAction: { id: actionId } } });
}

describe('registerNotificationHandlers', () => {
  it.each([
    ['done', 'onBackgroundEvent', '2027-04-09'],
    ['tomorrow', 'onForegroundEvent', '2027-03-11'],
  ])('applies the %s button from %s', async (actionId, methodName, expectedDueDate) => {
    await emitEvent(EventType.ACTION_PRESS, actionId, notifee[methodName]);

    expect(getShownDueDate(phone, reminder.id)).toBe(expectedDueDate);
  });

  it('reports a tap that arrives before the navigator subscribes', async () => {
    const listener = jest.fn();
    await emitEvent(EventType.PRESS, 'default');

    localNotifications.onItemOpen(listener);

    expect(listener).toHaveBeenCalledWith(reminder.id);
  });

  it('schedules further triggers when one is delivered', async () => {
    await emitEvent(EventType.DELIVERED);

    expect(await phone.services.localNotifications.getTriggers()).toHaveLength(1);
  });
});
