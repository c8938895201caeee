import range from 'lodash/range';
import times from 'lodash/times';
import { HOUR_MS } from '../../src/domain/dates/durations';
import { buildDueReminder, TEST_USER_ID } from '../support/builders';
import { createHourlyJobProject } from '../support/hourlyJobProject';
import { formatLocalTime, getEventKind, parseLocalTime } from '../support/notificationFixtures';

jest.mock('firebase-functions/logger');

let project;

beforeEach(() => {
  project = createHourlyJobProject();
});

afterEach(() => project.deleteProject());

/** Seeds a weekly reminder, which has no `urgent` stage. */
function seedReminder(dueDate, notifyHour, localTime) {
  const reminder = buildDueReminder(dueDate, { intervalDays: 7 });
  return project.seedUser(TEST_USER_ID, [reminder], { notifyHour }, parseLocalTime(localTime));
}

/** Runs the job each hour of the inclusive range, and returns each push as `YYYY-MM-DD HH:mm stage`. */
async function runJobs(firstTime, lastTime = firstTime) {
  const pushes = [];
  for (const now of range(parseLocalTime(firstTime), parseLocalTime(lastTime) + 1, HOUR_MS)) {
    const notifications = await project.runJob(now);
    pushes.push(...notifications.map(push => `${formatLocalTime(now)} ${getEventKind(push)}`));
  }
  return pushes;
}

function changeSettings(changes, localTime) {
  return project.writeSettings(TEST_USER_ID, changes, parseLocalTime(localTime));
}

describe('the hourly job across clock changes', () => {
  it('sends at 07:00Z before the change and at 06:00Z after it', async () => {
    await seedReminder('2027-03-27', 8, '2027-03-26 23:30');

    expect(await runJobs('2027-03-27 00:00', '2027-03-28 12:00')).toEqual([
      `${formatLocalTime(Date.parse('2027-03-27T07:00Z'))} dueDay`,
      `${formatLocalTime(Date.parse('2027-03-28T06:00Z'))} overdue`,
    ]);
  });

  it.each([
    ['does not occur', '2027-03-28', '03:00'],
    ['occurs twice', '2027-10-31', '02:00'],
  ])('sends once on the day when notifyHour %s', async (_case, date, expectedTime) => {
    await seedReminder(date, 2, `${date} 00:00`);

    expect(await runJobs(`${date} 00:00`, `${date} 08:00`)).toEqual([
      `${date} ${expectedTime} dueDay`,
    ]);
  });
});

describe('the hourly job with irregular runs', () => {
  it('sends one push and logs one entry for three concurrent runs', async () => {
    await seedReminder('2027-03-12', 8, '2027-03-12 07:00');

    const pushes = await Promise.all(times(3, () => runJobs('2027-03-12 08:00')));

    const log = await project.firestore.collection(`users/${TEST_USER_ID}/notificationLog`).get();
    expect(pushes.flat()).toEqual(['2027-03-12 08:00 dueDay']);
    expect(log.size).toBe(1);
  });

  it("sends the previous day's stage after the run at notifyHour 23 was skipped", async () => {
    await seedReminder('2027-03-12', 23, '2027-03-12 20:30');
    await runJobs('2027-03-12 21:00', '2027-03-12 22:00');

    expect(await runJobs('2027-03-13 00:00', '2027-03-13 23:00')).toEqual([
      '2027-03-13 00:00 dueDay',
      '2027-03-13 23:00 overdue',
    ]);
  });
});

describe('the hourly job while the gateway is down', () => {
  beforeEach(async () => {
    await seedReminder('2027-03-12', 8, '2027-03-12 07:00');
    project.gateway.isReachable = false;
  });

  it('sends the stage in the first run after the gateway is back', async () => {
    await runJobs('2027-03-12 07:00', '2027-03-12 08:00');
    project.gateway.isReachable = true;

    expect(await runJobs('2027-03-12 09:00', '2027-03-12 11:00')).toEqual([
      '2027-03-12 09:00 dueDay',
    ]);
  });

  it('still retries after a phone has written the settings', async () => {
    await runJobs('2027-03-12 08:00');
    await changeSettings({ theme: 'dark' }, '2027-03-12 08:30');
    project.gateway.isReachable = true;

    expect(await runJobs('2027-03-12 09:00')).toEqual(['2027-03-12 09:00 dueDay']);
  });

  it('still retries after a concurrent run has found the stage claimed', async () => {
    jest.spyOn(project.gateway, 'sendPush').mockImplementationOnce(async () => {
      await runJobs('2027-03-12 08:00');
      throw new Error('the gateway timed out');
    });
    await runJobs('2027-03-12 08:00');
    project.gateway.isReachable = true;

    expect(await runJobs('2027-03-12 09:00')).toEqual(['2027-03-12 09:00 dueDay']);
  });

  it('stops retrying after 4 hours, until the next morning', async () => {
    await runJobs('2027-03-12 08:00', '2027-03-12 12:00');
    project.gateway.isReachable = true;

    expect(await runJobs('2027-03-12 13:00', '2027-03-13 08:00')).toEqual([
      '2027-03-13 08:00 overdue',
    ]);
  });
});

describe('the hourly job after a change of settings', () => {
  it.each([
    { from: 20, to: 8, lastRun: '12:00', changeTime: '13:00', nextRun: '13:00', expected: '13:00' },
    { from: 8, to: 23, lastRun: '01:00', changeTime: '01:30', nextRun: '02:00', expected: '23:00' },
    { from: 8, to: 20, lastRun: '12:00', changeTime: '12:30', nextRun: '13:00', expected: '08:00' },
  ])(
    'sends one dueDay when notifyHour changes from $from to $to at $changeTime',
    async ({ from, to, lastRun, changeTime, nextRun, expected }) => {
      const reminder = buildDueReminder('2027-03-12');
      await project.seedUser(
        TEST_USER_ID,
        [reminder],
        { notifyHour: from },
        parseLocalTime('2027-03-12 00:00'),
      );

      const earlierPushes = await runJobs('2027-03-12 00:00', `2027-03-12 ${lastRun}`);
      await changeSettings({ notifyHour: to }, `2027-03-12 ${changeTime}`);
      const laterPushes = await runJobs(`2027-03-12 ${nextRun}`, '2027-03-12 23:00');

      expect([...earlierPushes, ...laterPushes]).toEqual([`2027-03-12 ${expected} dueDay`]);
    },
  );

  it('waits for the morning when a wider urgent window is set at night', async () => {
    await project.seedUser(TEST_USER_ID, [buildDueReminder('2027-03-22')]);

    await changeSettings({ urgentDays: 14 }, '2027-03-12 22:30');

    expect(await runJobs('2027-03-12 23:00', '2027-03-13 08:00')).toEqual([
      '2027-03-13 08:00 urgent',
    ]);
  });
});
