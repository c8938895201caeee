import { act, fireEventAsync, screen } from '@testing-library/react-native';
import {
  buildOneTimeReminder,
  buildSettings,
  buildWarranty,
  NOW,
} from '../../../tests/support/builders';
import { renderApp, renderScreen } from '../../../tests/support/renderScreen';
import { buildReminderDueIn } from '../../../tests/support/summaries';
import { pressButton, pressControl } from '../../../tests/support/userActions';
import { lightTheme } from '../../constants/theme';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/dates/durations';
import { deviceTimeZone } from '../../domain/dates/timeZone';
import { createSnooze } from '../../domain/items/dueDate';

const filter = buildReminderDueIn(-3, 'Filter');
const tyres = buildReminderDueIn(0, 'Tyres');
const items = [filter, tyres];

function getRow(name) {
  return screen.getByRole('button', { name });
}

describe('ItemRow content', () => {
  it.each([
    ['Filter, 3 days overdue, every 30 days', filter],
    ['Dentist, due in 5 days, 15 Mar, 09:30', buildOneTimeReminder()],
    ['Dentist, due at 17:30', buildOneTimeReminder({ dueAt: NOW + 3 * HOUR_MS })],
    ['Washing machine, 14 months left, Home Center', buildWarranty({ store: 'Home Center' })],
    ['Washing machine, 14 months left, has a receipt', buildWarranty({ receiptKey: 'key' })],
    [
      'Filter, due tomorrow, snoozed, every 30 days',
      { ...filter, snooze: createSnooze(filter, '2027-03-11', deviceTimeZone) },
    ],
  ])('reads "%s"', async (expectedLabel, item) => {
    await renderScreen('Home', { items: [item] });

    expect(getRow(expectedLabel)).toBeOnTheScreen();
  });

  it('joins a Serbian date and time with a word', async () => {
    const settings = buildSettings({ language: 'sr', isLanguageChosen: true });
    await renderScreen('Home', { items: [buildOneTimeReminder()], settings });

    expect(getRow('Dentist, za 5 dana, 15. 3. u 09:30')).toBeOnTheScreen();
  });

  it.each([
    [-1, '1 day overdue', 'red'],
    [2, 'due in 2 days', 'orange'],
    [7, 'due in 7 days', 'yellow'],
    [8, 'due in 8 days', 'neutral'],
  ])('with %i days left shows "%s" in %s', async (daysLeft, label, color) => {
    await renderScreen('Home', { items: [buildReminderDueIn(daysLeft, 'Filter')] });

    expect(screen.getByText(label)).toHaveStyle({ color: lightTheme.colors[color] });
  });
});

describe('ItemRow and the clock', () => {
  it('turns red when midnight passes with the app open', async () => {
    const { services } = await renderApp({ items: [tyres] });

    services.device.now = Date.parse('2027-03-11T00:00:00+01:00');
    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

    expect(screen.getByText('1 day overdue')).toHaveStyle({ color: lightTheme.colors.red });
  });

  it('updates when the app returns to the foreground', async () => {
    const { services, triggerForeground } = await renderScreen('Home', { items: [tyres] });

    services.device.now = NOW + 2 * DAY_MS;
    await act(async () => triggerForeground());

    expect(screen.getByText('2 days overdue')).toBeOnTheScreen();
  });

  it('counts down the minutes of a one-time reminder', async () => {
    const reminder = buildOneTimeReminder({ dueAt: NOW + 12 * MINUTE_MS });
    const { setNow } = await renderScreen('Home', { items: [reminder] });

    await act(async () => setNow(NOW + MINUTE_MS));

    expect(getRow('Dentist, due in 11 min')).toBeOnTheScreen();
  });
});

describe('ItemRow Done', () => {
  it('restarts the cycle in one tap', async () => {
    await renderScreen('Home', { items });

    await pressButton('Mark done: Filter');

    expect(getRow(/^Filter, due in 30 days/)).toBeOnTheScreen();
  });

  it('plays a haptic tick', async () => {
    const { services } = await renderScreen('Home', { items });
    const playHapticTick = jest.spyOn(services.device, 'playHapticTick');

    await pressButton('Mark done: Filter');

    expect(playHapticTick).toHaveBeenCalledTimes(1);
  });

  it('names the reminder in the toast', async () => {
    await renderScreen('Home', { items });

    await pressButton('Mark done: Filter');

    expect(screen.getByText('Done: Filter')).toBeOnTheScreen();
  });

  it('is reverted by Undo in the toast', async () => {
    await renderScreen('Home', { items });
    await pressButton('Mark done: Filter');

    await pressButton('Undo');

    expect(getRow(/^Filter, 3 days overdue/)).toBeOnTheScreen();
  });

  it('offers Add note in the toast', async () => {
    const { navigation } = await renderScreen('Home', { items });
    await pressButton('Mark done: Filter');

    await pressButton('Add note');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'EditCompletion',
      params: { reminderId: filter.id },
    });
  });

  it.each([
    ['ignores', 499, /^Tyres, due today/],
    ['accepts', 500, /^Tyres, due in 30 days/],
  ])('%s a tap on the next row after %i ms', async (_verb, elapsedMs, expectedLabel) => {
    const { services } = await renderScreen('Home', { items });
    await pressButton('Mark done: Filter');

    services.device.now += elapsedMs;
    await pressButton('Mark done: Tyres');

    expect(getRow(expectedLabel)).toBeOnTheScreen();
  });

  it('opens no detail on the second tap of a double tap', async () => {
    const { navigation } = await renderScreen('Home', { items });
    await pressButton('Mark done: Filter');

    await pressButton(/^Tyres/);

    expect(navigation.getCurrentRoute().name).toBe('Home');
  });

  it('moves a one-time reminder out of the list', async () => {
    await renderScreen('Home', { items: [buildOneTimeReminder()] });

    await pressButton('Mark done: Dentist');

    expect(screen.getByRole('heading', { name: 'Everything is done' })).toBeOnTheScreen();
  });

  it('reopens a reminder under the Done chip', async () => {
    await renderScreen('Home', { items: [buildOneTimeReminder({ completedAt: NOW })] });
    await pressControl('radio', 'Done');

    await pressButton('Reopen: Dentist');
    await pressControl('radio', 'All');

    expect(getRow(/^Dentist, due in 5 days/)).toBeOnTheScreen();
  });
});

describe('ItemRow navigation', () => {
  it('opens the detail on press', async () => {
    const { navigation } = await renderScreen('Home', { items });

    await pressButton(/^Tyres/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ItemDetail',
      params: { itemId: tyres.id },
    });
  });

  it.each(['accessibilityAction', 'swipeableWillOpen'])('opens Snooze on %s', async eventName => {
    const { navigation } = await renderScreen('Home', { items });

    await fireEventAsync(getRow(/^Tyres/), eventName);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Snooze',
      params: { reminderId: tyres.id },
    });
  });

  it('has no Snooze action for a warranty', async () => {
    await renderScreen('Home', { items: [buildWarranty()] });

    expect(getRow(/^Washing machine/)).toHaveProp('accessibilityActions', []);
  });
});
