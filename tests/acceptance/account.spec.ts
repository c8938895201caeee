import type { Page } from '@playwright/test';
import { adminFirestore } from '../../dev/emulatorAdmin';
import { getDeletionMarkerPath } from '../../src/domain/account/deletion';
import { deleteAccount, signOut, signUp } from '../support/browser/accountActions';
import { expect, signIn, test } from '../support/browser/browserTest';
import { clickButton } from '../support/browser/pageActions';
import { buildWarranty } from '../support/builders';
import { createTestUser } from '../support/testUser';

const PRODUCT = 'Espresso machine';

function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test.beforeEach(async ({ page, openHome }) => {
  await openHome({ items: [buildWarranty({ product: PRODUCT })] });
  await expect(page.getByText(PRODUCT)).toBeVisible();
});

test('leaves no data for the next account after a sign-out', async ({ page, t }) => {
  await signOut(page, t);

  await signIn(page, await createTestUser(), t);

  await expect(page.getByText(t('home.firstRun.title'))).toBeVisible();
  expect(await readStorage(page)).not.toContain(PRODUCT);
});

test('shows an empty list to a deleted user who signs up again', async ({ page, t, user }) => {
  await deleteAccount(page, t);

  await signUp(page, t, user.email);

  await expect(page.getByText(t('home.firstRun.title'))).toBeVisible();
});

test('finishes an interrupted deletion after a relaunch', async ({ page, t, user }) => {
  await adminFirestore.doc(getDeletionMarkerPath(user.uid)).set({ status: 'pending' });
  await expect(page.getByText(t('account.deletion.pendingTitle'))).toBeVisible();
  await page.reload();

  await clickButton(page, 'Finish deleting');

  await expect(page.getByText(t('auth.notices.accountDeleted'))).toBeVisible();
});

test.describe('a deletion on another phone', () => {
  let otherPage: Page;

  test.beforeEach(async ({ browser, t, user }) => {
    otherPage = await browser.newPage();
    await otherPage.goto('/');
    await signIn(otherPage, user, t);
  });

  test.afterEach(() => otherPage.close());

  test('signs out and clears an open phone', async ({ page, t }) => {
    await deleteAccount(otherPage, t);

    await expect(page.getByText(t('auth.notices.accountDeleted'))).toBeVisible();
    await expect.poll(() => readStorage(page)).not.toContain(PRODUCT);
  });

  test('clears a closed phone at its next launch', async ({ page, t }) => {
    await page.goto('about:blank');
    await deleteAccount(otherPage, t);

    await page.goto('/');

    await expect.poll(() => readStorage(page)).not.toContain(PRODUCT);
  });
});
