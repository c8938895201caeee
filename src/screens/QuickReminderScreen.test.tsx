import { screen } from '@testing-library/react-native';
import { NOW } from '../../tests/support/builders';
import { renderScreen } from '../../tests/support/renderScreen';
import { enterText, pressButton, pressControl } from '../../tests/support/userActions';
import { MINUTE_MS } from '../domain/dates/durations';
import { selectItems } from '../store/items/itemSelectors';

describe('QuickReminderScreen', () => {
  it.each([
    [5, '14:35'],
    [10, '14:40'],
    [15, '14:45'],
    [30, '15:00'],
  ])('saves the %i-minute preset for %s', async (minutes, time) => {
    const { store } = await renderScreen('QuickReminder');
    await enterText('Name', 'Check the oven');
    await pressControl('radio', `${minutes} minutes`);

    await pressButton(`Remind me at ${time}`);

    expect(selectItems(store.getState())).toMatchObject([
      { name: 'Check the oven', kind: 'oneTime', dueAt: NOW + minutes * MINUTE_MS },
    ]);
  });

  it('counts from the moment of saving', async () => {
    const { services } = await renderScreen('QuickReminder');
    await enterText('Name', 'Tea');
    services.device.now = NOW + 20 * MINUTE_MS;

    await pressButton(/^Remind me at/);

    expect(screen.getByText('Reminder set for 15:05')).toBeOnTheScreen();
  });

  it('requires a name', async () => {
    await renderScreen('QuickReminder');

    await pressButton(/^Remind me at/);

    expect(screen.getByRole('alert', { name: 'Please fill in' })).toBeOnTheScreen();
  });

  it('asks before closing with a typed name', async () => {
    await renderScreen('QuickReminder');
    await enterText('Name', 'Tea');

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });
});
