import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { RECEIPT_SCENARIO_KEY, type ReceiptScenario } from '../../../dev/fakes/receiptScenario';

export function clickLastButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Makes the receipt fakes simulate `scenario`; null restores their normal behaviour. */
export function setReceiptScenario(page: Page, scenario: ReceiptScenario | null) {
  return page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: RECEIPT_SCENARIO_KEY,
    value: scenario ?? '',
  });
}

/** Goes from Home to a new warranty form, and fills its required fields. */
export async function fillNewWarranty(page: Page, t: TFunction, product: string) {
  await clickLastButton(page, t('home.add.title'));
  await page.getByRole('button', { name: t('home.add.warranty.subtitle') }).click();
  await page.getByRole('textbox', { name: t('form.product') }).fill(product);
  await page.getByRole('textbox', { name: t('form.warrantyLength') }).fill('2');
}

/** Goes from Home to the detail of the warranty named `product`. */
export function openWarranty(page: Page, product: string) {
  return page.getByRole('button', { name: product }).first().click();
}

export function getReceiptCard(page: Page, t: TFunction) {
  return page.getByRole('button', { name: t('receipt.private') });
}
