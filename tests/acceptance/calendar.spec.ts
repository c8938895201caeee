import { expect, getRelativeDate, test } from '../support/browser/browserTest';
import { selectCalendarDay } from '../support/browser/selectCalendarDay';

test.beforeEach(async ({ page, openHome }) => {
  await openHome();
  await page.getByRole('tab', { name: 'Calendar' }).click();
});

test('a reminder added on a day is listed on that day and on Home', async ({ page }) => {
  const row = page.getByRole('button', { name: 'Dentist, due in 12 days' });
  await selectCalendarDay(page, getRelativeDate(12), 'en');

  await page.getByRole('button', { name: 'Add a reminder on this day' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Dentist');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('radio', { name: '1 item' })).toBeChecked();
  await expect(row).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(row).toBeVisible();
});

test('a week starts on Monday', async ({ page }) => {
  const monday = await page.getByRole('radio', { name: 'Monday' }).first().boundingBox();
  const sunday = await page.getByRole('radio', { name: 'Sunday' }).first().boundingBox();

  expect(monday.x).toBeLessThan(sunday.x);
});
