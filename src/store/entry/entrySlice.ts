import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from '../session/sessionSlice';

const initialState = { text: '' };

/** The free-text field. It is in the store so that shared text survives sign-in. */
export const entrySlice = createSlice({
  name: 'entry',
  initialState,
  reducers: {
    entryTextChanged(state, action: PayloadAction<string>) {
      state.text = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, (state, action) =>
      action.payload.clearLocalData ? initialState : state,
    ),
  selectors: { selectEntryText: state => state.text },
});

export const { entryTextChanged } = entrySlice.actions;
export const { selectEntryText } = entrySlice.selectors;
