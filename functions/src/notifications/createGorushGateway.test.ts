import { respondWithJson, startJsonServer } from '../../../tests/support/jsonServer';
import { buildNotification } from '../../../tests/support/notificationFixtures';
import { createGorushGateway } from './createGorushGateway';

jest.mock('firebase-functions/logger');

const IOS_DEVICE = { token: 'apns-token', platform: 'ios' };
const ANDROID_DEVICE = { token: 'fcm-token', platform: 'android' };
const notification = buildNotification();

let server;

afterEach(() => server.close());

function respondWithLogs(logs) {
  return respondWithJson(200, { success: 'ok', counts: 2, logs });
}

async function sendPush(devices, respond = respondWithLogs([])) {
  server = await startJsonServer(respond);
  const url = `${server.origin}/api/push`;
  return createGorushGateway({ url, accessToken: 'proxy-token' }).sendPush(notification, devices);
}

describe('createGorushGateway', () => {
  it('posts to the configured address with the bearer token', async () => {
    await sendPush([IOS_DEVICE]);

    expect(server.requests).toMatchObject([
      { url: '/api/push', headers: { authorization: 'Bearer proxy-token' } },
    ]);
  });

  it('sends iOS an alert with the category of its buttons', async () => {
    await sendPush([IOS_DEVICE]);

    expect(server.requests[0].body.notifications).toMatchObject([
      {
        tokens: ['apns-token'],
        platform: 1,
        topic: 'app.navreme',
        title: 'Change the water filter',
        message: 'Due today. Last done 30 days ago.',
        category: 'dueReminder',
        data: { payload: JSON.stringify(notification) },
      },
    ]);
  });

  it('sends Android a data-only message with high priority', async () => {
    await sendPush([ANDROID_DEVICE]);

    expect(server.requests[0].body.notifications).toEqual([
      {
        notif_id: '0',
        tokens: ['fcm-token'],
        platform: 2,
        android: { priority: 'high' },
        data: { payload: JSON.stringify(notification) },
      },
    ]);
  });

  it.each([
    ['BadDeviceToken', 'invalidToken'],
    ['Unregistered', 'invalidToken'],
    ['Requested entity was not found.', 'invalidToken'],
    ['ServiceUnavailable', 'failed'],
    ['ExpiredProviderToken', 'failed'],
  ])('reads the error "%s" of one device as %s', async (error, expectedStatus) => {
    const log = { notif_id: '1', type: 'failed-push', token: '*****', error };

    expect(await sendPush([IOS_DEVICE, ANDROID_DEVICE], respondWithLogs([log]))).toEqual([
      { token: 'apns-token', status: 'sent' },
      { token: 'fcm-token', status: expectedStatus },
    ]);
  });

  it.each([
    ['an error status', respondWithJson(502, {}), /received 502/],
    ['an answer that is not from gorush', respondWithJson(200, {}), /logs/],
    ['a closed connection', response => response.destroy(), /fetch failed/],
  ])('rejects on %s', async (_case, respond, expectedMessage) => {
    await expect(sendPush([IOS_DEVICE], respond)).rejects.toThrow(expectedMessage);
  });
});
