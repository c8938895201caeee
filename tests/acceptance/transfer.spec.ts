import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { adminFirestore } from '../../dev/emulatorAdmin';
import { getCollectionPath } from '../../src/domain/records/documents';
import { expect, test } from '../support/browser/browserTest';
import { openTransferScreen, pickFile } from '../support/browser/transferActions';
import { buildAccountRecords, readFixture } from '../support/transferFixtures';

async function downloadExport(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path(), 'utf8');
}

function countServerRecords(userId: string) {
  return Promise.all(
    (['reminder', 'warranty', 'completion'] as const).map(
      async type => (await adminFirestore.collection(getCollectionPath(userId, type)).get()).size,
    ),
  );
}

test('a JSON backup restores items and history to the server', async ({
  page,
  t,
  user,
  openHome,
}) => {
  await openHome();
  await openTransferScreen(page, t, 'import');

  await pickFile(page, t, 'backup.json', readFixture('export-v1.json'));
  await page.getByRole('button', { name: 'Add 7 items' }).click();

  await expect.poll(() => countServerRecords(user.uid)).toEqual([5, 2, 2]);
});

test('a Serbian spreadsheet appears in the list', async ({ page, t, openHome }) => {
  await openHome();
  await openTransferScreen(page, t, 'import');

  await pickFile(page, t, 'garancije.csv', readFixture('spreadsheet-sr.csv'));
  await page.getByRole('button', { name: 'Add 3 items' }).click();
  await page.getByRole('button', { name: 'Show my list' }).click();

  await expect(page.getByText('Šporet, beli')).toBeVisible();
});

test('the JSON export holds the history from the server', async ({ page, t, openHome }) => {
  await openHome(buildAccountRecords());
  await openTransferScreen(page, t, 'export');

  const { items } = JSON.parse(await downloadExport(page, 'Export JSON'));

  expect(items.flatMap(item => item.history ?? [])).toMatchObject([
    { note: 'Last one' },
    { note: null },
  ]);
});

test('importing the CSV export into its own account adds nothing', async ({
  page,
  t,
  openHome,
}) => {
  await openHome({ items: buildAccountRecords().items.filter(item => item.type === 'warranty') });
  await openTransferScreen(page, t, 'export');
  await page.getByRole('radio', { name: 'CSV table' }).click();
  const text = await downloadExport(page, 'Export CSV');
  await page.getByRole('button', { name: 'Back' }).click();

  await openTransferScreen(page, t, 'import');
  await pickFile(page, t, 'export.csv', text);

  await expect(page.getByRole('radio', { name: 'Already there: 2' })).toBeChecked();
});
