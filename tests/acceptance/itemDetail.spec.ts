import type { Page } from '@playwright/test';
import { expect, getRelativeDate, test } from '../support/browser/browserTest';
import { getButtonByTitle } from '../support/browser/itemActions';
import { clickButton, clickRadio, fillTextbox } from '../support/browser/pageActions';
import { buildReminder } from '../support/builders';

const RED_TEXT_COLOR = 'rgb(200, 30, 67)';

/** Home stays mounted beneath the detail, and its row has the same status text. */
function getStatusPill(page: Page, text: string) {
  return page.getByText(text, { exact: true }).last();
}

async function markDone(page: Page, day: string, note: string) {
  await clickButton(page, 'Done');
  await clickRadio(page, day);
  await fillTextbox(page, 'Note', note);
  await clickButton(page, 'Mark done');
}

test.beforeEach(async ({ page, openHome }) => {
  await openHome({ items: [buildReminder({ name: 'Filter', lastDoneAt: getRelativeDate(-31) })] });
  await getButtonByTitle(page, 'Filter').click();
});

test('Done restarts an overdue reminder and lists its note', async ({ page }) => {
  await expect(getStatusPill(page, '1 day overdue')).toHaveCSS('color', RED_TEXT_COLOR);

  await markDone(page, 'Today', 'New cartridge');

  await expect(getStatusPill(page, 'due in 30 days')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New cartridge' })).toBeVisible();
});

test('the Done sheet is as wide as the screen', async ({ page }) => {
  await clickButton(page, 'Done');

  await expect(page.getByRole('dialog')).toHaveCSS('width', '390px');
});

test('a snooze moves the due date until it is undone', async ({ page }) => {
  await clickButton(page, 'Snooze');
  await getButtonByTitle(page, 'In 3 days').click();
  await expect(getStatusPill(page, 'due in 3 days')).toBeVisible();

  await clickButton(page, 'Undo snooze');

  await expect(getStatusPill(page, '1 day overdue')).toBeVisible();
});

test('the due date follows an entry that is backdated, edited and deleted', async ({ page }) => {
  await markDone(page, 'Yesterday', 'First note');
  await expect(getStatusPill(page, 'due in 29 days')).toBeVisible();
  await page.getByRole('button', { name: 'First note' }).click();
  await fillTextbox(page, 'Note', 'Second note');
  await clickButton(page, 'Save');

  await page.getByRole('button', { name: 'Second note' }).click();
  await clickButton(page, 'Delete entry');
  await clickButton(page, 'Delete');

  await expect(getStatusPill(page, '1 day overdue')).toBeVisible();
});
