import { buildDemoRecords } from '../../dev/demoRecords';
import { deviceTimeZone } from '../../src/domain/dates/timeZone';
import { createSnooze } from '../../src/domain/items/dueDate';
import { getRelativeDate } from '../../tests/support/browser/browserTest';
import { buildReminder, buildWarranty } from '../../tests/support/builders';
import { expect, LONG_NAME, test } from './screenshotTest';

const FIRESTORE_URL_PATTERN = /google\.firestore/;

test('home on the first run', async ({ page, t, openHome, captureScreen }) => {
  await page.route('**/parseDraft', () => {});
  await openHome();
  const entryField = page.getByRole('textbox', { name: t('home.entry.label') });
  await expect(page.getByText(t('home.firstRun.title'))).toBeVisible();
  await captureScreen('home-first-run');

  await entryField.fill(`${LONG_NAME}\n`.repeat(7));
  await captureScreen('home-entry-too-long');

  await page.getByRole('button', { name: t('home.firstRun.examples.0') }).click();
  await entryField.press('Enter');
  await captureScreen('home-consent');

  await page.getByRole('button', { name: t('home.consent.accept') }).click();
  await captureScreen('home-entry-reading');
});

test('home with items', async ({ page, t, language, openHome, captureScreen }) => {
  await openHome(buildDemoRecords(language));
  const searchField = page.getByRole('searchbox');
  const title = page.getByRole('heading', { name: t('home.title.urgent', { count: 4 }) });
  await expect(title).toBeVisible();
  await captureScreen('home');

  await searchField.hover();
  await page.mouse.wheel(0, 3000);
  await captureScreen('home-end');
  await page.mouse.wheel(0, -3000);
  await expect(title).toBeInViewport({ ratio: 1 });

  await searchField.fill('piano');
  await captureScreen('home-no-results');
  await searchField.clear();

  await page.getByRole('button', { name: t('home.sort.title') }).click();
  await captureScreen('home-sort');
  await page.getByRole('radio', { name: t('home.sort.dateAdded') }).click();

  await page.getByRole('radio', { name: t('home.filters.done') }).click();
  await captureScreen('home-done-filter');

  await page.getByRole('button', { name: t('home.add.title'), exact: true }).click();
  await captureScreen('home-add');
});

test('home offline after Done', async ({ page, context, t, language, openHome, captureScreen }) => {
  await openHome(buildDemoRecords(language));
  await expect(page.getByText(t('home.title.urgent', { count: 4 }))).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText(t('home.offline.title'))).toBeVisible();
  await page
    .getByRole('button', { name: t('home.row.markDone', { name: '' }) })
    .first()
    .click();
  await expect(page.getByText(t('reminder.done.addNote'))).toBeVisible();
  await captureScreen('home-offline-done');
});

test('home with long names', async ({ page, t, openHome, captureScreen }) => {
  const reminder = buildReminder({ name: LONG_NAME, lastDoneAt: getRelativeDate(-31) });
  const snooze = createSnooze(reminder, getRelativeDate(3), deviceTimeZone);
  const warranty = buildWarranty({
    product: LONG_NAME,
    store: LONG_NAME,
    purchaseDate: getRelativeDate(-200),
    receiptKey: 'receipt.jpg',
  });
  await openHome({ items: [reminder, { ...reminder, id: 'snoozed', snooze }, warranty] });
  await expect(page.getByText(LONG_NAME, { exact: true })).toHaveCount(3);
  await captureScreen('home-long-names');

  // The drag starts above the Done button, where it presses nothing.
  const doneButton = page.getByRole('button', { name: t('home.row.markDone', { name: '' }) });
  const { x, y } = await doneButton.first().boundingBox();
  await page.mouse.move(x + 20, y - 8);
  await page.mouse.down();
  await page.mouse.move(x - 100, y - 8, { steps: 12 });
  await captureScreen('home-swipe');
});

test('home before the list has loaded', async ({ page, context, t, openHome, captureScreen }) => {
  await page.route(FIRESTORE_URL_PATTERN, () => {});
  await openHome();
  await captureScreen('home-loading');

  await context.setOffline(true);
  await expect(page.getByText(t('home.loadError.title'))).toBeVisible();
  await captureScreen('home-load-error');
});
