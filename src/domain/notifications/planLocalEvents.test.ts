import fc from 'fast-check';
import range from 'lodash/range';
import times from 'lodash/times';
import uniqBy from 'lodash/uniqBy';
import {
  buildDueReminder,
  buildExpiringWarranty,
  buildOneTimeReminder,
  buildSettings,
  NOW,
  TODAY,
} from '../../../tests/support/builders';
import { formatLocalTime } from '../../../tests/support/notificationFixtures';
import { summarizeOnDate } from '../../../tests/support/summaries';
import { addDays } from '../dates/calendarDate';
import { deviceTimeZone as timeZone } from '../dates/timeZone';
import { createSnooze } from '../items/dueDate';
import { indexRecords } from '../records/syncedRecord';
import { getMorning } from './morning';
import { getMorningEvents } from './notificationEvent';
import { planLocalEvents } from './planLocalEvents';

function planEvents(items, overrides = {}) {
  const context = {
    now: NOW,
    log: {},
    isPushRegistered: false,
    serverRecords: new Map(),
    settings: buildSettings(),
    timeZone,
  };
  return planLocalEvents(
    items.map(item => summarizeOnDate(item)),
    { ...context, ...overrides },
  );
}

function formatEvents(events) {
  return events.map(({ fireAt, kind }) => `${formatLocalTime(fireAt)} ${kind}`);
}

/** Evaluates every morning in turn and keeps each event's first one, as the server does. */
function scanMornings(items, settings) {
  const events = range(1, 100).flatMap(dayIndex => {
    const morning = getMorning(addDays(TODAY, dayIndex), settings.notifyHour, timeZone);
    const summaries = items.map(item => summarizeOnDate(item, morning.date));
    return getMorningEvents(summaries, morning, { settings, timeZone });
  });
  return uniqBy(events, 'id');
}

const itemArbitrary = fc
  .tuple(
    fc.constantFrom(buildDueReminder, buildExpiringWarranty),
    fc.integer({ min: -10, max: 40 }),
    fc.option(fc.integer({ min: 1, max: 60 })),
  )
  .map(([buildItem, daysLeft, urgentDays]) => buildItem(addDays(TODAY, daysLeft), { urgentDays }));

describe('planLocalEvents', () => {
  it('plans the three stages of an item that is years away', () => {
    expect(formatEvents(planEvents([buildExpiringWarranty('2030-07-20')]))).toEqual([
      '2030-07-13 08:00 urgent',
      '2030-07-20 08:00 dueDay',
      '2030-07-21 08:00 overdue',
    ]);
  });

  it('starts today while notifyHour has not passed', () => {
    const events = planEvents([buildDueReminder(TODAY)], {
      settings: buildSettings({ notifyHour: 20 }),
    });

    expect(formatEvents(events)).toEqual([`${TODAY} 20:00 dueDay`, '2027-03-11 20:00 overdue']);
  });

  it('plans only the exact time of a one-time reminder while push is registered', () => {
    const items = [buildOneTimeReminder(), buildDueReminder(TODAY)];

    const events = planEvents(items, {
      isPushRegistered: true,
      serverRecords: indexRecords(items),
    });

    expect(formatEvents(events)).toEqual(['2027-03-15 09:30 exactTime']);
  });

  it('moves the exact time to the snoozed date', () => {
    const reminder = buildOneTimeReminder();
    const snooze = createSnooze(reminder, '2027-03-18', timeZone);

    expect(formatEvents(planEvents([{ ...reminder, snooze }]))).toContain(
      '2027-03-18 09:30 exactTime',
    );
  });

  it.each(['notifyAll', 'notifyReminders'])('plans no exact time with %s off', switchName => {
    const settings = buildSettings({ [switchName]: false });

    expect(planEvents([buildOneTimeReminder()], { settings })).toEqual([]);
  });

  it('keeps a dueDay when overdue items alone exceed the limit', () => {
    const items = [
      ...times(60, () => buildDueReminder('2027-03-01')),
      buildDueReminder('2027-03-11'),
    ];

    expect(formatEvents(planEvents(items))).toContain('2027-03-11 08:00 dueDay');
  });

  it('fires on the same mornings as the server', () => {
    fc.assert(
      fc.property(
        fc.array(itemArbitrary, { maxLength: 5 }),
        fc.boolean(),
        (items, notifyOverdueSummary) => {
          const settings = buildSettings({ notifyOverdueSummary });
          const expectedTimes = scanMornings(items, settings).map(({ fireAt }) => fireAt);

          expect(planEvents(items, { settings }).map(({ fireAt }) => fireAt)).toEqual(
            expectedTimes.slice(0, 50),
          );
        },
      ),
      { numRuns: 50 },
    );
  });
});
