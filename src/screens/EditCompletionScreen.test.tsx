import { screen } from '@testing-library/react-native';
import { buildCompletion, buildReminder } from '../../tests/support/builders';
import { renderItemDetail } from '../../tests/support/renderItemDetail';
import { enterText, pressButton } from '../../tests/support/userActions';

async function openLatestEntry() {
  const reminder = buildReminder({ lastDoneAt: '2027-03-05' });
  const completions = [
    buildCompletion({ reminderId: reminder.id, doneDate: '2027-03-05', note: 'Old note' }),
    buildCompletion({ reminderId: reminder.id, doneDate: '2027-02-20' }),
  ];
  await renderItemDetail(reminder, { completions });
  await pressButton(/^5 March/);
}

describe('EditCompletionScreen', () => {
  it('opens with the note of the entry', async () => {
    await openLatestEntry();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Old note');
  });

  it.each([
    ['New note', '5 March, after 13 days, New note'],
    [' ', '5 March, after 13 days'],
  ])('saves the note "%s"', async (note, name) => {
    await openLatestEntry();
    await enterText('Note', note);

    await pressButton('Save');

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('moves the due date back when the latest entry is deleted', async () => {
    await openLatestEntry();

    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(screen.getByText('due in 12 days')).toBeOnTheScreen();
  });
});
