import { foldText } from './foldText';

describe('foldText', () => {
  it.each([
    ['VEŠ-mašina', 'ves-masina'],
    ['Uređaj', 'uredjaj'],
    ['Фрижидер', 'frizider'],
    ['Ђак, љуљашка, њива, џеп, ћуп', 'djak, ljuljaska, njiva, dzep, cup'],
    ['Café 3/4', 'cafe 3/4'],
  ])('folds %s to %s', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });
});
