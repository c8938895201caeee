import { test as base, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { seedRecords } from '../../../dev/seedRecords';
import { addDays } from '../../../src/domain/dates/calendarDate';
import { deviceTimeZone } from '../../../src/domain/dates/timeZone';
import type { Language } from '../../../src/domain/settings/settings';
import { getI18n } from '../../../src/i18n/getI18n';
import { createTestUser, type TestUser } from '../testUser';
import { clickButton, fillTextbox } from './pageActions';

interface Fixtures {
  language: Language;
  t: TFunction;
  /** A new, empty account. */
  user: TestUser;
  /** Seeds `records` into the account of `user`, then signs in and waits for Home. */
  openHome: (records?: Parameters<typeof seedRecords>[1]) => Promise<void>;
}

/** Returns today's date plus `dayOffset`. Browser tests run on the real clock. */
export function getRelativeDate(dayOffset: number) {
  return addDays(deviceTimeZone.getDate(Date.now()), dayOffset);
}

export async function signIn(page: Page, user: TestUser, t: TFunction) {
  await fillTextbox(page, t('auth.email'), user.email);
  await page.getByLabel(t('auth.password'), { exact: true }).fill(user.password);
  await clickButton(page, t('auth.signIn'));
}

/** Enters `value` (`YYYY-MM-DD` or `HH:mm`) in the open date or time picker of the preview. */
export async function confirmPickerValue(page: Page, value: string) {
  await page.getByRole('textbox', { name: /^(YYYY-MM-DD|HH:mm)$/ }).fill(value);
  await clickButton(page, 'OK');
}

export const test = base.extend<Fixtures>({
  page: async ({ page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
  language: ({ locale }, provide) => provide(locale === 'sr' ? 'sr' : 'en'),
  t: ({ language }, provide) => provide(getI18n(language).t),
  user: async ({}, provide) => provide(await createTestUser()),
  openHome: ({ page, user, t }, provide) =>
    provide(async records => {
      if (records) {
        await seedRecords(user.uid, records);
      }
      await page.goto('/');
      await signIn(page, user, t);
      await expect(page.getByRole('tab', { name: t('common.tabs.home') })).toBeVisible();
    }),
});

export { expect };
