import { TODAY } from '../../tests/support/builders';
import { formatRelativeDate } from './formatRelativeDate';

describe('formatRelativeDate', () => {
  it.each([
    [TODAY, 'en', 'today'],
    ['2027-03-09', 'en', 'yesterday'],
    ['2027-03-11', 'sr', 'sutra'],
    ['2027-04-30', 'en', 'in 51 days'],
    ['2027-04-30', 'sr', 'za 51 dan'],
    ['2027-02-10', 'en', '28 days ago'],
    ['2027-02-10', 'sr', 'pre 28 dana'],
    ['2029-03-10', 'sr', 'za 24 meseca'],
    ['2026-01-05', 'en', '14 months ago'],
  ])('formats %s in %s as "%s"', (date, language, expected) => {
    expect(formatRelativeDate(date, TODAY, language)).toBe(expected);
  });
});
