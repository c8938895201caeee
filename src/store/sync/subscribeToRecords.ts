import once from 'lodash/once';
import { createRecordMetadata, type RecordType } from '../../domain/records/syncedRecord';
import type { User } from '../../domain/records/user';
import { buildCreateOp } from '../../sync/pendingOp';
import type { Unsubscribe } from '../../types/device';
import type { RecordChanges } from '../../types/sync';
import { reloadHistories } from '../history/historyThunks';
import { applyServerUpdate } from '../records/applyServerUpdate';
import { enqueueOps } from '../records/enqueueOps';
import { selectRecordById } from '../records/recordsSlice';
import { selectUserId } from '../session/sessionSlice';
import { saveDeviceLocale } from '../settings/settingsThunks';
import type { AppThunk } from '../types';
import { selectSyncState, subscriptionFailed } from './syncSlice';

const SUBSCRIBED_TYPES: RecordType[] = ['settings', 'reminder', 'warranty'];

function createUserIfAbsent(user: User): AppThunk<Promise<void>> {
  return enqueueOps(({ state, userId, now }) => {
    if (userId !== user.id || selectRecordById(state, userId)) {
      return [];
    }
    return [buildCreateOp({ ...user, ...createRecordMetadata(userId, userId, now), type: 'user' })];
  });
}

/** Receives every change after the stored cursors, until it is unsubscribed. */
export function subscribeToRecords(user: User): AppThunk<Unsubscribe> {
  return (dispatch, getState, { remoteStore }) => {
    const isSessionCurrent = (): boolean => selectUserId(getState()) === user.id;
    // Only once, or two phones in different zones would overwrite each other without end.
    const initializeAccount = once(() =>
      Promise.all([dispatch(createUserIfAbsent(user)), dispatch(saveDeviceLocale())]),
    );

    async function receiveChanges(
      type: RecordType,
      { records, cursor }: RecordChanges,
    ): Promise<void> {
      const newRecords = await dispatch(
        applyServerUpdate(user.id, { records, cursors: { [type]: cursor } }),
      );
      if (type === 'settings' && isSessionCurrent()) {
        await initializeAccount();
      }
      // The SDK reconnects later than the network, so this is also when a failed load can succeed.
      if (type === 'reminder') {
        await dispatch(reloadHistories(newRecords.map(record => record.id)));
      }
    }

    function reportFailure(): void {
      if (isSessionCurrent()) {
        dispatch(subscriptionFailed());
      }
    }

    const { cursors } = selectSyncState(getState());
    const subscriptions = SUBSCRIBED_TYPES.map(type =>
      remoteStore.subscribe(user.id, {
        type,
        cursor: cursors[type] ?? 0,
        onChanges: changes => receiveChanges(type, changes).catch(reportFailure),
        onError: reportFailure,
      }),
    );
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
