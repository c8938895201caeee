import pTimeout from 'p-timeout';
import { applyServerUpdate } from '../records/applyServerUpdate';
import type { AppThunk } from '../types';

const FETCH_TIMEOUT_MS = 4000;

/**
 * Updates the cached reminder from the server, because a closed app does not sync. The cached copy
 * stays when the server does not answer in time.
 */
export function fetchReminder(userId: string, id: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { remoteStore }) => {
    const read = remoteStore.runTransaction(userId, [{ type: 'reminder', id }], () => []);
    const result = await pTimeout(read, { milliseconds: FETCH_TIMEOUT_MS }).catch(() => null);
    if (result?.status === 'committed') {
      await dispatch(applyServerUpdate(userId, { records: result.records }));
    }
  };
}
