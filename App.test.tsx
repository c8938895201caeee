import { act, screen } from '@testing-library/react-native';
import { showErrorToast, showToast } from './src/components/common';
import { pendingOpDropped } from './src/store/sync/syncSlice';
import { renderApp } from './tests/support/renderScreen';
import { createTestDevice } from './tests/support/testDevice';
import { pressButton } from './tests/support/userActions';

describe('App', () => {
  it('hides the splash screen once the first screen has rendered', async () => {
    const device = { ...createTestDevice(), hideSplashScreen: jest.fn() };

    await renderApp({ services: { device } });

    expect(device.hideSplashScreen).toHaveBeenCalled();
  });

  it('hides a toast when another screen opens', async () => {
    await renderApp();
    await act(async () => showToast('Reminder saved'));

    await pressButton('Add');

    expect(screen.queryByText('Reminder saved')).not.toBeOnTheScreen();
  });

  it('keeps an error toast when another screen opens', async () => {
    await renderApp();
    await act(async () => showErrorToast('Not saved'));

    await pressButton('Add');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it('names the item of a dropped PendingOp in a toast', async () => {
    const { store } = await renderApp();

    await act(async () => store.dispatch(pendingOpDropped({ itemName: 'Dentist' })));

    expect(screen.getByText(/A change to “Dentist” couldn’t be saved/)).toBeOnTheScreen();
  });
});
