import type { DocumentSnapshot } from 'firebase/firestore';
import { type SyncedRecord, syncedRecordSchema } from '../domain/records/syncedRecord';

/** Returns the records of `documents`. An invalid one is logged and omitted, so the rest still sync. */
export function parseDocuments(documents: DocumentSnapshot[]): SyncedRecord[] {
  return documents
    .filter(document => document.exists())
    .flatMap(document => {
      const result = syncedRecordSchema.safeParse(document.data());
      if (!result.success) {
        console.warn(`document ${document.ref.path} is not a valid record`, result.error);
      }
      return result.data ?? [];
    });
}
