import { type FirebaseApp, type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, type Firestore, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, type Functions, getFunctions } from 'firebase/functions';
import { EMULATOR_PORTS, FUNCTIONS_REGION } from '../constants/firebase';

export interface FirebaseClient {
  app: FirebaseApp;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

interface FirebaseClientConfig {
  options: FirebaseOptions;
  persistence: Persistence;
  /** When set, the client uses the emulators on this host. */
  emulatorHost?: string;
  /** Distinguishes several clients in one process. */
  appName?: string;
}

export function createFirebaseClient(config: FirebaseClientConfig): FirebaseClient {
  const { options, persistence, emulatorHost, appName } = config;
  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);

  if (emulatorHost) {
    connectAuthEmulator(auth, `http://${emulatorHost}:${EMULATOR_PORTS.auth}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(firestore, emulatorHost, EMULATOR_PORTS.firestore);
    connectFunctionsEmulator(functions, emulatorHost, EMULATOR_PORTS.functions);
  }
  return { app, auth, firestore, functions };
}
