import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { buildReminder } from '../../tests/support/builders';
import { renderItemDetail } from '../../tests/support/renderItemDetail';
import { confirmPickerValue, enterText, pressButton } from '../../tests/support/userActions';

const overdueReminder = buildReminder({ lastDoneAt: '2027-02-05' });
const upcomingReminder = buildReminder({ lastDoneAt: '2027-02-20' });

async function selectSnoozeChoice(name: string | RegExp) {
  await pressButton('Snooze');
  await pressButton(name);
}

describe('SnoozeScreen', () => {
  it.each([
    ['Tomorrow, Thursday, 11 March', 'due tomorrow', overdueReminder],
    ['In 3 days, Saturday, 13 March', 'due in 3 days', overdueReminder],
    ['In a week, Wednesday, 17 March', 'due in 7 days', overdueReminder],
    ['A day later, Tuesday, 23 March', 'due in 13 days', upcomingReminder],
  ])('after "%s" shows "%s"', async (choice, expected, reminder) => {
    await renderItemDetail(reminder);

    await selectSnoozeChoice(choice);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('returns to the detail after a second press during the save', async () => {
    const { navigation } = await renderItemDetail(overdueReminder);
    await pressButton('Snooze');
    const choice = screen.getByRole('button', { name: /^Tomorrow/ });

    fireEvent.press(choice);
    await fireEventAsync.press(choice);

    expect(navigation.getCurrentRoute().name).toBe('ItemDetail');
  });

  it('snoozes to a picked date', async () => {
    await renderItemDetail(overdueReminder);

    await selectSnoozeChoice(/^Choose a date/);
    await confirmPickerValue('2027-03-30');

    expect(screen.getByText('due in 20 days')).toBeOnTheScreen();
  });

  it('offers no date that is not after the due date', async () => {
    await renderItemDetail(upcomingReminder);

    await selectSnoozeChoice(/^Choose a date/);
    await enterText('YYYY-MM-DD', '2027-03-22');

    expect(screen.getByRole('button', { name: 'OK' })).toBeDisabled();
  });

  it('shows the original due date on the detail', async () => {
    await renderItemDetail(overdueReminder);

    await selectSnoozeChoice(/^Tomorrow/);

    expect(screen.getByText('Snoozed. Originally due 7 March')).toBeOnTheScreen();
  });

  it.each(['Undo', 'Undo snooze'])('restores the due date with "%s"', async buttonName => {
    await renderItemDetail(overdueReminder);
    await selectSnoozeChoice(/^In a week/);

    await pressButton(buttonName);

    expect(screen.getByText('3 days overdue')).toBeOnTheScreen();
  });

  it('returns to the first snooze when a second one is undone', async () => {
    await renderItemDetail(overdueReminder);
    await selectSnoozeChoice(/^In 3 days/);
    await selectSnoozeChoice(/^A week later/);

    await pressButton('Undo');

    expect(screen.getByText('due in 3 days')).toBeOnTheScreen();
  });
});
