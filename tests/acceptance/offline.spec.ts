import type { Page } from '@playwright/test';
import { expect, getRelativeDate, signIn, test } from '../support/browser/browserTest';
import { buildReminder, buildWarranty } from '../support/builders';

const items = [
  buildReminder({ name: 'Water filter', intervalDays: 30, lastDoneAt: getRelativeDate(-33) }),
  buildWarranty({ product: 'Washing machine', purchaseDate: getRelativeDate(-10) }),
];

async function pressDone(page: Page) {
  await page.getByRole('button', { name: 'Mark done: Water filter' }).click();
  await expect(page.getByText('1 change to send.')).toBeVisible();
}

test.beforeEach(async ({ baseURL, context, openHome, page }) => {
  // A phone has the app installed, so its own files must load in airplane mode too.
  // The first request waits for Metro to build the bundle, hence no timeout.
  await context.route(`${baseURL}/**`, async route =>
    route.fulfill({ response: await route.fetch({ timeout: 0 }) }),
  );
  // Chromium treats a fulfilled page as public, and asks before it may reach the emulators.
  await context.grantPermissions(['local-network-access']);
  await openHome({ items });
  await expect(page.getByText('3 days overdue')).toBeVisible();
  await expect(page.getByText('Washing machine')).toBeVisible();
  // The first sign-in queues the User and Settings documents.
  await page.waitForFunction(() => {
    const keys = Object.keys(localStorage);
    return (
      keys.some(key => key.endsWith('/records/app')) && !keys.some(key => key.includes('/ops/'))
    );
  });
});

test.afterEach(({ context }) => context.unrouteAll({ behavior: 'wait' }));

test('shows the cached list after a relaunch in airplane mode', async ({ context, page }) => {
  await context.setOffline(true);

  await page.reload();

  await expect(page.getByText('Water filter')).toBeVisible();
  await expect(page.getByText('Washing machine')).toBeVisible();
  await expect(page.getByText('You’re offline.')).toBeVisible();
  await expect(page.getByPlaceholder('Text entry needs internet')).not.toBeEditable();
});

test('keeps an offline Done across a relaunch', async ({ context, page }) => {
  await context.setOffline(true);
  await pressDone(page);

  await page.reload();

  await expect(page.getByText('due in 30 days')).toBeVisible();
});

test('shows an offline Done live on a second phone after reconnecting', async ({
  browser,
  context,
  page,
  t,
  user,
}) => {
  const secondPhone = await browser.newPage();
  await secondPhone.goto('/');
  await signIn(secondPhone, user, t);
  await context.setOffline(true);
  await pressDone(page);
  await expect(secondPhone.getByText('3 days overdue')).toBeVisible();

  await context.setOffline(false);

  await expect(secondPhone.getByText('due in 30 days')).toBeVisible();
  await expect(page.getByText('You’re offline.')).toBeHidden();
  await secondPhone.close();
});
