import { DEMO_ACCOUNT } from '../../dev/demoAccount';
import { seedDemoAccount } from '../../dev/seedDemoAccount';
import { requestEmailLink, signOut, signUp } from '../support/browser/accountActions';
import { expect, signIn, test } from '../support/browser/browserTest';
import { clickButton, fillTextbox, openSettings } from '../support/browser/pageActions';

test.beforeEach(({ page }) => page.goto('/'));

test('keeps the session of a new account after a reload', async ({ page, t }) => {
  await signUp(page, t);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('shows a banner when the password is refused', async ({ page, t, user }) => {
  await signIn(page, { ...user, password: 'wrong-password' }, t);

  await expect(page.getByRole('alert')).toHaveText(t('auth.failures.invalidCredentials'));
});

test.describe('emailed link', () => {
  test('signs in on the device that requested it', async ({ page, t, user }) => {
    await page.goto(await requestEmailLink(page, t, user.email));

    await openSettings(page, t);
    await expect(page.getByText(user.email)).toBeVisible();
  });

  test('asks for the address on another device', async ({ browser, page, t, user }) => {
    const otherPage = await browser.newPage();
    await otherPage.goto(await requestEmailLink(page, t, user.email));
    await expect(otherPage.getByText(t('auth.openedLink.otherDeviceMessage'))).toBeVisible();

    await fillTextbox(otherPage, 'Email', user.email);
    await clickButton(otherPage, 'Sign in');

    await expect(otherPage.getByRole('tab', { name: 'Home' })).toBeVisible();
    await otherPage.close();
  });

  test('offers a new link when it is opened a second time', async ({ page, t, user }) => {
    const link = await requestEmailLink(page, t, user.email);
    await page.goto(link);
    await signOut(page, t);
    await expect(page.getByRole('heading', { name: 'Navreme' })).toBeVisible();

    await page.goto(link);
    await expect(page.getByRole('heading', { name: 'Confirm your email' })).toBeVisible();
    await fillTextbox(page, 'Email', user.email);
    await clickButton(page, 'Sign in');

    await expect(page.getByRole('button', { name: 'Send a new link' })).toBeVisible();
  });
});

test.describe('fake providers', () => {
  test.describe.configure({ mode: 'serial' });
  test.beforeAll(seedDemoAccount);

  for (const providerName of ['Apple', 'Google']) {
    test(`${providerName} signs in to the demo account`, async ({ page, t }) => {
      await clickButton(page, `Continue with ${providerName}`);

      await openSettings(page, t);
      await expect(page.getByText(DEMO_ACCOUNT.email)).toBeVisible();
    });
  }

  test('leave the password of the demo account valid', async ({ page, t }) => {
    await clickButton(page, 'Continue with Google');
    await signOut(page, t);

    await signIn(page, DEMO_ACCOUNT, t);

    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  });
});
