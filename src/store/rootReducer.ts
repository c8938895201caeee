import { combineSlices } from '@reduxjs/toolkit';
import { clockSlice } from './clock/clockSlice';
import { historySlice } from './history/historySlice';
import { networkSlice } from './network/networkSlice';
import { recordsSlice } from './records/recordsSlice';
import { sessionSlice } from './session/sessionSlice';
import { deviceLocaleSlice } from './settings/deviceLocaleSlice';
import { syncSlice } from './sync/syncSlice';

export const rootReducer = combineSlices(
  clockSlice,
  deviceLocaleSlice,
  historySlice,
  networkSlice,
  recordsSlice,
  sessionSlice,
  syncSlice,
);
