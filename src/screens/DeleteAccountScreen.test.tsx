import { act, screen } from '@testing-library/react-native';
import { buildSettings } from '../../tests/support/builders';
import { renderApp, renderScreen } from '../../tests/support/renderScreen';
import { enterText, pressButton } from '../../tests/support/userActions';
import { AuthError } from '../domain/account/AuthError';
import type { AccountDeletionApi } from '../types/account';

const WORD_LABEL = 'Type DELETE to confirm';
const DELETED_NOTICE = 'Your account and its data have been deleted.';

async function confirmDeletion(deleteAccount: AccountDeletionApi['deleteAccount']) {
  const { services } = await renderScreen('DeleteAccount');
  services.accountDeletion.deleteAccount = deleteAccount;
  await enterText(WORD_LABEL, 'DELETE');
  await pressButton('Delete my account');
}

describe('DeleteAccountScreen', () => {
  it.each([
    ['until the word is complete', 'DELET', true],
    ['while offline', 'DELETE', false],
  ])('disables the button %s', async (_description, text, isOnline) => {
    await renderScreen('DeleteAccount', { isOnline });

    await enterText(WORD_LABEL, text);

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('accepts the Serbian word in Serbian', async () => {
    const settings = buildSettings({ language: 'sr', isLanguageChosen: true });
    await renderScreen('DeleteAccount', { settings });

    await enterText('Za potvrdu upišite OBRIŠI', 'obrisi');

    expect(screen.getByRole('button', { name: 'Obriši moj nalog' })).toBeEnabled();
  });

  it('shows progress during the request', async () => {
    await confirmDeletion(() => new Promise(() => {}));

    expect(screen.getByRole('button', { name: 'Deleting your account…' })).toBeBusy();
  });

  it('confirms the deletion on the sign-in screen', async () => {
    await confirmDeletion(async () => 'deleted');

    expect(await screen.findByText(DELETED_NOTICE)).toBeOnTheScreen();
  });

  it.each([
    [new Error('unreachable'), /The deletion didn’t finish/],
    [new AuthError('appleUserMismatch'), /a different Apple Account/],
  ])('shows a banner after %s', async (error, expectedMessage) => {
    await confirmDeletion(() => Promise.reject(error));

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('stays open when the Apple confirmation is cancelled', async () => {
    await confirmDeletion(async () => 'cancelled');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
  });
});

describe('PendingDeletionScreen', () => {
  beforeEach(async () => {
    const { services } = await renderApp({ isSignedIn: false });
    await pressButton('Continue with Google');
    await act(() => services.emitDeletionStatus('pending'));
  });

  it('finishes the deletion', async () => {
    await pressButton('Finish deleting');

    expect(await screen.findByText(DELETED_NOTICE)).toBeOnTheScreen();
  });

  it('returns to sign-in after Sign out', async () => {
    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
