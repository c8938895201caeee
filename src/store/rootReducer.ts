import { combineSlices } from '@reduxjs/toolkit';
import { accountSlice } from './account/accountSlice';
import { clockSlice } from './device/clockSlice';
import { deviceLocaleSlice } from './device/deviceLocaleSlice';
import { networkSlice } from './device/networkSlice';
import { entrySlice } from './entry/entrySlice';
import { historySlice } from './history/historySlice';
import { listSlice } from './list/listSlice';
import { notificationSlice } from './notifications/notificationSlice';
import { receiptSlice } from './receipts/receiptSlice';
import { recordsSlice } from './records/recordsSlice';
import { sessionSlice } from './session/sessionSlice';
import { syncSlice } from './sync/syncSlice';

export const rootReducer = combineSlices(
  accountSlice,
  clockSlice,
  deviceLocaleSlice,
  entrySlice,
  historySlice,
  listSlice,
  networkSlice,
  notificationSlice,
  receiptSlice,
  recordsSlice,
  sessionSlice,
  syncSlice,
);
