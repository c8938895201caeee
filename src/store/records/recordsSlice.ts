import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import type { RecordsById, SyncedRecord } from '../../domain/records/syncedRecord';
import { applyOps } from '../../sync/applyOps';
import { isUserChange, type PendingOp } from '../../sync/pendingOp';
import type { CacheContents } from '../../sync/recordCache';
import { sessionEnded } from '../session/sessionSlice';

interface RecordsState {
  /** The server's last known records, tombstones included. */
  serverRecords: RecordsById;
  pendingOps: PendingOp[];
  /** The records that `pendingOps` change, with those ops applied. */
  pendingRecords: RecordsById;
}

export interface ServerUpdate {
  records: SyncedRecord[];
  evictedRecordIds: string[];
  /** The ops that were committed or dropped. */
  settledOpIds: string[];
}

const initialState: RecordsState = { serverRecords: {}, pendingOps: [], pendingRecords: {} };

function getRecord(state: RecordsState, id: string): SyncedRecord | undefined {
  return state.pendingRecords[id] ?? state.serverRecords[id];
}

/** Reading thousands of records through an Immer draft would create a proxy for each one. */
function getPlainState(draft: RecordsState): RecordsState {
  return original(draft) ?? draft;
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    localDataLoaded(_draft, action: PayloadAction<CacheContents & { pendingOps: PendingOp[] }>) {
      const { records, pendingOps } = action.payload;
      const serverRecords = keyBy(records, 'id');
      return {
        // A shallow freeze keeps Immer from visiting every record.
        serverRecords: Object.freeze(serverRecords),
        pendingOps,
        pendingRecords: applyOps(pendingOps, id => serverRecords[id]),
      };
    },
    opsQueued(draft, { payload: ops }: PayloadAction<PendingOp[]>) {
      const state = getPlainState(draft);
      return {
        ...state,
        pendingOps: [...state.pendingOps, ...ops],
        pendingRecords: { ...state.pendingRecords, ...applyOps(ops, id => getRecord(state, id)) },
      };
    },
    opRefused(draft, { payload: refusedOp }: PayloadAction<PendingOp>) {
      const state = getPlainState(draft);
      return {
        ...state,
        pendingOps: state.pendingOps.map(op => (op.id === refusedOp.id ? refusedOp : op)),
      };
    },
    serverUpdateReceived(draft, { payload: update }: PayloadAction<ServerUpdate>) {
      const state = getPlainState(draft);
      const keepIdentity = (record: SyncedRecord): SyncedRecord => {
        const shownRecord = getRecord(state, record.id);
        return shownRecord && isEqual(shownRecord, record) ? shownRecord : record;
      };
      const serverRecords = {
        ...state.serverRecords,
        ...keyBy(update.records.map(keepIdentity), 'id'),
      };
      update.evictedRecordIds.forEach(id => delete serverRecords[id]);
      const settledOpIds = new Set(update.settledOpIds);
      const pendingOps = state.pendingOps.filter(op => !settledOpIds.has(op.id));
      const pendingRecords = applyOps(pendingOps, id => serverRecords[id]);
      return {
        serverRecords: Object.freeze(serverRecords),
        pendingOps,
        pendingRecords: mapValues(pendingRecords, keepIdentity),
      };
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    /** The record as the user sees it: the server's, with the PendingOps applied. */
    selectRecordById: getRecord,
    selectServerRecords: state => state.serverRecords,
    selectPendingRecords: state => state.pendingRecords,
    selectPendingOps: state => state.pendingOps,
    /** The number of the user's changes that the server has not acknowledged. */
    selectPendingOpCount: createSelector(
      [(state: RecordsState) => state.pendingOps],
      ops => ops.filter(isUserChange).length,
    ),
  },
});

export const { localDataLoaded, opsQueued, opRefused, serverUpdateReceived } = recordsSlice.actions;
export const {
  selectRecordById,
  selectServerRecords,
  selectPendingRecords,
  selectPendingOps,
  selectPendingOpCount,
} = recordsSlice.selectors;
