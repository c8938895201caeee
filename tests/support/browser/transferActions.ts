import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { clickButton, openSettings } from './pageActions';

export async function openTransferScreen(page: Page, t: TFunction, name: 'export' | 'import') {
  await openSettings(page, t);
  await clickButton(page, t(`transfer.${name}.title`));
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
