import type { Page } from '@playwright/test';
import { getI18n } from '../../src/i18n/getI18n';
import { expect, test } from '../support/browser/browserTest';

const EMPTY_MESSAGE = 'Nothing yet — type something above.';
const REMINDER_TEXT = 'change the water filter every 2 months';

/** Submits the account's first free text, and accepts the consent sheet. */
async function submitFirstText(page: Page, text: string, { t } = getI18n('en')) {
  await page.getByRole('textbox', { name: t('home.entry.label') }).fill(text);
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: t('home.consent.accept'), exact: true }).click();
}

test.beforeEach(({ openHome }) => openHome());

test('a sentence with an interval opens a repeating reminder draft', async ({ page }) => {
  await submitFirstText(page, REMINDER_TEXT);

  await expect(page.getByRole('radio', { name: 'Repeating' })).toBeChecked();
  await expect(page.getByRole('textbox', { name: 'Repeat every' })).toHaveValue('60');
});

test('a reminder draft that is cancelled saves nothing', async ({ page }) => {
  await submitFirstText(page, REMINDER_TEXT);
  await page.getByRole('textbox', { name: 'Repeat every' }).waitFor();

  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('heading', { name: EMPTY_MESSAGE })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('heading', { name: EMPTY_MESSAGE })).toBeVisible();
});

test('a missing warranty length blocks Confirm until it is filled', async ({ page }) => {
  await submitFirstText(page, 'bought a kettle');
  await expect(page.getByText('Please fill in')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeDisabled();

  await page.getByRole('radio', { name: '2 years' }).click();
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect(page.getByRole('button', { name: 'Kettle, 24 months left' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: /^Describe/ })).toHaveValue('');
});

test('a Serbian text drafts a repeating reminder', async ({ page }) => {
  const serbian = getI18n('sr');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'Srpski' }).click();
  // A browser's modal keeps the keyboard focus until it has faded out.
  await expect(page.getByRole('radio', { name: 'Srpski' })).toBeHidden();
  await page.getByRole('tab', { name: 'Početna' }).click();

  await submitFirstText(page, 'filter za vodu na svakih 30 dana', serbian);

  await expect(page.getByRole('radio', { name: serbian.t('form.kind.repeating') })).toBeChecked();
  await expect(page.getByRole('textbox', { name: serbian.t('form.repeatEvery') })).toHaveValue(
    '30',
  );
});

test('a failed request opens the manual form with the text as its name', async ({ page }) => {
  await page.route('**/parseDraft', route => route.abort());

  await submitFirstText(page, 'water the plants');

  await expect(page.getByText('Couldn’t read that — fill in manually')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('water the plants');
});
