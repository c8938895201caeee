import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../tests/support/renderScreen';
import { TEST_EMAIL_LINK } from '../../tests/support/services/accountServices';
import { enterText, pressButton } from '../../tests/support/userActions';
import { AuthError, type AuthFailure } from '../domain/account/AuthError';

const EMAIL = 'user@example.com';

async function renderSignedOutApp() {
  const { services } = await renderApp({ isSignedIn: false });
  const signInWithEmailLink = jest.spyOn(services.auth, 'signInWithEmailLink');

  async function openLink(failure?: AuthFailure) {
    if (failure) {
      signInWithEmailLink.mockRejectedValueOnce(new AuthError(failure));
    }
    await act(() => services.emitUrl(TEST_EMAIL_LINK));
  }
  return { sendEmail: jest.spyOn(services.auth, 'sendEmail'), signInWithEmailLink, openLink };
}

async function requestLink() {
  await pressButton('Email me a link');
  await enterText('Email', EMAIL);
  await pressButton('Send link');
}

describe('CheckInboxScreen', () => {
  it('shows the address that the link was sent to', async () => {
    await renderSignedOutApp();

    await requestLink();

    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  it('sends the link again', async () => {
    const { sendEmail } = await renderSignedOutApp();
    await requestLink();

    await pressButton('Send again');

    expect(sendEmail).toHaveBeenNthCalledWith(2, 'signInLink', EMAIL, 'en');
  });

  it('shows a banner when a resend is refused', async () => {
    const { sendEmail } = await renderSignedOutApp();
    await requestLink();
    sendEmail.mockRejectedValue(new AuthError('tooManyRequests'));

    await pressButton('Send again');

    expect(screen.getByRole('alert')).toHaveTextContent(/Too many attempts/);
  });
});

describe('EmailLinkScreen', () => {
  it('signs in with the stored address', async () => {
    const { signInWithEmailLink, openLink } = await renderSignedOutApp();
    await requestLink();

    await openLink();

    expect(signInWithEmailLink.mock.calls).toEqual([[EMAIL, TEST_EMAIL_LINK]]);
  });

  it('signs in with a typed address when none is stored', async () => {
    const { signInWithEmailLink, openLink } = await renderSignedOutApp();
    await openLink();

    await enterText('Email', EMAIL);
    await pressButton('Sign in');

    expect(signInWithEmailLink.mock.calls).toEqual([[EMAIL, TEST_EMAIL_LINK]]);
  });

  it('says when the link belongs to another address', async () => {
    const { openLink } = await renderSignedOutApp();
    await requestLink();

    await openLink('linkEmailMismatch');

    expect(screen.getByRole('alert')).toHaveTextContent(/sent to a different address/);
  });

  it('signs in on a retry after a network failure', async () => {
    const { openLink } = await renderSignedOutApp();
    await requestLink();
    await openLink('network');

    await pressButton('Sign in');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('sends a new link when the link has expired', async () => {
    const { sendEmail, openLink } = await renderSignedOutApp();
    await requestLink();
    await openLink('linkExpired');

    await pressButton('Send a new link');

    expect(sendEmail).toHaveBeenNthCalledWith(2, 'signInLink', EMAIL, 'en');
  });
});
