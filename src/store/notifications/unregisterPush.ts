import pTimeout from 'p-timeout';
import type { AppThunk } from '../types';

const UNREGISTER_TIMEOUT_MS = 2000;

/**
 * Removes the push registration; await it while the user is still signed in. It never rejects, and
 * resolves to false when the server has not confirmed in time. The phone displays none of the
 * account's pushes either way.
 */
export function unregisterPush(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { push }) =>
    pTimeout(push.unregister(), { milliseconds: UNREGISTER_TIMEOUT_MS }).then(
      () => true,
      () => false,
    );
}
