import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const networkSlice = createSlice({
  name: 'network',
  // A background handler does not watch the network, and must still attempt its flush.
  initialState: { isOnline: true },
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
  },
});

export const { networkChanged } = networkSlice.actions;
export const { selectIsOnline } = networkSlice.selectors;
