import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export async function openTransferScreen(page: Page, t: TFunction, name: 'export' | 'import') {
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await page.getByRole('button', { name: t(`transfer.${name}.title`), exact: true }).click();
}

/** Picks a file on the import screen. */
export async function pickFile(page: Page, t: TFunction, name: string, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page
    .getByRole('button', { name: t('transfer.import.chooseFile') })
    .or(page.getByRole('button', { name: t('transfer.import.chooseAnother') }))
    .click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}
