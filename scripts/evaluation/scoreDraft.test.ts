import { scoreDraft } from './scoreDraft';

const TEXT = 'kupljen frižider, garancija 2 godine';
const LENGTH = { lengthValue: 2, lengthUnit: 'years' };
const EXPECTED = {
  type: 'warranty',
  fields: { product: ['frizider'], ...LENGTH },
  missing: ['purchaseDate'],
};

function scoreFields(overrides) {
  const fields = { product: 'Фрижидер', ...LENGTH, ...overrides };
  return scoreDraft({ text: TEXT, expected: EXPECTED }, { ...EXPECTED, fields });
}

describe('scoreDraft', () => {
  it.each([
    ['passes a name in another script', {}, [], false],
    ['passes an equal length in months', { lengthValue: 24, lengthUnit: 'months' }, [], false],
    ['fails a name that is the whole text', { product: TEXT }, ['product'], false],
    ['fails an invented store', { store: 'Gorenje' }, ['store'], false],
    ['does not count an absent length as wrong', { lengthValue: undefined }, ['length'], false],
    ['counts a different length as wrong', { lengthValue: 3 }, ['length'], true],
    ['counts an invented date as wrong', { purchaseDate: '2027-01-05' }, ['purchaseDate'], true],
  ])('%s', (_description, overrides, failedFields, hasWrongValue) => {
    expect(scoreFields(overrides)).toEqual({ failedFields, hasWrongValue });
  });
});
