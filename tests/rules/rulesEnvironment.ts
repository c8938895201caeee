import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import { EMULATOR_HOST } from '../../dev/emulatorConfig';
import { EMULATOR_PORTS } from '../../src/constants/firebase';
import { deviceTimeZone } from '../../src/domain/dates/timeZone';
import { createDocumentData, getDocumentPath } from '../../src/domain/records/documents';
import {
  createRecordMetadata,
  createSettingsRecord,
  type RecordType,
  type SyncedRecord,
} from '../../src/domain/records/syncedRecord';
import {
  buildCompletion,
  buildReminder,
  buildSettings,
  buildWarranty,
  NOW,
  TEST_USER_ID,
} from '../support/builders';

type Database = ReturnType<RulesTestContext['firestore']>;

export const PERMISSION_DENIED = { code: 'permission-denied' };

export const VALID_RECORDS: Record<RecordType, SyncedRecord> = {
  reminder: buildReminder(),
  warranty: buildWarranty(),
  completion: buildCompletion({ reminderId: randomUUID() }),
  settings: createSettingsRecord(buildSettings(), TEST_USER_ID, NOW),
  user: {
    ...createRecordMetadata(TEST_USER_ID, TEST_USER_ID, NOW),
    type: 'user',
    email: 'test@example.com',
    authProvider: 'email',
  },
};

export function getReference(database: Database, record: SyncedRecord) {
  return doc(database, getDocumentPath(TEST_USER_ID, record));
}

export function buildDocument(record: SyncedRecord) {
  return createDocumentData(record, deviceTimeZone, serverTimestamp());
}

/** Writes the document that the app would write for `record`, with `overrides` on top. */
export function writeRecord(database: Database, record: SyncedRecord, overrides = {}) {
  return setDoc(getReference(database, record), { ...buildDocument(record), ...overrides });
}

/** Loads firestore.rules into a project of its own, which is emptied before each test. */
export function setUpRulesEnvironment() {
  let environment: RulesTestEnvironment;
  const databases = {} as Record<'owner' | 'otherUser' | 'signedOut', Database>;

  beforeAll(async () => {
    // The SDK logs every refusal.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {
        host: EMULATOR_HOST,
        port: EMULATOR_PORTS.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    databases.owner = environment.authenticatedContext(TEST_USER_ID).firestore();
    databases.otherUser = environment.authenticatedContext('other-user').firestore();
    databases.signedOut = environment.unauthenticatedContext().firestore();
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  function writeAsServer(path: string, data: object) {
    return environment.withSecurityRulesDisabled(context =>
      setDoc(doc(context.firestore(), path), data),
    );
  }

  return { databases, writeAsServer };
}
