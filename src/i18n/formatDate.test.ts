import moment from 'moment';
import { TODAY } from '../../tests/support/builders';
import { formatDate, formatDateWithDayName, formatNearDate } from './formatDate';

describe('formatDate', () => {
  it.each([
    ['full', 'en', '5 March 2027'],
    ['full', 'sr', '5. 3. 2027.'],
    ['weekday', 'en', 'Friday, 5 March'],
    ['weekday', 'sr', 'petak, 5. mart'],
  ])('formats the %s style in %s', (style, language, expected) => {
    expect(formatDate('2027-03-05', style, language)).toBe(expected);
  });

  it('leaves the global locale English', () => {
    expect(moment.locale()).toBe('en');
  });
});

describe('formatNearDate', () => {
  it('omits the current year', () => {
    expect(formatNearDate('2027-02-10', 'dayMonth', TODAY, 'en')).toBe('10 February');
  });

  it('includes another year', () => {
    expect(formatNearDate('2026-12-08', 'dayMonth', TODAY, 'en')).toBe('8 December 2026');
  });
});

describe('formatDateWithDayName', () => {
  it.each([
    ['2027-03-08', '8 March 2027'],
    ['2027-03-09', 'Yesterday, 9 March 2027'],
    ['2027-03-10', 'Today, 10 March 2027'],
    ['2027-03-11', 'Tomorrow, 11 March 2027'],
    ['2027-03-12', '12 March 2027'],
  ])('formats %s as %s', (date, expected) => {
    expect(formatDateWithDayName(date, TODAY, 'en')).toBe(expected);
  });
});
