import { seedRecords } from '../../dev/seedRecords';
import { expect, signIn, test } from '../support/browser/browserTest';
import { buildReminder } from '../support/builders';

// The preview resolves its URL path with the same configuration as a navreme:// link.

test('opens the linked item after sign-in', async ({ page, user, t }) => {
  const reminder = buildReminder({ notes: 'Only the detail shows this note' });
  await seedRecords(user.uid, { items: [reminder] });

  await page.goto(`/item/${reminder.id}`);
  await signIn(page, user, t);

  await expect(page.getByText(reminder.notes)).toBeVisible();
});

test('focuses the free-text field for the add link', async ({ page, openHome, t }) => {
  await openHome();

  await page.goto('/add');

  await expect(page.getByRole('textbox', { name: t('home.entry.label') })).toBeFocused();
});
