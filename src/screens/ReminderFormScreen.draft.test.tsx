import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, TextInput } from 'react-native';
import { buildSettings } from '../../tests/support/builders';
import { renderScreen } from '../../tests/support/renderScreen';
import { confirmPickerValue, enterText, pressButton } from '../../tests/support/userActions';
import { entryTextChanged, selectEntryText } from '../store/entry/entrySlice';
import { selectItems } from '../store/items/itemSelectors';

const SOURCE_TEXT = 'change the filter every 2 months';
const COMPLETE_FIELDS = { name: 'Change the filter', kind: 'repeating', intervalDays: 60 };

function renderReview(fields = COMPLETE_FIELDS, missing = []) {
  const draft = { type: 'reminder', fields, missing, sourceText: SOURCE_TEXT, language: 'en' };
  return renderScreen('ReminderForm', {
    params: { mode: 'review', draft },
    settings: buildSettings({ notifyHour: 7 }),
  });
}

describe('ReminderFormScreen in review mode', () => {
  it('quotes the source text', async () => {
    await renderReview();

    expect(screen.getByText(`“${SOURCE_TEXT}”`)).toBeOnTheScreen();
  });

  it.each([
    COMPLETE_FIELDS,
    { ...COMPLETE_FIELDS, calendarRule: { interval: 2, unit: 'months', startDate: '2027-04-01' } },
  ])('saves the draft %j on Confirm', async fields => {
    const { store } = await renderReview(fields);

    await pressButton('Confirm');

    expect(selectItems(store.getState())).toMatchObject([fields]);
  });

  it('discards an untouched draft on Cancel without a question', async () => {
    const { store, navigation } = await renderReview();

    await pressButton('Cancel');

    expect(navigation.getCurrentRoute().name).toBe('Home');
    expect(selectItems(store.getState())).toEqual([]);
  });

  it.each([
    ['name', { kind: 'repeating', intervalDays: 60 }],
    ['intervalDays', { kind: 'repeating', name: 'Filter' }],
    ['dueDate', { kind: 'oneTime', name: 'Dentist' }],
  ])('marks a missing %s and blocks Confirm', async (fieldName, fields) => {
    await renderReview(fields, [fieldName]);

    expect(screen.getByRole('alert', { name: 'Please fill in' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  it('enables Confirm once the missing field is filled', async () => {
    await renderReview({ kind: 'oneTime', name: 'Dentist' }, ['dueDate']);

    await pressButton(/^Due date/);
    await confirmPickerValue('2027-03-15');

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
  });

  it('gives a date without a time the morning hour of the settings', async () => {
    await renderReview({ kind: 'oneTime', name: 'Dentist', dueDate: '2027-03-15' });

    expect(screen.getByRole('button', { name: 'Time, 07:00' })).toBeOnTheScreen();
  });

  it.each([
    [` ${SOURCE_TEXT} `, ''],
    ['text shared meanwhile', 'text shared meanwhile'],
  ])('turns the free text "%s" into "%s" on Confirm', async (entryText, expected) => {
    const { store } = await renderReview();
    await act(async () => store.dispatch(entryTextChanged(entryText)));

    await pressButton('Confirm');

    expect(selectEntryText(store.getState())).toBe(expected);
  });

  it('switches to a warranty and keeps the edited name', async () => {
    await renderReview();
    await enterText('Name', 'Water filter');

    await pressButton('Make it a warranty');

    expect(screen.getByLabelText('Product')).toHaveDisplayValue('Water filter');
  });

  it('keeps the notes when it switches to a warranty', async () => {
    await renderReview();
    await enterText('Notes', 'Under the sink');

    await pressButton('Make it a warranty');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Under the sink');
  });

  it('asks before a switch that would lose other input', async () => {
    await renderReview();
    await enterText('Repeat every', '45');

    await pressButton('Make it a warranty');

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });
});

describe('ReminderFormScreen in text mode', () => {
  function renderText(hasParseFailed: boolean) {
    return renderScreen('ReminderForm', {
      params: { mode: 'text', text: SOURCE_TEXT, hasParseFailed },
    });
  }

  it('uses the text as the name', async () => {
    await renderText(true);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue(SOURCE_TEXT);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with hasParseFailed %s shows %i failure banners', async (hasParseFailed, expected) => {
    await renderText(hasParseFailed);

    expect(screen.queryAllByText('Couldn’t read that — fill in manually')).toHaveLength(expected);
  });
});

describe('ReminderFormScreen on a short screen', () => {
  const window = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...window, height: 640 } }));
  afterAll(() => Dimensions.set({ window }));

  it('focuses the missing field of a draft from the footer', async () => {
    await renderReview();
    await enterText('Repeat every', '');
    TextInput.prototype.focus.mockClear();

    await pressButton('Show what’s missing');

    await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalled());
    const [focusedInput] = TextInput.prototype.focus.mock.contexts;
    expect(focusedInput.props['aria-label']).toBe('Repeat every');
  });
});
