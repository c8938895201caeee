import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { openSettings } from '../../tests/support/browser/pageActions';
import { test } from './screenshotTest';

const PERMISSIONS_BY_NAME = {
  denied: { status: 'denied' },
  undetermined: { status: 'undetermined' },
  inexact: { canScheduleExactAlarms: false },
};

async function openSection(page: Page, t: TFunction) {
  await openSettings(page, t);
  await page
    .getByRole('heading', { name: t('notifications.title') })
    .evaluate(heading => heading.scrollIntoView());
}

test('notification settings', async ({ page, t, openHome, captureScreen }) => {
  await openHome();
  await openSection(page, t);
  await page.getByRole('switch', { name: t('notifications.all') }).click();
  await captureScreen('notifications-off');

  await page.getByRole('button', { name: t('notifications.morningHour') }).click();
  await captureScreen('notifications-hour');
});

for (const [name, permissions] of Object.entries(PERMISSIONS_BY_NAME)) {
  test(`notification permission: ${name}`, async ({ page, t, openHome, captureScreen }) => {
    await page.addInitScript(
      json => localStorage.setItem('notificationPermissions', json),
      JSON.stringify(permissions),
    );
    await openHome();
    await openSection(page, t);
    await captureScreen(`notifications-${name}`);
  });
}
