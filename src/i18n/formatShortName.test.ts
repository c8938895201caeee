import { formatShortName } from './formatShortName';

describe('formatShortName', () => {
  it.each([
    ['Change the water filter', 'Change the water filter'],
    ['Replace the carbon filter cartridge in the kitchen', 'Replace the carbon filter…'],
    ['a'.repeat(80), `${'a'.repeat(31)}…`],
  ])('formats "%s" as "%s"', (name, expected) => {
    expect(formatShortName(name)).toBe(expected);
  });
});
