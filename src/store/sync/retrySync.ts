import { reloadHistories } from '../history/historyThunks';
import type { AppThunk } from '../types';
import { flushPendingOps } from './flushPendingOps';
import { selectHasSubscriptionError, subscriptionRequested } from './syncSlice';

/** Repeats whatever has failed: the subscription, history loads and the flush. Never rejects. */
export function retrySync(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectHasSubscriptionError(getState())) {
      dispatch(subscriptionRequested());
    }
    await Promise.all([dispatch(flushPendingOps()), dispatch(reloadHistories())]);
  };
}
