import {
  createSelector,
  createSlice,
  type Draft,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import {
  indexRecords,
  type RecordsById,
  type SyncedRecord,
} from '../../domain/records/syncedRecord';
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

const initialState: RecordsState = freezeState({
  serverRecords: new Map(),
  pendingOps: [],
  pendingRecords: new Map(),
});

function getRecord(state: RecordsState, id: string): SyncedRecord | undefined {
  return state.pendingRecords.get(id) ?? state.serverRecords.get(id);
}

/** Reading thousands of records through an Immer draft would create a proxy for each one. */
function getPlainState(draft: Draft<RecordsState>): RecordsState {
  return original(draft) ?? draft;
}

/** Immer visits every record of a returned state, unless that state is already frozen. */
function freezeState(state: RecordsState): RecordsState {
  return Object.freeze(state);
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    localDataLoaded(_draft, action: PayloadAction<CacheContents & { pendingOps: PendingOp[] }>) {
      const { records, pendingOps } = action.payload;
      const serverRecords = indexRecords(records);
      const pendingRecords = applyOps(pendingOps, id => serverRecords.get(id));
      return freezeState({ serverRecords, pendingOps, pendingRecords });
    },
    opsQueued(draft, { payload: ops }: PayloadAction<PendingOp[]>) {
      const state = getPlainState(draft);
      const pendingRecords = new Map(state.pendingRecords);
      applyOps(ops, id => getRecord(state, id)).forEach((record, id) =>
        pendingRecords.set(id, record),
      );
      return freezeState({ ...state, pendingOps: [...state.pendingOps, ...ops], pendingRecords });
    },
    opRefused(draft, { payload: refusedOp }: PayloadAction<PendingOp>) {
      const state = getPlainState(draft);
      const pendingOps = state.pendingOps.map(op => (op.id === refusedOp.id ? refusedOp : op));
      return freezeState({ ...state, pendingOps });
    },
    serverUpdateReceived(draft, { payload: update }: PayloadAction<ServerUpdate>) {
      const state = getPlainState(draft);
      const keepIdentity = (record: SyncedRecord): SyncedRecord => {
        const shownRecord = getRecord(state, record.id);
        return shownRecord && isEqual(shownRecord, record) ? shownRecord : record;
      };
      const serverRecords = new Map(state.serverRecords);
      update.records.forEach(record => serverRecords.set(record.id, keepIdentity(record)));
      update.evictedRecordIds.forEach(id => serverRecords.delete(id));
      const settledOpIds = new Set(update.settledOpIds);
      const pendingOps = state.pendingOps.filter(op => !settledOpIds.has(op.id));
      const changedRecords = applyOps(pendingOps, id => serverRecords.get(id));
      const pendingRecords = indexRecords(Array.from(changedRecords.values(), keepIdentity));
      return freezeState({ serverRecords, pendingOps, pendingRecords });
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
