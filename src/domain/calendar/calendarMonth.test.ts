import { TODAY } from '../../../tests/support/builders';
import { getDateInOffsetMonth } from './calendarMonth';

describe('getDateInOffsetMonth', () => {
  it.each([
    ['2027-01-31', 1, '2027-02-01'],
    ['2027-12-15', 1, '2028-01-01'],
    ['2027-03-31', -1, '2027-02-01'],
    ['2027-04-01', -1, TODAY],
  ])('moves from %s by %i month to %s', (date, monthOffset, expected) => {
    expect(getDateInOffsetMonth(date, monthOffset, TODAY)).toBe(expected);
  });
});
