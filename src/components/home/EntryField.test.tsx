import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { buildSettings } from '../../../tests/support/builders';
import { renderScreen } from '../../../tests/support/renderScreen';
import { enterText, pressButton, pressControl } from '../../../tests/support/userActions';
import { DraftRateLimitError } from '../../domain/drafts/DraftRateLimitError';
import { selectSettings } from '../../store/settings/settingsSelectors';

const FIELD_LABEL = 'Describe a reminder or a purchase';
const TEXT = 'bought a kettle';
const WARRANTY_DRAFT = {
  type: 'warranty',
  fields: { product: 'Kettle' },
  missing: ['lengthValue'],
};
const REMINDER_DRAFT = {
  type: 'reminder',
  fields: { name: 'Kettle', kind: 'repeating', intervalDays: 30 },
  missing: [],
};

async function renderEntry({ aiConsent = true, ...options } = {}) {
  const parseDraft = jest.fn().mockResolvedValue(WARRANTY_DRAFT);
  const context = await renderScreen('Home', {
    settings: buildSettings({ aiConsent }),
    services: { draftApi: { parseDraft } },
    ...options,
  });
  return { ...context, parseDraft };
}

async function submitText(text) {
  await enterText(FIELD_LABEL, text);
  await pressButton('Read this text');
}

/** Makes the next `parseDraft` call wait, and returns the function that resolves it. */
function deferReply(parseDraft) {
  let resolveReply;
  parseDraft.mockReturnValueOnce(new Promise(resolve => (resolveReply = resolve)));
  return () => act(async () => resolveReply(WARRANTY_DRAFT));
}

function getField() {
  return screen.getByLabelText(FIELD_LABEL);
}

describe('EntryField submission', () => {
  it('sends the trimmed text, the language and the device date on the return key', async () => {
    const { parseDraft } = await renderEntry();
    await enterText(FIELD_LABEL, ` ${TEXT}\n`);

    await fireEventAsync(getField(), 'submitEditing');

    expect(parseDraft.mock.calls).toEqual([
      [{ text: TEXT, language: 'en', deviceDate: '2027-03-10T14:30:00+01:00' }],
    ]);
  });

  it.each([
    ['ReminderForm', REMINDER_DRAFT],
    ['WarrantyForm', WARRANTY_DRAFT],
  ])('opens %s to review its draft', async (name, draft) => {
    const { navigation, parseDraft } = await renderEntry();
    parseDraft.mockResolvedValue(draft);

    await submitText(TEXT);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name,
      params: { mode: 'review', draft: { ...draft, sourceText: TEXT, language: 'en' } },
    });
  });

  it('opens the reminder form with the text when parsing fails', async () => {
    const { navigation, parseDraft } = await renderEntry();
    parseDraft.mockRejectedValue(new Error('timeout'));

    await submitText(TEXT);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ReminderForm',
      params: { mode: 'text', text: TEXT, hasParseFailed: true },
    });
  });

  it('names the rate limit and keeps the text', async () => {
    const { parseDraft } = await renderEntry();
    parseDraft.mockRejectedValue(new DraftRateLimitError());

    await submitText(TEXT);

    expect(screen.getByRole('alert')).toHaveTextContent(/30 texts a minute/);
    expect(getField()).toHaveDisplayValue(TEXT);
  });

  it('is busy until the reply arrives', async () => {
    deferReply((await renderEntry()).parseDraft);

    await submitText(TEXT);

    expect(screen.getByRole('button', { name: 'Read this text' })).toBeBusy();
  });

  it('sends one request for a double tap', async () => {
    const { parseDraft } = await renderEntry();
    deferReply(parseDraft);

    await submitText(TEXT);
    await pressButton('Read this text');

    expect(parseDraft).toHaveBeenCalledTimes(1);
  });

  it('opens no form when the user has left Home before the reply', async () => {
    const { navigation, parseDraft } = await renderEntry();
    const resolveReply = deferReply(parseDraft);
    await submitText(TEXT);
    await pressControl('tab', 'Calendar');

    await resolveReply();

    expect(navigation.getCurrentRoute().name).toBe('Calendar');
  });
});

describe('EntryField length', () => {
  it.each([
    ['Type at least 3 characters.', ' ab '],
    ['Shorten this to 500 characters.', 'a'.repeat(501)],
  ])('keeps the text unsent and says "%s"', async (expectedMessage, text) => {
    const { parseDraft } = await renderEntry();

    await submitText(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getField().props.value).toBe(text);
    expect(parseDraft).not.toHaveBeenCalled();
  });

  it.each([3, 500])('sends a text of %i characters', async length => {
    const { parseDraft } = await renderEntry();

    await submitText('a'.repeat(length));

    expect(parseDraft).toHaveBeenCalledTimes(1);
  });

  it('removes the message when the text changes', async () => {
    await renderEntry();
    await submitText('a');

    await enterText(FIELD_LABEL, 'ab');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it.each([
    [399, 0],
    [400, 1],
  ])('at %i characters shows %i counter', async (length, expectedCount) => {
    await renderEntry();

    await enterText(FIELD_LABEL, 'a'.repeat(length));

    expect(screen.queryAllByText(`${length}/500`)).toHaveLength(expectedCount);
  });
});

describe('EntryField consent', () => {
  it('asks before it sends the first text', async () => {
    const { parseDraft } = await renderEntry({ aiConsent: false });

    await submitText(TEXT);

    expect(screen.getByText(/sent to an outside AI service/)).toBeOnTheScreen();
    expect(parseDraft).not.toHaveBeenCalled();
  });

  it.each([
    ['Continue', true, 1],
    ['Fill in manually', false, 0],
    ['Close', false, 0],
  ])('after "%s" has aiConsent %s and %i request', async (name, aiConsent, requestCount) => {
    const { parseDraft, store } = await renderEntry({ aiConsent: false });
    await submitText(TEXT);

    await pressButton(name);

    expect(selectSettings(store.getState())).toMatchObject({ aiConsent });
    expect(parseDraft).toHaveBeenCalledTimes(requestCount);
  });

  it('opens the reminder form with the text on "Fill in manually"', async () => {
    const { navigation } = await renderEntry({ aiConsent: false });
    await submitText(TEXT);

    await pressButton('Fill in manually');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ReminderForm',
      params: { mode: 'text', text: TEXT, hasParseFailed: false },
    });
  });
});

describe('EntryField', () => {
  it('is disabled offline, with its explanation', async () => {
    await renderEntry({ isOnline: false });

    expect(screen.getByPlaceholderText('Text entry needs internet')).toBeDisabled();
  });

  it('keeps its text offline and explains below it', async () => {
    const { setOnline } = await renderEntry();
    await enterText(FIELD_LABEL, TEXT);

    await act(async () => setOnline(false));

    expect(getField()).toHaveDisplayValue(TEXT);
    expect(screen.getByText('Text entry needs internet')).toBeOnTheScreen();
  });

  it('takes the text of a first-run example', async () => {
    await renderEntry();

    await pressButton('Check the oven in 15 minutes');

    expect(getField()).toHaveDisplayValue('Check the oven in 15 minutes');
  });

  it('takes focus each time shouldFocusEntry arrives', async () => {
    const focusInput = jest.mocked(TextInput.prototype.focus).mockClear();
    const params = { shouldFocusEntry: true };
    const { navigation } = await renderEntry({ params });

    await act(async () => navigation.navigate('Tabs', { screen: 'Home', params }));

    expect(focusInput).toHaveBeenCalledTimes(2);
  });
});
