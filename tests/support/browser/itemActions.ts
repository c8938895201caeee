import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import escapeRegExp from 'lodash/escapeRegExp';
import { clickButton } from './pageActions';
import { confirmPickerValue } from './browserTest';

/** Returns a row or picker field by the first of the comma-separated parts of its label. */
export function getButtonByTitle(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${escapeRegExp(title)},`) });
}

export async function pickDate(page: Page, label: string, date: string) {
  await getButtonByTitle(page, label).click();
  await confirmPickerValue(page, date);
}

/** Opens a form from Home through the add chooser. */
export async function openNewForm(
  page: Page,
  t: TFunction,
  form: 'reminder' | 'warranty' | 'quickReminder',
) {
  await clickButton(page, t('home.add.title'));
  await getButtonByTitle(page, t(`home.add.${form}.title`)).click();
}
