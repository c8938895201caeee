import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AuthFailure } from '../../domain/account/AuthError';
import type { OpenedEmailLink } from '../../types/account';
import { sessionStarted } from '../session/sessionSlice';

interface AccountState {
  /** Why there is no session, unless the user signed out. */
  notice: 'sessionExpired' | 'accountDeleted' | 'storageFailed' | null;
  /** An emailed link that no screen has handled yet. */
  emailLink: OpenedEmailLink | null;
  /** True while the Firebase Auth user has a deletion marker with the status `pending`. */
  isDeletionPending: boolean;
  /** True while this phone's deletion request is in flight. */
  isDeleting: boolean;
  deletionFailure: AuthFailure | null;
}

const initialState: AccountState = {
  notice: null,
  emailLink: null,
  isDeletionPending: false,
  isDeleting: false,
  deletionFailure: null,
};

/** The state of the signed-out screens, so it outlives `sessionEnded`. */
export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    emailLinkOpened(state, action: PayloadAction<OpenedEmailLink>) {
      state.emailLink = action.payload;
    },
    emailLinkHandled(state) {
      state.emailLink = null;
    },
    deletionRequested(state) {
      state.isDeleting = true;
      state.deletionFailure = null;
    },
    deletionCancelled(state) {
      state.isDeleting = false;
    },
    deletionFailed(state, action: PayloadAction<AuthFailure>) {
      // A request can fail after the marker has reported the deletion as complete.
      state.deletionFailure = state.isDeleting ? action.payload : null;
      state.isDeleting = false;
    },
    pendingDeletionFound(state) {
      state.isDeletionPending = true;
    },
    accountDeleted: (): AccountState => ({ ...initialState, notice: 'accountDeleted' }),
    sessionExpired: (): AccountState => ({ ...initialState, notice: 'sessionExpired' }),
    sessionStartFailed(state) {
      state.notice = 'storageFailed';
    },
    authSignedOut(state) {
      state.isDeletionPending = false;
      state.deletionFailure = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionStarted, state => {
      state.notice = null;
    }),
  selectors: {
    selectAccountState: state => state,
  },
});

export const {
  emailLinkOpened,
  emailLinkHandled,
  deletionRequested,
  deletionCancelled,
  deletionFailed,
  pendingDeletionFound,
  accountDeleted,
  sessionExpired,
  sessionStartFailed,
  authSignedOut,
} = accountSlice.actions;
export const { selectAccountState } = accountSlice.selectors;
