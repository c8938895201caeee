import {
  buildOneTimeReminder,
  buildReminder,
  buildWarranty,
} from '../../../tests/support/builders';
import { getIanaTimeZone } from '../dates/ianaTimeZone';
import { createSnooze, getDueDate, getDueTimestamp } from './dueDate';

const BELGRADE = getIanaTimeZone('Europe/Belgrade');
const NEW_YORK = getIanaTimeZone('America/New_York');

describe('a reminder with an interval', () => {
  it('is due intervalDays after lastDoneAt', () => {
    const reminder = buildReminder({ intervalDays: 30, lastDoneAt: '2027-03-10' });

    expect(getDueDate(reminder, BELGRADE)).toBe('2027-04-09');
  });

  it('counts from the local date of its creation when it was never done', () => {
    const createdAt = Date.parse('2027-01-10T00:30+01:00');
    const reminder = buildReminder({ intervalDays: 2, lastDoneAt: null, createdAt });

    expect(getDueDate(reminder, BELGRADE)).toBe('2027-01-12');
  });

  it('counts from the local date of a Done shortly before midnight in New York', () => {
    const lastDoneAt = NEW_YORK.getDate(Date.parse('2027-08-06T23:56-04:00'));

    expect(getDueDate(buildReminder({ intervalDays: 2, lastDoneAt }), NEW_YORK)).toBe('2027-08-08');
  });
});

it('does not make a calendar rule due before the reminder was created', () => {
  const reminder = buildReminder({
    calendarRule: { interval: 1, unit: 'months', startDate: '2020-01-15' },
    lastDoneAt: null,
    createdAt: Date.parse('2027-03-10T12:00Z'),
  });

  expect(getDueDate(reminder, BELGRADE)).toBe('2027-03-15');
});

it.each([
  ['Europe/Belgrade', '2027-03-16'],
  ['America/New_York', '2027-03-15'],
])('makes a one-time reminder due in %s on %s', (zoneName, expected) => {
  const reminder = buildOneTimeReminder({ dueAt: Date.parse('2027-03-15T23:30Z') });

  expect(getDueDate(reminder, getIanaTimeZone(zoneName))).toBe(expected);
});

it.each([
  ['2024-01-31', 1, 'months', '2024-02-29'],
  ['2027-01-31', 1, 'months', '2027-02-28'],
  ['2026-08-31', 18, 'months', '2028-02-29'],
  ['2024-02-29', 1, 'years', '2025-02-28'],
  ['2027-01-10', 90, 'days', '2027-04-10'],
] as const)(
  'expires a warranty of %s plus %i %s on %s',
  (purchaseDate, lengthValue, lengthUnit, expected) => {
    expect(getDueDate(buildWarranty({ purchaseDate, lengthValue, lengthUnit }), BELGRADE)).toBe(
      expected,
    );
  },
);

describe('a snooze', () => {
  const reminder = buildReminder({ intervalDays: 30, lastDoneAt: '2027-02-08' });
  const snoozed = { ...reminder, snooze: createSnooze(reminder, '2027-03-17', BELGRADE) };

  it('moves the due date of its cycle', () => {
    expect(getDueDate(snoozed, BELGRADE)).toBe('2027-03-17');
  });

  it.each([
    [{ lastDoneAt: '2027-03-10' }, '2027-04-09'],
    [{ intervalDays: 31 }, '2027-03-11'],
    [{ lastDoneAt: '2027-03-03', intervalDays: 7 }, '2027-03-10'],
  ])('has no effect after %j', (changes, expected) => {
    expect(getDueDate({ ...snoozed, ...changes }, BELGRADE)).toBe(expected);
  });

  it('keeps the local time of a one-time reminder across a clock change', () => {
    const oneTime = buildOneTimeReminder({ dueAt: Date.parse('2027-03-27T09:30+01:00') });
    const snooze = createSnooze(oneTime, '2027-03-29', BELGRADE);

    expect(getDueTimestamp({ ...oneTime, snooze }, BELGRADE)).toBe(
      Date.parse('2027-03-29T09:30+02:00'),
    );
  });
});
