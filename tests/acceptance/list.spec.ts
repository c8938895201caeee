import type { Locator, Page } from '@playwright/test';
import { expect, getRelativeDate, test } from '../support/browser/browserTest';
import { buildReminder } from '../support/builders';

const YELLOW_TEXT_COLOR = 'rgb(133, 98, 0)';

function buildDueReminder(name: string, daysLeft: number) {
  return buildReminder({ name, intervalDays: 30, lastDoneAt: getRelativeDate(daysLeft - 30) });
}

/** Returns the section titles and row names from top to bottom; recycling changes the DOM order. */
function getListLines(page: Page) {
  const lines = page
    .getByRole('heading', { name: /·/ })
    .or(page.getByRole('button', { name: /every 30 days/ }));
  return lines.evaluateAll(elements =>
    elements
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map(element => element.ariaLabel?.split(',')[0] ?? element.textContent),
  );
}

async function getCenter(locator: Locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const items = [buildDueReminder('Filter', -3), buildDueReminder('Boiler', -1)];

test('a new account shows the empty message and no item', async ({ page, openHome }) => {
  await openHome();

  await expect(page.getByText('Nothing yet — type something above.')).toBeVisible();
  expect(await getListLines(page)).toEqual([]);
});

test('a wider urgent window moves a reminder up and turns it yellow', async ({
  page,
  openHome,
}) => {
  await openHome({ items: [buildDueReminder('Tyres', 10), buildDueReminder('Boiler', 20)] });
  await expect.poll(() => getListLines(page)).toEqual(['Later · 2', 'Tyres', 'Boiler']);

  await page.getByRole('tab', { name: 'Settings' }).click();
  for (let urgentDays = 8; urgentDays <= 14; urgentDays++) {
    await page.getByRole('button', { name: 'One day more' }).click();
    await expect(page.getByText(`${urgentDays} days ahead`)).toBeVisible();
  }
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByText('due in 10 days')).toHaveCSS('color', YELLOW_TEXT_COLOR);
  await expect
    .poll(() => getListLines(page))
    .toEqual(['Next 14 days · 1', 'Tyres', 'Later · 1', 'Boiler']);
});

test('one tap on Done moves the row down, and Undo moves it back', async ({ page, openHome }) => {
  await openHome({ items });

  await page.getByRole('button', { name: 'Mark done: Filter' }).click();
  await expect
    .poll(() => getListLines(page))
    .toEqual(['Overdue · 1', 'Boiler', 'Later · 1', 'Filter']);

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(() => getListLines(page)).toEqual(['Overdue · 2', 'Filter', 'Boiler']);
});

test('a double tap on Done leaves the next row overdue', async ({ page, openHome }) => {
  await openHome({ items: [...items, buildDueReminder('Tyres', 2)] });
  const { x, y } = await getCenter(page.getByRole('button', { name: 'Mark done: Filter' }));
  await page.clock.setFixedTime(Date.now());

  await page.mouse.click(x, y);
  await expect
    .poll(() => getCenter(page.getByRole('button', { name: 'Mark done: Boiler' })))
    .toEqual({ x, y });
  await page.mouse.click(x, y);

  // Changes are saved in order, so the list shows any effect of the second tap before this one.
  await page.clock.setSystemTime(Date.now() + 1000);
  await page.getByRole('button', { name: 'Mark done: Tyres' }).click();
  await expect
    .poll(() => getListLines(page))
    .toEqual(['Overdue · 1', 'Boiler', 'Later · 2', expect.any(String), expect.any(String)]);
});

test('the sort sheet orders the list by name', async ({ page, openHome }) => {
  await openHome({ items });

  await page.getByRole('button', { name: 'Sort by' }).click();
  await page.getByRole('radio', { name: 'Name' }).click();

  await expect.poll(() => getListLines(page)).toEqual(['Boiler', 'Filter']);
});

test('a swipe on a row snoozes its reminder', async ({ page, openHome }) => {
  await openHome({ items });
  const { x, y } = await getCenter(page.getByRole('button', { name: /^Filter/ }));

  await page.mouse.down();
  await page.mouse.move(x - 120, y, { steps: 12 });
  await page.mouse.up();
  await page.getByRole('button', { name: /^Tomorrow/ }).click();

  await expect(page.getByRole('button', { name: 'Filter, due tomorrow, snoozed' })).toBeVisible();
});
