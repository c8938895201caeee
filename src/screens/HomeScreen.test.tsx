import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { buildSettings } from '../../tests/support/builders';
import { renderScreen } from '../../tests/support/renderScreen';
import { buildItemsInEveryStatus, buildReminderDueIn } from '../../tests/support/summaries';
import { enterText, pressButton, pressControl } from '../../tests/support/userActions';
import { localDataLoaded } from '../store/records/recordsSlice';

const items = buildItemsInEveryStatus();

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
function getSortedRowNames() {
  const nameTexts = screen.queryAllByText(/^[\w-]+ (reminder|warranty)$/);
  return nameTexts.map(text => text.props.children).sort();
}

/** Renders Home as on a new phone, before the server's first answer. */
async function renderUnloadedHome() {
  const context = await renderScreen('Home');
  await act(async () =>
    context.store.dispatch(localDataLoaded({ records: [], cursors: {}, pendingOps: [] })),
  );
  return context;
}

describe('HomeScreen title', () => {
  it.each([
    ['Welcome', []],
    ['All on time', [buildReminderDueIn(8, 'Tyres')]],
    ['1 needs attention', [buildReminderDueIn(7, 'Tyres')]],
    ['3 need attention', items],
  ])('is "%s"', async (expectedTitle, titleItems) => {
    await renderScreen('Home', { items: titleItems });

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  });

  it.each([
    ['en', 'Wednesday, 10 March'],
    ['sr', 'sreda, 10. mart'],
  ])('has the date in %s above it', async (language, expectedCaption) => {
    await renderScreen('Home', { settings: buildSettings({ language, isLanguageChosen: true }) });

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  });
});

describe('HomeScreen list', () => {
  it('titles each section with its item count', async () => {
    await renderScreen('Home', { items });

    const titles = screen.getAllByRole('heading', { name: /·/ }).map(node => node.props.children);
    expect(titles).toEqual(['Overdue · 2', 'Next 7 days · 2', 'Later · 2', 'Expired · 1']);
  });

  it('titles an urgent window of one day in words', async () => {
    await renderScreen('Home', {
      items: [buildReminderDueIn(1, 'Tyres')],
      settings: buildSettings({ urgentDays: 1 }),
    });

    expect(getHeading('Today and tomorrow · 1')).toBeOnTheScreen();
  });

  it('scrolls to the top when its selected tab is pressed', async () => {
    await renderScreen('Home', { items });
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await pressControl('tab', 'Home');

    await waitFor(() => expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 })));
  });

  it.each([
    ['Reminders', ['Later reminder', 'Overdue reminder', 'Urgent reminder']],
    ['Urgent', ['Overdue reminder', 'Urgent reminder', 'Urgent warranty']],
    ['Expired', ['Expired warranty', 'Long-expired warranty']],
    ['Done', ['Done reminder']],
  ])('filters with the %s chip', async (chipName, expectedNames) => {
    await renderScreen('Home', { items });

    await pressControl('radio', chipName);

    expect(getSortedRowNames()).toEqual(expectedNames);
  });

  it('filters by the search query', async () => {
    await renderScreen('Home', { items });

    await enterText('Search', 'LATER');

    expect(getSortedRowNames()).toEqual(['Later reminder', 'Later warranty']);
  });

  it.each(['Clear search', 'Show all'])('clears a search with no match by "%s"', async name => {
    await renderScreen('Home', { items });
    await enterText('Search', 'piano');

    await pressButton(name);

    expect(getSortedRowNames()).toHaveLength(7);
  });

  it('announces a search with no match', async () => {
    await renderScreen('Home', { items });

    await enterText('Search', 'piano');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('No matches');
  });

  it('offers to repeat a search with no match without its filter', async () => {
    await renderScreen('Home', { items });
    await pressControl('radio', 'Expired');
    await enterText('Search', 'overdue');

    await pressButton('Search all');

    expect(getSortedRowNames()).toEqual(['Overdue reminder']);
  });

  it('explains a filter that has no item', async () => {
    await renderScreen('Home', { items: [buildReminderDueIn(20, 'Tyres')] });

    await pressControl('radio', 'Warranties');

    expect(getHeading('No warranties')).toBeOnTheScreen();
  });

  it('has no sections after the sort sheet selects Name', async () => {
    await renderScreen('Home', { items });

    await pressButton('Sort by: Urgency');
    await pressControl('radio', 'Name');

    expect(screen.getByRole('button', { name: 'Sort by: Name' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: /·/ })).not.toBeOnTheScreen();
  });
});

describe('HomeScreen with the keyboard open', () => {
  const mockKeyboard = isVisible =>
    jest.mocked(useKeyboardState).mockImplementation(selector => selector({ isVisible }));

  beforeEach(() => mockKeyboard(true));
  afterEach(() => mockKeyboard(false));

  it('hides the title while the search field has focus', async () => {
    await renderScreen('Home', { items });

    await fireEventAsync(screen.getByLabelText('Search'), 'focus');

    expect(screen.queryByText('3 need attention')).not.toBeOnTheScreen();
  });
});

describe('HomeScreen states', () => {
  it('shows the empty message on the first run', async () => {
    await renderScreen('Home');

    expect(getHeading('Nothing yet — type something above.')).toBeOnTheScreen();
  });

  it('shows skeleton rows until the server answers', async () => {
    await renderUnloadedHome();

    expect(screen.getByRole('progressbar', { name: 'Loading your list' })).toBeOnTheScreen();
  });

  it('loads the list on Retry after an error', async () => {
    const { services } = await renderUnloadedHome();
    await act(async () => services.remoteStore.failSubscriptions());

    await pressButton('Retry');

    expect(getHeading('Welcome')).toBeOnTheScreen();
  });

  it('counts the unsent changes in the offline banner', async () => {
    await renderScreen('Home', { items, isOnline: false });

    await pressButton('Mark done: Overdue reminder');

    expect(screen.getByText('You’re offline. 1 change to send.')).toBeOnTheScreen();
  });

  it('removes the offline banner on reconnect', async () => {
    const { setOnline } = await renderScreen('Home', { items, isOnline: false });

    await act(async () => setOnline(true));

    expect(screen.queryByText(/You’re offline/)).not.toBeOnTheScreen();
  });
});

describe('HomeScreen add chooser', () => {
  it.each([
    [/^Reminder/, 'ReminderForm'],
    [/^Warranty/, 'WarrantyForm'],
    [/^Quick reminder/, 'QuickReminder'],
  ])('opens from %s the route %s', async (optionName, expectedRoute) => {
    const { navigation } = await renderScreen('Home');

    await pressButton('Add');
    await pressButton(optionName);

    expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
  });
});
