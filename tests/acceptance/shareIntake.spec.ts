import { expect, signIn, test } from '../support/browser/browserTest';
import { shareText } from '../support/browser/shareText';
import { buildSettings } from '../support/builders';

const SHARED_TEXT = 'change the water filter every 2 months';

test('opens Home with shared text in the free-text field, not submitted', async ({
  page,
  openHome,
  t,
}) => {
  const draftRequests = [];
  page.on(
    'request',
    request => request.url().endsWith('/parseDraft') && draftRequests.push(request),
  );
  await openHome({ settings: buildSettings({ aiConsent: true }) });
  await page.getByRole('tab', { name: 'Settings' }).click();

  await shareText(page, SHARED_TEXT);

  await expect(page.getByRole('textbox', { name: t('home.entry.label') })).toHaveValue(SHARED_TEXT);
  await expect(page.getByRole('button', { name: t('home.entry.submit') })).toBeEnabled();
  expect(draftRequests).toEqual([]);
});

test('keeps shared text through a relaunch and sign-in', async ({ page, user, t }) => {
  await page.goto('/');
  await page.getByRole('button', { name: t('auth.signIn'), exact: true }).waitFor();
  await shareText(page, SHARED_TEXT);

  await page.reload();
  await signIn(page, user, t);

  await expect(page.getByRole('textbox', { name: t('home.entry.label') })).toHaveValue(SHARED_TEXT);
});
