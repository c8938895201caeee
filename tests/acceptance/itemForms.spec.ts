import { expect, getRelativeDate, test } from '../support/browser/browserTest';
import { getButtonByTitle, openNewForm, pickDate } from '../support/browser/itemActions';
import { clickButton, clickRadio, fillTextbox } from '../support/browser/pageActions';
import { buildReminder } from '../support/builders';

test('a one-month warranty from 31 January 2024 expires on 29 February', async ({
  page,
  t,
  openHome,
}) => {
  await openHome();
  await openNewForm(page, t, 'warranty');
  await fillTextbox(page, 'Product', 'Kettle');
  await pickDate(page, 'Purchase date', '2024-01-31');
  await fillTextbox(page, 'Warranty length', '1');
  await clickRadio(page, 'Months');

  await clickButton(page, 'Save');
  await getButtonByTitle(page, 'Kettle').click();

  await expect(page.getByText('Ended 29 February 2024')).toBeVisible();
});

test('a quick reminder counts down in minutes on Home', async ({ page, t, openHome }) => {
  await openHome();
  await openNewForm(page, t, 'quickReminder');
  await fillTextbox(page, 'Name', 'Check the oven');
  await clickRadio(page, '5 minutes');

  await page.getByRole('button', { name: 'Remind me at' }).click();

  // The clock is real: a minute may pass, and five minutes may cross midnight.
  await expect(getButtonByTitle(page, 'Check the oven')).toContainText(
    /due (in [45] min|tomorrow)/,
  );
});

test('an edited reminder keeps its new name until it is deleted', async ({ page, openHome }) => {
  await openHome({ items: [buildReminder({ name: 'Filter' })] });
  await getButtonByTitle(page, 'Filter').click();
  await clickButton(page, 'Edit');
  await fillTextbox(page, 'Name', 'Air filter');
  await clickButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Air filter' })).toBeVisible();

  await clickButton(page, 'Delete');
  await clickButton(page, 'Delete reminder');

  await expect(page.getByRole('heading', { name: 'Nothing yet' })).toBeVisible();
});

test('a reminder on fixed dates that is done early moves one occurrence on', async ({
  page,
  t,
  openHome,
}) => {
  await openHome();
  await openNewForm(page, t, 'reminder');
  await fillTextbox(page, 'Name', 'Bins');
  await clickButton(page, 'More options');
  await page.getByRole('switch', { name: 'Repeat on fixed dates' }).click();
  await clickRadio(page, 'Weeks');
  await pickDate(page, 'Starting on', getRelativeDate(3));
  await clickButton(page, 'Save');
  await expect(getButtonByTitle(page, 'Bins')).toContainText('due in 3 days');

  await clickButton(page, 'Mark done: Bins');

  await expect(getButtonByTitle(page, 'Bins')).toContainText('due in 10 days');
});

test('an urgent window of its own makes only that item urgent', async ({ page, openHome }) => {
  const lastDoneAt = getRelativeDate(-10);
  await openHome({ items: ['Filter', 'Tyres'].map(name => buildReminder({ name, lastDoneAt })) });
  await getButtonByTitle(page, 'Filter').click();
  await clickButton(page, 'Edit');
  await clickButton(page, 'More options');
  await fillTextbox(page, 'Urgent window', '21');

  await clickButton(page, 'Save');
  await clickButton(page, 'Back');

  await expect(page.getByRole('heading', { name: '1 needs attention' })).toBeVisible();
});

test('a failed Save brings the first of its errors into view', async ({ page, t, openHome }) => {
  await openHome();
  await openNewForm(page, t, 'reminder');
  await page.setViewportSize({ width: 320, height: 400 });
  await fillTextbox(page, 'Name', 'Dentist');
  await clickRadio(page, 'One-time');
  await clickButton(page, 'More options');
  await fillTextbox(page, 'Urgent window', '61');
  await expect(getButtonByTitle(page, 'Due date')).not.toBeInViewport();

  await clickButton(page, 'Save');

  await expect(getButtonByTitle(page, 'Due date')).toBeInViewport({ ratio: 1 });
});
