import type { Page } from '@playwright/test';
import { buildDemoRecords } from '../../dev/demoRecords';
import { getItemName } from '../../src/domain/items/item';
import type { Language } from '../../src/domain/settings/settings';
import { getRelativeDate, signIn } from '../../tests/support/browser/browserTest';
import { getButtonByTitle } from '../../tests/support/browser/itemActions';
import { clickButton } from '../../tests/support/browser/pageActions';
import { buildReminder } from '../../tests/support/builders';
import { expect, LONG_NAME, test } from './screenshotTest';

async function openDemoItem(page: Page, language: Language, itemId: string) {
  const name = getItemName(buildDemoRecords(language).items.find(({ id }) => id === itemId));
  await page.getByRole('searchbox').fill(name);
  await getButtonByTitle(page, name).click();
}

test('reminder detail and its sheets', async ({ page, t, language, openHome, captureScreen }) => {
  await openHome(buildDemoRecords(language));
  await openDemoItem(page, language, 'coffee-machine');
  const latestEntry = page.getByRole('button', {
    name: t('detail.history.afterDays', { count: 30 }),
  });
  await expect(latestEntry).toBeVisible();
  await captureScreen('detail-reminder');

  await clickButton(page, t('reminder.done.action'));
  await captureScreen('detail-mark-done');

  await clickButton(page, t('common.close'));
  await clickButton(page, t('reminder.snooze.action'));
  await captureScreen('detail-snooze');

  await getButtonByTitle(page, t('reminder.snooze.dueDate.week')).click();
  await captureScreen('detail-snoozed');

  await expect(page.getByRole('status')).toBeHidden();
  await latestEntry.click();
  await captureScreen('detail-edit-completion');
});

test('detail in each status', async ({ page, t, language, openHome, captureScreen }) => {
  await openHome(buildDemoRecords(language));
  for (const [name, itemId] of [
    ['warranty', 'washing-machine'],
    ['expired', 'kettle'],
    ['one-time', 'dentist'],
  ]) {
    await openDemoItem(page, language, itemId);
    await expect(page.getByRole('progressbar')).toBeHidden();
    await captureScreen(`detail-${name}`);
    await clickButton(page, t('common.back'));
  }

  await page.getByRole('radio', { name: t('home.filters.done') }).click();
  await openDemoItem(page, language, 'parcel');
  await captureScreen('detail-completed');

  await clickButton(page, t('common.delete'));
  await captureScreen('detail-delete');
});

test.describe('with a long name', () => {
  test.beforeEach(async ({ page, openHome }) => {
    const doneDate = getRelativeDate(-153);
    const doneEntries = [{ completionId: 'uncached', doneDate, occurrenceDate: null }];
    await openHome({
      items: [buildReminder({ name: LONG_NAME, lastDoneAt: doneDate, doneEntries })],
    });
    await expect(getButtonByTitle(page, LONG_NAME)).toBeVisible();
  });

  test('offline history', async ({ page, t, captureScreen }) => {
    await page.context().setOffline(true);
    await getButtonByTitle(page, LONG_NAME).click();
    await expect(page.getByText(t('detail.history.offline'))).toBeVisible();
    await captureScreen('detail-overdue-offline');
  });

  test('deleted on another phone', async ({ browser, page, t, user, captureScreen }) => {
    await getButtonByTitle(page, LONG_NAME).click();
    await clickButton(page, t('common.edit'));
    const otherPage = await browser.newPage();
    await otherPage.goto('/');
    await signIn(otherPage, user, t);
    await getButtonByTitle(otherPage, LONG_NAME).click();
    await clickButton(otherPage, t('common.delete'));
    await clickButton(otherPage, t('detail.reminder.delete'));
    await expect(page.getByText(t('form.reminder.deleted'))).toBeVisible();
    await otherPage.close();
    await captureScreen('form-deleted');

    await clickButton(page, t('common.close'));
    await captureScreen('detail-not-found');
  });
});
