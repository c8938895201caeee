import { FirebaseError } from 'firebase/app';
import {
  doc,
  type DocumentReference,
  runTransaction,
  serverTimestamp,
  type Transaction,
} from 'firebase/firestore';
import unionBy from 'lodash/unionBy';
import pTimeout from 'p-timeout';
import { ZodError } from 'zod';
import { deviceTimeZone } from '../domain/dates/timeZone';
import { createDocumentData, getDocumentPath } from '../domain/records/documents';
import {
  type RecordKey,
  type SyncedRecord,
  syncedRecordSchema,
} from '../domain/records/syncedRecord';
import type { TransactionResult } from '../types/sync';
import type { FirebaseClient } from './firebaseClient';

/** The SDK never times out a transaction on a stalled connection. */
const TRANSACTION_TIMEOUT_MS = 20_000;
const REFUSAL_CODES = ['permission-denied', 'invalid-argument'];

/**
 * Implements `RemoteStore.runTransaction`. Unlike `setDoc`, a transaction fails when offline, so
 * the SDK keeps no second queue of writes.
 */
export async function runRecordTransaction(
  { auth, firestore }: FirebaseClient,
  userId: string,
  keys: RecordKey[],
  getWrites: (existingRecords: SyncedRecord[]) => SyncedRecord[],
): Promise<TransactionResult> {
  const getReference = (key: RecordKey): DocumentReference =>
    doc(firestore, getDocumentPath(userId, key));
  let hasReadAccess = false;

  async function updateRecords(transaction: Transaction): Promise<SyncedRecord[]> {
    const documents = await Promise.all(keys.map(key => transaction.get(getReference(key))));
    hasReadAccess = true;
    const existingRecords = documents
      .filter(document => document.exists())
      .map(document => syncedRecordSchema.parse(document.data()));
    const writes = getWrites(existingRecords);
    for (const record of writes) {
      transaction.set(
        getReference(record),
        createDocumentData(record, deviceTimeZone, serverTimestamp()),
      );
    }
    return unionBy(writes, existingRecords, 'id');
  }

  try {
    const commit = auth
      .authStateReady()
      .then(() => runTransaction(firestore, updateRecords, { maxAttempts: 1 }));
    const records = await pTimeout(commit, { milliseconds: TRANSACTION_TIMEOUT_MS });
    return { status: 'committed', records };
  } catch (error) {
    // A missing, expired or foreign session is denied too, but that says nothing about the data.
    const isDenied = error instanceof FirebaseError && REFUSAL_CODES.includes(error.code);
    const isRefused = isDenied && hasReadAccess && auth.currentUser?.uid === userId;
    // No retry can merge into an invalid document, and it must not block the rest of the queue.
    if (isRefused || error instanceof ZodError) {
      return { status: 'refused' };
    }
    throw error;
  }
}
