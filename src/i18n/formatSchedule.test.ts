import { formatSchedule } from './formatSchedule';

describe('formatSchedule', () => {
  it.each([
    [1, 'en', 'every day'],
    [60, 'en', 'every 60 days'],
    [1, 'sr', 'svakog dana'],
    [21, 'sr', 'na 21 dan'],
    [30, 'sr', 'na 30 dana'],
  ])('formats an interval of %i days in %s', (intervalDays, language, expected) => {
    expect(formatSchedule({ intervalDays, calendarRule: null }, language)).toBe(expected);
  });

  it.each([
    [1, 'weeks', 'en', 'weekly on Monday'],
    [1, 'months', 'en', 'monthly on the 1st'],
    [2, 'years', 'en', 'every 2 years on 1 Mar'],
    [2, 'weeks', 'sr', 'na 2 nedelje, ponedeljkom'],
    [1, 'months', 'sr', 'svakog 1. u mesecu'],
  ])('formats a calendar rule of %i %s in %s', (interval, unit, language, expected) => {
    const calendarRule = { interval, unit, startDate: '2027-03-01' };

    expect(formatSchedule({ intervalDays: 30, calendarRule }, language)).toBe(expected);
  });
});
