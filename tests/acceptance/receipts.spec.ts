import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { expect, test } from '../support/browser/browserTest';
import {
  clickLastButton,
  fillNewWarranty,
  getReceiptCard,
  openWarranty,
} from '../support/browser/receiptActions';

/** A JPEG APP1 segment: big-endian TIFF with Orientation 6 and a GPS latitude of 44° 49′ N. */
const EXIF_SEGMENT = Buffer.from(
  [
    'ffe1 0064 457869660000 4d4d002a00000008',
    '0002 0112 0003 00000001 00060000 8825 0004 00000001 00000026 00000000',
    '0002 0001 0002 00000002 4e000000 0002 0005 00000003 00000044 00000000',
    '0000002c00000001 0000003100000001 0000000000000001',
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

async function drawImage(page: Page, image: { width: number; height: number; mimeType: string }) {
  const dataUri = await page.evaluate(
    ({ mimeType, ...size }) =>
      Object.assign(document.createElement('canvas'), size).toDataURL(mimeType),
    image,
  );
  return decodeDataUri(dataUri);
}

function decodeDataUri(dataUri: string) {
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

async function pickFromGallery(page: Page, mimeType: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickLastButton(page, 'Gallery');
  await (await fileChooser).setFiles({ name: 'receipt', mimeType, buffer });
}

async function takePhoto(page: Page) {
  await clickLastButton(page, 'Camera');
  await clickLastButton(page, 'Take photo');
  await clickLastButton(page, 'Use photo');
}

async function saveWarranty(page: Page) {
  await page.getByText('New photo').waitFor({ timeout: 60_000 });
  await clickLastButton(page, 'Save');
  await page.getByText('Warranty saved').first().waitFor();
}

async function openViewer(page: Page, t: TFunction) {
  await openWarranty(page, 'Kettle');
  await getReceiptCard(page, t).click();
  return page.getByRole('img', { name: 'Receipt photo' });
}

test.beforeEach(async ({ page, t, openHome }) => {
  await openHome();
  await fillNewWarranty(page, t, 'Kettle');
});

test('shows a camera photo offline after a reload', async ({ page, t, context }) => {
  await takePhoto(page);
  await saveWarranty(page);

  await page.reload();
  await page.getByRole('button', { name: 'Kettle' }).first().waitFor();
  await context.setOffline(true);

  await expect(await openViewer(page, t)).toHaveJSProperty('naturalHeight', 1200);
});

test('zooms the photo on a double tap', async ({ page, t }) => {
  await takePhoto(page);
  await saveWarranty(page);
  const image = await openViewer(page, t);

  await image.dblclick();

  await expect.poll(async () => (await image.boundingBox())?.width).toBeCloseTo(4 * 390);
});

test('stores a rotated 4000×3000 JPEG upright at 1500×2000, with no position', async ({
  page,
  t,
}) => {
  const jpeg = await drawImage(page, { width: 4000, height: 3000, mimeType: 'image/jpeg' });
  const taggedJpeg = Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);

  await pickFromGallery(page, 'image/jpeg', taggedJpeg);
  await saveWarranty(page);

  const image = await openViewer(page, t);
  await expect(image).toHaveJSProperty('naturalWidth', 1500);
  await expect(image).toHaveJSProperty('naturalHeight', 2000);
  expect(decodeDataUri(await image.getAttribute('src')).includes('Exif')).toBe(false);
});

test('stores an 800×600 PNG as a JPEG of the same size', async ({ page, t }) => {
  const png = await drawImage(page, { width: 800, height: 600, mimeType: 'image/png' });

  await pickFromGallery(page, 'image/png', png);
  await saveWarranty(page);

  const image = await openViewer(page, t);
  await expect(image).toHaveAttribute('src', /^data:image\/jpeg/);
  await expect(image).toHaveJSProperty('naturalWidth', 800);
  await expect(image).toHaveJSProperty('naturalHeight', 600);
});

test('shares a proof of purchase with the photo', async ({ page }) => {
  await takePhoto(page);
  await saveWarranty(page);
  await openWarranty(page, 'Kettle');

  const download = page.waitForEvent('download');
  await clickLastButton(page, 'Share proof of purchase');

  const html = await readFile(await (await download).path(), 'utf8');
  expect(html).toMatch(/<h1>Kettle<\/h1>.*src="data:image\/jpeg/s);
});
