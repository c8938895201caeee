import { act, screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { NOW, TODAY } from '../../tests/support/builders';
import { renderScreen } from '../../tests/support/renderScreen';
import {
  confirmPickerValue,
  enterText,
  pressButton,
  pressControl,
} from '../../tests/support/userActions';
import { HOUR_MS } from '../domain/dates/durations';
import { selectItems } from '../store/items/itemSelectors';

async function renderNamedForm(params?: object) {
  const context = await renderScreen('ReminderForm', { params });
  await enterText('Name', 'Change the filter');
  return context;
}

describe('ReminderFormScreen', () => {
  it('saves a repeating reminder', async () => {
    const { store } = await renderNamedForm();
    await pressControl('radio', '60');
    await pressButton(/^Last done/);
    await confirmPickerValue('2027-03-01');
    await enterText('Notes', 'Under the sink');

    await pressButton('Save');

    expect(selectItems(store.getState())).toMatchObject([
      {
        name: 'Change the filter',
        intervalDays: 60,
        lastDoneAt: '2027-03-01',
        notes: 'Under the sink',
      },
    ]);
  });

  it('returns to Home after Save', async () => {
    const { navigation } = await renderNamedForm();
    await enterText('Repeat every', '45');

    await pressButton('Save');

    expect(navigation.getCurrentRoute().name).toBe('Home');
  });

  it('previews the next due date', async () => {
    await renderScreen('ReminderForm');

    await enterText('Repeat every', '51');

    expect(screen.getByText('Next due Friday, 30 April, in 51 days')).toBeOnTheScreen();
  });

  it('saves a one-time reminder at the morning hour by default', async () => {
    const { store } = await renderNamedForm();
    await pressControl('radio', 'One-time');
    await pressButton(/^Due date/);
    await confirmPickerValue('2027-03-15');

    await pressButton('Save');

    expect(selectItems(store.getState())).toMatchObject([
      { kind: 'oneTime', dueAt: Date.parse('2027-03-15T08:00:00+01:00') },
    ]);
  });

  it('saves the chosen time on the day selected in the calendar', async () => {
    const { store } = await renderNamedForm({ mode: 'date', date: '2027-03-22' });
    await pressButton(/^Time/);
    await confirmPickerValue('17:45');

    await pressButton('Save');

    expect(selectItems(store.getState())[0].dueAt).toBe(Date.parse('2027-03-22T17:45:00+01:00'));
  });

  it('saves fixed dates and an urgent window from More options', async () => {
    const { store } = await renderNamedForm();
    await pressButton('More options');
    await pressControl('switch', 'Repeat on fixed dates');
    await enterText('Repeat every', '2');
    await pressControl('radio', 'Weeks');
    await enterText('Urgent window', '1');

    await pressButton('Save');

    expect(selectItems(store.getState())).toMatchObject([
      { calendarRule: { interval: 2, unit: 'weeks', startDate: TODAY }, urgentDays: 1 },
    ]);
  });

  it('keeps the interval while the other kind is selected', async () => {
    await renderScreen('ReminderForm');
    await enterText('Repeat every', '45');

    await pressControl('radio', 'One-time');
    await pressControl('radio', 'Repeating');

    expect(screen.getByLabelText('Repeat every')).toHaveDisplayValue('45');
  });

  it('marks each empty required field after Save', async () => {
    await renderScreen('ReminderForm');

    await pressButton('Save');

    expect(screen.getAllByRole('alert', { name: 'Please fill in' })).toHaveLength(2);
  });

  it('keeps an over-long name whole and names the limit', async () => {
    await renderScreen('ReminderForm');
    await enterText('Name', 'a'.repeat(90));

    await pressButton('Save');

    expect(screen.getByHintText('Use at most 80 characters. This has 90.')).toHaveDisplayValue(
      'a'.repeat(90),
    );
  });

  describe('with a time that passed while the form was open', () => {
    async function submitPassedTime() {
      const { setNow } = await renderNamedForm({ mode: 'date', date: TODAY });
      await act(async () => setNow(NOW + HOUR_MS));
      await pressButton('Save');
    }

    it('shows an error', async () => {
      await submitPassedTime();

      expect(screen.getByRole('alert', { name: /That time has passed/ })).toBeOnTheScreen();
    });

    it('scrolls to the field', async () => {
      jest
        .spyOn(View.prototype, 'measureLayout')
        .mockImplementationOnce((_parent, onMeasured) => onMeasured(0, 140));

      await submitPassedTime();

      await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 140 }));
    });

    it('removes the error when a later date is chosen', async () => {
      await submitPassedTime();

      await pressButton(/^Due date/);
      await confirmPickerValue('2027-03-11');

      expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    });
  });

  it('stays open when storage refuses the save', async () => {
    const { services } = await renderNamedForm({ mode: 'date', date: TODAY });
    services.storage.isFull = true;

    await pressButton('Save');

    expect(screen.getByText(/That change wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Change the filter');
  });

  it.each([
    ['Keep editing', 'ReminderForm'],
    ['Discard', 'Home'],
  ])('asks before closing with typed text, and "%s" leads to %s', async (buttonName, expected) => {
    const { navigation } = await renderNamedForm();

    await pressButton('Close');
    await pressButton(buttonName);

    expect(navigation.getCurrentRoute().name).toBe(expected);
  });
});
