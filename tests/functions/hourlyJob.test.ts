import times from 'lodash/times';
import { savePushRegistration } from '../../functions/src/notifications/pushRegistrations';
import { DAY_MS, HOUR_MS } from '../../src/domain/dates/durations';
import {
  buildDueReminder,
  buildExpiringWarranty,
  buildOneTimeReminder,
  buildSettings,
  NOW,
  TEST_USER_ID,
} from '../support/builders';
import { createHourlyJobProject } from '../support/hourlyJobProject';
import { getEventKind, parseLocalTime } from '../support/notificationFixtures';

jest.mock('firebase-functions/logger');

const DATE = '2027-03-11';
const MORNING = parseLocalTime(`${DATE} 08:00`);
const TOKEN = `token-${TEST_USER_ID}`;

let project;

beforeEach(() => {
  project = createHourlyJobProject();
});

afterEach(() => project.deleteProject());

describe('the items that the hourly job announces', () => {
  it('sends reminders but no warranties while only the warranty switch is off', async () => {
    const items = [buildDueReminder('2027-03-18'), buildExpiringWarranty('2027-03-18')];
    await project.seedUser(TEST_USER_ID, items, { notifyWarranties: false });

    expect(await project.runJob(MORNING)).toMatchObject([{ title: 'Change the water filter' }]);
  });

  it.each([
    ['a warranty that enters the urgent window', buildExpiringWarranty('2027-03-18'), 'urgent'],
    [
      'a warranty with its own 60-day window',
      buildExpiringWarranty('2027-05-10', { urgentDays: 60 }),
      'urgent',
    ],
    ['a warranty that expired yesterday', buildExpiringWarranty('2027-03-10'), 'overdue'],
    ['a reminder that was added long overdue', buildDueReminder('2026-06-01'), 'overdue'],
  ])('sends the stage of %s', async (_case, item, expectedStage) => {
    await project.seedUser(TEST_USER_ID, [item]);

    expect((await project.runJob(MORNING)).map(getEventKind)).toEqual([expectedStage]);
  });

  it('reads no item outside the window', async () => {
    await project.writeRecords(TEST_USER_ID, [
      buildDueReminder('2027-03-20'),
      buildExpiringWarranty('2027-03-03'),
      buildExpiringWarranty('2027-06-01', { urgentDays: 60 }),
      buildOneTimeReminder({ completedAt: NOW }),
    ]);

    expect(await project.repository.findNearItems(TEST_USER_ID, DATE, buildSettings())).toEqual([]);
  });

  it('sends nothing for a cycle that was done early', async () => {
    const reminder = buildDueReminder('2027-01-12');
    await project.seedUser(TEST_USER_ID, [reminder], {}, parseLocalTime('2027-01-09 09:00'));

    await project.writeRecords(TEST_USER_ID, [{ ...reminder, lastDoneAt: '2027-01-09' }]);

    expect(await project.runJob(parseLocalTime('2027-01-12 08:00'))).toEqual([]);
    expect(await project.runJob(parseLocalTime('2027-01-13 08:00'))).toEqual([]);
  });

  it('repeats only the summary while a reminder stays overdue', async () => {
    await project.seedUser(TEST_USER_ID, [buildDueReminder('2027-03-10')], {
      notifyOverdueSummary: true,
    });
    await project.runJob(MORNING);

    expect(await project.runJob(MORNING + DAY_MS)).toMatchObject([
      { title: '1 reminder is overdue' },
    ]);
  });

  it("writes in the account's language", async () => {
    await project.seedUser(TEST_USER_ID, [buildExpiringWarranty(DATE)], { language: 'sr' });

    expect(await project.runJob(MORNING)).toMatchObject([{ body: 'Garancija ističe danas.' }]);
  });

  it('records a sent stage in NotificationLog', async () => {
    await project.seedUser(TEST_USER_ID, [buildDueReminder(DATE, { id: 'filter' })]);

    await project.runJob(MORNING);

    const entry = await project.firestore
      .doc(`users/${TEST_USER_ID}/notificationLog/filter_${DATE}_dueDay`)
      .get();
    expect(entry.data()).toMatchObject({
      itemId: 'filter',
      cycleKey: `filter_${DATE}`,
      stage: 'dueDay',
    });
    expect(entry.get('sentAt').toMillis()).toBe(MORNING);
  });
});

describe('the users that the hourly job serves', () => {
  it('reads no user outside their hour', async () => {
    await project.seedUser(TEST_USER_ID, []);
    await project.runJob(MORNING);

    const dueUsers = project.repository.findDueUsers(MORNING + 23 * HOUR_MS);

    expect(await dueUsers.next()).toMatchObject({ done: true });
  });

  it('pages through every due user', async () => {
    const userIds = times(201, index => `user-${index}`);
    await Promise.all(userIds.map(userId => project.writeSettings(userId, {})));

    const foundUserIds = [];
    for await (const { userId } of project.repository.findDueUsers(MORNING)) {
      foundUserIds.push(userId);
    }

    expect(foundUserIds.sort()).toEqual(userIds.sort());
  });

  it.each([
    ['an unknown time zone', { timezone: 'Nowhere/Unknown' }],
    ['an invalid notifyHour', { notifyHour: 99 }],
  ])('serves the others when one user has %s', async (_case, settings) => {
    await project.seedUser('invalid-user', [buildDueReminder(DATE)], settings);
    await project.seedUser(TEST_USER_ID, [buildDueReminder(DATE)]);

    expect(await project.runJob(MORNING)).toMatchObject([{ userId: TEST_USER_ID }]);
  });

  it("serves the others when one user's push fails", async () => {
    await project.seedUser('failing-user', [buildDueReminder(DATE)]);
    await project.seedUser(TEST_USER_ID, [buildDueReminder(DATE)]);
    project.gateway.statusByToken['token-failing-user'] = 'failed';

    expect(await project.runJob(MORNING)).toMatchObject([{ userId: TEST_USER_ID }]);
  });

  it("sends a user's other items when one is invalid", async () => {
    await project.seedUser(TEST_USER_ID, [
      buildDueReminder(DATE, { name: '' }),
      buildExpiringWarranty(DATE),
    ]);

    expect(await project.runJob(MORNING)).toMatchObject([{ title: 'Washing machine' }]);
  });
});

describe('the devices that the hourly job sends to', () => {
  beforeEach(() => project.seedUser(TEST_USER_ID, [buildDueReminder(DATE)]));

  function addDevice() {
    return savePushRegistration(project.firestore, TEST_USER_ID, {
      token: 'second-token',
      platform: 'ios',
    });
  }

  it('sends to every device of the user', async () => {
    await addDevice();

    expect(await project.runJob(MORNING)).toHaveLength(2);
  });

  it('does not repeat a stage that one of two devices received', async () => {
    await addDevice();
    project.gateway.statusByToken[TOKEN] = 'failed';
    await project.runJob(MORNING);

    expect(await project.runJob(MORNING + HOUR_MS)).toEqual([]);
  });

  it('retries a stage that no device received', async () => {
    project.gateway.statusByToken[TOKEN] = 'failed';
    await project.runJob(MORNING);
    project.gateway.statusByToken[TOKEN] = 'sent';

    expect(await project.runJob(MORNING + HOUR_MS)).toHaveLength(1);
  });

  it('removes a token that the gateway reports as invalid', async () => {
    project.gateway.statusByToken[TOKEN] = 'invalidToken';

    await project.runJob(MORNING);

    expect(await project.repository.findDevices(TEST_USER_ID)).toEqual([]);
  });
});
