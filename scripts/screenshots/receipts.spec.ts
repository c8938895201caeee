import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import {
  clickLastButton,
  fillNewWarranty,
  getReceiptCard,
  openWarranty,
  setReceiptScenario,
} from '../../tests/support/browser/receiptActions';
import { test } from './screenshotTest';

const PRODUCTS = { en: 'Washing machine', sr: 'Veš-mašina' };
const A4_SIZE_PIXELS = { width: 794, height: 1123 };

function scrollToReceiptField(page: Page, t: TFunction) {
  return page
    .getByRole('button', { name: t('receipt.fromGallery') })
    .evaluate(button => button.scrollIntoView({ block: 'center' }));
}

async function acceptPhoto(page: Page, t: TFunction) {
  await clickLastButton(page, t('receipt.camera.use'));
  await page.getByText(t('receipt.newPhoto')).waitFor();
}

test.beforeEach(async ({ page, t, language, openHome }) => {
  test.slow();
  await openHome();
  await fillNewWarranty(page, t, PRODUCTS[language]);
});

test('receipt camera and upload', async ({ page, t, captureScreen }) => {
  await clickLastButton(page, t('receipt.fromCamera'));
  await captureScreen('receipt-camera');

  await clickLastButton(page, t('receipt.camera.takePhoto'));
  await captureScreen('receipt-camera-review');

  await setReceiptScenario(page, 'fiscalQrCode');
  await clickLastButton(page, t('receipt.camera.retake'));
  await page.getByRole('switch', { name: t('receipt.camera.torch') }).click();
  await captureScreen('receipt-camera-qr-code');

  await clickLastButton(page, t('receipt.camera.takePhoto'));
  await acceptPhoto(page, t);
  await scrollToReceiptField(page, t);
  await captureScreen('receipt-field-photo');

  await setReceiptScenario(page, 'transferFails');
  await clickLastButton(page, t('common.save'));
  await captureScreen('receipt-field-upload-failed');

  await setReceiptScenario(page, 'transferStalls');
  await clickLastButton(page, t('common.retry'));
  await captureScreen('receipt-field-uploading');
});

test('unavailable receipt sources', async ({ page, t, context, captureScreen }) => {
  await setReceiptScenario(page, 'noCamera');
  await clickLastButton(page, t('receipt.fromCamera'));
  await captureScreen('receipt-camera-missing');
  await page.keyboard.press('Escape');

  await setReceiptScenario(page, 'permissionDenied');
  await clickLastButton(page, t('receipt.fromCamera'));
  await captureScreen('receipt-camera-denied');
  await page.keyboard.press('Escape');

  await context.setOffline(true);
  await page.getByText(t('receipt.offline')).waitFor();
  await scrollToReceiptField(page, t);
  await captureScreen('receipt-field-offline');

  await context.setOffline(false);
  await clickLastButton(page, t('receipt.fromGallery'));
  await scrollToReceiptField(page, t);
  await captureScreen('receipt-field-gallery-denied');
});

test('receipt viewer and proof of purchase', async ({
  page,
  t,
  language,
  context,
  captureScreen,
}) => {
  await clickLastButton(page, t('receipt.fromCamera'));
  await clickLastButton(page, t('receipt.camera.takePhoto'));
  await acceptPhoto(page, t);
  await clickLastButton(page, t('common.save'));
  await page.getByText(t('form.warranty.saved')).first().waitFor();
  // Without its local files, the reloaded preview behaves like a second phone.
  await page.evaluate(() => caches.delete('receipt-files'));
  await setReceiptScenario(page, 'transferFails');
  await page.reload();

  await openWarranty(page, PRODUCTS[language]);
  await getReceiptCard(page, t).scrollIntoViewIfNeeded();
  await captureScreen('receipt-card-failed');

  await getReceiptCard(page, t).click();
  await captureScreen('receipt-viewer-failed');

  await setReceiptScenario(page, 'transferStalls');
  await clickLastButton(page, t('common.retry'));
  await captureScreen('receipt-viewer-loading');

  await context.setOffline(true);
  await page.getByText(t('receipt.viewer.offline')).waitFor();
  await captureScreen('receipt-viewer-offline');

  await setReceiptScenario(page, null);
  await context.setOffline(false);
  await page.getByRole('img', { name: t('receipt.photo') }).waitFor();
  await captureScreen('receipt-viewer');

  await clickLastButton(page, t('common.back'));
  await captureScreen('receipt-card');

  const download = page.waitForEvent('download');
  await clickLastButton(page, t('proof.share'));
  const proofHtml = await readFile(await (await download).path(), 'utf8');
  await clickLastButton(page, t('common.edit'));
  await scrollToReceiptField(page, t);
  await captureScreen('receipt-field-stored');

  await page.goto('about:blank');
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(A4_SIZE_PIXELS);
  await page.setContent(proofHtml);
  await captureScreen('receipt-proof-of-purchase');
});
