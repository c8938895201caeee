import { fireEvent, screen } from '@testing-library/react-native';
import { buildWarranty } from '../../tests/support/builders';
import { renderScreen } from '../../tests/support/renderScreen';
import { pressButton, pressControl } from '../../tests/support/userActions';

const items = [buildWarranty()];

describe('ExportScreen', () => {
  it('opens from Settings and says that photos are not included', async () => {
    await renderScreen('Settings', { items });

    await pressButton('Export');

    expect(await screen.findByText(/^Photos aren’t included/)).toBeOnTheScreen();
  });

  it('shares JSON by default', async () => {
    const { services } = await renderScreen('Export', { items });

    await pressButton('Export JSON');

    expect(services.fileSharer.textFiles).toMatchObject([{ mimeType: 'application/json' }]);
  });

  it('disables JSON offline and says why', async () => {
    await renderScreen('Export', { items, isOnline: false });

    expect(screen.getByRole('button', { name: 'Export JSON' })).toBeDisabled();
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });

  it('shares CSV offline', async () => {
    const { services } = await renderScreen('Export', { items, isOnline: false });

    await pressControl('radio', /^CSV/);
    await pressButton('Export CSV');

    expect(services.fileSharer.textFiles).toMatchObject([{ mimeType: 'text/csv' }]);
  });

  it('is busy until the file is shared', async () => {
    const { services } = await renderScreen('Export', { items });
    jest.spyOn(services.fileSharer, 'shareText').mockReturnValue(new Promise(() => {}));

    fireEvent.press(screen.getByRole('button', { name: 'Export JSON' }));

    expect(await screen.findByRole('button', { name: 'Preparing the file…' })).toBeBusy();
  });

  it('reports a failure', async () => {
    const { services } = await renderScreen('Export', { items });
    jest.spyOn(services.fileSharer, 'shareText').mockRejectedValue(new Error('disk is full'));

    await pressButton('Export JSON');

    expect(await screen.findByRole('alert', { name: /couldn’t be made/ })).toBeOnTheScreen();
  });

  it('has an empty state', async () => {
    await renderScreen('Export');

    expect(screen.getByRole('heading', { name: 'Nothing to export yet' })).toBeOnTheScreen();
  });
});
