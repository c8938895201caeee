import { createTestStore } from '../../../tests/support/createTestStore';
import { endSession } from '../session/sessionThunks';
import { entryTextChanged, selectEntryText } from './entrySlice';

jest.useFakeTimers({ doNotFake: ['setImmediate'] });

describe('entrySlice', () => {
  it.each([
    ['clears the text on sign-out', true, ''],
    ['keeps the text when the session expires', false, 'bought a kettle'],
  ])('%s', async (_description, clearLocalData, expectedText) => {
    const { store } = await createTestStore();
    store.dispatch(entryTextChanged('bought a kettle'));

    await store.dispatch(endSession({ clearLocalData }));

    expect(selectEntryText(store.getState())).toBe(expectedText);
  });
});
