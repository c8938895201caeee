import fc from 'fast-check';
import range from 'lodash/range';
import times from 'lodash/times';
import { addDays } from '../../../src/domain/dates/calendarDate';
import { HOUR_MS } from '../../../src/domain/dates/durations';
import { getIanaTimeZone } from '../../../src/domain/dates/ianaTimeZone';
import { formatHour } from '../../../src/domain/dates/timeZone';
import { createSettingsRecord } from '../../../src/domain/records/syncedRecord';
import {
  buildDueReminder,
  buildExpiringWarranty,
  buildSettings,
} from '../../../tests/support/builders';
import { createRecordingGateway } from '../../../tests/support/recordingGateway';
import { runHourlyJob } from './runHourlyJob';

const SEED = 2027;
const START_TIME = Date.parse('2026-12-28T00:00Z');
const HOUR_COUNT = 373 * 24;
const SIMULATION_TIMEOUT_MS = 120_000;
const TIME_ZONES = [
  'Europe/Belgrade',
  'America/New_York',
  'Asia/Kolkata',
  'Asia/Kathmandu',
  'Pacific/Auckland',
  'Australia/Lord_Howe',
];
/** The hour of the clock changes, the default, and the hour whose late run is on the next day. */
const NOTIFY_HOURS = [2, 8, 23];
/** With a one-day window, each stage has exactly one morning on which it is on time. */
const URGENT_DAYS = 1;
const DAY_OFFSET_BY_STAGE = { urgent: -URGENT_DAYS, dueDay: 0, overdue: 1 };

/** One item is due on each day of the year, so every morning has all three stages. */
const itemsByDueDate = new Map(
  times(365, dayIndex => {
    const dueDate = addDays('2027-01-01', dayIndex);
    const buildItem = dayIndex % 2 === 0 ? buildDueReminder : buildExpiringWarranty;
    return [dueDate, buildItem(dueDate, { id: `item-${dayIndex}`, createdAt: START_TIME })];
  }),
);

const users = TIME_ZONES.flatMap(timezone =>
  NOTIFY_HOURS.map(notifyHour => {
    const settings = buildSettings({ timezone, notifyHour, urgentDays: URGENT_DAYS });
    return createSettingsRecord(settings, `${timezone}@${notifyHour}`, START_TIME);
  }),
);

/** tests/functions covers the Firestore repository, which is too slow for a year of runs. */
function createMemoryRepository() {
  const nextRunTimes = new Map(users.map(({ userId }) => [userId, START_TIME]));
  const claims = new Set();
  return {
    async *findDueUsers(now) {
      yield* users
        .filter(({ userId }) => nextRunTimes.get(userId) <= now)
        .map(settingsData => ({
          userId: settingsData.userId,
          settingsData,
          nextNotificationAt: nextRunTimes.get(settingsData.userId),
          scheduleNextRun: async timestamp => nextRunTimes.set(settingsData.userId, timestamp),
        }));
    },
    findDevices: async userId => [{ token: userId, platform: 'ios' }],
    findNearItems: async (_userId, date) =>
      range(-2, 3).flatMap(dayOffset => itemsByDueDate.get(addDays(date, dayOffset)) ?? []),
    async claimEvent(userId, event) {
      const key = `${userId} ${event.id}`;
      const isNew = !claims.has(key);
      claims.add(key);
      return isNew;
    },
  };
}

/** How often the job runs in each hour: a tenth of the runs are skipped, and a tenth doubled. */
const runCounts = fc.sample(fc.constantFrom(0, 2, ...times(8, () => 1)), {
  seed: SEED,
  numRuns: HOUR_COUNT,
  unbiased: true,
});

function getFirstRunTime(minTime) {
  let hourIndex = Math.ceil((minTime - START_TIME) / HOUR_MS);
  while (runCounts[hourIndex] === 0) {
    hourIndex += 1;
  }
  return START_TIME + hourIndex * HOUR_MS;
}

/** Returns the time of each stage's morning, by user and event id. */
function getExpectedTimes() {
  const stages = [...itemsByDueDate].flatMap(([dueDate, item]) =>
    Object.entries(DAY_OFFSET_BY_STAGE).map(([stage, dayOffset]) => ({
      id: `${item.id}_${dueDate}_${stage}`,
      date: addDays(dueDate, dayOffset),
    })),
  );
  return new Map(
    users.flatMap(({ userId, timezone, notifyHour }) =>
      stages.map(({ id, date }) => [
        `${userId} ${id}`,
        getIanaTimeZone(timezone).getTimestamp(date, formatHour(notifyHour)),
      ]),
    ),
  );
}

describe('a year of hourly runs, some skipped and some doubled', () => {
  const expectedTimes = getExpectedTimes();
  const pushes = [];

  beforeAll(async () => {
    const repository = createMemoryRepository();
    const gateway = createRecordingGateway();
    for (const [hourIndex, runCount] of runCounts.entries()) {
      const now = START_TIME + hourIndex * HOUR_MS;
      await Promise.all(times(runCount, () => runHourlyJob({ repository, gateway, now })));
      for (const { userId, id } of gateway.sentNotifications.splice(0)) {
        pushes.push({ key: `${userId} ${id}`, sentAt: now });
      }
    }
  }, SIMULATION_TIMEOUT_MS);

  it('misses no stage', () => {
    const sentKeys = new Set(pushes.map(({ key }) => key));

    expect([...expectedTimes.keys()].filter(key => !sentKeys.has(key))).toEqual([]);
  });

  it('sends no stage twice', () => {
    expect(pushes.length).toBe(expectedTimes.size);
  });

  it('sends each stage in the first run at or after its morning', () => {
    const mistimedPushes = pushes.filter(
      ({ key, sentAt }) => sentAt !== getFirstRunTime(expectedTimes.get(key)),
    );

    expect(mistimedPushes).toEqual([]);
  });
});
