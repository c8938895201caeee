import { expect, type Page, test } from '@playwright/test';
import type { Warranty } from '../../src/domain/items/warranty';
import { buildProofDocument } from '../../src/domain/proof/buildProofDocument';
import { buildWarranty } from '../support/builders';

/** The widest text that a field accepts. */
const WIDEST_TEXT = 'W'.repeat(80);
const WIDEST_FIELDS = {
  product: WIDEST_TEXT,
  store: WIDEST_TEXT,
  serialNumber: WIDEST_TEXT,
  price: { amount: 999_999_998.99, currency: 'RSD' },
};

function buildImageUri(width: number, height: number) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"/>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

function showProof(page: Page, fields: Partial<Warranty>, imageUri: string | null) {
  return page.setContent(buildProofDocument(buildWarranty(fields), imageUri, 'en').html);
}

for (const [description, fields, imageUri] of [
  ['no receipt', {}, null],
  ['a tall receipt', {}, buildImageUri(300, 2000)],
  ['a wide receipt', {}, buildImageUri(2000, 600)],
  ['80-character values', WIDEST_FIELDS, buildImageUri(1500, 2000)],
] as const) {
  test(`fits one A4 page with ${description}`, async ({ page }) => {
    await showProof(page, fields, imageUri);

    const pdf = await page.pdf({ format: 'A4' });
    const isClipped = await page
      .getByRole('main')
      .evaluate(
        main => main.scrollHeight > main.clientHeight || main.scrollWidth > main.clientWidth,
      );

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
    expect(isClipped).toBe(false);
  });
}

test('shows markup in a product name as text', async ({ page }) => {
  const product = '</h1><img src=x onerror="document.body.remove()"> &amp; <b>TV</b>';

  await showProof(page, { product }, null);

  await expect(page.getByRole('heading')).toHaveText(product);
});
