import { screen } from '@testing-library/react-native';
import { buildOneTimeReminder, buildReminder } from '../../tests/support/builders';
import { renderItemDetail } from '../../tests/support/renderItemDetail';
import { renderScreen } from '../../tests/support/renderScreen';
import {
  confirmPickerValue,
  enterText,
  pressButton,
  pressControl,
} from '../../tests/support/userActions';

async function openSheet(reminder = buildReminder({ lastDoneAt: '2027-02-07' })) {
  const context = await renderItemDetail(reminder);
  await pressButton('Done');
  return context;
}

describe('MarkDoneScreen', () => {
  it('adds the note to the history', async () => {
    await openSheet();
    await enterText('Note', 'New cartridge');

    await pressButton('Mark done');

    expect(screen.getByRole('button', { name: '10 March, New cartridge' })).toBeOnTheScreen();
  });

  it.each([
    ['Today', 'due in 30 days'],
    ['Yesterday', 'due in 29 days'],
  ])('restarts the count from %s', async (choice, expected) => {
    await openSheet();
    await pressControl('radio', choice);

    await pressButton('Mark done');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('restarts the count from an earlier date', async () => {
    await openSheet();
    await pressControl('radio', 'Earlier…');
    await confirmPickerValue('2027-03-01');

    await pressButton('Mark done');

    expect(screen.getByText('due in 21 days')).toBeOnTheScreen();
  });

  it('completes a one-time reminder', async () => {
    await openSheet(buildOneTimeReminder());

    await pressButton('Mark done');

    expect(screen.getByRole('button', { name: 'Reopen' })).toBeOnTheScreen();
  });

  it('plays a haptic tick', async () => {
    const { services } = await openSheet();
    const playHapticTick = jest.spyOn(services.device, 'playHapticTick');

    await pressButton('Mark done');

    expect(playHapticTick).toHaveBeenCalledTimes(1);
  });

  it('restores the due date with the Undo of the toast', async () => {
    await openSheet();
    await pressButton('Mark done');

    await pressButton('Undo');

    expect(screen.getByText('1 day overdue')).toBeOnTheScreen();
  });

  it('opens the new entry with the Add note of the toast', async () => {
    await openSheet();
    await pressButton('Mark done');

    await pressButton('Add note');

    expect(screen.getByRole('heading', { name: 'Done on 10 March 2027' })).toBeOnTheScreen();
  });

  it('names the limit of a note', async () => {
    await openSheet();
    await enterText('Note', 'a'.repeat(201));

    await pressButton('Mark done');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Use at most 200 characters. This has 201.',
    );
  });

  it('reports a reminder that does not exist', async () => {
    await renderScreen('MarkDone', { params: { reminderId: 'unknown' } });

    expect(screen.getByRole('heading', { name: 'This item isn’t here' })).toBeOnTheScreen();
  });
});
