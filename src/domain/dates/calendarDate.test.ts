import { addToDate, countDaysBetween, countUnitsBetween } from './calendarDate';

describe('addToDate', () => {
  it.each([
    ['2027-12-31', 1, 'days', '2028-01-01'],
    ['2027-03-22', 1, 'weeks', '2027-03-29'],
    ['2024-01-31', 1, 'months', '2024-02-29'],
    ['2024-02-29', -1, 'years', '2023-02-28'],
  ])('moves %s by %i %s to %s', (date, amount, unit, expected) => {
    expect(addToDate(date, amount, unit)).toBe(expected);
  });
});

describe('countDaysBetween', () => {
  it.each([
    ['2027-03-28', '2027-03-29', 1],
    ['2027-10-31', '2027-11-01', 1],
    ['2027-03-10', '2027-03-07', -3],
  ])('counts from %s to %s as %i', (startDate, endDate, expected) => {
    expect(countDaysBetween(startDate, endDate)).toBe(expected);
  });
});

describe('countUnitsBetween', () => {
  it('does not count a partial month', () => {
    expect(countUnitsBetween('2027-03-10', '2027-06-09', 'months')).toBe(2);
  });
});
