import { act, screen } from '@testing-library/react-native';
import { TEST_USER } from '../../../tests/support/createTestStore';
import { renderComponent } from '../../../tests/support/renderScreen';
import { pressButton } from '../../../tests/support/userActions';
import { startSession } from '../../store/session/sessionThunks';
import { MissingItem } from './MissingItem';

async function renderBeforeFirstSync() {
  const { store, services } = await renderComponent(<MissingItem />, { isSignedIn: false });
  services.remoteStore.setReachable(false);
  await act(() => store.dispatch(startSession(TEST_USER)));
  return services.remoteStore;
}

describe('MissingItem', () => {
  it('shows a skeleton until the list has loaded', async () => {
    await renderBeforeFirstSync();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers Retry when the list failed to load', async () => {
    const remoteStore = await renderBeforeFirstSync();
    await act(async () => remoteStore.failSubscriptions());
    remoteStore.setReachable(true);

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'This item isn’t here' })).toBeOnTheScreen();
  });
});
