import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  type Query,
  type QueryDocumentSnapshot,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import type { Completion } from '../domain/items/completion';
import { getCollectionPath } from '../domain/records/documents';
import {
  isCompletion,
  type SyncedRecord,
  syncedRecordSchema,
} from '../domain/records/syncedRecord';
import type { Unsubscribe } from '../types/device';
import type { RecordSubscription, RemoteStore } from '../types/sync';
import type { FirebaseClient } from './firebaseClient';
import { runRecordTransaction } from './runRecordTransaction';

const MICROSECONDS_PER_SECOND = 1_000_000;
const NANOSECONDS_PER_MICROSECOND = 1000;

function getCursor({ seconds, nanoseconds }: Timestamp): number {
  return seconds * MICROSECONDS_PER_SECOND + Math.floor(nanoseconds / NANOSECONDS_PER_MICROSECOND);
}

function getCursorTimestamp(cursor: number): Timestamp {
  return new Timestamp(
    Math.floor(cursor / MICROSECONDS_PER_SECOND),
    (cursor % MICROSECONDS_PER_SECOND) * NANOSECONDS_PER_MICROSECOND,
  );
}

/** An invalid document is logged and omitted, so that the others still sync. */
function parseDocuments(documents: QueryDocumentSnapshot[]): SyncedRecord[] {
  return documents.flatMap(document => {
    const result = syncedRecordSchema.safeParse(document.data());
    if (!result.success) {
      console.warn(`document ${document.ref.path} is not a valid record`, result.error);
    }
    return result.data ?? [];
  });
}

function subscribeToChanges(records: Query, subscription: RecordSubscription): Unsubscribe {
  let { cursor } = subscription;
  let changedDocuments: QueryDocumentSnapshot[] = [];
  return onSnapshot(
    query(records, where('syncedAt', '>', getCursorTimestamp(cursor))),
    // Without this, the server's confirmation of an empty result raises no snapshot.
    { includeMetadataChanges: true },
    snapshot => {
      for (const change of snapshot.docChanges()) {
        if (change.type !== 'removed') {
          changedDocuments.push(change.doc);
          cursor = Math.max(cursor, getCursor(change.doc.get('syncedAt')));
        }
      }
      // A fromCache snapshot may be empty or partial, so its changes wait for a complete one.
      if (!snapshot.metadata.fromCache) {
        subscription.onChanges({ records: parseDocuments(changedDocuments), cursor });
        changedDocuments = [];
      }
    },
    subscription.onError,
  );
}

async function fetchCompletions(completionQuery: Query): Promise<Completion[]> {
  const snapshot = await getDocsFromServer(completionQuery);
  return parseDocuments(snapshot.docs).filter(isCompletion);
}

/** Returns the `RemoteStore` that Firestore backs. */
export function createRemoteStore(client: FirebaseClient): RemoteStore {
  const { firestore } = client;
  return {
    runTransaction: (userId, keys, getWrites) =>
      runRecordTransaction(client, userId, keys, getWrites),

    subscribe: (userId, subscription) =>
      subscribeToChanges(
        collection(firestore, getCollectionPath(userId, subscription.type)),
        subscription,
      ),

    fetchCompletionPage: (userId, { reminderId, pageSize, after }) =>
      fetchCompletions(
        query(
          collection(firestore, getCollectionPath(userId, 'completion')),
          where('reminderId', '==', reminderId),
          // A tombstone has no doneAt, so this order also excludes it.
          orderBy('doneAt', 'desc'),
          orderBy(documentId(), 'desc'),
          ...(after ? [startAfter(after.doneAt, after.id)] : []),
          limit(pageSize),
        ),
      ),

    fetchAllCompletions: userId =>
      fetchCompletions(collection(firestore, getCollectionPath(userId, 'completion'))),
  };
}
