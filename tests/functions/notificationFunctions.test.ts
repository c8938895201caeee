import { createNotificationFunctions } from '../../functions/src/notifications/notificationFunctions';
import { deleteUserPushRegistrations } from '../../functions/src/notifications/pushRegistrations';
import { createPushApi } from '../../src/api/createPushApi';
import { buildDueReminder } from '../support/builders';
import {
  createSignedInClient,
  createSignedOutClient,
  deleteClients,
} from '../support/emulatorClient';
import { createHourlyJobProject } from '../support/hourlyJobProject';
import { createTestUser } from '../support/testUser';

const DEVICE = { token: 'apns-token', platform: 'ios' };

describe('with a gateway', () => {
  let project;
  let functions;

  beforeEach(() => {
    project = createHourlyJobProject();
    functions = createNotificationFunctions({ secrets: [], getGateway: () => project.gateway });
  });

  afterEach(() => project.deleteProject());

  function registerDevice(uid, data = DEVICE) {
    return functions.registerPushDevice.run({ auth: { uid }, data });
  }

  it('stores a token once, however often it is registered', async () => {
    await registerDevice('first');
    await registerDevice('first');

    expect(await project.repository.findDevices('first')).toEqual([DEVICE]);
  });

  it('moves a token to the account that registered it last', async () => {
    await registerDevice('first');
    await registerDevice('second');

    expect(await project.repository.findDevices('first')).toEqual([]);
    expect(await project.repository.findDevices('second')).toEqual([DEVICE]);
  });

  it.each([
    ['an empty token', { ...DEVICE, token: '' }],
    ['an unknown platform', { ...DEVICE, platform: 'web' }],
  ])('refuses %s', async (_case, data) => {
    await expect(registerDevice('first', data)).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  it('refuses a deleted account', async () => {
    await project.firestore.doc('deletedUsers/first').set({});

    await expect(registerDevice('first')).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it.each([
    ['removes a token that its account unregisters', 'first', []],
    ['keeps a token that another account unregisters', 'second', [DEVICE]],
  ])('%s', async (_case, uid, expectedDevices) => {
    await registerDevice('first');

    await functions.unregisterPushDevice.run({ auth: { uid }, data: DEVICE });

    expect(await project.repository.findDevices('first')).toEqual(expectedDevices);
  });

  it("deletes all of one user's registrations and no others", async () => {
    await registerDevice('first', { ...DEVICE, token: 'phone-token' });
    await registerDevice('first', { ...DEVICE, token: 'tablet-token' });
    await registerDevice('second');

    await deleteUserPushRegistrations(project.firestore, 'first');

    expect(await project.repository.findDevices('first')).toEqual([]);
    expect(await project.repository.findDevices('second')).toEqual([DEVICE]);
  });

  it('runs the hourly job at the scheduled time', async () => {
    await project.seedUser('first', [buildDueReminder('2027-03-11')]);

    await functions.sendMorningNotifications.run({ scheduleTime: '2027-03-11T07:00:00Z' });

    expect(project.gateway.sentNotifications).toMatchObject([
      { body: 'Due today. Last done 30 days ago.' },
    ]);
  });
});

describe('without a gateway', () => {
  afterEach(deleteClients);

  it('refuses registration, so that the phone uses local triggers', async () => {
    const pushApi = createPushApi(await createSignedInClient(await createTestUser()));

    expect(await pushApi.registerDevice(DEVICE)).toBe(false);
  });

  it.each(['registerDevice', 'unregisterDevice'])(
    'rejects %s of a signed-out caller',
    async method => {
      const pushApi = createPushApi(createSignedOutClient());

      await expect(pushApi[method](DEVICE)).rejects.toMatchObject({
        code: 'functions/unauthenticated',
      });
    },
  );
});
