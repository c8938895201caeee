import times from 'lodash/times';
import { buildDemoRecords } from '../../dev/demoRecords';
import { MAX_ITEM_COUNT } from '../../src/domain/items/limits';
import { openTransferScreen, pickFile } from '../../tests/support/browser/transferActions';
import { buildSpreadsheet, readFixture } from '../../tests/support/transferFixtures';
import { expect, LONG_NAME, test } from './screenshotTest';

const AMBIGUOUS_SPREADSHEET = buildSpreadsheet(
  { Product: LONG_NAME, 'Purchase date': '05/03/2025', Price: '' },
  { Product: 'Laptop', Price: '54.990' },
  { Product: 'Router', Warranty: '24', Price: '' },
);

test('export', async ({ page, t, language, openHome, captureScreen }) => {
  await openHome(buildDemoRecords(language));
  await openTransferScreen(page, t, 'export');
  await captureScreen('export');

  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('the file cannot be written');
    };
  });
  await page.getByRole('radio', { name: t('transfer.export.csv.title') }).click();
  await page.getByRole('button', { name: t('transfer.export.csv.action') }).click();
  await captureScreen('export-failed');

  await page.route(/google\.firestore/, () => {});
  await page.getByRole('radio', { name: t('transfer.export.json.title') }).click();
  await page.getByRole('button', { name: t('transfer.export.json.action') }).click();
  await captureScreen('export-busy');
});

test('import', async ({ page, t, openHome, captureScreen }) => {
  const backButton = page.getByRole('button', { name: t('common.back') });
  await openHome();
  await openTransferScreen(page, t, 'export');
  await captureScreen('export-empty');

  await backButton.click();
  await openTransferScreen(page, t, 'import');
  await captureScreen('import');

  await pickFile(page, t, 'warranties.csv', Buffer.from([0x8a]));
  await captureScreen('import-failed');

  await pickFile(page, t, 'homebox.csv', readFixture('homebox.csv'));
  await captureScreen('import-preview');

  await page.getByRole('button', { name: t('transfer.preview.confirm', { count: 2 }) }).click();
  await captureScreen('import-done');

  await backButton.click();
  await openTransferScreen(page, t, 'import');
  await pickFile(page, t, 'homebox.csv', readFixture('homebox.csv'));
  await page.getByRole('radio', { name: t('transfer.preview.existingRows.title') }).click();
  await captureScreen('import-existing');

  await page.getByRole('button', { name: t('common.close') }).click();
  await backButton.click();
  await openTransferScreen(page, t, 'export');
  await page.context().setOffline(true);
  await expect(page.getByText(t('transfer.export.offline'))).toBeVisible();
  await captureScreen('export-offline');
});

test('import of difficult files', async ({ page, t, openHome, captureScreen }) => {
  await openHome();
  await openTransferScreen(page, t, 'import');
  await pickFile(page, t, 'warranties.csv', AMBIGUOUS_SPREADSHEET);
  await captureScreen('import-ambiguous');

  const rows = times(MAX_ITEM_COUNT + 12, index => ({ Product: `Monitor ${index + 1}` }));
  await pickFile(page, t, 'inventory.csv', buildSpreadsheet(...rows));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('import-limit');

  await page.getByRole('button', { name: t('common.close') }).click();
  await pickFile(page, t, 'navreme-2027-03-10.json', readFixture('export-v1.json'));
  await captureScreen('import-backup');

  // A promise that never settles holds the screen in each of the two transient states.
  await page.evaluate(() => {
    Storage.prototype.setItem = () => new Promise(() => {});
    Blob.prototype.arrayBuffer = () => new Promise(() => {});
  });
  await page.getByRole('button', { name: t('transfer.preview.confirm', { count: 7 }) }).click();
  await captureScreen('import-saving');

  await page.getByRole('button', { name: t('common.back') }).click();
  await openTransferScreen(page, t, 'import');
  await pickFile(page, t, 'warranties.csv', AMBIGUOUS_SPREADSHEET);
  await captureScreen('import-reading');
});
