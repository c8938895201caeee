import { buildWarranty } from '../../../tests/support/builders';
import { buildProofDocument } from './buildProofDocument';

const warranty = buildWarranty({
  product: 'Veš-mašina',
  store: 'Home Center',
  serialNumber: 'WM-4471-0926',
  price: { amount: 54_990, currency: 'RSD' },
  notes: 'Bought as a present',
});

it.each([
  ['en', 'Purchased', '20 May 2026'],
  ['en', 'Warranty length', '2 years'],
  ['en', 'Warranty ends', '20 May 2028'],
  ['en', 'Store', 'Home Center'],
  ['en', 'Serial number', 'WM-4471-0926'],
  ['sr', 'Datum kupovine', '20. 5. 2026.'],
  ['sr', 'Cena', '54.990 RSD'],
] as const)('lists, in %s, %s as %s', (language, label, value) => {
  const { html } = buildProofDocument(warranty, null, language);

  expect(html).toContain(`<dt>${label}</dt><dd>${value}</dd>`);
});

it('embeds the receipt photo', () => {
  const { html } = buildProofDocument(warranty, 'data:image/jpeg;base64,AAAA', 'en');

  expect(html).toContain('src="data:image/jpeg;base64,AAAA"');
});

it.each(['Store', 'Price', 'Serial number', '<img'])('omits an absent %s', text => {
  expect(buildProofDocument(buildWarranty(), null, 'en').html).not.toContain(text);
});

it('omits the notes', () => {
  expect(buildProofDocument(warranty, null, 'en').html).not.toContain(warranty.notes);
});

it.each(['product', 'store', 'serialNumber'])('escapes markup in %s', fieldName => {
  const { html } = buildProofDocument({ ...warranty, [fieldName]: '<b>A&B</b>' }, null, 'en');

  expect(html).toContain('&lt;b&gt;A&amp;B&lt;/b&gt;');
});

it.each([
  ['en', 'TV 55"', 'proof-of-purchase-tv-55.pdf'],
  ['sr', 'Веш-машина', 'dokaz-o-kupovini-ves-masina.pdf'],
  ['en', '../3/4 inch pump', 'proof-of-purchase-3-4-inch-pump.pdf'],
  ['en', '洗衣机', 'proof-of-purchase.pdf'],
] as const)('names the %s file for %s', (language, product, expectedName) => {
  expect(buildProofDocument({ ...warranty, product }, null, language).fileName).toBe(expectedName);
});
