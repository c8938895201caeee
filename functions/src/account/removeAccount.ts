import type { Auth } from 'firebase-admin/auth';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { type DeletionStatus, getDeletionMarkerPath } from '../../../src/domain/account/deletion';
import { getDocumentPath } from '../../../src/domain/records/documents';
import { deleteUserPushRegistrations } from '../notifications/pushRegistrations';
import type { ReceiptBucket } from '../receipts/ReceiptBucket';
import { removeUserReceipts } from '../receipts/removeReceipts';

/** At the SDK's default of 500, the user of a full account would wait 20 seconds. */
const DELETES_PER_SECOND = 2000;

export interface AccountStores {
  auth: Auth;
  firestore: Firestore;
  bucket: ReceiptBucket | null;
}

async function writeMarker(
  firestore: Firestore,
  userId: string,
  status: DeletionStatus,
): Promise<void> {
  await firestore
    .doc(getDeletionMarkerPath(userId))
    .set({ status, updatedAt: FieldValue.serverTimestamp() });
}

async function removeUserDocuments(firestore: Firestore, userId: string): Promise<void> {
  await firestore.recursiveDelete(
    firestore.doc(getDocumentPath(userId, { type: 'user', id: userId })),
    firestore.bulkWriter({ throttling: { initialOpsPerSecond: DELETES_PER_SECOND } }),
  );
}

async function removeAccountData(
  { firestore, bucket }: AccountStores,
  userId: string,
): Promise<void> {
  // Without a registration, the hourly job writes no new NotificationLog entry.
  await deleteUserPushRegistrations(firestore, userId);
  await Promise.all([removeUserDocuments(firestore, userId), removeUserReceipts(bucket, userId)]);
}

async function removeAuthUser(auth: Auth, userId: string): Promise<void> {
  await auth.deleteUser(userId).catch(error => {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  });
}

/**
 * Removes everything of `userId` but the deletion marker. Every step is idempotent. The marker is
 * first, so that no phone can write again; the auth user is last, so that the user can retry.
 */
export async function removeAccount(
  stores: AccountStores,
  userId: string,
  revokeProviderToken?: () => Promise<void>,
): Promise<void> {
  await writeMarker(stores.firestore, userId, 'pending');
  await removeAccountData(stores, userId);
  await revokeProviderToken?.();
  await removeAuthUser(stores.auth, userId);
  await writeMarker(stores.firestore, userId, 'complete');
}

/** Removes the data of `userId`, whose auth user no longer exists. */
export async function removeOrphanedData(stores: AccountStores, userId: string): Promise<void> {
  await writeMarker(stores.firestore, userId, 'complete');
  await removeAccountData(stores, userId);
}
