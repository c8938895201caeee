import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { renderApp } from '../../tests/support/renderScreen';
import { enterText, pressButton } from '../../tests/support/userActions';
import { AuthError } from '../domain/account/AuthError';

async function renderSignIn() {
  const { services } = await renderApp({ isSignedIn: false });
  return services;
}

async function enterCredentials(email = 'user@example.com', password = 'long password') {
  await enterText('Email', email);
  await enterText('Password', password);
}

describe('SignInScreen', () => {
  it.each(['Sign in', 'Continue with Apple', 'Continue with Google'])(
    'opens Home after "%s"',
    async buttonName => {
      await renderSignIn();
      await enterCredentials();

      await pressButton(buttonName);

      expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
    },
  );

  it('trims the address but not the password', async () => {
    const { auth } = await renderSignIn();
    jest.spyOn(auth, 'signInWithPassword');
    await enterCredentials('user@example.com ', ' secret ');

    await pressButton('Sign in');

    expect(auth.signInWithPassword).toHaveBeenCalledWith({
      email: 'user@example.com',
      password: ' secret ',
    });
  });

  it.each([
    ['user@example', 'secret', 'Enter an address like you@example.com'],
    ['user@example.com', '', 'Enter your password'],
  ])('shows a field error for "%s" and "%s"', async (email, password, expectedError) => {
    await renderSignIn();
    await enterCredentials(email, password);

    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  it('shows a banner when the sign-in is refused', async () => {
    const { auth } = await renderSignIn();
    jest.spyOn(auth, 'signInWithPassword').mockRejectedValue(new AuthError('invalidCredentials'));
    await enterCredentials();

    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent(/email and password don’t match/);
  });

  it('sends one request when the return key is pressed twice', async () => {
    const { auth } = await renderSignIn();
    jest.spyOn(auth, 'signInWithPassword').mockReturnValue(new Promise(() => {}));
    await enterCredentials();

    await fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');
    await fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');

    expect(auth.signInWithPassword).toHaveBeenCalledTimes(1);
  });

  it('shows a banner when a provider fails', async () => {
    const { auth } = await renderSignIn();
    jest.spyOn(auth, 'signInWithProvider').mockRejectedValue(new AuthError('appleFailed'));

    await pressButton('Continue with Apple');

    expect(screen.getByRole('alert')).toHaveTextContent(/with Apple didn’t work/);
  });

  it('shows no banner when a provider is cancelled', async () => {
    const { auth } = await renderSignIn();
    jest.spyOn(auth, 'signInWithProvider').mockResolvedValue();

    await pressButton('Continue with Google');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('reveals the password', async () => {
    await renderSignIn();

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('says that the phone is offline', async () => {
    await renderApp({ isSignedIn: false, isOnline: false });

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  });

  it('says that the session has expired', async () => {
    const { services } = await renderApp();

    await act(() => services.emitUser(null));

    expect(screen.getByText(/Your session has expired/)).toBeOnTheScreen();
  });
});

describe('sign-up', () => {
  it('opens Home for a new account', async () => {
    await renderSignIn();
    await pressButton('Create an account');
    await enterCredentials();

    await pressButton('Create account');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('refuses a password of 7 characters', async () => {
    await renderSignIn();
    await pressButton('Create an account');
    await enterCredentials('user@example.com', '1234567');

    await pressButton('Create account');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters');
  });
});

describe('password reset', () => {
  it('sends the link to the address typed on the sign-in screen', async () => {
    const { auth } = await renderSignIn();
    jest.spyOn(auth, 'sendEmail');
    await enterCredentials();

    await pressButton('Forgot password?');
    await pressButton('Send reset link');

    expect(auth.sendEmail).toHaveBeenCalledWith('passwordReset', 'user@example.com', 'en');
  });
});
