import { buildWarranty } from '../../../tests/support/builders';
import { getChangedFields } from './changedFields';

const fields = buildWarranty({ price: { amount: 100, currency: 'RSD' }, notes: 'In the drawer' });

it.each([
  [{}, {}],
  [{ price: { amount: 100, currency: 'RSD' } }, {}],
  [{ product: 'Kettle' }, { product: 'Kettle' }],
  [{ notes: null }, { notes: null }],
  [{ lengthValue: 5 }, { lengthValue: 5, lengthUnit: 'years' }],
])('returns for the edit %j the changes %j', (edit, expected) => {
  expect(getChangedFields(fields, { ...fields, ...edit })).toEqual(expected);
});
