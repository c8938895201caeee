import { screen } from '@testing-library/react-native';
import { renderApp } from '../../tests/support/renderScreen';
import { pressButton, pressControl } from '../../tests/support/userActions';

jest.mock('./SettingsScreen', () => ({
  SettingsScreen() {
    throw new Error('render failed');
  },
}));

async function causeRenderError() {
  await renderApp();
  // React logs the error that the boundary catches.
  jest.mocked(console.error).mockImplementationOnce(() => {});
  await pressControl('tab', 'Settings');
  jest.mocked(console.error).mockClear();
}

describe('RecoveryScreen', () => {
  it('replaces a screen that throws during render', async () => {
    await causeRenderError();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('returns to Home', async () => {
    await causeRenderError();

    await pressButton('Back to Home');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
