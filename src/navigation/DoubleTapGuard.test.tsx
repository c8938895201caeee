import { act, screen } from '@testing-library/react-native';
import { buildReminder } from '../../tests/support/builders';
import { renderApp } from '../../tests/support/renderScreen';
import { pressButton, pressControl } from '../../tests/support/userActions';

async function renderIdleApp() {
  await renderApp({ items: [buildReminder({ name: 'Filter' })] });
  await act(() => jest.advanceTimersByTimeAsync(300));
}

describe('DoubleTapGuard', () => {
  it('blocks touches when the stack changes', async () => {
    await renderIdleApp();

    await pressButton(/^Filter,/);

    expect(screen.getByTestId('doubleTapGuard')).toBeOnTheScreen();
  });

  it('does not block touches when the tab changes', async () => {
    await renderIdleApp();

    await pressControl('tab', 'Settings');

    expect(screen.queryByTestId('doubleTapGuard')).not.toBeOnTheScreen();
  });
});
