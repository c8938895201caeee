import { createAction } from '@reduxjs/toolkit';
import { entryTextChanged, selectEntryText } from '../entry/entrySlice';
import type { AppStartListening, AppThunk } from '../types';

const STORAGE_KEY = 'share/v1/text';

export const sharedTextReceived = createAction<string>('share/textReceived');

/** Keeps what the user has typed, and does not repeat a text that is shared twice. */
function appendSharedText(entryText: string, sharedText: string): string {
  const typedText = entryText.trim();
  return typedText === '' || typedText === sharedText ? sharedText : `${typedText}\n${sharedText}`;
}

/** Puts a shared text that an earlier process left unused back into the empty free-text field. */
export function restoreSharedText(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const storedText = await storage.getItem(STORAGE_KEY);
    if (storedText !== null && selectEntryText(getState()) === '') {
      dispatch(entryTextChanged(storedText));
    }
  };
}

/**
 * Adds shared text to the free-text field, and stores it until the field is emptied: the system
 * may end the process while the user waits for a sign-in email or for a connection.
 */
export function startShareListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: sharedTextReceived,
    effect: async (action, { dispatch, getState, extra }) => {
      const text = appendSharedText(selectEntryText(getState()), action.payload);
      dispatch(entryTextChanged(text));
      await extra.storage.setItem(STORAGE_KEY, text);
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectEntryText(state) === '' && selectEntryText(previousState) !== '',
    effect: (_action, { extra }) => extra.storage.removeItem(STORAGE_KEY),
  });
}
