import { useEffect } from 'react';
import { watchAuth } from '../store/account/watchAuth';
import { restoreSession } from '../store/session/sessionThunks';
import { watchDevice } from '../store/device/watchDevice';
import { useAppDispatch } from './useAppDispatch';

/** Restores the stored session and connects the store to the phone while the UI is mounted. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    dispatch(restoreSession());
    const subscriptions = [dispatch(watchDevice()), dispatch(watchAuth())];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [dispatch]);
}
