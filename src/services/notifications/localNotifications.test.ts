import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import {
  buildDueReminder,
  buildExpiringWarranty,
  NOW,
  TODAY,
} from '../../../tests/support/builders';
import { buildNotification } from '../../../tests/support/notificationFixtures';
import { HOUR_MS } from '../../domain/dates/durations';
import { localNotifications } from './localNotifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const notification = buildNotification();
const data = { payload: JSON.stringify(notification) };
const trigger = { notification, fireAt: NOW + HOUR_MS, isExact: true };

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

async function getDisplayedContent(item) {
  await localNotifications.displayNotification(buildNotification(item));
  return notifee.displayNotification.mock.lastCall[0];
}

function mockSettings(authorizationStatus, alarm = AndroidNotificationSetting.ENABLED) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
}

describe('localNotifications on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  });

  it('displays a reminder with its icon, channel and buttons', async () => {
    expect((await getDisplayedContent(buildDueReminder(TODAY))).android).toMatchObject({
      smallIcon: 'ic_notification',
      channelId: 'reminders',
      pressAction: { id: 'default' },
      actions: [
        { title: 'Done', pressAction: { id: 'done' } },
        { title: 'Tomorrow', pressAction: { id: 'tomorrow' } },
      ],
    });
  });

  it('displays a warranty on its own channel', async () => {
    const { android } = await getDisplayedContent(buildExpiringWarranty(TODAY));

    expect(android).toMatchObject({ channelId: 'warranties', actions: [] });
  });

  it('escapes markup in a name', async () => {
    const { title } = await getDisplayedContent(buildDueReminder(TODAY, { name: '<b>A & B' }));

    expect(title).toBe('&lt;b&gt;A &amp; B');
  });

  it('names the channels in the given language', async () => {
    await localNotifications.setLanguage('sr');

    expect(notifee.createChannels.mock.lastCall[0]).toMatchObject([
      { id: 'reminders', name: 'Podsetnici' },
      { id: 'warranties', name: 'Garancije' },
    ]);
  });

  it.each([
    [true, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    [false, 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with isExact %s schedules a %s alarm', async (isExact, alarmType) => {
    await localNotifications.scheduleTrigger({ ...trigger, isExact });

    expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
      timestamp: trigger.fireAt,
      alarmManager: { type: AlarmType[alarmType] },
    });
  });

  it('moves a time that has just passed into the future', async () => {
    await localNotifications.scheduleTrigger({ ...trigger, fireAt: NOW - 1 });

    expect(notifee.createTriggerNotification.mock.lastCall[1].timestamp).toBeGreaterThan(NOW);
  });

  it('restores the listed alarms once per process', async () => {
    await localNotifications.scheduleTrigger(trigger);
    const [content, timing] = notifee.createTriggerNotification.mock.lastCall;
    notifee.getTriggerNotifications.mockResolvedValue([{ notification: content }]);
    notifee.createTriggerNotification.mockClear();

    await localNotifications.getTriggers();
    await localNotifications.getTriggers();

    expect(notifee.createTriggerNotification.mock.calls).toMatchObject([
      [{ id: notification.id }, timing],
    ]);
  });

  it('reports DENIED as undetermined before the first prompt', async () => {
    mockSettings(AuthorizationStatus.DENIED);

    expect(await localNotifications.getPermissions()).toMatchObject({ status: 'undetermined' });
  });

  it('reports DENIED as denied after the prompt', async () => {
    mockSettings(AuthorizationStatus.DENIED);

    await localNotifications.requestPermission();

    expect(await localNotifications.getPermissions()).toMatchObject({ status: 'denied' });
  });

  it('reports DENIED as denied on Android 12, which has no prompt', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);
    mockSettings(AuthorizationStatus.DENIED);

    expect(await localNotifications.getPermissions()).toMatchObject({ status: 'denied' });
  });

  it('reports denied exact alarms', async () => {
    mockSettings(AuthorizationStatus.AUTHORIZED, AndroidNotificationSetting.DISABLED);

    expect(await localNotifications.getPermissions()).toEqual({
      status: 'granted',
      canScheduleExactAlarms: false,
    });
  });

  it('returns the item of the notification that launched the app', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: { data } });

    expect(await localNotifications.getInitialItemId()).toBe(notification.cycle.itemId);
  });
});

describe('localNotifications on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('displays a name unescaped, with the category of its buttons', async () => {
    expect(await getDisplayedContent(buildDueReminder(TODAY, { name: 'A & B' }))).toMatchObject({
      title: 'A & B',
      ios: { categoryId: 'dueReminder' },
    });
  });

  it('names the buttons in the given language', async () => {
    await localNotifications.setLanguage('sr');

    expect(notifee.setNotificationCategories.mock.lastCall[0]).toContainEqual({
      id: 'dueReminder',
      actions: [
        { id: 'done', title: 'Urađeno' },
        { id: 'tomorrow', title: 'Sutra' },
      ],
    });
  });

  it('reads back a scheduled trigger unchanged', async () => {
    await localNotifications.scheduleTrigger(trigger);
    const [content] = notifee.createTriggerNotification.mock.lastCall;
    notifee.getTriggerNotifications.mockResolvedValue([{ notification: content }]);

    expect(await localNotifications.getTriggers()).toEqual([trigger]);
  });

  it('dismisses a push by the identifier that the system gave it', async () => {
    notifee.getDisplayedNotifications.mockResolvedValue([
      { id: 'unrelated-id', notification: {} },
      { id: 'system-id', notification: { data } },
    ]);

    await localNotifications.dismissNotification(notification.id);

    expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([['system-id']]);
  });

  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['PROVISIONAL', 'granted'],
  ])('reports %s as %s', async (statusName, status) => {
    mockSettings(AuthorizationStatus[statusName]);

    expect(await localNotifications.getPermissions()).toEqual({
      status,
      canScheduleExactAlarms: true,
    });
  });
});
