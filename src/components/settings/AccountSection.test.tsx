import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../tests/support/renderScreen';
import { pressButton } from '../../../tests/support/userActions';

async function renderWithUnsentChange() {
  await renderScreen('Settings', { isOnline: false });
  await pressButton('One day more');
}

describe('AccountCard', () => {
  it.each(['test@example.com', 'All changes saved'])('shows "%s"', async text => {
    await renderScreen('Settings');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('shows the count of unsent changes', async () => {
    await renderWithUnsentChange();

    expect(screen.getByText('1 change waiting to be sent')).toBeOnTheScreen();
  });
});

describe('AccountSection', () => {
  it('opens sign-in after a confirmed sign-out', async () => {
    await renderScreen('Settings');

    await pressButton('Sign out');
    await pressButton('Sign out now');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('gives the count of the changes that a sign-out would lose', async () => {
    await renderWithUnsentChange();

    await pressButton('Sign out');

    expect(screen.getByText(/^1 change hasn’t reached your account/)).toBeOnTheScreen();
  });

  it('keeps the unsent change when the sign-out is cancelled', async () => {
    await renderWithUnsentChange();

    await pressButton('Sign out');
    await pressButton('Stay signed in');

    expect(screen.getByText('1 change waiting to be sent')).toBeOnTheScreen();
  });
});
