import { getIanaTimeZone } from './ianaTimeZone';
import { deviceTimeZone, formatHour } from './timeZone';

describe.each([
  ['deviceTimeZone', deviceTimeZone],
  ['getIanaTimeZone', getIanaTimeZone('Europe/Belgrade')],
])('%s in Belgrade', (_name, timeZone) => {
  it('returns the local date when UTC is still on the previous day', () => {
    expect(timeZone.getDate(Date.parse('2027-01-09T23:30:00Z'))).toBe('2027-01-10');
  });

  it('returns the local 24-hour time', () => {
    expect(timeZone.getTime(Date.parse('2027-01-09T23:30:00Z'))).toBe('00:30');
  });

  it.each([
    ['winter time', '2027-03-27', '08:00', '2027-03-27T07:00:00Z'],
    ['summer time', '2027-03-28', '08:00', '2027-03-28T06:00:00Z'],
    ['a skipped time', '2027-03-28', '02:30', '2027-03-28T01:30:00Z'],
    ['a repeated time', '2027-10-31', '02:30', '2027-10-31T00:30:00Z'],
  ])('returns the timestamp of %s', (_case, date, time, expected) => {
    expect(timeZone.getTimestamp(date, time)).toBe(Date.parse(expected));
  });
});

describe('getIanaTimeZone', () => {
  it('supports an offset that is not a whole hour', () => {
    const timestamp = getIanaTimeZone('Asia/Kathmandu').getTimestamp('2027-03-10', '08:00');

    expect(timestamp).toBe(Date.parse('2027-03-10T02:15:00Z'));
  });

  it('throws for an unknown name', () => {
    expect(() => getIanaTimeZone('Europe/Nowhere')).toThrow('Europe/Nowhere');
  });
});

describe('formatHour', () => {
  it('pads the hour to two digits', () => {
    expect(formatHour(8)).toBe('08:00');
  });
});
