import { adminAuth, adminFirestore } from '../../dev/emulatorAdmin';
import { getDeletionMarkerPath } from '../../src/domain/account/deletion';
import { fillConfirmationWord, requestEmailLink } from '../../tests/support/browser/accountActions';
import { signIn } from '../../tests/support/browser/browserTest';
import { clickButton, fillTextbox, openSettings } from '../../tests/support/browser/pageActions';
import { expect, test } from './screenshotTest';

test('sign-in', async ({ page, context, t, user, captureScreen }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Navreme' })).toBeVisible();
  await captureScreen('sign-in');

  await clickButton(page, t('auth.signIn'));
  await captureScreen('sign-in-invalid');

  await signIn(page, { ...user, password: 'wrong-password' }, t);
  await expect(page.getByText(t('auth.failures.invalidCredentials'))).toBeVisible();
  await captureScreen('sign-in-refused');

  await clickButton(page, t('auth.signUp.title'));
  await captureScreen('sign-up');

  await clickButton(page, t('common.back'));
  await clickButton(page, t('auth.passwordReset.open'));
  await captureScreen('password-reset');

  await clickButton(page, t('auth.passwordReset.submit'));
  await expect(page.getByText(t('auth.passwordReset.sent'))).toBeVisible();
  await captureScreen('password-reset-sent');

  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Navreme' })).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText(t('auth.notices.offline'))).toBeVisible();
  await captureScreen('sign-in-offline');
});

test('emailed link', async ({ page, t, user, captureScreen }) => {
  await page.goto('/?mode=signIn&apiKey=demo-api-key&oobCode=expired');
  await expect(page.getByText(t('auth.openedLink.otherDeviceMessage'))).toBeVisible();
  await captureScreen('email-link-other-device');

  await fillTextbox(page, t('auth.email'), user.email);
  await clickButton(page, t('auth.signIn'));
  await expect(page.getByText(t('auth.openedLink.expiredTitle'))).toBeVisible();
  await captureScreen('email-link-expired');

  await clickButton(page, t('common.back'));
  await clickButton(page, t('auth.signInLink.open'));
  await captureScreen('email-link');

  await page.goto('/');
  const link = await requestEmailLink(page, t, user.email);
  await captureScreen('email-link-sent');

  // The request is left unanswered, which holds the progress state.
  await page.route(/signInWithEmailLink/, () => {});
  await page.goto(link);
  await expect(page.getByText(t('auth.openedLink.signingIn'))).toBeVisible();
  await captureScreen('email-link-progress');
});

test('sign-out', async ({ page, context, t, user, openHome, captureScreen }) => {
  await openHome();
  await openSettings(page, t);
  await context.setOffline(true);
  await clickButton(page, t('settings.urgentWindow.increase'));
  await captureScreen('account-unsent-changes');

  await clickButton(page, t('account.signOut.action'));
  await captureScreen('sign-out-unsent-changes');

  await context.setOffline(false);
  await adminAuth.updateUser(user.uid, { disabled: true });
  await page.reload();
  await expect(page.getByText(t('auth.notices.sessionExpired'))).toBeVisible();
  await captureScreen('sign-in-session-expired');
});

test('account deletion', async ({ page, context, t, user, openHome, captureScreen }) => {
  await openHome();
  await openSettings(page, t);
  await clickButton(page, t('account.deletion.action'));
  await captureScreen('delete-account');

  await context.setOffline(true);
  await fillConfirmationWord(page, t);
  await expect(page.getByText(t('account.deletion.offline'))).toBeVisible();
  await captureScreen('delete-account-offline');

  await context.setOffline(false);
  await page.route('**/deleteAccount', route => route.abort(), { times: 1 });
  await clickButton(page, t('account.deletion.confirm'));
  await expect(page.getByText(t('account.deletion.failed'))).toBeVisible();
  await captureScreen('delete-account-failed');

  const marker = adminFirestore.doc(getDeletionMarkerPath(user.uid));
  await marker.set({ status: 'pending' });
  await expect(page.getByText(t('account.deletion.pendingTitle'))).toBeVisible();
  await captureScreen('delete-account-pending');

  await page.route('**/deleteAccount', () => {});
  await clickButton(page, t('account.deletion.finish'));
  await captureScreen('delete-account-progress');

  await marker.set({ status: 'complete' });
  await expect(page.getByText(t('auth.notices.accountDeleted'))).toBeVisible();
  await captureScreen('delete-account-complete');
});
