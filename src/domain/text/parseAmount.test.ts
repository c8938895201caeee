import { parseAmount } from './parseAmount';

describe('parseAmount', () => {
  it.each([
    ['0', 0],
    ['54990', 54_990],
    ['12,5', 12.5],
    ['12.50', 12.5],
    ['1.299', 1299],
    ['1,299', 1299],
    ['1.299,90', 1299.9],
    ['1,299.90', 1299.9],
    [' 1 299,90 ', 1299.9],
    ['1.234.567', 1_234_567],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  it.each(['', 'free', '-5', '1e3', '0.125', '1234.567', '1.2.3', '1,299,90', '1,234.567'])(
    'returns null for "%s"',
    text => {
      expect(parseAmount(text)).toBeNull();
    },
  );
});
