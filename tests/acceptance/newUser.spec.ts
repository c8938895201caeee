import { signUp } from '../support/browser/accountActions';
import { expect, test } from '../support/browser/browserTest';
import { clickButton, fillTextbox } from '../support/browser/pageActions';

test('takes a new user from sign-up to the first Done', async ({ page, t }) => {
  async function submitText(text: string) {
    await fillTextbox(page, t('home.entry.label'), text);
    await clickButton(page, t('home.entry.submit'));
  }
  await page.goto('/');
  await signUp(page, t);

  await submitText('change the water filter every 2 months');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Confirm');
  await submitText('juče kupljen usisivač u Gigatronu, garancija 2 godine');
  await clickButton(page, 'Confirm');
  const warrantyRow = page.getByRole('button', { name: /^Usisivač/ });
  await expect(warrantyRow).toBeVisible();

  await page.reload();
  await expect(warrantyRow).toBeVisible();
  await clickButton(page, 'Mark done: Change the water filter');

  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
});
