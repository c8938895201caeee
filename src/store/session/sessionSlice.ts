import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../domain/records/user';

interface Session {
  status: 'restoring' | 'signedOut' | 'signedIn';
  user: User | null;
}

interface SessionEnd {
  userId: string;
  /** False when the session expired, or when another account replaced it. */
  clearLocalData: boolean;
}

const initialState: Session = { status: 'restoring', user: null };
const SIGNED_OUT: Session = { status: 'signedOut', user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /**
     * Dispatched once per session, when the user's cached records are in the store. On a launch
     * that is before Firebase Auth has resolved.
     */
    sessionStarted: (_state, action: PayloadAction<User>): Session => ({
      status: 'signedIn',
      user: action.payload,
    }),
    /** Every slice that holds an account's data resets on it. */
    sessionEnded: (_state, _action: PayloadAction<SessionEnd>) => SIGNED_OUT,
    sessionNotFound: () => SIGNED_OUT,
  },
  selectors: {
    selectSession: state => state,
    selectUserId: state => state.user?.id ?? null,
  },
});

export const { sessionStarted, sessionEnded, sessionNotFound } = sessionSlice.actions;
export const { selectSession, selectUserId } = sessionSlice.selectors;
