// SCAFFOLD
import type { Unsubscribe } from '../../types/device';
import { startSession } from '../session/sessionThunks';
import type { AppThunk } from '../types';

export function watchAuth(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { auth }) =>
    auth?.onUserChange(user => user && dispatch(startSession(user))) ?? (() => {});
}
