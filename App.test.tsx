import { act, screen } from '@testing-library/react-native';
import { pendingOpDropped } from './src/store/sync/syncSlice';
import { renderApp } from './tests/support/renderScreen';
import { createTestDevice } from './tests/support/testDevice';

describe('App', () => {
  it('hides the splash screen once the first screen has rendered', async () => {
    const device = { ...createTestDevice(), hideSplashScreen: jest.fn() };

    await renderApp({ services: { device } });

    expect(device.hideSplashScreen).toHaveBeenCalled();
  });

  it('names the item of a dropped PendingOp in a toast', async () => {
    const { store } = await renderApp();

    await act(async () => store.dispatch(pendingOpDropped({ itemName: 'Dentist' })));

    expect(screen.getByText(/A change to “Dentist” couldn’t be saved/)).toBeOnTheScreen();
  });
});
