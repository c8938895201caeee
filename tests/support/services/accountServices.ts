import type { DeletionStatus } from '../../../src/domain/account/deletion';
import type { User } from '../../../src/domain/records/user';
import type { AccountDeletionApi, AuthApi } from '../../../src/types/account';
import { TEST_USER_ID } from '../builders';

export const TEST_EMAIL_LINK = 'https://auth.example.com/__/auth/links?link=test';

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => unknown>();
  return {
    subscribe(listener: (value: Value) => unknown) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Resolves when every listener has handled `value`. */
    async emit(value: Value) {
      await Promise.all([...listeners].map(listener => listener(value)));
    },
  };
}

/**
 * Every request succeeds. Auth reports no user change until a request or `emitUser` causes one, as
 * on a launch where Firebase Auth has not resolved yet.
 */
export function createTestAccountServices() {
  const users = createEmitter<User | null>();
  const deletionStatuses = createEmitter<DeletionStatus>();
  const urls = createEmitter<string>();
  const signIn = (email: string | null, authProvider: User['authProvider'] = 'email') =>
    users.emit({ id: TEST_USER_ID, email, authProvider });

  const auth: AuthApi = {
    onUserChange: users.subscribe,
    waitUntilReady: async () => {},
    signUp: ({ email }) => signIn(email),
    signInWithPassword: ({ email }) => signIn(email),
    signInWithProvider: providerName => signIn(null, providerName),
    sendEmail: async () => {},
    isEmailLink: url => url === TEST_EMAIL_LINK,
    signInWithEmailLink: email => signIn(email),
    signOut: () => users.emit(null),
  };
  const accountDeletion: AccountDeletionApi = {
    deleteAccount: async () => 'deleted',
    onDeletionStatus: (_userId, listener) => deletionStatuses.subscribe(listener),
    isAccountDeleted: async () => false,
  };

  return {
    auth,
    accountDeletion,
    onUrlOpened: urls.subscribe,
    emitUser: users.emit,
    emitDeletionStatus: deletionStatuses.emit,
    emitUrl: urls.emit,
  };
}
