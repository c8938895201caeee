import { buildDemoRecords } from '../../dev/demoRecords';
import { getRelativeDate } from '../../tests/support/browser/browserTest';
import { selectCalendarDay } from '../../tests/support/browser/selectCalendarDay';
import { expect, test } from './screenshotTest';

test('calendar', async ({ page, t, language, openHome, captureScreen }) => {
  await openHome(buildDemoRecords(language));
  await page.getByRole('tab', { name: t('common.tabs.calendar') }).click();
  await expect(page.getByText(t('calendar.emptyDay'))).toBeVisible();
  await captureScreen('calendar-empty-day');

  await selectCalendarDay(page, getRelativeDate(12), language);
  await captureScreen('calendar');

  await selectCalendarDay(page, getRelativeDate(32), language);
  await captureScreen('calendar-projected-repeat');

  await page.getByRole('button', { name: t('home.add.title'), exact: true }).click();
  await captureScreen('calendar-add');
});
