import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_PORTS } from '../src/constants/firebase';
import { EMULATOR_FIREBASE_OPTIONS, EMULATOR_HOST } from './emulatorConfig';

process.env.FIREBASE_AUTH_EMULATOR_HOST = `${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`;
process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}`;
// Without this, the Admin SDK probes the cloud metadata address for credentials.
process.env.METADATA_SERVER_DETECTION = 'none';

const app = initializeApp({ projectId: EMULATOR_FIREBASE_OPTIONS.projectId }, 'emulator-admin');

/** Admin SDK clients of the emulators, for seeding, tests and benchmarks. They bypass the rules. */
export const adminAuth = getAuth(app);
export const adminFirestore = getFirestore(app);
