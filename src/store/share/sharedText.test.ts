import { createTestStore, TEST_USER } from '../../../tests/support/createTestStore';
import { createAppStore } from '../createAppStore';
import { entryTextChanged, selectEntryText } from '../entry/entrySlice';
import { endSession, startSession } from '../session/sessionThunks';
import { restoreSharedText, sharedTextReceived } from './sharedText';

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

const SHARED_TEXT = 'bought a kettle';

async function getEntryTextAfterRelaunch(services) {
  const store = createAppStore(services);
  await store.dispatch(restoreSharedText());
  return selectEntryText(store.getState());
}

describe('sharedTextReceived', () => {
  it.each([
    ['', SHARED_TEXT],
    ['2 year warranty ', `2 year warranty\n${SHARED_TEXT}`],
    [SHARED_TEXT, SHARED_TEXT],
  ])('changes the entry text %j to %j', async (entryText, expected) => {
    const { store } = await createTestStore();
    store.dispatch(entryTextChanged(entryText));

    store.dispatch(sharedTextReceived(SHARED_TEXT));

    expect(selectEntryText(store.getState())).toBe(expected);
  });

  it('keeps the text when the session expires and the user signs in again', async () => {
    const { store } = await createTestStore();
    store.dispatch(sharedTextReceived(SHARED_TEXT));

    await store.dispatch(endSession({ clearLocalData: false }));
    await store.dispatch(startSession(TEST_USER));

    expect(selectEntryText(store.getState())).toBe(SHARED_TEXT);
  });
});

describe('restoreSharedText', () => {
  it('restores an unused text after a relaunch', async () => {
    const { store, services } = await createTestStore({ isSignedIn: false });

    store.dispatch(sharedTextReceived(SHARED_TEXT));

    expect(await getEntryTextAfterRelaunch(services)).toBe(SHARED_TEXT);
  });

  it.each([
    ['the field is emptied', entryTextChanged('')],
    ['sign-out', endSession({ clearLocalData: true })],
  ])('restores nothing after %s', async (_, action) => {
    const { store, services } = await createTestStore();
    store.dispatch(sharedTextReceived(SHARED_TEXT));

    await store.dispatch(action);

    expect(await getEntryTextAfterRelaunch(services)).toBe('');
  });

  it('does not replace a text that is shared while the stored one loads', async () => {
    const { store: previousStore, services } = await createTestStore();
    previousStore.dispatch(sharedTextReceived('older text'));
    const store = createAppStore(services);

    const restoration = store.dispatch(restoreSharedText());
    store.dispatch(sharedTextReceived(SHARED_TEXT));
    await restoration;

    expect(selectEntryText(store.getState())).toBe(SHARED_TEXT);
  });
});
