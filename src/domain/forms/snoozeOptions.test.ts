import { TODAY } from '../../../tests/support/builders';
import { getSnoozeOptions } from './snoozeOptions';

describe('getSnoozeOptions', () => {
  it.each([
    ['2027-03-01', 'today', ['2027-03-11', '2027-03-13', '2027-03-17']],
    [TODAY, 'today', ['2027-03-11', '2027-03-13', '2027-03-17']],
    ['2027-03-20', 'dueDate', ['2027-03-21', '2027-03-23', '2027-03-27']],
  ])('for a reminder due on %s counts from %s', (dueDate, origin, dates) => {
    expect(getSnoozeOptions(dueDate, TODAY)).toMatchObject({
      origin,
      presets: dates.map(date => ({ date })),
      minDate: dates[0],
    });
  });
});
