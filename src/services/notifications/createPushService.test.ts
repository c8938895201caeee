import {
  getDevicePushTokenAsync,
  registerTaskAsync,
  unregisterForNotificationsAsync,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { buildNotification } from '../../../tests/support/notificationFixtures';
import { createPushService } from './createPushService';

jest.mock('expo-notifications', () => ({
  getDevicePushTokenAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function createService(platform) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  getDevicePushTokenAsync.mockResolvedValue({ type: platform, data: 'native-token' });
  const pushApi = { registerDevice: jest.fn(async () => true), unregisterDevice: jest.fn() };
  return { pushApi, push: createPushService(pushApi) };
}

describe('createPushService', () => {
  it.each(['ios', 'android'])('registers the native token on %s', async platform => {
    const { push, pushApi } = createService(platform);

    expect(await push.register()).toBe(true);
    expect(pushApi.registerDevice).toHaveBeenCalledWith({ token: 'native-token', platform });
  });

  it.each([
    ['android', 1],
    ['ios', 0],
  ])('on %s registers %i background tasks', async (platform, expectedCount) => {
    await createService(platform).push.register();

    expect(registerTaskAsync).toHaveBeenCalledTimes(expectedCount);
  });

  it('rejects when the system never returns a token', async () => {
    const { push } = createService('ios');
    getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

    const registration = push.register();
    jest.runAllTimers();

    await expect(registration).rejects.toThrow(/timed out/);
  });

  it('unregisters the token that it registered', async () => {
    const { push, pushApi } = createService('ios');
    await push.register();

    await push.unregister();

    expect(pushApi.unregisterDevice).toHaveBeenCalledWith({
      token: 'native-token',
      platform: 'ios',
    });
  });

  it('invalidates the token without waiting for the server', async () => {
    const { push, pushApi } = createService('ios');
    await push.register();
    pushApi.unregisterDevice.mockReturnValue(new Promise(() => {}));

    push.unregister();

    expect(unregisterForNotificationsAsync).toHaveBeenCalled();
  });

  it.each([
    ['reports a valid payload', JSON.stringify(buildNotification()), 1],
    ['ignores a malformed payload', '{', 0],
  ])('%s from the background task', async (_case, payload, expectedCount) => {
    const listener = jest.fn();
    createService('android').push.onMessage(listener);
    const [, runTask] = defineTask.mock.lastCall;

    await runTask({ data: { notification: null, data: { payload } } });

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });
});
