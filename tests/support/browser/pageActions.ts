import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillTextbox(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function clickRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function openSettings(page: Page, t: TFunction) {
  return page.getByRole('tab', { name: t('common.tabs.settings') }).click();
}
