import { buildCompletion } from '../../../tests/support/builders';
import { getAverageIntervalDays, getHistoryEntries } from './completionIntervals';

function buildHistory(doneDates) {
  return doneDates.map(doneDate => buildCompletion({ reminderId: 'filter', doneDate }));
}

describe('getHistoryEntries', () => {
  it.each([
    [
      ['2027-02-10', '2027-01-11', '2026-12-08'],
      [30, 34, null],
    ],
    [
      ['2027-02-10', '2027-02-10'],
      [0, null],
    ],
    [
      ['2027-02-09', '2027-02-10'],
      [0, null],
    ],
  ])('gives %j the intervals %j', (doneDates, expected) => {
    expect(getHistoryEntries(buildHistory(doneDates)).map(entry => entry.intervalDays)).toEqual(
      expected,
    );
  });
});

describe('getAverageIntervalDays', () => {
  it.each([
    [[], null],
    [['2027-02-10'], null],
    [['2027-02-10', '2027-02-10'], null],
    [['2027-02-10', '2027-01-11', '2026-12-08'], 32],
    [['2027-02-10', '2027-02-10', '2027-01-11'], 30],
    [['2027-02-10', '2027-02-08', '2027-02-07'], 2],
  ])('for %j returns %s', (doneDates, expected) => {
    expect(getAverageIntervalDays(buildHistory(doneDates))).toBe(expected);
  });
});
