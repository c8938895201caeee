// SCAFFOLD
import { signInWithEmailAndPassword } from 'firebase/auth';
import type { FirebaseClient } from '../../src/api/firebaseClient';
import type { AccountServices } from '../../src/types/account';

export function createDevAccountServices({ auth }: FirebaseClient): AccountServices {
  return {
    auth: {
      signInWithPassword: (email, password) => signInWithEmailAndPassword(auth, email, password),
      onUserChange: listener =>
        auth.onAuthStateChanged(user =>
          listener(user && { id: user.uid, email: user.email, authProvider: 'email' }),
        ),
    },
  };
}
