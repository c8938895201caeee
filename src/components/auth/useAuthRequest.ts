import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { type AuthFailure, getAuthFailure } from '../../domain/account/AuthError';

interface AuthRequest {
  isBusy: boolean;
  failure: AuthFailure | null;
  /** Runs `request` unless one is in flight. It never rejects: an error becomes `failure`. */
  runRequest: (request: () => Promise<void>) => Promise<void>;
}

export function useAuthRequest(): AuthRequest {
  const isInFlight = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<AuthFailure | null>(null);

  const runRequest = useCallback<AuthRequest['runRequest']>(async request => {
    if (isInFlight.current) {
      return;
    }
    isInFlight.current = true;
    // The keyboard would cover the failure banner.
    Keyboard.dismiss();
    setIsBusy(true);
    setFailure(null);
    try {
      await request();
    } catch (error) {
      setFailure(getAuthFailure(error));
    } finally {
      isInFlight.current = false;
      setIsBusy(false);
    }
  }, []);

  return { isBusy, failure, runRequest };
}
