import type { Page } from '@playwright/test';
import { deviceTimeZone } from '../../src/domain/dates/timeZone';
import { getNextMorning } from '../../src/domain/notifications/morning';
import { expect, getRelativeDate, test } from '../support/browser/browserTest';
import { buildDueReminder, buildExpiringWarranty } from '../support/builders';

const PAST_DEBOUNCE_MS = 1000;
/** The items are older than any morning, whatever the real date. */
const CREATED_AT = 0;

/** Flips the switch `name` in Settings, and lets the app schedule its notifications. */
async function toggleSwitch(page: Page, name: string, isOn: boolean) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name }).click();
  await expect(page.getByRole('switch', { name })).toBeChecked({ checked: isOn });
  // The server's acknowledgement restarts the debounce.
  await expect(page.getByText('All changes saved')).toBeVisible();
  await page.clock.runFor(PAST_DEBOUNCE_MS);
}

async function advanceToNextMorning(page: Page) {
  const now = await page.evaluate(() => Date.now());
  await page.clock.setSystemTime(new Date(getNextMorning(now, 8, deviceTimeZone).timestamp));
}

test.beforeEach(({ page }) => page.clock.install());

test('a reminder still notifies after the warranty switch is turned off', async ({
  page,
  openHome,
}) => {
  const dueDate = getRelativeDate(5);
  const overrides = { createdAt: CREATED_AT };
  await openHome({
    items: [buildDueReminder(dueDate, overrides), buildExpiringWarranty(dueDate, overrides)],
  });
  await expect(page.getByText(/Change the water filter|Washing machine/)).toHaveCount(2);

  await toggleSwitch(page, 'Warranties', false);
  await advanceToNextMorning(page);

  await expect(page.getByText('Change the water filter: Due in')).not.toContainText(
    'Washing machine',
  );
});

test('"Keep reminding me" sends a summary each morning', async ({ page, openHome }) => {
  await openHome({ items: [buildDueReminder(getRelativeDate(-3), { createdAt: CREATED_AT })] });
  await expect(page.getByText('Change the water filter')).toBeVisible();
  await toggleSwitch(page, 'Keep reminding me', true);
  await advanceToNextMorning(page);
  await expect(page.getByText(/days overdue\..*1 reminder is overdue/s)).toBeVisible();

  await advanceToNextMorning(page);

  await expect(
    page.getByText('1 reminder is overdue: Change the water filter', { exact: true }),
  ).toBeVisible();
});
