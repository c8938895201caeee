import type { Firestore, Query } from 'firebase-admin/firestore';
import { getCollectionPath, getNotificationLogPath } from '../../../src/domain/records/documents';

async function deleteMatches(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  const writer = query.firestore.bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
}

/** Removes the completions and the notification log entries of the item `itemId`. */
export async function removeItemHistory(
  firestore: Firestore,
  userId: string,
  itemId: string,
): Promise<void> {
  const completions = firestore.collection(getCollectionPath(userId, 'completion'));
  const notificationLog = firestore.collection(getNotificationLogPath(userId));
  await Promise.all([
    deleteMatches(completions.where('reminderId', '==', itemId)),
    deleteMatches(notificationLog.where('itemId', '==', itemId)),
  ]);
}
