import { act, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import {
  buildCompletion,
  buildOneTimeReminder,
  buildReminder,
  TODAY,
} from '../../../tests/support/builders';
import { renderItemDetail } from '../../../tests/support/renderItemDetail';
import { renderScreen } from '../../../tests/support/renderScreen';
import { pressButton } from '../../../tests/support/userActions';
import { addDays } from '../../domain/dates/calendarDate';

const reminder = buildReminder({
  doneEntries: [{ completionId: 'completion-0', doneDate: TODAY, occurrenceDate: null }],
});

function buildWeeklyCompletions(count: number) {
  return times(count, index =>
    buildCompletion({
      id: `completion-${index}`,
      reminderId: reminder.id,
      doneDate: addDays(TODAY, -7 * index),
    }),
  );
}

async function renderWithFirstFetch(fetchCompletionPage) {
  const { services, navigation } = await renderScreen('Settings', {
    items: [reminder],
    completions: buildWeeklyCompletions(2),
  });
  jest
    .spyOn(services.remoteStore, 'fetchCompletionPage')
    .mockImplementationOnce(fetchCompletionPage);
  await act(async () => navigation.navigate('ItemDetail', { itemId: reminder.id }));
}

describe('HistorySection', () => {
  it('shows the days between completions and their average', async () => {
    await renderItemDetail(reminder, { completions: buildWeeklyCompletions(3) });

    expect(screen.getAllByText('after 7 days')).toHaveLength(2);
    expect(screen.getByLabelText('Your average, every 7 days')).toBeOnTheScreen();
  });

  it('explains an empty history', async () => {
    await renderItemDetail(buildReminder());

    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });

  it('omits the empty history of a one-time reminder', async () => {
    await renderItemDetail(buildOneTimeReminder());

    expect(screen.queryByRole('heading', { name: 'History' })).not.toBeOnTheScreen();
  });

  it('shows only the first page at first', async () => {
    await renderItemDetail(reminder, { completions: buildWeeklyCompletions(25) });

    expect(screen.getByRole('heading', { name: 'History · 20+' })).toBeOnTheScreen();
  });

  it('loads the next page on request', async () => {
    await renderItemDetail(reminder, { completions: buildWeeklyCompletions(25) });

    await pressButton('Show earlier');

    expect(screen.getByRole('heading', { name: 'History · 25' })).toBeOnTheScreen();
  });

  it('shows a skeleton while the first page loads', async () => {
    await renderWithFirstFetch(() => new Promise(() => {}));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers Retry after a failed load', async () => {
    await renderWithFirstFetch(() => Promise.reject(new Error('unavailable')));

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'History · 2' })).toBeOnTheScreen();
  });

  it('explains that an uncached history needs a connection', async () => {
    await renderItemDetail(reminder, { isOnline: false });

    expect(screen.getByText(/The history loads when you reconnect/)).toBeOnTheScreen();
  });

  it('loads the history on reconnect', async () => {
    const { setOnline } = await renderItemDetail(reminder, {
      completions: buildWeeklyCompletions(1),
      isOnline: false,
    });

    await act(async () => setOnline(true));

    expect(screen.getByRole('heading', { name: 'History · 1' })).toBeOnTheScreen();
  });
});
