import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from '../session/sessionSlice';

interface ReceiptState {
  /** The local file of each receipt that this session has loaded, by key. */
  fileUris: Record<string, string>;
  /** The number of saves whose upload has a key that no PendingOp names yet. */
  activeSaveCount: number;
}

const initialState: ReceiptState = { fileUris: {}, activeSaveCount: 0 };

export const receiptSlice = createSlice({
  name: 'receipts',
  initialState,
  reducers: {
    receiptFileLoaded(state, { payload }: PayloadAction<{ key: string; uri: string }>) {
      state.fileUris[payload.key] = payload.uri;
    },
    receiptSaveStarted(state) {
      state.activeSaveCount += 1;
    },
    receiptSaveEnded(state) {
      state.activeSaveCount -= 1;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, state => {
      state.fileUris = {};
    }),
  selectors: {
    selectReceiptFileUri: (state, key: string) => state.fileUris[key],
    selectIsSavingReceipt: state => state.activeSaveCount > 0,
  },
});

export const { receiptFileLoaded, receiptSaveStarted, receiptSaveEnded } = receiptSlice.actions;
export const { selectReceiptFileUri, selectIsSavingReceipt } = receiptSlice.selectors;
