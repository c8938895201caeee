import { openSettings } from '../../tests/support/browser/pageActions';
import { test } from './screenshotTest';

test('settings', async ({ page, t, openHome, captureScreen }) => {
  await openHome();
  await openSettings(page, t);
  await captureScreen('settings');

  await page.getByRole('heading', { name: t('settings.urgentWindow.title') }).hover();
  await page.mouse.wheel(0, 2000);
  await captureScreen('settings-end');

  await page.getByRole('button', { name: t('settings.theme.title') }).click();
  await captureScreen('settings-theme');
});
